import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/design';
import { useIsManager } from '@/lib/session';
import { useIsReadOnly } from '@/lib/subscription';

export function NoListingsState(): ReactElement {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const isReadOnly = useIsReadOnly();

  if (!isManager) {
    return (
      <EmptyState
        icon={Building}
        title={t('listings.empty.reporterTitle')}
        description={t('listings.empty.reporterDescription')}
      />
    );
  }

  return (
    <EmptyState
      icon={Building}
      tone="brand"
      title={t('listings.empty.managerTitle')}
      description={t('listings.empty.managerDescription')}
      action={
        isReadOnly
          ? undefined
          : { label: t('listings.add'), icon: Plus, onPress: () => router.navigate('/listings/new') }
      }
    />
  );
}
