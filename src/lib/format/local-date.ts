import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { getDateTimeFormat } from './date-time-format';

/** Returns the calendar date, as `yyyy-MM-dd`, that `instant` has in `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
  const [month, day, year] = getDateTimeFormat('en-US', 'numericDate', timezone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function getPreviousLocalDate(localDate: string): string {
  return lightFormat(subDays(parseISO(localDate), 1), 'yyyy-MM-dd');
}
