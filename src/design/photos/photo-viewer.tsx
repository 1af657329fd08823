import type { ReactElement } from 'react';

import { ModalLayer } from '../overlays/modal-layer';
import { DarkTheme } from '../theme/dark-theme';
import type { AnnotatedImage } from './annotated-photo';
import { PhotoPager } from './photo-pager';

interface PhotoViewerProps {
  images: readonly AnnotatedImage[];
  /** The index of the visible image, or null while the viewer is closed. */
  index: number | null;
  onIndexChange: (index: number | null) => void;
}

export function PhotoViewer({ images, index, onIndexChange }: PhotoViewerProps): ReactElement {
  const image = index === null ? undefined : images[index];

  return (
    <ModalLayer isOpen={image !== undefined} onRequestClose={() => onIndexChange(null)}>
      {image && index !== null && (
        <DarkTheme>
          <PhotoPager image={image} index={index} count={images.length} onIndexChange={onIndexChange} />
        </DarkTheme>
      )}
    </ModalLayer>
  );
}
