import { expect, it } from 'vitest';
import { calculateTotals } from './statistics.ts';

it('weights the pass rate by inspections, not by days', () => {
  const totals = calculateTotals([
    { date: '2027-01-08', inspectionCount: 9, firstTimePassCount: 9 },
    { date: '2027-01-09', inspectionCount: 1, firstTimePassCount: 0 },
  ]);

  expect(totals).toEqual({ inspectionCount: 10, flaggedCount: 1, passPercentage: 90 });
});

it('has no pass rate for a period without inspections', () => {
  const totals = calculateTotals([{ date: '2027-01-09', inspectionCount: 0, firstTimePassCount: 0 }]);

  expect(totals.passPercentage).toBeUndefined();
});
