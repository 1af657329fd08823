import type { Schemas } from '@/lib/api';
import { matchesSearch } from '@/lib/ui/matches-search';

/** Returns the last segment of an IANA name: "Buenos Aires" for "America/Argentina/Buenos_Aires". */
export function getTimezoneCity(timezoneId: string): string {
  return timezoneId.slice(timezoneId.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns the timezones that match `search`, with the one whose id is `selectedId` first. */
export function searchTimezones(
  timezones: Schemas['Timezone'][],
  search: string,
  selectedId: string,
): Schemas['Timezone'][] {
  const matches = timezones.filter(({ id, name, country, cities }) =>
    matchesSearch([id, getTimezoneCity(id), name, country, ...cities].join('\n'), search),
  );
  return [...matches.filter(({ id }) => id === selectedId), ...matches.filter(({ id }) => id !== selectedId)];
}
