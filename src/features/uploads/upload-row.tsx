import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListRow, Photo } from '@/design';
import { useFormat } from '@/lib/format';
import { getLocalUri, isFailed, useQueueState, useUploadQueue, type QueueEntry } from '@/lib/upload-queue';

import { getEntryTitle } from './describe-entry';
import { FailedEntryActions } from './failed-entry-actions';

const THUMBNAIL_SIZE = 48;

export function UploadRow({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const queue = useUploadQueue();
  const progress = useQueueState((state) => (state.isOnline ? state.progressByEntryId[entry.id] : undefined));

  // A failed row is outside its listing's section, so it names the listing.
  const roomName = 'room' in entry && entry.room.name;
  const details = isFailed(entry)
    ? [entry.listing.name, roomName]
    : [roomName, format.formatRecentTime(entry.createdAt)];

  function renderBadge(): ReactElement {
    if (isFailed(entry)) return <Badge tone="critical" icon={CloudAlert} label={t('uploads.uploadState.failed')} />;
    if (progress === undefined) return <Badge tone="neutral" label={t('uploads.uploadState.queued')} />;
    return (
      <Badge
        tone="info"
        icon={CloudUpload}
        label={t('uploads.sentPercent', { percent: format.formatPercent(progress) })}
      />
    );
  }

  return (
    <>
      <ListRow
        title={getEntryTitle(t, entry)}
        detail={details.filter(Boolean).join(' · ')}
        badge={renderBadge()}
        leading={
          entry.photoSize ? (
            <Photo source={{ uri: getLocalUri(queue, entry.id) }} size={THUMBNAIL_SIZE} />
          ) : (
            <IconTile
              icon={entry.type === 'createProblemReport' ? MessageSquareText : ClipboardCheck}
              size={THUMBNAIL_SIZE}
            />
          )
        }
      />
      {isFailed(entry) && <FailedEntryActions entry={entry} />}
    </>
  );
}
