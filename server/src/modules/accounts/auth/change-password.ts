import type { RequestContext } from '../../../dependencies.ts';
import { UnprocessableError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { hashPassword, verifyPassword } from '../passwords.ts';
import { getCurrentUser } from '../users/current-user.ts';
import type { CurrentUser } from '../users/schemas.ts';
import { lockPasswordHash, replacePassword } from './credentials.ts';
import type { PasswordChange } from './schemas.ts';

/** Revokes every session of the caller except `sessionId`. */
export async function changePassword(
  context: RequestContext,
  sessionId: string,
  { currentPassword = '', newPassword }: PasswordChange,
): Promise<CurrentUser> {
  const { tx, user } = context;
  const currentHash = await lockPasswordHash(tx, user.id);
  const currentUser = await getCurrentUser(tx, user.id);

  if (!currentUser.mustChangePassword && !(await verifyPassword(currentHash, currentPassword))) {
    throw new UnprocessableError('current_password_incorrect', `currentPassword is incorrect for userId=${user.id}`);
  }
  if (await verifyPassword(currentHash, newPassword)) {
    throw new UnprocessableError('password_unchanged', 'newPassword equals the current password');
  }

  const passwordHash = await hashPassword(newPassword);
  await replacePassword(tx, { userId: user.id, passwordHash, retainedSessionId: sessionId });
  await recordAuditEvent(context, { action: 'password_changed', targetUserId: user.id });
  return { ...currentUser, mustChangePassword: false };
}
