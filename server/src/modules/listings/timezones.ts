import { rawTimeZones } from '@vvo/tzdb';
import type { Timezone } from './schemas.ts';

const dateFormatsByTimezone = new Map<string, Intl.DateTimeFormat>();

/** Accepts aliases such as Asia/Calcutta, which phones report, and rejects fixed offsets such as +01:00. */
export function isTimezoneName(timezone: string): boolean {
  try {
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en', { timeZone: timezone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export function listTimezones(): Timezone[] {
  return rawTimeZones.map((zone) => ({
    id: zone.name,
    name: zone.alternativeName,
    country: zone.countryName,
    cities: zone.mainCities.filter((city) => city !== ''),
    standardOffsetMinutes: zone.rawOffsetInMinutes,
  }));
}

/** Returns yyyy-MM-dd. It is not computed in SQL because some PostgreSQL builds lack the alias names. */
export function getLocalDate(time: Date, timezone: string): string {
  // The Swedish locale's short date format is ISO 8601.
  const dateFormat = dateFormatsByTimezone.get(timezone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone: timezone });
  dateFormatsByTimezone.set(timezone, dateFormat);
  return dateFormat.format(time);
}
