import { focusManager, MutationCache, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services';

function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // One write can change many screens, and a refused write often means that the screen is out of date.
    mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
    // The phone's network status is only a hint, so requests are always attempted, and a failure is shown at once.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

/** Holds the server data of one signed-in user in memory, and discards it when unmounted. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { network } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    // Without focus, polling stops; when focus returns, the mounted queries refetch.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
