import ImageUp from 'lucide-react-native/icons/image-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, ListRow, Sheet, showToast } from '@/design';
import { useApiMutation, type Schemas } from '@/lib/api';
import { showErrorToast } from '@/lib/ui/show-error-toast';

import { PhotoChecklist, type PhotoOption } from './photo-checklist';

export function PromotePhotosCard({ inspection }: { inspection: Schemas['Inspection'] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const mutation = useApiMutation('promoteCheckPhotos', {
    onSuccess() {
      setIsOpen(false);
      showToast(t('review.promote.done'));
    },
    onError: showErrorToast,
  });

  const options = inspection.roomChecks.flatMap(({ name, shots }) =>
    shots.flatMap(({ caption, latestPhoto, actions }): PhotoOption[] => {
      const detail = actions.canPromotePhoto ? name : t('review.promote.ineligible', { room: name });
      return latestPhoto ? [{ photo: latestPhoto, title: caption, detail, isEligible: actions.canPromotePhoto }] : [];
    }),
  );
  const eligibleIds = options.filter(({ isEligible }) => isEligible).map(({ photo }) => photo.id);

  function openSheet(): void {
    setPhotoIds(eligibleIds);
    setIsOpen(true);
  }

  return (
    <>
      {eligibleIds.length > 0 && (
        <Card variant="rows">
          <ListRow
            title={t('review.promote.action')}
            leading={<IconTile icon={ImageUp} tone="brand" />}
            onPress={openSheet}
          />
        </Card>
      )}
      <Sheet
        title={t('review.promote.title')}
        description={t('review.promote.description')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('review.promote.submit', { count: photoIds.length })}
            disabled={photoIds.length === 0}
            isLoading={mutation.isPending}
            onPress={() => mutation.mutate({ path: { inspectionId: inspection.id }, body: { photoIds } })}
          />
        }
      >
        <PhotoChecklist options={options} selectedIds={photoIds} onChange={setPhotoIds} />
      </Sheet>
    </>
  );
}
