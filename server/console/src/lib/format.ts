import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const LOCALE = 'en-US';

export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE, { maximumFractionDigits: 1 });
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `isoText` is a timestamp or a date. parseISO reads a date as local, whereas `new Date` would read it as UTC. */
function formatIsoText(isoText: string, options: Intl.DateTimeFormatOptions): string {
  return parseISO(isoText).toLocaleString(LOCALE, options);
}

export function formatShortDate(isoText: string): string {
  return formatIsoText(isoText, { month: 'short', day: 'numeric' });
}

export function formatDate(isoText: string): string {
  return formatIsoText(isoText, { dateStyle: 'medium' });
}

export function formatDateTime(isoText: string): string {
  return formatIsoText(isoText, { dateStyle: 'medium', timeStyle: 'short' });
}

export function formatIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
