import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import type { PhotoVariant } from '../../dev/sample-photos.ts';
import { withSystemTransaction } from '../../src/db/database.ts';
import { getOnlyRow } from '../../src/db/query-helpers.ts';
import { describeInspection } from '../../src/modules/inspections/detail/get-inspection.ts';
import type { Inspection, RoomCheck } from '../../src/modules/inspections/detail/schemas.ts';
import { createApiClient } from './api-client.ts';
import type { TestListing } from './listing-factories.ts';
import type { TestServer } from './start-test-server.ts';

interface Identified {
  id: string;
}

interface UploadOptions {
  user: Identified;
  inspection: Identified;
  shot: { id: string; view: string };
  variant?: PhotoVariant;
  photoId?: string;
  retakeRequestId?: string;
  bytes?: Buffer;
}

interface InspectionOptions {
  listing: TestListing;
  reporter: Identified;
  /** Views photographed with their defect. All others are clean. */
  defectViews?: string[];
  startedAt?: string;
}

export interface DecisionOptions {
  manager: Identified;
  inspection: Identified;
}

/** The inspection's current state, as a viewer without actions gets it. */
export function readInspection(server: TestServer, { id }: Identified): Promise<Inspection> {
  return withSystemTransaction(server.database, (tx) => describeInspection(tx, id));
}

export function getRoomCheckByName(inspection: Inspection, roomName: string): RoomCheck {
  return getOnlyRow(inspection.roomChecks.filter(({ name }) => name === roomName));
}

export async function sendCheckPhoto(server: TestServer, options: UploadOptions): Promise<Response> {
  const { user, inspection, shot, variant = 'clean', photoId = randomUUID(), retakeRequestId } = options;
  const now = server.clock.now().toISOString();
  const client = await createApiClient(server, user);
  return client
    .put(`/inspections/${inspection.id}/photos/${photoId}`)
    .field({ referenceShotId: shot.id, capturedAt: now, deviceTime: now, ...(retakeRequestId && { retakeRequestId }) })
    .attach('photo', options.bytes ?? (await server.readPhoto(shot.view, variant)), 'photo.jpg');
}

/** An in_progress inspection without photos. */
export async function startInspection(server: TestServer, options: InspectionOptions): Promise<Identified> {
  const { listing, reporter } = options;
  const id = randomUUID();
  const deviceTime = server.clock.now().toISOString();
  const client = await createApiClient(server, reporter);
  await client
    .put(`/inspections/${id}`)
    .send({
      listingId: listing.id,
      snapshotId: listing.snapshotId,
      startedAt: options.startedAt ?? deviceTime,
      deviceTime,
    })
    .expect(200);
  return { id };
}

/** A submitted inspection whose comparison jobs have not run. */
export async function createComparingInspection(server: TestServer, options: InspectionOptions): Promise<Identified> {
  const { listing, reporter, defectViews = [] } = options;
  const inspection = await startInspection(server, options);
  for (const shot of listing.rooms.flatMap(({ shots }) => shots)) {
    const variant = defectViews.includes(shot.view) ? 'defect' : 'clean';
    const response = await sendCheckPhoto(server, { user: reporter, inspection, shot, variant });
    if (!response.ok) throw new Error(`uploadCheckPhoto returned ${response.text}`);
  }

  const now = server.clock.now().toISOString();
  const client = await createApiClient(server, reporter);
  await client.post(`/inspections/${inspection.id}/submission`).send({ submittedAt: now, deviceTime: now }).expect(200);
  return inspection;
}

export async function createSubmittedInspection(server: TestServer, options: InspectionOptions): Promise<Inspection> {
  const inspection = await createComparingInspection(server, options);
  await server.runJobs();
  return readInspection(server, inspection);
}

export async function approveInspection(server: TestServer, options: DecisionOptions): Promise<Inspection> {
  const { id, revision } = await readInspection(server, options.inspection);
  const client = await createApiClient(server, options.manager);
  await client.post(`/inspections/${id}/approval`).send({ expectedRevision: revision }).expect(204);
  return readInspection(server, { id });
}

/** Returns the open retake request. */
export async function requestRetake(
  server: TestServer,
  options: DecisionOptions & { roomName?: string; reason?: string; assigneeId?: string },
): Promise<Identified> {
  const { roomName = 'Bedroom', reason = 'The bed still needs making.', assigneeId } = options;
  const inspection = await readInspection(server, options.inspection);
  const client = await createApiClient(server, options.manager);
  await client
    .post(`/inspections/${inspection.id}/room-checks/${getRoomCheckByName(inspection, roomName).id}/retake-requests`)
    .send({ expectedRevision: inspection.revision, reason, assigneeId })
    .expect(200);

  const { retakeRequests } = getRoomCheckByName(await readInspection(server, inspection), roomName);
  return getOnlyRow(retakeRequests.filter(({ status }) => status === 'open'));
}
