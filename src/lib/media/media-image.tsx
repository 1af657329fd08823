import type { ComponentProps, ReactElement } from 'react';
import { Photo } from '@/design';
import { useMediaSource, type MediaSize } from './use-media-source';

interface MediaImageProps extends Omit<ComponentProps<typeof Photo>, 'source'> {
  mediaKey: string | null | undefined;
  mediaSize?: MediaSize;
}

export function MediaImage({ mediaKey, mediaSize = 'thumbnail', ...photoProps }: MediaImageProps): ReactElement {
  const getMediaSource = useMediaSource();

  return <Photo source={mediaKey ? getMediaSource(mediaKey, mediaSize) : null} {...photoProps} />;
}
