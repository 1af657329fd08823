import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';

import { pressButton } from '@tests/support/press-button';
import { renderWithProviders } from '@tests/support/render-with-providers';

import { Button } from '../controls/button';
import { Sheet } from './sheet';
import { showToast } from './show-toast';

function SiblingSheets({ isDirty = false }) {
  const [openSheet, setOpenSheet] = useState<string | null>('first');

  return (
    <>
      <Sheet title="First" isOpen={openSheet === 'first'} isDirty={isDirty} onClose={() => setOpenSheet(null)}>
        <Button label="Next" onPress={() => setOpenSheet('second')} />
      </Sheet>
      <Sheet title="Second" isOpen={openSheet === 'second'} onClose={() => setOpenSheet(null)} />
    </>
  );
}

async function pressHardwareBack() {
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

it('closes on the hardware back button', async () => {
  await renderWithProviders(<SiblingSheets />);

  await pressHardwareBack();

  await waitFor(() => expect(screen.queryByText('First')).not.toBeOnTheScreen());
});

it('asks before closing with unsaved edits', async () => {
  await renderWithProviders(<SiblingSheets isDirty />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('renders a confirmation in the modal of the open sheet', async () => {
  await renderWithProviders(<SiblingSheets isDirty />);

  await pressHardwareBack();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('cancels only the confirmation on the hardware back button', async () => {
  await renderWithProviders(<SiblingSheets isDirty />);
  await pressHardwareBack();

  await pressHardwareBack();

  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
});

it('presents a sibling sheet only after the open one has closed', async () => {
  await renderWithProviders(<SiblingSheets />);

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  await screen.findByText('Second');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('shows a toast once while a sheet is open', async () => {
  await renderWithProviders(<SiblingSheets />);

  act(() => showToast('Saved'));

  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

it('dismisses a nested sheet before its parent', async () => {
  const closedTitles: string[] = [];
  function NestedSheets() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <Sheet title="Parent" isOpen={isOpen} onClose={jest.fn()} onClosed={() => closedTitles.push('Parent')}>
        <Sheet title="Nested" isOpen onClose={jest.fn()} onClosed={() => closedTitles.push('Nested')}>
          <Button label="Close parent" onPress={() => setIsOpen(false)} />
        </Sheet>
      </Sheet>
    );
  }
  await renderWithProviders(<NestedSheets />);

  await pressButton('Close parent');

  await waitFor(() => expect(closedTitles).toEqual(['Nested', 'Parent']));
});

describe('on iOS', () => {
  afterEach(() => jest.restoreAllMocks());

  async function startDismissal() {
    await renderWithProviders(<SiblingSheets />);
    jest.replaceProperty(Platform, 'OS', 'ios');
    screen.UNSAFE_getByType(Modal).props.onShow();
    await pressButton('Next');
    await waitFor(() => expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false));
  }

  it('does not present a sibling sheet before onDismiss', async () => {
    await startDismissal();

    expect(screen.queryByText('Second')).not.toBeOnTheScreen();
  });

  it('presents a sibling sheet after onDismiss', async () => {
    await startDismissal();

    await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});
