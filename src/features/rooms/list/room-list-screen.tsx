import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Screen, ScreenList } from '@/design';
import { NoRoomsState } from '@/features/listings/no-rooms-state';
import { RoomRow } from '@/features/listings/room-row';
import { useListing } from '@/features/listings/use-listing';
import { SubscriptionBanner, useIsReadOnly } from '@/lib/subscription';
import { QueryView } from '@/lib/ui/query-view';
import { StaleDataCallout } from '@/lib/ui/stale-data-callout';

import { AddRoomSheet } from './add-room-sheet';
import { RoomList } from './room-list';

export function RoomListScreen(): ReactElement {
  const { t } = useTranslation();
  const { listingId, action } = useLocalSearchParams<{ listingId: string; action?: 'add' }>();
  const query = useListing(listingId);
  const isReadOnly = useIsReadOnly();
  const [isSheetOpen, setIsSheetOpen] = useState(action === 'add');
  const callout = isReadOnly ? (
    <SubscriptionBanner />
  ) : (
    <StaleDataCallout query={query} isStored={!query.serverListing} />
  );

  return (
    <Screen header="back" title={t('rooms.title')}>
      <QueryView query={query}>
        {(listing) => (
          <>
            {listing.snapshot.rooms.length > 0 && !isReadOnly ? (
              <RoomList listing={listing} header={callout} refetchListing={query.refetch} />
            ) : (
              <ScreenList
                data={listing.snapshot.rooms}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <RoomRow room={item} />}
                header={callout}
                empty={<NoRoomsState canEdit={!isReadOnly} />}
              />
            )}
            <ActionBar>
              <Button icon={Plus} label={t('rooms.add')} disabled={isReadOnly} onPress={() => setIsSheetOpen(true)} />
            </ActionBar>
          </>
        )}
      </QueryView>
      <AddRoomSheet
        listingId={listingId}
        refetchListing={query.refetch}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
