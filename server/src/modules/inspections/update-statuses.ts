import { eq } from 'drizzle-orm';
import { problemReports, retakeRequests, roomChecks } from '../../db/schema/index.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { loadInspection, updateInspection, type RoomCheckRecord } from './inspection-record.ts';
import { notifyManagersJob } from './notify-managers-job.ts';
import {
  deriveInspectionStatus,
  deriveRoomScore,
  deriveRoomStatus,
  findOpenRetake,
  isRetakeFulfilled,
  isRoomResolved,
} from './transitions.ts';

async function updateRoomCheck({ tx, clock }: TransactionContext, roomCheck: RoomCheckRecord): Promise<void> {
  const openRetake = findOpenRetake(roomCheck);
  if (openRetake && isRetakeFulfilled(roomCheck, openRetake.id)) {
    await tx
      .update(retakeRequests)
      .set({ status: 'fulfilled', fulfilledAt: clock.now() })
      .where(eq(retakeRequests.id, openRetake.id));
  }

  const status = deriveRoomStatus(roomCheck);
  const score = deriveRoomScore(roomCheck);
  if (status !== roomCheck.status || score !== roomCheck.score) {
    await tx.update(roomChecks).set({ status, score }).where(eq(roomChecks.id, roomCheck.id));
  }
}

/** Derives every status and summary column from the inspection's rows. Call it after a write, with the row locked. */
export async function updateStatuses(context: TransactionContext, inspectionId: string): Promise<void> {
  const { tx, clock, jobQueue } = context;
  const inspection = await loadInspection(tx, inspectionId);
  // Approval is final. Evidence that arrives after it is stored, and changes nothing.
  if (inspection.status === 'approved') return;

  for (const roomCheck of inspection.roomChecks) {
    await updateRoomCheck(context, roomCheck);
  }

  const roomStatuses = inspection.roomChecks.map(deriveRoomStatus);
  const flaggedRoomCount = roomStatuses.filter((status) => status === 'flagged').length;
  const isSubmitted = inspection.submittedAt !== null;
  const failedRoomIds = inspection.roomChecks
    .filter((roomCheck) => isSubmitted && ['flagged', 'retake_requested'].includes(deriveRoomStatus(roomCheck)))
    .map(({ roomId }) => roomId);
  const shouldNotifyManagers = isSubmitted && flaggedRoomCount > 0 && !inspection.managersNotifiedAt;

  await updateInspection(tx, inspectionId, {
    status: deriveInspectionStatus(inspection, roomStatuses),
    revision: inspection.revision + 1,
    flaggedRoomCount,
    unresolvedRoomCount: roomStatuses.filter((status) => !isRoomResolved(status)).length,
    hasProblemReports: (await tx.$count(problemReports, eq(problemReports.inspectionId, inspectionId))) > 0,
    everFlaggedRoomIds: [...new Set([...inspection.everFlaggedRoomIds, ...failedRoomIds])],
    managersNotifiedAt: shouldNotifyManagers ? clock.now() : inspection.managersNotifiedAt,
  });
  if (shouldNotifyManagers) {
    await jobQueue.enqueueJob(tx, notifyManagersJob, { inspectionId });
  }
}
