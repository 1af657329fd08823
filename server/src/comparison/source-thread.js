// Thread entry for running from source, in development and tests: a worker thread does not inherit tsx's loader.
import { register } from 'tsx/esm/api';

register();

export const { compareImages, warmUpThread } = await import('./thread.ts');
