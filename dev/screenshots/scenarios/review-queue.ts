import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'review-queue.default', login: 'manager', run: ({ openApp }) => openApp('/review-queue') },
  {
    name: 'review-queue.selected',
    login: 'manager',
    async run({ page, openApp }) {
      await openApp('/review-queue');
      await page.getByRole('button', { name: 'Harbor Suite' }).click();
    },
  },
  {
    name: 'review-queue.approve-all',
    login: 'manager',
    async run({ page, t, openApp }) {
      await openApp('/review-queue');
      await page.getByRole('tab', { name: t('review.queue.categories.all_passed') }).click();
      await page.getByRole('button', { name: t('review.queue.approveAll') }).click();
      await page.getByText(t('review.queue.confirmMessage')).waitFor();
    },
  },
  {
    name: 'review-queue.changed',
    login: 'manager',
    async run({ page, t, openApp, stubResponse }) {
      await stubResponse('approveInspections', {
        approvedCount: 1,
        changedInspections: [{ id: 'changed', listingName: 'Sunset Villa' }],
      });
      await openApp('/review-queue');
      await page.getByRole('button', { name: t('review.queue.approveAll') }).click();
      await page.getByRole('button', { name: t('review.approve.confirm'), exact: true }).click();
      await page.getByText(t('review.queue.changed', { count: 1 })).waitFor();
    },
  },
  {
    name: 'review-queue.empty',
    login: 'manager',
    async run({ openApp, stubResponse }) {
      await stubResponse('getReviewQueueCounts', { needs_decision: 0, all_passed: 0, waiting_for_retake: 0 });
      await stubResponse('listReviewQueue', { items: [], nextCursor: null });
      await openApp('/review-queue');
    },
  },
];
