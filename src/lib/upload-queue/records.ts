// The persisted types. A change to one needs a new STORAGE_VERSION and a conversion in storage/record-storage.ts.
import type { ApiRequest, Schemas } from '@/lib/api';

export type SnapshotListing = Pick<
  Schemas['Listing'],
  'id' | 'name' | 'timezone' | 'snapshot' | 'isReferenceSetComplete'
>;
export type ProblemKind = ApiRequest<'createProblemReport'>['body']['kind'];

export interface NamedEntity {
  id: string;
  name: string;
}

export type Operation =
  | { type: 'startInspection'; inspectionId: string; listing: SnapshotListing }
  | { type: 'submitInspection'; inspectionId: string; listing: NamedEntity }
  | { type: 'discardInspection'; inspectionId: string; listing: NamedEntity }
  | {
      type: 'uploadCheckPhoto';
      inspectionId: string;
      listing: NamedEntity;
      room: NamedEntity;
      shot: Schemas['SnapshotShot'];
      retakeRequestId?: string;
    }
  | {
      type: 'createProblemReport';
      inspectionId: string;
      listing: NamedEntity;
      room: NamedEntity;
      kind: ProblemKind;
      note: string;
    }
  | {
      type: 'uploadReferenceShot';
      inspectionId?: never;
      listing: NamedEntity;
      room: NamedEntity;
      caption: string;
      replacesShotId?: string;
    };

export type QueueEntry = Operation & {
  /** Also the id of the photo, report or shot that the operation creates, which makes the request idempotent. */
  id: string;
  /** Orders the entries. The clock cannot, because the user can change it. */
  sequence: number;
  createdAt: string;
  photoSize: { width: number; height: number } | null;
  refusalCount: number;
  /** The problem code of the latest refusal. */
  refusalCode: string | null;
};

/** What the server has acknowledged of an inspection. local-inspections.ts adds the queued operations. */
export interface InspectionRecord {
  id: string;
  listing: SnapshotListing;
  status: 'in_progress' | 'submitted' | 'discarded';
  startedAt: string;
  lastUsedAt: string;
  /** The id of the latest photo of each shot that has one. */
  photoIdsByShotId: Record<string, string>;
  problemReports: { id: string; roomId: string; kind: ProblemKind; note: string }[];
}

export interface StoredListing extends SnapshotListing {
  /** False for the last listing opened, which the next one replaces. */
  isSavedOffline: boolean;
  lastUsedAt: string;
}

type StoredRetake = Schemas['RetakeRequest'] & { lastUsedAt: string };

export interface RecordTypes {
  entries: QueueEntry;
  inspections: InspectionRecord;
  listings: StoredListing;
  retakes: StoredRetake;
}

export type Collection = keyof RecordTypes;
export type Records = { [Name in Collection]: RecordTypes[Name][] };
