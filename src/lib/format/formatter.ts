import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import { getDateTimeFormat } from './date-time-format';
import { getLocalDate, getPreviousLocalDate } from './local-date';

// The server stores this as the name of a user whose data was deleted.
const DELETED_USER_NAME = 'Former staff';

/** `timestamp` is in ISO 8601. `timezone` is the listing's, and defaults to the phone's. */
type TimestampFormat = (timestamp: string, timezone?: string) => string;

export interface Formatter {
  /** "11:42 AM" */
  formatTime: TimestampFormat;
  /** "Jan 3", or "Jan 3, 2026" in another year */
  formatDate: TimestampFormat;
  /** "Today", "Yesterday" or "Jan 3" */
  formatDay: TimestampFormat;
  /** "today", "yesterday" or "on Jan 3" */
  formatDayInSentence: TimestampFormat;
  /** "Just now", "8 min ago", "11:42 AM", "Yesterday" or "Jan 3" */
  formatRecentTime: TimestampFormat;
  /** Like `formatDay`, for a `yyyy-MM-dd` date. */
  formatLocalDate: (localDate: string, timezone?: string) => string;
  /** "Jan 3 – Jan 9" */
  formatLocalDateRange: (startDate: string, endDate: string) => string;
  /** "76%" for 0.76 */
  formatPercent: (fraction: number) => string;
  formatPersonName: (person: { displayName: string }) => string;
}

interface FormatterOptions {
  t: TFunction;
  locale: string;
  deviceTimezone: string;
  now: Date;
}

export function createFormatter({ t, locale, deviceTimezone, now }: FormatterOptions): Formatter {
  function formatCalendarDate(localDate: string): string {
    const style = localDate.startsWith(`${now.getFullYear()}-`) ? 'date' : 'dateWithYear';
    return getDateTimeFormat(locale, style, 'UTC').format(new Date(`${localDate}T00:00:00Z`));
  }

  function getRelativeDay(localDate: string, timezone: string): 'today' | 'yesterday' | undefined {
    const today = getLocalDate(now, timezone);
    if (localDate === today) {
      return 'today';
    }
    return localDate === getPreviousLocalDate(today) ? 'yesterday' : undefined;
  }

  function formatTime(timestamp: string, timezone = deviceTimezone): string {
    return getDateTimeFormat(locale, 'time', timezone).format(new Date(timestamp));
  }

  function formatDate(timestamp: string, timezone = deviceTimezone): string {
    return formatCalendarDate(getLocalDate(new Date(timestamp), timezone));
  }

  function formatLocalDate(localDate: string, timezone = deviceTimezone): string {
    const relativeDay = getRelativeDay(localDate, timezone);
    return relativeDay ? t(`common.time.${relativeDay}`) : formatCalendarDate(localDate);
  }

  function formatDay(timestamp: string, timezone = deviceTimezone): string {
    return formatLocalDate(getLocalDate(new Date(timestamp), timezone), timezone);
  }

  function formatDayInSentence(timestamp: string, timezone = deviceTimezone): string {
    const relativeDay = getRelativeDay(getLocalDate(new Date(timestamp), timezone), timezone);
    return relativeDay
      ? t(`common.time.${relativeDay}InSentence`)
      : t('common.time.dateInSentence', { date: formatDate(timestamp, timezone) });
  }

  function formatRecentTime(timestamp: string, timezone = deviceTimezone): string {
    const ageInMinutes = differenceInMinutes(now, timestamp);
    if (ageInMinutes < 1) {
      return t('common.time.justNow');
    }
    if (ageInMinutes < 60) {
      return t('common.time.minutesAgo', { count: ageInMinutes });
    }
    const isToday = getLocalDate(new Date(timestamp), timezone) === getLocalDate(now, timezone);
    return isToday ? formatTime(timestamp, timezone) : formatDay(timestamp, timezone);
  }

  function formatLocalDateRange(startDate: string, endDate: string): string {
    const start = formatCalendarDate(startDate);
    return startDate === endDate ? start : `${start} – ${formatCalendarDate(endDate)}`;
  }

  function formatPercent(fraction: number): string {
    return fraction.toLocaleString(locale, { style: 'percent' });
  }

  function formatPersonName({ displayName }: { displayName: string }): string {
    return displayName === DELETED_USER_NAME ? t('common.formerStaff') : displayName;
  }

  return {
    formatTime,
    formatDate,
    formatDay,
    formatDayInSentence,
    formatRecentTime,
    formatLocalDate,
    formatLocalDateRange,
    formatPercent,
    formatPersonName,
  };
}
