import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { defineListingForeignKey, listingScopeColumns } from './listings.ts';
import { definePolicies, isInScope } from './policies.ts';

/** Maps each stored photo to the listing whose scope authorizes reading it. */
export const mediaObjects = pgTable('media_objects', { key: text().primaryKey(), ...listingScopeColumns }, (table) => [
  defineListingForeignKey('media_objects', table),
  ...definePolicies({ select: isInScope, insert: isInScope }),
]);

export const photoColumns = {
  mediaKey: text()
    .notNull()
    .references(() => mediaObjects.key),
  width: integer().notNull(),
  height: integer().notNull(),
};
