import type { TFunction } from 'i18next';

import type { Schemas } from '@/lib/api';

/** Most urgent first. */
export const TURNOVER_STATUSES: Schemas['TurnoverStatus'][] = ['needs_review', 'retake', 'in_progress', 'ready'];

export function getManagerHeadline(t: TFunction, counts: Schemas['ListingCounts']): string {
  const status = TURNOVER_STATUSES.find((candidate) => counts[candidate] > 0);
  return status ? t(`listings.headline.${status}`, { count: counts[status] }) : t('listings.headline.done');
}

export function getReporterHeadline(t: TFunction, counts: Schemas['ListingCounts']): string {
  const notStartedCount = TURNOVER_STATUSES.reduce((remainder, status) => remainder - counts[status], counts.all);
  return notStartedCount > 0
    ? t('listings.headline.notStarted', { count: notStartedCount })
    : t('listings.headline.done');
}

export function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 19 ? 'afternoon' : 'evening';
}
