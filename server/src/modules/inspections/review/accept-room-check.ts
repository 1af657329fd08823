import { eq } from 'drizzle-orm';
import { roomChecks } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { ConflictError } from '../../../http/errors.ts';
import { addAdditionalReferences } from '../../listings/additional-references.ts';
import { getRoomCheck } from '../inspection-record.ts';
import { lockForDecision } from '../lock-for-decision.ts';
import { canAcceptRoom } from '../transitions.ts';
import { updateStatuses } from '../update-statuses.ts';
import type { AcceptanceInput } from './schemas.ts';
import { selectReferencePhotos } from './select-reference-photos.ts';

export async function acceptRoomCheck(context: RequestContext, input: AcceptanceInput): Promise<void> {
  const { tx, user, clock } = context;
  const inspection = await lockForDecision(tx, input);
  const roomCheck = getRoomCheck(inspection, input.roomCheckId);
  if (!canAcceptRoom(roomCheck.status)) {
    throw new ConflictError('room_status_invalid', `roomCheckId=${roomCheck.id} has status=${roomCheck.status}`);
  }

  if (input.rememberedPhotoIds?.length) {
    const photos = selectReferencePhotos([roomCheck], input.rememberedPhotoIds);
    await addAdditionalReferences(context, { listingId: inspection.listingId, photos });
  }
  await tx
    .update(roomChecks)
    .set({ acceptedBy: user.id, acceptedAt: clock.now(), acceptanceNote: input.note || null })
    .where(eq(roomChecks.id, roomCheck.id));
  await updateStatuses(context, inspection.id);
}
