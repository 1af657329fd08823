import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineUserForeignKey, isOwnerOrAdmin } from './accounts.ts';
import { defineEnumCheck, timestamptz } from './columns.ts';
import { definePolicies } from './policies.ts';

const SESSION_CLIENTS = ['app', 'console'] as const;

export type SessionClient = (typeof SESSION_CLIENTS)[number];

export const userCredentials = pgTable(
  'user_credentials',
  {
    userId: uuid().primaryKey(),
    orgId: uuid().notNull(),
    passwordHash: text().notNull(),
  },
  (table) => [
    defineUserForeignKey('user_credentials_user_fk', table.orgId, table.userId),
    ...definePolicies({
      select: isOwnerOrAdmin,
      insert: isOwnerOrAdmin,
      update: isOwnerOrAdmin,
      delete: isOwnerOrAdmin,
    }),
  ],
);

/** One sign-in on one device. Deleting the row revokes its access tokens and its family of refresh tokens. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    userId: uuid().notNull(),
    client: text({ enum: SESSION_CLIENTS }).notNull(),
    /** Null until the first refresh. */
    lastUsedTokenHash: text(),
  },
  (table) => [
    defineUserForeignKey('sessions_user_fk', table.orgId, table.userId),
    defineEnumCheck('sessions_client_check', table.client, SESSION_CLIENTS),
    index('sessions_user_index').on(table.userId),
    ...definePolicies({ select: isOwnerOrAdmin, delete: isOwnerOrAdmin }),
  ],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The token that was exchanged for this one. Null for the token that sign-in issued. */
    parentTokenHash: text(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    index('refresh_tokens_session_index').on(table.sessionId),
    index('refresh_tokens_expiry_index').on(table.expiresAt),
  ],
).enableRLS();

export const passwordResetCodes = pgTable(
  'password_reset_codes',
  {
    userId: uuid().primaryKey(),
    orgId: uuid().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    defineUserForeignKey('password_reset_codes_user_fk', table.orgId, table.userId),
    ...definePolicies({ select: isOwnerOrAdmin, delete: isOwnerOrAdmin }),
  ],
);

export const setupLinks = pgTable('setup_links', {
  tokenHash: text().primaryKey(),
  expiresAt: timestamptz().notNull(),
}).enableRLS();

/** rate-limiter-flexible dictates the names and the order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  /** Milliseconds since the Unix epoch. */
  expire: bigint({ mode: 'number' }),
}).enableRLS();
