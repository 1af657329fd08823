import type { RequestContext } from '../../../dependencies.ts';
import { ConflictError } from '../../../http/errors.ts';
import { replaceReferenceShots } from '../../listings/replace-reference-shots.ts';
import { loadInspection } from '../inspection-record.ts';
import { selectReferencePhotos } from './select-reference-photos.ts';

export async function promoteCheckPhotos(
  context: RequestContext,
  inspectionId: string,
  photoIds: string[],
): Promise<void> {
  const { status, listingId, roomChecks } = await loadInspection(context.tx, inspectionId);
  if (status !== 'approved') {
    throw new ConflictError('inspection_not_approved', `inspectionId=${inspectionId} has status=${status}`);
  }
  await replaceReferenceShots(context, { listingId, photos: selectReferencePhotos(roomChecks, photoIds) });
}
