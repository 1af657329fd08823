import { describe, expect, it } from 'vitest';
import { isFlagged } from './verdict.ts';

describe('isFlagged', () => {
  it('flags a score below 0.90', () => {
    expect(isFlagged({ score: 0.899, findings: [] })).toBe(true);
  });

  it('passes a score of exactly 0.90', () => {
    expect(isFlagged({ score: 0.9, findings: [] })).toBe(false);
  });

  it('flags a major finding at a high score', () => {
    expect(isFlagged({ score: 0.99, findings: [{ severity: 'major' }] })).toBe(true);
  });

  it('passes a minor finding', () => {
    expect(isFlagged({ score: 0.99, findings: [{ severity: 'minor' }] })).toBe(false);
  });
});
