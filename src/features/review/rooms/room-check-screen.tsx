import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionBar, Card, NoAccessState, Screen, ScreenScrollView } from '@/design';
import { QueryView } from '@/lib/ui/query-view';
import { StaleDataCallout } from '@/lib/ui/stale-data-callout';

import { DecisionButtons } from '../decisions/decision-buttons';
import { DecisionProvider } from '../decisions/decision-provider';
import { ReviewSkeleton } from '../review-skeleton';
import { ShotComparison } from '../shots/shot-comparison';
import { useInspection } from '../use-inspection';
import { RoomActivityCard } from './room-activity-card';

export function RoomCheckScreen(): ReactElement {
  const { inspectionId, roomCheckId } = useLocalSearchParams<{ inspectionId: string; roomCheckId: string }>();
  const query = useInspection(inspectionId);
  const roomCheck = query.data?.roomChecks.find(({ id }) => id === roomCheckId);

  return (
    <Screen header="back" title={roomCheck?.name}>
      <QueryView query={query} skeleton={<ReviewSkeleton />}>
        {(inspection) =>
          roomCheck ? (
            <DecisionProvider>
              <ScreenScrollView onRefresh={query.refetch}>
                <StaleDataCallout query={query} />
                <RoomActivityCard listing={inspection.listing} roomCheck={roomCheck} />
                {roomCheck.shots.map((shot) => (
                  <Card key={shot.id}>
                    <ShotComparison inspection={inspection} shot={shot} isDetailed />
                  </Card>
                ))}
              </ScreenScrollView>
              {Object.values(roomCheck.actions).includes(true) && (
                <ActionBar>
                  <DecisionButtons inspection={inspection} roomCheck={roomCheck} />
                </ActionBar>
              )}
            </DecisionProvider>
          ) : (
            <NoAccessState />
          )
        }
      </QueryView>
    </Screen>
  );
}
