import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/design';

export function NoRoomsState({ canEdit }: { canEdit: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={BedDouble}
      tone={canEdit ? 'brand' : 'neutral'}
      title={t('listings.detail.noRoomsTitle')}
      description={canEdit ? t('listings.detail.noRoomsManager') : t('listings.detail.noRoomsReporter')}
    />
  );
}
