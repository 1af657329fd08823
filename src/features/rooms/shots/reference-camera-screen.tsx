import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack, NoAccessState, Screen } from '@/design';
import { ReferenceCapture } from '@/features/uploads/reference-capture';
import { QueryView } from '@/lib/ui/query-view';

import { useRoom } from '../use-room';
import type { ReferenceCameraParams } from './open-reference-camera';

export function ReferenceCameraScreen(): ReactElement {
  const { caption, replacesShotId } = useLocalSearchParams<Partial<ReferenceCameraParams>>();
  const { query, room } = useRoom();

  if (!query.data || !room) {
    return (
      <Screen header="close">
        <QueryView query={query}>{() => <NoAccessState />}</QueryView>
      </Screen>
    );
  }

  return (
    <ReferenceCapture
      listing={query.data}
      room={room}
      caption={caption ?? room.name}
      replacesShotId={replacesShotId}
      onClose={navigateBack}
    />
  );
}
