import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSkeleton, Screen } from '@/design';
import { useApiQuery } from '@/lib/api';
import { QueryView } from '@/lib/ui/query-view';

import { ListingForm } from './listing-form';

export function EditListingScreen(): ReactElement {
  const { t } = useTranslation();
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useApiQuery('getListing', { path: { listingId } });

  return (
    <Screen header="close" title={t('listings.edit')} surface="card">
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(listing) => <ListingForm listing={listing} />}
      </QueryView>
    </Screen>
  );
}
