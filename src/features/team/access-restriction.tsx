import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/design';
import type { Schemas } from '@/lib/api';
import { useCurrentUser } from '@/lib/session';
import { SubscriptionBanner, useIsReadOnly } from '@/lib/subscription';

/** Explains why the controls for `user` are disabled, if they are. */
export function AccessRestriction({ user }: { user: Schemas['User'] }): ReactNode {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const isReadOnly = useIsReadOnly();

  if (isReadOnly) {
    return <SubscriptionBanner />;
  }
  if (user.actions.canChangeAccess) {
    return null;
  }
  if (user.id === currentUser.id) {
    return <Callout tone="info" message={t('team.access.restrictions.self')} />;
  }
  return <Callout tone="info" message={t(`team.access.restrictions.${user.role === 'admin' ? 'admin' : 'scoped'}`)} />;
}
