import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Callout, ListSkeleton, radius, Screen, ScreenScrollView, Skeleton } from '@/design';
import { StartInspectionBar } from '@/features/inspections/start-inspection-bar';
import { isAccessError } from '@/lib/api';
import { useIsManager } from '@/lib/session';
import { useIsReadOnly } from '@/lib/subscription';
import { QueryView } from '@/lib/ui/query-view';
import { StaleDataCallout } from '@/lib/ui/stale-data-callout';

import { NoRoomsState } from '../no-rooms-state';
import { useListing } from '../use-listing';
import { COVER_ASPECT_RATIO, CoverCard } from './cover-card';
import { ListingMenu } from './listing-menu';
import { OfflineSaveCard } from './offline-save-card';
import { RecentInspectionsCard } from './recent-inspections-card';
import { RoomsCard } from './rooms-card';

const SKELETON = (
  <>
    <Skeleton aspectRatio={COVER_ASPECT_RATIO} cornerRadius={radius.xl} />
    <ListSkeleton rowCount={4} />
  </>
);

export function ListingDetail({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const isReadOnly = useIsReadOnly();
  const query = useListing(listingId);
  const { serverListing } = query;
  const visibleListing = isAccessError(query.error) ? undefined : query.data;
  const rooms = visibleListing?.snapshot.rooms ?? [];
  const hasRooms = rooms.length > 0;
  const incompleteRoomCount = rooms.filter(({ shots }) => shots.length === 0).length;
  const canEdit = serverListing?.actions.canEdit ?? (isManager && !isReadOnly);

  return (
    <Screen
      header="back"
      title={visibleListing?.name ?? t('listings.detail.title')}
      actions={visibleListing && canEdit && <ListingMenu listing={visibleListing} />}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(listing) => (
          <>
            <ScreenScrollView onRefresh={query.refetch}>
              <StaleDataCallout query={query} isStored={!serverListing} />
              {incompleteRoomCount > 0 && (
                <Callout
                  tone="warning"
                  title={t('listings.detail.incompleteRooms', { count: incompleteRoomCount })}
                  message={t('listings.detail.incompleteMessage')}
                />
              )}
              <CoverCard rooms={rooms} serverListing={serverListing} />
              {hasRooms ? (
                <>
                  <RoomsCard listingId={listingId} rooms={rooms} canEdit={canEdit} />
                  <OfflineSaveCard listing={listing} />
                </>
              ) : (
                <NoRoomsState canEdit={canEdit} />
              )}
              <RecentInspectionsCard listing={listing} serverListing={serverListing} />
            </ScreenScrollView>
            {canEdit && !hasRooms ? (
              <ActionBar>
                <Button
                  icon={Plus}
                  label={t('listings.detail.addRooms')}
                  onPress={() => router.navigate(`/listings/${listingId}/rooms?action=add`)}
                />
              </ActionBar>
            ) : (
              <StartInspectionBar listing={listing} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
