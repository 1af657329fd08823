import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createNetworkError, createProblemError } from '@dev/fakes/fake-api-client';
import { createCheckPhoto } from '@tests/support/fixtures/check-photos';
import {
  createInspection,
  createInspectionWithPhotos,
  createRoomCheck,
  createShotCheck,
} from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { renderReview } from '@tests/support/render-review';

const CHANGED_INSPECTION = {
  ...createInspectionWithPhotos(createCheckPhoto({ id: 'photo-2', score: 0.5 })),
  revision: 6,
};

async function openAcceptSheet(inspection = createInspection()) {
  const review = await renderReview(inspection, { api: { acceptRoomCheck: async () => undefined } });
  await pressButton('Accept Bedroom');
  return { ...review, getSentBody: () => review.apiClient.acceptRoomCheck.mock.lastCall[0].body };
}

async function submitAcceptance(label = 'Accept room') {
  await pressButton(label);
  await screen.findByText('Bedroom accepted');
}

it('accepts the room with a note, and remembers no photo by default', async () => {
  const { apiClient } = await openAcceptSheet();

  await fireEventAsync.changeText(screen.getByLabelText('Note (optional)'), 'New duvet');
  await submitAcceptance();

  expect(apiClient.acceptRoomCheck).toHaveBeenCalledWith({
    path: { inspectionId: 'inspection-1', roomCheckId: 'bedroom-check' },
    body: { expectedRevision: 5, note: 'New duvet', rememberedPhotoIds: [] },
  });
});

it('remembers the selected photo', async () => {
  const { getSentBody } = await openAcceptSheet();

  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Bed from doorway' }));
  await submitAcceptance('Accept and remember');

  expect(getSentBody().rememberedPhotoIds).toEqual(['photo-1']);
});

it('disables a photo that the server does not allow to be remembered', async () => {
  const shot = createShotCheck({ actions: { canRememberPhoto: false, canPromotePhoto: false } });
  await openAcceptSheet(createInspection({ roomChecks: [createRoomCheck({ shots: [shot] })] }));

  expect(screen.getByRole('checkbox')).toBeDisabled();
});

it('sends the revision that was displayed when the sheet opened, after a refetch brought a newer one', async () => {
  const { updateInspection, getSentBody } = await openAcceptSheet();
  await updateInspection(CHANGED_INSPECTION);
  await screen.findByText('Bed from doorway · 50% match');

  await submitAcceptance();

  expect(getSentBody().expectedRevision).toBe(5);
});

it('keeps the note after a network error', async () => {
  const { apiClient } = await openAcceptSheet();
  apiClient.acceptRoomCheck.mockRejectedValue(createNetworkError());

  await fireEventAsync.changeText(screen.getByLabelText('Note (optional)'), 'New duvet');
  await pressButton('Accept room');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('New duvet');
});

it('asks before discarding a typed note', async () => {
  await openAcceptSheet();

  await fireEventAsync.changeText(screen.getByLabelText('Note (optional)'), 'New duvet');
  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Note (optional)')).not.toBeOnTheScreen());
});

it('offers no discard while the request is pending', async () => {
  const { apiClient } = await openAcceptSheet();
  apiClient.acceptRoomCheck.mockReturnValue(new Promise(() => undefined));
  await fireEventAsync.changeText(screen.getByLabelText('Note (optional)'), 'New duvet');
  await pressButton('Accept room');
  await screen.findByRole('button', { name: 'Accept room', busy: true });

  await pressButton('Close');

  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

describe('after a revision conflict', () => {
  async function causeConflict() {
    const review = await openAcceptSheet();
    review.apiClient.acceptRoomCheck.mockRejectedValueOnce(createProblemError(409, 'revision_mismatch'));
    review.apiClient.getInspection.mockResolvedValue(CHANGED_INSPECTION);
    await fireEventAsync.changeText(screen.getByLabelText('Note (optional)'), 'New duvet');
    await fireEventAsync.press(screen.getByRole('checkbox'));
    await pressButton('Accept and remember');
    await screen.findByText('This inspection changed.');
    return review;
  }

  it('reloads the inspection and removes the submit button', async () => {
    await causeConflict();

    expect(screen.getByText('Bed from doorway · 50% match')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Accept (room|and remember)/ })).toBeNull();
  });

  it('sends the new revision and the same note, without the replaced photo, on the next try', async () => {
    const { getSentBody } = await causeConflict();
    await pressButton('Review again');
    await waitFor(() => expect(screen.queryByText('This inspection changed.')).not.toBeOnTheScreen());

    await pressButton('Accept Bedroom');
    await submitAcceptance();

    expect(getSentBody()).toEqual({ expectedRevision: 6, note: 'New duvet', rememberedPhotoIds: [] });
  });
});
