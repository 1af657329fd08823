import { i18n } from '@/lib/i18n';
import { createListingCounts } from '@tests/support/fixtures/listings';

import { getDayPeriod, getManagerHeadline, getReporterHeadline } from './headline';

it.each([
  [{ needs_review: 3, retake: 1 }, '3 listings need review'],
  [{ retake: 1, in_progress: 2 }, '1 listing needs a retake'],
  [{ in_progress: 2, ready: 4 }, '2 listings are in progress'],
  [{ ready: 4 }, '4 listings are ready'],
  [{}, "You're all caught up"],
])("derives a Manager's headline from counts=%j", (counts, expected) => {
  expect(getManagerHeadline(i18n.t, createListingCounts(counts))).toBe(expected);
});

it.each([
  [{ all: 5, ready: 1, in_progress: 1 }, '3 listings not started'],
  [{ all: 2, ready: 1, needs_review: 1 }, "You're all caught up"],
])("derives a Reporter's headline from counts=%j", (counts, expected) => {
  expect(getReporterHeadline(i18n.t, createListingCounts(counts))).toBe(expected);
});

it.each([
  [2, 'evening'],
  [5, 'morning'],
  [12, 'afternoon'],
  [19, 'evening'],
])('maps hour=%i to %s', (hour, expected) => {
  expect(getDayPeriod(hour)).toBe(expected);
});
