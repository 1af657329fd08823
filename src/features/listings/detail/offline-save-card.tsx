import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, showToast, ToggleRow } from '@/design';
import { showErrorToast } from '@/lib/ui/show-error-toast';
import { useOfflineSave, type SnapshotListing } from '@/lib/upload-queue';

export function OfflineSaveCard({ listing }: { listing: SnapshotListing }): ReactElement {
  const { t } = useTranslation();
  const { status, save, remove } = useOfflineSave(listing);

  function setIsSaved(isSaved: boolean): void {
    if (isSaved) save().catch(() => showToast(t('listings.offlineSave.failed'), 'critical'));
    else remove().catch(showErrorToast);
  }

  return (
    <Card variant="rows">
      <ToggleRow
        control="switch"
        title={t('listings.offlineSave.title')}
        detail={t(`listings.offlineSave.${status}`)}
        leading={<IconTile icon={CloudDownload} tone={status === 'saved' ? 'positive' : 'neutral'} />}
        value={status !== 'unsaved'}
        disabled={status === 'saving'}
        onChange={setIsSaved}
      />
    </Card>
  );
}
