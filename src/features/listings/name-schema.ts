import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/lib/api';

export const MAX_NAME_LENGTH = LIMITS.createListing.name.maxLength;

/** Validates the name of a listing or a room. */
export function createNameSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t('listings.form.nameRequired'))
    .max(MAX_NAME_LENGTH, t('listings.form.nameTooLong', { max: MAX_NAME_LENGTH }));
}
