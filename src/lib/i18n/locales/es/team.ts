import type { Translation } from '../translation';

export const team: Translation<'team'> = {};
