import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ListRow } from '@/design';
import type { Schemas } from '@/lib/api';
import { useCurrentUser } from '@/lib/session';
import { describeScope } from './describe-scope';

export function UserRow({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();

  return (
    <ListRow
      leading={<Avatar name={user.displayName} size={44} />}
      title={user.displayName}
      titleSuffix={user.id === currentUser.id ? t('team.you') : undefined}
      detail={`${t(`common.roles.${user.role}`)} · ${describeScope(t, user)}`}
      badge={!user.active && <Badge label={t('team.deactivated')} tone="neutral" />}
      onPress={() => router.navigate(`/team/${user.id}`)}
    />
  );
}
