import type { Transaction } from '../../db/database.ts';
import { ConflictError } from '../../http/errors.ts';
import { describeInspection } from '../inspections/detail/get-inspection.ts';
import type { CheckPhoto, Inspection, RoomCheck, ShotCheck } from '../inspections/detail/schemas.ts';
import type { StoredPhoto } from '../media/schemas.ts';
import type { ReportInput } from './schemas.ts';

interface ReportShot {
  caption: string;
  photo: CheckPhoto;
  /** Shown beside `photo`: the reference that it differs from, or the flagged photo that it corrected. */
  comparison: { label: 'reference' | 'beforeRetake'; photo: StoredPhoto & Pick<CheckPhoto, 'findings'> } | null;
}

interface ReportRoom extends Pick<RoomCheck, 'name' | 'status' | 'acceptance' | 'retakeRequests'> {
  shots: ReportShot[];
  problemReports: Inspection['problemReports'];
}

export interface Report extends Omit<Inspection, 'roomChecks' | 'problemReports'> {
  rooms: ReportRoom[];
}

function selectComparison(shot: ShotCheck, photo: CheckPhoto): ReportShot['comparison'] {
  if (photo.comparisonStatus !== 'passed' || photo.findings.length > 0) {
    const { mediaKey, width, height } = photo.matchedReference ?? shot;
    return { label: 'reference', photo: { mediaKey, width, height, findings: [] } };
  }

  const photoBeforeRetake = shot.photos.findLast(
    ({ isLate, retakeRequestId }) => !isLate && retakeRequestId !== photo.retakeRequestId,
  );
  return photoBeforeRetake?.comparisonStatus === 'flagged' ? { label: 'beforeRetake', photo: photoBeforeRetake } : null;
}

function selectShots({ shots }: RoomCheck): ReportShot[] {
  return shots.flatMap((shot) => {
    const { caption, latestPhoto: photo } = shot;
    return photo ? [{ caption, photo, comparison: selectComparison(shot, photo) }] : [];
  });
}

export async function loadReport(
  tx: Transaction,
  { inspectionId, includeProblemReports }: ReportInput,
): Promise<Report> {
  const { roomChecks, problemReports, ...inspection } = await describeInspection(tx, inspectionId);
  if (!inspection.submittedAt) {
    throw new ConflictError('inspection_not_submitted', `inspectionId=${inspectionId} has status=${inspection.status}`);
  }

  const includedProblemReports = includeProblemReports ? problemReports : [];
  const rooms = roomChecks.map((roomCheck) => ({
    ...roomCheck,
    shots: selectShots(roomCheck),
    problemReports: includedProblemReports.filter(({ roomId }) => roomId === roomCheck.roomId),
  }));
  return { ...inspection, rooms };
}

/** The keys of the photos that the report shows for the room. A link gives access to no others. */
export function getRoomMediaKeys({ shots, problemReports }: ReportRoom): string[] {
  return [
    ...shots.map(({ photo }) => photo.mediaKey),
    ...shots.map(({ comparison }) => comparison?.photo.mediaKey),
    ...problemReports.map(({ photo }) => photo?.mediaKey),
  ].filter((mediaKey) => mediaKey !== undefined);
}
