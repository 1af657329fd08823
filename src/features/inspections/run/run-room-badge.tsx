import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/design';
import { RoomCheckBadge } from '@/lib/ui/status-badges';

import type { RunRoom } from '../inspection-run';

export function RunRoomBadge({ status }: Pick<RunRoom, 'status'>): ReactElement {
  const { t } = useTranslation();

  switch (status) {
    case 'queued':
      return <Badge tone="info" icon={Smartphone} label={t('inspections.uploadState.queued')} />;
    case 'uploading':
      return <Badge tone="info" icon={CloudUpload} label={t('inspections.uploadState.uploading')} />;
    case 'failed':
      return <Badge tone="critical" icon={CloudAlert} label={t('inspections.uploadState.failed')} />;
    default:
      return <RoomCheckBadge status={status} />;
  }
}
