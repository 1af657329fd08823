import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FormSkeleton, NoAccessState, Screen } from '@/design';
import { QueryView } from '@/lib/ui/query-view';
import { StaleDataCallout } from '@/lib/ui/stale-data-callout';

import { AdditionalReferencesCard } from '../shots/additional-references-card';
import { ShotsCard } from '../shots/shots-card';
import { useRoom } from '../use-room';
import { RoomForm } from './room-form';

const SKELETON = (
  <Card>
    <FormSkeleton />
  </Card>
);

export function RoomEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, room } = useRoom();

  return (
    <Screen header="back" title={room?.name ?? t('rooms.edit')}>
      <QueryView query={query} skeleton={SKELETON}>
        {(listing) =>
          room ? (
            <RoomForm key={room.id} listing={listing} room={room}>
              <StaleDataCallout query={query} isStored={!query.serverListing} />
              <ShotsCard listingId={listing.id} room={room} />
              {query.serverListing && <AdditionalReferencesCard listing={query.serverListing} room={room} />}
            </RoomForm>
          ) : (
            <NoAccessState />
          )
        }
      </QueryView>
    </Screen>
  );
}
