import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the `change` listeners that are subscribed to React Native's mock of AppState. */
export function emitAppState(state: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;

  calls.forEach(([type, listener], index) => {
    const isRemoved = results[index]?.value.remove.mock.calls.length > 0;
    if (type === 'change' && !isRemoved) listener(state);
  });
}

/** Moves the app to the background and back, which refetches every mounted query. */
export async function refetchQueries(): Promise<void> {
  await act(async () => {
    emitAppState('background');
    emitAppState('active');
  });
}
