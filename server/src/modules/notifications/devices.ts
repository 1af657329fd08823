import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { devices } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import type { DeviceRegistration } from './schemas.ts';

/** Assigns the token to the caller, replacing the user who registered it before. */
export async function registerDevice(
  { tx, user }: RequestContext,
  { token, platform }: DeviceRegistration,
): Promise<void> {
  // The policies of `devices` read this setting to expose the previous owner's row.
  await tx.execute(sql`select set_config('app.device_token', ${token}, true)`);

  const device = { orgId: user.orgId, userId: user.id, platform, token };
  await tx.insert(devices).values(device).onConflictDoUpdate({ target: devices.token, set: device });
}

export async function unregisterDevice({ tx, user }: RequestContext, token: string): Promise<void> {
  await tx.delete(devices).where(and(eq(devices.token, token), eq(devices.userId, user.id)));
}

export async function deleteUserDevices(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(devices).where(eq(devices.userId, userId));
}
