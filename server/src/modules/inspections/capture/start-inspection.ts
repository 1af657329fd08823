import { and, eq } from 'drizzle-orm';
import { getClockOffsetMs } from '../../../clock.ts';
import { inspections, listings, referenceSnapshots, roomChecks } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../../http/errors.ts';
import { isReferenceSetComplete } from '../../listings/reference-set.ts';
import { getLocalDate } from '../../listings/timezones.ts';
import { convertToServerTime } from './device-clock.ts';
import type { Acknowledgement, StartInspectionInput } from './schemas.ts';

async function assertIsRepeatedStart({ tx, user }: RequestContext, input: StartInspectionInput): Promise<void> {
  const [inspection] = await tx.select().from(inspections).where(eq(inspections.id, input.inspectionId));
  if (inspection?.reporterId !== user.id || inspection.snapshotId !== input.snapshotId) {
    throw new ConflictError('id_conflict', `inspectionId=${input.inspectionId} belongs to another inspection`);
  }
}

/** The snapshot may be outdated and the listing deleted: the phone may have started this inspection offline. */
export async function startInspection(context: RequestContext, input: StartInspectionInput): Promise<Acknowledgement> {
  const { tx, user, clock } = context;
  const { inspectionId, listingId, snapshotId } = input;
  const [snapshot] = await tx
    .select({ rooms: referenceSnapshots.rooms, timezone: listings.timezone })
    .from(referenceSnapshots)
    .innerJoin(listings, eq(listings.id, referenceSnapshots.listingId))
    .where(and(eq(referenceSnapshots.id, snapshotId), eq(referenceSnapshots.listingId, listingId)));
  if (!snapshot) throw new NotFoundError('snapshotId', snapshotId);
  if (!isReferenceSetComplete(snapshot.rooms)) {
    throw new ConflictError('references_incomplete', `snapshotId=${snapshotId} has no rooms, or a room without shots`);
  }

  const scope = { orgId: user.orgId, listingId };
  const startedAt = convertToServerTime(clock, input.deviceTime, input.startedAt);
  const { rowCount } = await tx
    .insert(inspections)
    .values({
      id: inspectionId,
      ...scope,
      snapshotId,
      reporterId: user.id,
      startedAt,
      localDate: getLocalDate(startedAt, snapshot.timezone),
      clockOffsetMs: getClockOffsetMs(clock, input.deviceTime),
      unresolvedRoomCount: snapshot.rooms.length,
    })
    .onConflictDoNothing();

  if (rowCount === 0) {
    await assertIsRepeatedStart(context, input);
  } else {
    await tx.insert(roomChecks).values(snapshot.rooms.map((room) => ({ ...scope, inspectionId, roomId: room.id })));
  }
  return { id: inspectionId };
}
