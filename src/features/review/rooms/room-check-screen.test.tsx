import { screen } from '@testing-library/react-native';

import { DANA } from '@tests/support/fixtures/people';
import { createInspection, createPassedRoomCheck } from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';

async function openBathroom(roomCheck = createPassedRoomCheck()) {
  await renderApp({
    url: '/inspections/inspection-1',
    api: { getInspection: async () => createInspection({ roomChecks: [roomCheck] }) },
  });
  await pressButton(/Bathroom/);
}

it('shows who took each photo, with its capture and upload times', async () => {
  await openBathroom();

  expect(await screen.findByText('Taken on Mar 4, 2025, 12:41 PM by Marta Ruiz')).toBeOnTheScreen();
  expect(screen.getByText('Uploaded on Mar 4, 2025, 12:46 PM')).toBeOnTheScreen();
});

it('offers a retake of a passed room', async () => {
  await openBathroom();

  await pressButton('Request retake of Bathroom');

  expect(await screen.findByRole('heading', { name: 'Retake Bathroom' })).toBeOnTheScreen();
});

it('shows who accepted the room, with their note', async () => {
  const acceptance = { acceptedBy: DANA, acceptedAt: '2025-03-04T18:00:00Z', note: 'New towels.' };
  await openBathroom(createPassedRoomCheck({ status: 'accepted', acceptance }));

  expect(await screen.findByText('New towels.')).toBeOnTheScreen();
  expect(screen.getByText('Accepted by Dana Okafor on Mar 4, 2025, 1:00 PM')).toBeOnTheScreen();
});
