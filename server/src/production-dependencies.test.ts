import { expect, it } from 'vitest';
import { createProductionDependencies } from './production-dependencies.ts';

it.each([
  ['does not exist', `${import.meta.dirname}/absent`],
  ['is a file', import.meta.filename],
])('names MEDIA_DIRECTORY when it %s', async (_condition, MEDIA_DIRECTORY) => {
  await expect(createProductionDependencies({ LOG_LEVEL: 'silent', MEDIA_DIRECTORY })).rejects.toThrow(
    'MEDIA_DIRECTORY must be an existing, writable directory',
  );
});
