import type { Translation } from '../translation';

export const inspections: Translation<'inspections'> = {};
