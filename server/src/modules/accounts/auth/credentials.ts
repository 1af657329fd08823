import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../../db/database.ts';
import { passwordResetCodes, userCredentials, users } from '../../../db/schema/index.ts';
import type { UserRow } from '../users/user-rows.ts';
import { revokeSessions } from './sessions.ts';

interface Account {
  user: UserRow;
  passwordHash: string;
}

interface PasswordReplacement {
  userId: string;
  passwordHash: string;
  /** Marks the password as temporary. */
  expiresAt?: Date;
  retainedSessionId?: string;
}

/** `email` is in lower case, as `emailSchema` returns it. */
export async function findAccountByEmail(tx: Transaction, email: string): Promise<Account | undefined> {
  const [account] = await tx
    .select({ user: users, passwordHash: userCredentials.passwordHash })
    .from(users)
    .innerJoin(userCredentials, eq(userCredentials.userId, users.id))
    .where(eq(sql`lower(${users.email})`, email));
  return account;
}

/** Returns the user's password hash. The lock serializes changes to the user's password and reset code. */
export async function lockPasswordHash(tx: Transaction, userId: string): Promise<string | undefined> {
  const [credential] = await tx.select().from(userCredentials).where(eq(userCredentials.userId, userId)).for('update');
  return credential?.passwordHash;
}

export async function deleteResetCode(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(passwordResetCodes).where(eq(passwordResetCodes.userId, userId));
}

/** Stores the new password, and revokes the reset code and every session except `retainedSessionId`. */
export async function replacePassword(tx: Transaction, replacement: PasswordReplacement): Promise<void> {
  const { userId, passwordHash, expiresAt = null, retainedSessionId } = replacement;
  await tx.update(userCredentials).set({ passwordHash }).where(eq(userCredentials.userId, userId));
  await tx.update(users).set({ temporaryPasswordExpiresAt: expiresAt }).where(eq(users.id, userId));
  await deleteResetCode(tx, userId);
  await revokeSessions(tx, userId, retainedSessionId);
}

export async function deleteCredentials(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(userCredentials).where(eq(userCredentials.userId, userId));
  await deleteResetCode(tx, userId);
  await revokeSessions(tx, userId);
}
