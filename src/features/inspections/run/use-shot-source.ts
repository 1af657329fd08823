import type { PhotoSource } from '@/design';
import { useMediaSource, type MediaSize } from '@/lib/media';
import { useReferenceSource } from '@/lib/upload-queue';

import type { RunShot } from '../inspection-run';

/** Returns a function that gives a shot's latest photo, or its reference while it has none. */
export function useShotSource(): (shot: RunShot, size: MediaSize) => PhotoSource {
  const getMediaSource = useMediaSource();
  const getReferenceSource = useReferenceSource();

  return ({ photo, reference }, size) => {
    if (photo?.localUri) return { uri: photo.localUri };
    return photo?.result ? getMediaSource(photo.result.mediaKey, size) : getReferenceSource(reference.mediaKey, size);
  };
}
