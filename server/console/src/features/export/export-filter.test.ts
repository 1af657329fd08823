import { expect, it } from 'vitest';
import { isRangeReversed, listPresets } from './export-filter.ts';

it('computes each preset on the last day of a month that follows a shorter one', () => {
  expect(listPresets(new Date(2028, 2, 31))).toEqual([
    { label: 'This month', range: { fromDate: '2028-03-01', toDate: '2028-03-31' } },
    { label: 'Last month', range: { fromDate: '2028-02-01', toDate: '2028-02-29' } },
    { label: '14 days', range: { fromDate: '2028-03-18', toDate: '2028-03-31' } },
    { label: 'All time', range: { fromDate: '', toDate: '' } },
  ]);
});

it('accepts a range without an end', () => {
  expect(isRangeReversed({ fromDate: '2027-01-09', toDate: '' })).toBe(false);
});
