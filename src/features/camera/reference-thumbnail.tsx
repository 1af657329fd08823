import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Photo, PhotoViewer, Touchable, type AnnotatedImage } from '@/design';

export const THUMBNAIL_SIZE = 52;

export function ReferenceThumbnail({ image }: { image: AnnotatedImage }): ReactElement {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <>
      <Touchable aria-label={t('camera.viewReference')} onPress={() => setViewerIndex(0)}>
        <Photo source={image.source} size={THUMBNAIL_SIZE} />
      </Touchable>
      <PhotoViewer images={[image]} index={viewerIndex} onIndexChange={setViewerIndex} />
    </>
  );
}
