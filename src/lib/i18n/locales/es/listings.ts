import type { Translation } from '../translation';

export const listings: Translation<'listings'> = {};
