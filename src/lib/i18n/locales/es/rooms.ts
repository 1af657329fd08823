import type { Translation } from '../translation';

export const rooms: Translation<'rooms'> = {};
