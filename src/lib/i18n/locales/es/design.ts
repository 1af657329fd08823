import type { Translation } from '../translation';

export const design: Translation<'design'> = {};
