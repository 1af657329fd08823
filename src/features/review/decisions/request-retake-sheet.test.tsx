import { fireEventAsync, screen } from '@testing-library/react-native';

import { JOEL, MARTA } from '@tests/support/fixtures/people';
import { createInspection, createPage } from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { renderReview } from '@tests/support/render-review';

async function openRetakeSheet(reason) {
  const { apiClient } = await renderReview(createInspection(), {
    api: { requestRetake: async () => ({ id: 'retake-1' }), listRetakeAssignees: async () => createPage(JOEL, MARTA) },
  });
  await pressButton('Request retake of Bedroom');
  await fireEventAsync.changeText(screen.getByLabelText('Reason'), reason);
  return apiClient;
}

it("sends the reason to the inspection's Reporter", async () => {
  const apiClient = await openRetakeSheet('Straighten the duvet.');

  await pressButton('Send request');

  expect(await screen.findByText('Retake sent to Marta Ruiz')).toBeOnTheScreen();
  expect(apiClient.requestRetake).toHaveBeenCalledWith({
    path: { inspectionId: 'inspection-1', roomCheckId: 'bedroom-check' },
    body: { expectedRevision: 5, reason: 'Straighten the duvet.', assigneeId: 'marta' },
  });
});

it('sends the request to another selected user', async () => {
  const apiClient = await openRetakeSheet('Straighten the duvet.');

  await pressButton('Assign to');
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Joel Tan' }));
  await pressButton('Send request');

  await screen.findByText('Retake sent to Joel Tan');
  expect(apiClient.requestRetake.mock.lastCall[0].body.assigneeId).toBe('joel');
});

it('rejects a blank reason', async () => {
  const apiClient = await openRetakeSheet('  ');

  await pressButton('Send request');

  expect(await screen.findByText('Say what needs fixing.')).toBeOnTheScreen();
  expect(apiClient.requestRetake).not.toHaveBeenCalled();
});

it('counts the characters of the reason', async () => {
  await openRetakeSheet('Pillows');

  expect(screen.getByText('7/300')).toBeOnTheScreen();
});

it('appends a common reason to the typed text', async () => {
  await openRetakeSheet('Guests arrive at 3.');

  await pressButton('Make the bed');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Guests arrive at 3. Make the bed.');
});

it('removes a common reason that the text already contains', async () => {
  await openRetakeSheet('Hi. Make the bed. Thanks.');

  await pressButton('Make the bed');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Hi. Thanks.');
});

it('shows an error when a common reason exceeds the 300-character limit', async () => {
  await openRetakeSheet('a'.repeat(295));

  await pressButton('Make the bed');

  expect(await screen.findByText('Use at most 300 characters.')).toBeOnTheScreen();
});
