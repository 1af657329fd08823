import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, TwoPane, useLayout } from '@/design';
import { isAccessError, useApiQuery } from '@/lib/api';
import { useIsManager } from '@/lib/session';
import { useIsReadOnly } from '@/lib/subscription';

import { ListingDetail } from '../detail/listing-detail';
import { ListingList } from './listing-list';
import { ManagerActions } from './manager-actions';

export function ListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isManager = useIsManager();
  const isReadOnly = useIsReadOnly();
  const [listingId, setListingId] = useState('');
  // The selection ends when its listing is deleted or leaves the user's scope.
  const { error } = useApiQuery('getListing', { path: { listingId } }, { enabled: false });
  const hasSelection = listingId !== '' && !isAccessError(error);

  const list = (
    <Screen header="home" actions={isManager && !isReadOnly && <ManagerActions />}>
      {isTablet ? (
        <ListingList selectedListingId={listingId} onSelect={setListingId} />
      ) : (
        <ListingList onSelect={(id) => router.navigate(`/listings/${id}`)} />
      )}
    </Screen>
  );
  if (!isTablet) return list;

  const detail = hasSelection ? (
    <ListingDetail key={listingId} listingId={listingId} />
  ) : (
    <EmptyState
      icon={Building}
      title={t('listings.noSelection.title')}
      description={t('listings.noSelection.description')}
    />
  );
  return <TwoPane list={list} detail={detail} />;
}
