import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconTile, ProgressBar, Row, Stack, Text, useAnnouncement } from '@/design';
import { getWaitReason, isFailed, useQueueState, type QueueEntry } from '@/lib/upload-queue';

import { getQueueHeadline } from './queue-summary';

export function UploadSummaryCard({ entries }: { entries: QueueEntry[] }): ReactElement {
  const { t } = useTranslation();
  const waitReason = useQueueState(getWaitReason);
  const [initialCount] = useState(entries.length);

  const hasFailure = entries.some(isFailed);
  const status = hasFailure ? 'failed' : (waitReason ?? 'uploading');
  const description = t(`uploads.status.${status}`);
  useAnnouncement(description);

  return (
    <Card>
      <Row gap="md" style={styles.row}>
        {hasFailure ? (
          <IconTile icon={CloudAlert} tone="critical" size={48} />
        ) : (
          <IconTile icon={waitReason ? CloudOff : CloudUpload} tone="info" size={48} />
        )}
        <Stack gap="xxs" style={styles.text}>
          <Text role="heading" variant="subheading" tabular>
            {getQueueHeadline(t, entries)}
          </Text>
          <Text variant="detail" color="muted">
            {description}
          </Text>
        </Stack>
      </Row>
      {status === 'uploading' && (
        <ProgressBar value={Math.max(0, 1 - entries.length / initialCount)} label={t('uploads.progress')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
