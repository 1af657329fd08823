import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, confirmAction, IconButton, ListRow, PhotoViewer, showToast, Touchable } from '@/design';
import { useApiMutation, type Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { MediaImage, useMediaSource } from '@/lib/media';
import { showErrorToast } from '@/lib/ui/show-error-toast';

interface AdditionalReferencesCardProps {
  listing: Schemas['Listing'];
  room: Schemas['SnapshotRoom'];
}

export function AdditionalReferencesCard({ listing, room }: AdditionalReferencesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const getMediaSource = useMediaSource();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const deleteMutation = useApiMutation('deleteAdditionalReference', {
    onSuccess: () => showToast(t('rooms.additionalReferences.removed')),
    onError: showErrorToast,
  });
  const references = room.shots.flatMap((shot) =>
    listing.additionalReferences
      .filter(({ referenceShotId }) => referenceShotId === shot.id)
      .map((reference) => ({ ...reference, label: shot.caption, source: getMediaSource(reference.mediaKey, 'full') })),
  );
  if (references.length === 0) return null;

  async function confirmRemoval(additionalReferenceId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('rooms.additionalReferences.removeTitle'),
      message: t('rooms.additionalReferences.removeMessage'),
      confirmLabel: t('rooms.additionalReferences.remove'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate({ path: { listingId: listing.id, additionalReferenceId } });
  }

  return (
    <Card
      variant="rows"
      title={t('rooms.additionalReferences.title')}
      description={t('rooms.additionalReferences.description')}
    >
      {references.map(({ id, label: caption, mediaKey, createdAt }, index) => (
        <ListRow
          key={id}
          title={caption}
          detail={t('rooms.additionalReferences.added', {
            day: format.formatDayInSentence(createdAt, listing.timezone),
          })}
          leading={
            <Touchable
              aria-label={t('rooms.additionalReferences.viewLabel', { caption })}
              onPress={() => setViewerIndex(index)}
            >
              <MediaImage mediaKey={mediaKey} size={56} />
            </Touchable>
          }
          trailing={
            listing.actions.canEdit && (
              <IconButton
                icon={Trash}
                label={t('rooms.additionalReferences.removeLabel', { caption })}
                disabled={deleteMutation.isPending}
                onPress={() => void confirmRemoval(id)}
              />
            )
          }
        />
      ))}
      <PhotoViewer images={references} index={viewerIndex} onIndexChange={setViewerIndex} />
    </Card>
  );
}
