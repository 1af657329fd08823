import { i18n } from '@/lib/i18n';
import { createFormatter } from './formatter';
import { getLocalDate } from './local-date';

function createTestFormatter({ locale = 'en-US', now = '2027-01-09T20:00:00Z' } = {}) {
  return createFormatter({ t: i18n.getFixedT(locale), locale, deviceTimezone: 'UTC', now: new Date(now) });
}

it.each([
  ['2027-01-09T19:59:30Z', 'Just now'],
  ['2027-01-09T19:52:00Z', '8 min ago'],
  ['2027-01-09T16:42:00Z', '11:42 AM'],
  ['2027-01-09T04:30:00Z', 'Yesterday'],
  ['2027-01-03T18:00:00Z', 'Jan 3'],
  ['2026-12-30T18:00:00Z', 'Dec 30, 2026'],
])('formats %s in New York as "%s"', (timestamp, expected) => {
  expect(createTestFormatter().formatRecentTime(timestamp, 'America/New_York')).toBe(expected);
});

it("uses the phone's timezone when none is given", () => {
  expect(createTestFormatter().formatTime('2027-01-09T16:42:00Z')).toBe('4:42 PM');
});

it("decides which day is today in the listing's timezone", () => {
  expect(createTestFormatter().formatLocalDate('2027-01-10', 'Asia/Tokyo')).toBe('Today');
});

it('finds yesterday after a 23-hour day', () => {
  const formatter = createTestFormatter({ now: '2027-03-15T04:30:00Z' });

  expect(formatter.formatDay('2027-03-14T15:00:00Z', 'America/New_York')).toBe('Yesterday');
});

it('formats a date inside a Spanish sentence', () => {
  expect(createTestFormatter({ locale: 'es-ES' }).formatDayInSentence('2027-01-03T18:00:00Z')).toBe('el 3 ene');
});

it("uses the locale's 24-hour clock", () => {
  expect(createTestFormatter({ locale: 'es-ES' }).formatTime('2027-01-09T16:42:00Z', 'Europe/Madrid')).toBe('17:42');
});

it.each([
  ['2027-01-03', '2027-01-09', 'Jan 3 – Jan 9'],
  ['2027-01-03', '2027-01-03', 'Jan 3'],
])('formats the range from %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(createTestFormatter().formatLocalDateRange(startDate, endDate)).toBe(expected);
});

it.each(['2027-01-09T10:30:00Z', '2027-01-10T09:30:00Z'])(
  'gives %s the local date January 9 in Honolulu',
  (timestamp) => {
    expect(getLocalDate(new Date(timestamp), 'Pacific/Honolulu')).toBe('2027-01-09');
  },
);

it("appends the phone's timezone to a time whose timezone is unknown", () => {
  expect(createTestFormatter().formatTime('2027-01-09T16:42:00Z', 'Europe/Unknown')).toMatch(/^\d+:\d\d\s[AP]M\s\S+$/);
});
