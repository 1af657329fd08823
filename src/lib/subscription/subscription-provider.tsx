import { useQuery } from '@tanstack/react-query';
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { useCurrentUser } from '@/lib/session';
import { useServices } from '@/services';
import type { SubscriptionState } from '@/services/core-services';

const POLL_INTERVAL_MS = 5 * 60_000;

const SubscriptionContext = createContext<SubscriptionState>('active');

export function SubscriptionProvider({ children }: PropsWithChildren): ReactElement {
  const { subscriptionStatus } = useServices();
  const { organization } = useCurrentUser();
  const { data: status } = useQuery({
    queryKey: ['subscriptionStatus'],
    queryFn: () => subscriptionStatus.getStatus(),
    refetchInterval: POLL_INTERVAL_MS,
  });

  // Until the first answer, and offline, the status stored with the session applies.
  return <SubscriptionContext value={status ?? organization.subscriptionStatus}>{children}</SubscriptionContext>;
}

export function useSubscriptionStatus(): SubscriptionState {
  return use(SubscriptionContext);
}

export function useIsReadOnly(): boolean {
  return useSubscriptionStatus() === 'canceled';
}
