import { useCategoryCounts } from './queue/use-category-counts';

/** Counts the inspections that wait for a Manager, which excludes those that wait for a retake. */
export function useReviewQueueCount(options: { enabled: boolean }): number {
  const { data: counts } = useCategoryCounts(options);
  return counts ? counts.needs_decision + counts.all_passed : 0;
}
