import type { RequestContext } from '../../../dependencies.ts';
import { hasMinimumRole } from '../../../http/authorization.ts';
import { ConflictError } from '../../../http/errors.ts';
import { assertIsAuthor, lockInspection, updateInspection } from '../inspection-record.ts';
import type { Acknowledgement } from './schemas.ts';

export async function discardInspection({ tx, user, clock }: RequestContext, id: string): Promise<Acknowledgement> {
  const inspection = await lockInspection(tx, id);
  if (!hasMinimumRole(user, 'manager')) assertIsAuthor(inspection, user.id);
  if (inspection.submittedAt) {
    throw new ConflictError('inspection_submitted', `inspectionId=${id} has status=${inspection.status}`);
  }

  await updateInspection(tx, id, { discardedAt: inspection.discardedAt ?? clock.now() });
  return { id };
}
