import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/press-button';
import { renderInspectionRun } from '@tests/support/render-inspection-run';

async function openForm(note: string) {
  const services = await renderInspectionRun();
  await pressButton('Add a note or report a problem');
  await fireEventAsync.changeText(await screen.findByLabelText('Details'), note);
  return services;
}

it('sends a note without a photo, and lists it under its room', async () => {
  const { apiClient } = await openForm('Extra blanket');

  await pressButton('Add to inspection');

  expect(await screen.findByText('Extra blanket')).toBeOnTheScreen();
  expect(apiClient.createProblemReport.mock.lastCall?.[0].body).toEqual({
    roomId: 'bedroom',
    kind: 'note',
    note: 'Extra blanket',
    reportedAt: expect.any(String),
    deviceTime: expect.any(String),
  });
});

it('requires a description or a photo', async () => {
  await openForm('  ');

  await pressButton('Add to inspection');

  expect(await screen.findByText('Describe it, or add a photo.')).toBeOnTheScreen();
});

it('asks before discarding a typed note', async () => {
  await openForm('Extra blanket');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the note when the phone cannot save it', async () => {
  const { keyValueStorage } = await openForm('Extra blanket');
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Add to inspection');

  expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Extra blanket');
});
