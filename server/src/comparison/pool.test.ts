import { describe, expect, it, onTestFinished } from 'vitest';
import { readComparisonFixture } from '../../tests/support/comparison-fixtures.ts';
import { createComparisonPool } from './pool.ts';

const reference = readComparisonFixture('bed-reference');
const cleanInput = { reference, check: reference, ignoreRegions: [] };

function createPool(options = {}) {
  const pool = createComparisonPool({ threadCount: 1, timeoutMs: 50_000, ...options });
  onTestFinished(() => pool.close());
  return pool;
}

describe('createComparisonPool', () => {
  it('returns the result of a comparison', async () => {
    await expect(createPool().compareImages(cleanInput)).resolves.toMatchObject({ score: 1, findings: [] });
  });

  it('compares the next pair after a photo fails to decode', async () => {
    const pool = createPool();
    await expect(pool.compareImages({ ...cleanInput, check: Buffer.from('not a photo') })).rejects.toThrow(
      'unsupported image format',
    );

    await expect(pool.compareImages(cleanInput)).resolves.toMatchObject({ score: 1 });
  });

  it('aborts a comparison that exceeds timeoutMs', async () => {
    await expect(createPool({ timeoutMs: 1 }).compareImages(cleanInput)).rejects.toMatchObject({ name: 'AbortError' });
  });
});
