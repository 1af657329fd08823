import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSkeleton, Screen } from '@/design';
import { useApiQuery, type Schemas } from '@/lib/api';
import { QueryView } from '@/lib/ui/query-view';

import { CopyForm } from './copy-form';
import { CopyProgress } from './copy-progress';

export function CopyListingScreen(): ReactElement {
  const { t } = useTranslation();
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useApiQuery('getListing', { path: { listingId } });
  const [job, setJob] = useState<Schemas['CopyJob']>();

  return (
    <Screen header="close" title={t('listings.copy.title')} surface={job ? 'page' : 'card'}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(listing) =>
          job ? <CopyProgress listing={listing} initialJob={job} /> : <CopyForm listing={listing} onStarted={setJob} />
        }
      </QueryView>
    </Screen>
  );
}
