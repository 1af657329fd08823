import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';

export const userCredentials = pgTable('user_credentials', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  orgId: uuid().notNull(),
  passwordHash: text().notNull(),
}).enableRLS();
