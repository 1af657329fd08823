import { fireEventAsync, screen } from '@testing-library/react-native';

import { CurrentTimeContext } from '@/lib/format';
import { pressButton } from '@tests/support/press-button';
import { renderWithProviders } from '@tests/support/render-with-providers';

import { DateRangeSheet } from './date-range-sheet';

async function renderSheet() {
  const onSelect = jest.fn();
  await renderWithProviders(
    <CurrentTimeContext value={new Date(2025, 2, 20, 23, 30)}>
      <DateRangeSheet isOpen onClose={jest.fn()} onSelect={onSelect} />
    </CurrentTimeContext>,
  );
  return onSelect;
}

it.each([
  ['Today', '2025-03-20', '2025-03-20'],
  ['Yesterday', '2025-03-19', '2025-03-19'],
  ['7 days', '2025-03-14', '2025-03-20'],
  ['30 days', '2025-02-19', '2025-03-20'],
])('selects "%s" as %s to %s', async (label, fromDate, toDate) => {
  const onSelect = await renderSheet();

  await pressButton(label);

  expect(onSelect).toHaveBeenCalledWith({ fromDate, toDate });
});

it('edits both bounds with one date picker', async () => {
  const onSelect = await renderSheet();

  await pressButton('13');
  await fireEventAsync.press(screen.getByRole('tab', { name: 'To Mar 20' }));
  await pressButton('19');
  await pressButton('Show these dates');

  expect(onSelect).toHaveBeenCalledWith({ fromDate: '2025-03-13', toDate: '2025-03-19' });
});

it('moves toDate when fromDate passes it', async () => {
  const onSelect = await renderSheet();

  await pressButton('Apr');
  await pressButton('Show these dates');

  expect(onSelect).toHaveBeenCalledWith({ fromDate: '2025-04-14', toDate: '2025-04-14' });
});
