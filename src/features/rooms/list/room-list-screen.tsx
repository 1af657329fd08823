import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Screen, ScreenScrollView } from '@/design';
import { ConnectionCallout } from '@/features/listings/connection-callout';
import { NoRoomsState } from '@/features/listings/no-rooms-state';
import { useListing } from '@/features/listings/use-listing';
import { SubscriptionBanner, useIsReadOnly } from '@/lib/subscription';
import { QueryView } from '@/lib/ui/query-view';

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
    <ConnectionCallout query={query} isStored={!query.serverListing} />
  );

  return (
    <Screen header="back" title={t('rooms.title')}>
      <QueryView query={query}>
        {(listing) => (
          <>
            {listing.snapshot.rooms.length > 0 ? (
              <RoomList listing={listing} header={callout} refetchListing={query.refetch} />
            ) : (
              <ScreenScrollView>
                {callout}
                <NoRoomsState canEdit={!isReadOnly} />
              </ScreenScrollView>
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
