import { screen } from '@testing-library/react-native';

import {
  createApprovedInspection,
  createInspection,
  createInspectionSummary,
  createPage,
  createPassedInspection,
  NO_INSPECTION_ACTIONS,
} from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { renderReview } from '@tests/support/render-review';

it('disables approval while a room is undecided', async () => {
  await renderReview(createInspection());

  expect(await screen.findByRole('button', { name: 'Decide 1 room to approve' })).toBeDisabled();
});

it('approves the revision that was displayed before the confirmation', async () => {
  const { apiClient, updateInspection } = await renderReview(createPassedInspection());
  await pressButton('Approve inspection');
  await updateInspection(createPassedInspection({ revision: 6, isSnapshotOutdated: true }));
  await screen.findByText(/reference photos have changed/);

  await pressButton('Approve');

  expect(apiClient.approveInspection).toHaveBeenCalledWith({
    path: { inspectionId: 'inspection-1' },
    body: { expectedRevision: 5 },
  });
});

it("discards a colleague's running inspection after a confirmation", async () => {
  const actions = { ...NO_INSPECTION_ACTIONS, canDiscard: true };
  const { apiClient } = await renderReview(createInspection({ status: 'in_progress', submittedAt: null, actions }));

  await pressButton('Discard inspection');
  await pressButton('Discard');

  expect(apiClient.discardInspection).toHaveBeenCalledWith({ path: { inspectionId: 'inspection-1' } });
});

describe('after an approval', () => {
  async function approveInspection(idsByCategory) {
    const listReviewQueue = async ({ query }) =>
      createPage(...idsByCategory[query.category].map((id) => createInspectionSummary({ id })));
    const review = await renderReview(createPassedInspection(), {
      api: { approveInspection: async () => undefined, listReviewQueue },
    });
    await pressButton('Approve inspection');
    review.apiClient.getInspection.mockResolvedValue(createApprovedInspection());
    await pressButton('Approve');
    return review;
  }

  it('continues with an inspection that needs a decision before one that passed', async () => {
    const { onContinue } = await approveInspection({ needs_decision: ['flagged'], all_passed: ['passed'] });

    await pressButton('Next inspection');

    expect(onContinue).toHaveBeenCalledWith('flagged');
  });

  it('offers "Done" when no other inspection waits', async () => {
    const { onContinue } = await approveInspection({ needs_decision: [], all_passed: ['inspection-1'] });

    await pressButton('Done');

    expect(onContinue).toHaveBeenCalledWith(undefined);
  });
});
