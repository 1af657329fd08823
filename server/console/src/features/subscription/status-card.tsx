import { BadgeCheck, CirclePause, ClockAlert, type LucideIcon } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { SUBSCRIPTION_LABELS } from '../../lib/labels.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import type { Tone } from '../../ui/tones.ts';
import { SubscriptionDialog, type SubscriptionAction } from './subscription-dialog.tsx';

const APPEARANCE_BY_STATUS: Record<Schemas['SubscriptionStatus'], { icon: LucideIcon; tone: Tone; summary: string }> = {
  active: { icon: BadgeCheck, tone: 'positive', summary: 'Your whole team has full use of Roomtrue.' },
  past_due: {
    icon: ClockAlert,
    tone: 'warning',
    summary:
      'Everything still works, and the app shows a reminder. Contact your system administrator about the payment.',
  },
  canceled: { icon: CirclePause, tone: 'critical', summary: 'The app is read-only. Nothing has been deleted.' },
};

export function StatusCard({ organization }: { organization: Schemas['Organization'] }): ReactElement {
  const { subscriptionStatus, actions } = organization;
  const { icon, tone, summary } = APPEARANCE_BY_STATUS[subscriptionStatus];
  const [action, setAction] = useState<SubscriptionAction>();
  const needsSystemAdministrator = subscriptionStatus === 'canceled' && !actions.canResumeSubscription;

  return (
    <Card>
      <div className="flex flex-wrap items-center gap-4">
        <IconTile icon={icon} tone={tone} />
        <div className="grow basis-44">
          <h2 className="text-t7 font-bold tracking-tight">{SUBSCRIPTION_LABELS[subscriptionStatus]}</h2>
          <p className="text-muted">
            {summary}
            {needsSystemAdministrator && ' Ask your system administrator to resume the subscription.'}
          </p>
        </div>
        {actions.canCancelSubscription && (
          <Button onClick={() => setAction('cancel')} className="@max-md:w-full">
            Cancel subscription
          </Button>
        )}
        {actions.canResumeSubscription && (
          <Button variant="brand" onClick={() => setAction('resume')} className="@max-md:w-full">
            Resume subscription
          </Button>
        )}
      </div>
      {action && <SubscriptionDialog action={action} onClose={() => setAction(undefined)} />}
    </Card>
  );
}
