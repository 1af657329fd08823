import { Stack, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';

import { DarkTheme, NoAccessState, Screen } from '@/design';
import { QueryView } from '@/lib/ui/query-view';

import { useInspection } from '../use-inspection';
import { CompareView } from './compare-view';

export function CompareScreen(): ReactElement {
  const params = useLocalSearchParams<{ inspectionId: string; photoId: string }>();
  const query = useInspection(params.inspectionId);
  const [photoId, setPhotoId] = useState(params.photoId);

  const roomChecks = query.data?.roomChecks ?? [];
  const shots = roomChecks.flatMap((roomCheck) => roomCheck.shots).filter(({ latestPhoto }) => latestPhoto !== null);
  const shot = shots.find(({ photos }) => photos.some(({ id }) => id === photoId));
  const photo = shot?.photos.find(({ id }) => id === photoId);
  const roomName = roomChecks.find((roomCheck) => shot && roomCheck.shots.includes(shot))?.name;

  return (
    <DarkTheme>
      {/* iOS's back swipe would compete with the divider and with panning. */}
      <Stack.Screen options={{ animation: 'fade', gestureEnabled: false }} />
      <StatusBar style="light" />
      <Screen header="close" title={roomName}>
        <QueryView query={query}>
          {() =>
            shot && photo ? (
              <CompareView shots={shots} shot={shot} photo={photo} onSelectPhoto={setPhotoId} />
            ) : (
              <NoAccessState />
            )
          }
        </QueryView>
      </Screen>
    </DarkTheme>
  );
}
