import { addHours } from 'date-fns/addHours';

export const DELETION_PERIOD_HOURS = 30 * 24;

export function getDeletionDueAt(requestedAt: Date): Date {
  return addHours(requestedAt, DELETION_PERIOD_HOURS);
}
