import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoAccessState, radius, Screen, Skeleton } from '@/design';
import { QueryView } from '@/lib/ui/query-view';

import { useRoom } from '../use-room';
import { RegionEditor } from './region-editor';

// On iOS, a rightward drag on the photo would otherwise start the back gesture.
const SCREEN_OPTIONS = { gestureEnabled: false };

export function IgnoreRegionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { shotId } = useLocalSearchParams<{ shotId: string }>();
  const { query, room } = useRoom();
  const shot = room?.shots.find(({ id }) => id === shotId);

  return (
    <Screen header="close" title={t('rooms.ignoreRegions.title')}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <QueryView query={query} skeleton={<Skeleton aspectRatio={3 / 4} cornerRadius={radius.md} />}>
        {(listing) =>
          room && shot ? <RegionEditor listingId={listing.id} roomId={room.id} shot={shot} /> : <NoAccessState />
        }
      </QueryView>
    </Screen>
  );
}
