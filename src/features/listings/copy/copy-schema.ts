import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/lib/api';

import { createNameSchema } from '../name-schema';
import { expandNameRange, parseNameList } from './copy-names';

export const MAX_COPY_COUNT = LIMITS.copyListing.names.maxItems;
export const COPY_MODES = ['single', 'range', 'list'] as const;

/** The field that shows an error about the resulting names, by mode. */
export const NAME_FIELDS = { single: 'name', range: 'prefix', list: 'list' } as const;

const copyFieldsSchema = z.object({
  mode: z.enum(COPY_MODES),
  name: z.string(),
  prefix: z.string(),
  first: z.string().trim(),
  last: z.string().trim(),
  list: z.string(),
});

export type CopyFields = z.infer<typeof copyFieldsSchema>;

export interface CopyValues {
  names: string[];
}

interface FieldIssue {
  field: keyof CopyFields;
  message: string;
}

function findRangeIssue(t: TFunction, { first, last }: CopyFields): FieldIssue | undefined {
  if (!/^\d+$/.test(first)) return { field: 'first', message: t('listings.copy.errors.notNumber') };
  if (!/^\d+$/.test(last)) return { field: 'last', message: t('listings.copy.errors.notNumber') };

  const count = Number(last) - Number(first) + 1;
  if (count < 1) return { field: 'last', message: t('listings.copy.errors.reversed', { first }) };
  if (count > MAX_COPY_COUNT)
    return { field: 'last', message: t('listings.copy.errors.tooMany', { max: MAX_COPY_COUNT }) };
  return undefined;
}

function parseCopyFields(t: TFunction, fields: CopyFields): CopyValues | FieldIssue {
  const field = NAME_FIELDS[fields.mode];
  const rangeIssue = fields.mode === 'range' && findRangeIssue(t, fields);
  if (rangeIssue) return rangeIssue;

  const names =
    fields.mode === 'range' ? expandNameRange(fields.prefix, fields.first, fields.last) : parseNameList(fields[field]);
  const namesSchema = z
    .array(createNameSchema(t))
    .min(1, t('listings.form.nameRequired'))
    .max(MAX_COPY_COUNT, t('listings.copy.errors.tooMany', { max: MAX_COPY_COUNT }));
  const message = namesSchema.safeParse(names).error?.issues[0]?.message;
  return message === undefined ? { names } : { field, message };
}

/** Converts the fields of the selected mode to the names of the copies. */
export function createCopySchema(t: TFunction): z.ZodType<CopyValues, CopyFields> {
  return copyFieldsSchema.transform((fields, context) => {
    const result = parseCopyFields(t, fields);
    if ('names' in result) return result;
    context.addIssue({ code: 'custom', path: [result.field], message: result.message });
    return z.NEVER;
  });
}
