import type { Translation } from '../translation';

export const status: Translation<'status'> = {};
