import { describe, expect, it } from 'vitest';
import { getLocalDate, isTimezoneName, listTimezones } from './timezones.ts';

describe('isTimezoneName', () => {
  it.each(['Europe/Kyiv', 'Asia/Calcutta', 'UTC'])('accepts %j', (timezone) => {
    expect(isTimezoneName(timezone)).toBe(true);
  });

  it.each(['', '+01:00', 'Madrid'])('rejects %j', (timezone) => {
    expect(isTimezoneName(timezone)).toBe(false);
  });

  it('accepts every timezone that listTimezones offers', () => {
    expect(listTimezones().filter(({ id }) => !isTimezoneName(id))).toEqual([]);
  });
});

describe('getLocalDate', () => {
  it.each([
    { timezone: 'Pacific/Pago_Pago', expected: '2026-03-01' },
    { timezone: 'Europe/Madrid', expected: '2026-03-02' },
    { timezone: 'Pacific/Kiritimati', expected: '2026-03-03' },
  ])('returns $expected in $timezone', ({ timezone, expected }) => {
    expect(getLocalDate(new Date('2026-03-02T10:30Z'), timezone)).toBe(expected);
  });
});
