import type { ReactNode } from 'react';
import { Link, useMatch } from 'react-router';
import { useCurrentUser } from '../../lib/current-user.ts';
import { Callout } from '../../ui/callout.tsx';

export function SubscriptionBanner(): ReactNode {
  const { subscriptionStatus } = useCurrentUser().organization;
  const isSubscriptionPage = useMatch('/subscription') !== null;
  if (subscriptionStatus === 'active' || isSubscriptionPage) return null;
  const isCanceled = subscriptionStatus === 'canceled';

  return (
    <Callout tone={isCanceled ? 'critical' : 'warning'}>
      {isCanceled ? 'The subscription is canceled, so the app is read-only.' : 'The subscription is past due.'}{' '}
      <Link to="/subscription" className="font-bold whitespace-nowrap underline underline-offset-2">
        View subscription
      </Link>
    </Callout>
  );
}
