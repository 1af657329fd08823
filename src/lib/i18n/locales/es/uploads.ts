import type { Translation } from '../translation';

export const uploads: Translation<'uploads'> = {};
