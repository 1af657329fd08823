import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/design';

import { ListingForm } from './listing-form';

export function NewListingScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header="close" title={t('listings.form.newTitle')} surface="card">
      <ListingForm />
    </Screen>
  );
}
