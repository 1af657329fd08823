import { fireEventAsync, screen } from '@testing-library/react-native';

import { createBedroomRetake } from '@tests/support/fixtures/capture';
import { JOEL, MARTA } from '@tests/support/fixtures/people';
import { createInspection, createPage, createRoomCheck, NO_ROOM_ACTIONS } from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { renderReview } from '@tests/support/render-review';

function renderOpenRetake() {
  const roomCheck = createRoomCheck({
    status: 'retake_requested',
    retakeRequests: [createBedroomRetake()],
    actions: { ...NO_ROOM_ACTIONS, canChangeRetake: true },
  });
  return renderReview(createInspection({ status: 'needs_retake', roomChecks: [roomCheck] }), {
    api: {
      cancelRetake: async () => undefined,
      reassignRetake: async () => ({ id: 'retake-2' }),
      listRetakeAssignees: async () => createPage(JOEL, MARTA),
    },
  });
}

it('cancels the retake after a confirmation', async () => {
  const { apiClient } = await renderOpenRetake();

  await pressButton('Cancel retake of Bedroom');
  await pressButton('Yes, cancel');

  await screen.findByText('Retake canceled');
  expect(apiClient.cancelRetake).toHaveBeenCalledWith({ path: { retakeRequestId: 'retake-1' } });
});

it('reassigns the retake to the selected user', async () => {
  const { apiClient } = await renderOpenRetake();

  await pressButton('Reassign retake of Bedroom');
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Joel Tan' }));

  await screen.findByText('Retake sent to Joel Tan');
  expect(apiClient.reassignRetake).toHaveBeenCalledWith({
    path: { retakeRequestId: 'retake-1' },
    body: { assigneeId: 'joel' },
  });
});

it('sends nothing when the current assignee is selected', async () => {
  const { apiClient } = await renderOpenRetake();

  await pressButton('Reassign retake of Bedroom');
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Marta Ruiz' }));

  expect(apiClient.reassignRetake).not.toHaveBeenCalled();
});

it('disables reassignment while the cancellation is pending', async () => {
  const { apiClient } = await renderOpenRetake();
  apiClient.cancelRetake.mockReturnValue(new Promise(() => undefined));

  await pressButton('Cancel retake of Bedroom');
  await pressButton('Yes, cancel');

  expect(await screen.findByRole('button', { name: 'Reassign retake of Bedroom', disabled: true })).toBeOnTheScreen();
});
