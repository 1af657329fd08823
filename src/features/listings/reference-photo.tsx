import type { ReactElement } from 'react';

import { Photo, type PhotoProps } from '@/design';
import type { Schemas } from '@/lib/api';
import { useReferenceSource } from '@/lib/upload-queue';

interface ReferencePhotoProps extends Omit<PhotoProps, 'source'> {
  rooms: readonly Schemas['SnapshotRoom'][];
}

/** Shows the first reference shot of `rooms`, from this phone's storage if it is there. */
export function ReferencePhoto({ rooms, ...photoProps }: ReferencePhotoProps): ReactElement {
  const getReferenceSource = useReferenceSource();
  const [shot] = rooms.flatMap((room) => room.shots);

  return (
    <Photo
      source={shot && getReferenceSource(shot.mediaKey, photoProps.size ? 'thumbnail' : 'medium')}
      {...photoProps}
    />
  );
}
