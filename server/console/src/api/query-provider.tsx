import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // A failed mutation invalidates too: its usual cause is data that changed on the server.
    mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      // gcTime is 0 because variables and results can hold passwords.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

/** Its cache lasts as long as it is mounted. Every mutation invalidates all of its queries. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
