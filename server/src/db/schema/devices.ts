import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { DEVICE_PLATFORMS } from '../../adapters/push-sender/push-sender.ts';
import { defineUserForeignKey, isOwnerOrAdmin } from './accounts.ts';
import { defineEnumCheck } from './columns.ts';
import { definePolicies } from './policies.ts';

// A shared phone can pass between organizations, so presenting its token is what permits taking its row over.
const isPresentedToken = sql`token = (select current_setting('app.device_token', true))`;

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    userId: uuid().notNull(),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
    token: text().notNull().unique('devices_token_key'),
  },
  (table) => [
    defineUserForeignKey('devices_user_fk', table.orgId, table.userId),
    defineEnumCheck('devices_platform_check', table.platform, DEVICE_PLATFORMS),
    index('devices_user_index').on(table.userId),
    ...definePolicies({
      select: sql`(${isOwnerOrAdmin}) or ${isPresentedToken}`,
      insert: isOwnerOrAdmin,
      update: isPresentedToken,
      delete: isOwnerOrAdmin,
    }),
  ],
);
