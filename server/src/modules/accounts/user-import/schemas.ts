import { z } from 'zod';
import { idSchema } from '../../../http/schemas.ts';
import { localeSchema, userRoleSchema } from '../fields.ts';
import { userWithPasswordSchema } from '../users/schemas.ts';

const importErrorSchema = z
  .object({
    code: z
      .enum([
        'quote_invalid',
        'cell_without_header',
        'name_missing',
        'name_too_long',
        'email_missing',
        'email_invalid',
        'email_duplicate',
        'email_taken',
        'role_invalid',
        'language_invalid',
        'listing_not_found',
        'too_many_listings',
      ])
      .meta({ id: 'UserImportErrorCode' }),
    value: z.string().meta({ description: 'The text that caused the error, or an empty string.' }),
  })
  .meta({ id: 'UserImportError' });

const importRowSchema = z
  .object({
    rowNumber: z.int().meta({ description: 'As a spreadsheet numbers it, counting title and blank rows.' }),
    displayName: z.string(),
    email: z.string(),
    role: userRoleSchema,
    scopeAll: z.boolean(),
    listings: z.array(z.object({ id: idSchema, name: z.string() })),
    locale: localeSchema,
    errors: z.array(importErrorSchema),
  })
  .meta({ id: 'UserImportRow' });

export const importPreviewSchema = z
  .object({ rows: z.array(importRowSchema), ignoredColumns: z.array(z.string()) })
  .meta({ id: 'UserImportPreview' });

export const importResultSchema = z.object({ items: z.array(userWithPasswordSchema) });

export const importBodySchema = z.object({
  csv: z.string().meta({
    description:
      'Up to 500 rows. Required columns: Name (or First name and Last name), Email. Optional columns: Role ' +
      '(default Reporter), Listings ("All" or names separated by semicolons; default none), Language (default English).',
  }),
});

export type ImportError = z.infer<typeof importErrorSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
