import type { Translation } from '../translation';

export const camera: Translation<'camera'> = {};
