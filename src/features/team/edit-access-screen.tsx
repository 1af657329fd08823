import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton, Screen } from '@/design';
import { useApiQuery } from '@/lib/api';
import { QueryView } from '@/lib/ui/query-view';
import { AccessForm } from './access-form';

export function EditAccessScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const userQuery = useApiQuery('getUser', { path: { userId } });

  return (
    <Screen header="back" title={t('team.access.title')}>
      <QueryView query={userQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(user) => <AccessForm user={user} />}
      </QueryView>
    </Screen>
  );
}
