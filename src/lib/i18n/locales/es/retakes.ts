import type { Translation } from '../translation';

export const retakes: Translation<'retakes'> = {};
