import { describe, expect, it } from 'vitest';
import { scoreRegions } from './score.ts';

function createRegion(area, confidentArea = area) {
  return { box: { x: 0, y: 0, w: 1, h: area }, area, confidentArea };
}

describe('scoreRegions', () => {
  it('divides the changed area by the compared area', () => {
    expect(scoreRegions([createRegion(0.125)], 0.5).score).toBe(0.75);
  });

  it('rates a confident change of 0.3% of the frame as major', () => {
    expect(scoreRegions([createRegion(0.003)], 1).findings).toMatchObject([{ severity: 'major' }]);
  });

  it('rates a confident change of 0.05% of the frame as minor', () => {
    expect(scoreRegions([createRegion(0.0005)], 1).findings).toMatchObject([{ severity: 'minor' }]);
  });

  it('discards a large region without a confident pixel', () => {
    expect(scoreRegions([createRegion(0.2, 0)], 1)).toEqual({ score: 1, findings: [] });
  });
});
