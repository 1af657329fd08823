import { randomUUID } from 'node:crypto';
import type { AuthenticatedUser } from '../../src/db/database.ts';
import { getOnlyRow } from '../../src/db/query-helpers.ts';
import type { SnapshotRoom } from '../../src/db/schema/index.ts';
import type { RequestContext } from '../../src/dependencies.ts';
import { createProblemReport } from '../../src/modules/inspections/capture/create-problem-report.ts';
import { startInspection } from '../../src/modules/inspections/capture/start-inspection.ts';
import { submitInspection } from '../../src/modules/inspections/capture/submit-inspection.ts';
import { uploadCheckPhoto } from '../../src/modules/inspections/capture/upload-check-photo.ts';
import { loadInspection } from '../../src/modules/inspections/inspection-record.ts';
import { requestRetake } from '../../src/modules/inspections/retakes/change-retakes.ts';
import { acceptRoomCheck } from '../../src/modules/inspections/review/accept-room-check.ts';
import { approveInspection } from '../../src/modules/inspections/review/approve-inspections.ts';
import sampleViews from '../photos/views.json' with { type: 'json' };
import { runQueuedJobs } from '../run-queued-jobs.ts';
import type { InspectionData, ProblemData, RetakeData } from './inspection-data.ts';
import { advanceMinutes, loadPhoto, runAsUser, type SeedEnvironment } from './seed-environment.ts';
import { getListingByName } from './seed-listing.ts';
import type { Staff } from './seed-staff.ts';

interface InspectionRun {
  environment: SeedEnvironment;
  inspectionId: string;
  reporter: AuthenticatedUser;
  rooms: SnapshotRoom[];
}

function getRoomByName({ rooms }: InspectionRun, name: string): SnapshotRoom {
  return getOnlyRow(rooms.filter((room) => room.name === name));
}

async function uploadRoomPhotos(
  { environment, inspectionId, reporter }: InspectionRun,
  room: SnapshotRoom,
  { defectViews = [], retakeRequestId }: { defectViews?: string[]; retakeRequestId?: string },
): Promise<void> {
  for (const shot of room.shots) {
    const { view } = getOnlyRow(sampleViews.filter(({ caption }) => caption === shot.caption));
    const deviceTime = advanceMinutes(environment, 1);
    const input = {
      inspectionId,
      photoId: randomUUID(),
      referenceShotId: shot.id,
      retakeRequestId,
      photo: await loadPhoto(view, defectViews.includes(view) ? 'defect' : 'clean'),
      capturedAt: deviceTime,
      deviceTime,
    };
    await runAsUser(environment, reporter, (context) => uploadCheckPhoto(context, input));
  }
}

async function seedProblem(run: InspectionRun, { room, kind, note, view }: ProblemData): Promise<void> {
  const deviceTime = advanceMinutes(run.environment, 1);
  const input = {
    inspectionId: run.inspectionId,
    problemReportId: randomUUID(),
    roomId: getRoomByName(run, room).id,
    kind,
    note,
    photo: view ? await loadPhoto(view, 'defect') : undefined,
    reportedAt: deviceTime,
    deviceTime,
  };
  await runAsUser(run.environment, run.reporter, (context) => createProblemReport(context, input));
}

async function seedRetake(run: InspectionRun, manager: AuthenticatedUser, data: RetakeData): Promise<void> {
  const { environment, inspectionId } = run;
  const room = getRoomByName(run, data.room);
  advanceMinutes(environment, 8);
  const retake = await runAsUser(environment, manager, async (context) => {
    const { revision, roomChecks } = await loadInspection(context.tx, inspectionId);
    const roomCheckId = getOnlyRow(roomChecks.filter(({ roomId }) => roomId === room.id)).id;
    return requestRetake(context, { inspectionId, roomCheckId, expectedRevision: revision, reason: data.reason });
  });
  if (!data.defectViews) return;

  advanceMinutes(environment, 12);
  await uploadRoomPhotos(run, room, { defectViews: data.defectViews, retakeRequestId: retake.id });
  await runQueuedJobs(environment);
}

async function acceptRoomsAndApprove(context: RequestContext, inspectionId: string, note?: string): Promise<void> {
  const { revision: expectedRevision, roomChecks } = await loadInspection(context.tx, inspectionId);
  const flaggedRoomCheck = roomChecks.find(({ status }) => status === 'flagged');
  if (!flaggedRoomCheck) return approveInspection(context, { inspectionId, expectedRevision });

  await acceptRoomCheck(context, { inspectionId, roomCheckId: flaggedRoomCheck.id, expectedRevision, note });
  return acceptRoomsAndApprove(context, inspectionId, note);
}

/** Starts at the clock's current time, and advances it with each step. */
export async function seedInspection(environment: SeedEnvironment, staff: Staff, data: InspectionData): Promise<void> {
  const inspectionId = randomUUID();
  const reporter = staff[data.reporter];
  const startedAt = environment.clock.now();
  const rooms = await runAsUser(environment, reporter, async (context) => {
    const { id: listingId, snapshot } = await getListingByName(context, data.listing);
    await startInspection(context, {
      inspectionId,
      listingId,
      snapshotId: snapshot.id,
      startedAt,
      deviceTime: startedAt,
    });
    return snapshot.rooms;
  });

  const run = { environment, inspectionId, reporter, rooms };
  for (const room of rooms.slice(0, data.capturedRoomCount)) await uploadRoomPhotos(run, room, data);
  for (const problem of data.problems ?? []) await seedProblem(run, problem);
  await runQueuedJobs(environment);
  if (data.capturedRoomCount !== undefined) return;

  const submittedAt = advanceMinutes(environment, 1);
  await runAsUser(environment, reporter, (context) =>
    submitInspection(context, { inspectionId, submittedAt, deviceTime: submittedAt }),
  );
  for (const retake of data.retakes ?? []) await seedRetake(run, staff.manager, retake);
  if (!data.approver) return;

  advanceMinutes(environment, 14);
  await runAsUser(environment, staff[data.approver], (context) =>
    acceptRoomsAndApprove(context, inspectionId, data.acceptanceNote),
  );
}
