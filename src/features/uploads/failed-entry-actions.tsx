import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, confirmAction, Inset, Row, spacing, Stack, Text } from '@/design';
import {
  countPhotos,
  getDependentEntries,
  removeEntry,
  retryEntries,
  useUploadQueue,
  type QueueEntry,
} from '@/lib/upload-queue';

import { getRefusalMessage } from './describe-entry';
import { useQueueAction } from './use-queue-action';

export function FailedEntryActions({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const { runAction } = useQueueAction();

  function getRemovalMessage(): string {
    const dependentEntries = getDependentEntries(queue.store.getState().entries, entry);
    if (dependentEntries.length === 0) return t('uploads.removal.message');
    return entry.type === 'startInspection'
      ? t('uploads.removal.withPhotos', { count: countPhotos(dependentEntries) })
      : t('uploads.removal.withSubmission');
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('uploads.removal.title'),
      message: getRemovalMessage(),
      confirmLabel: t('uploads.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeEntry(queue, entry);
  }

  return (
    <Stack style={styles.container}>
      <Inset>
        <Text variant="detail">{getRefusalMessage(t, entry)}</Text>
      </Inset>
      <Row wrap style={styles.buttons}>
        <Button
          size="small"
          variant="inverted"
          label={t('common.retry')}
          onPress={() => runAction(() => retryEntries(queue, [entry]))}
        />
        {entry.photoSize && (
          <Button
            size="small"
            variant="neutral"
            label={t('uploads.shootAgain')}
            onPress={() => router.navigate({ pathname: '/uploads/[entryId]', params: { entryId: entry.id } })}
          />
        )}
        <Button size="small" variant="critical" label={t('uploads.remove')} onPress={() => runAction(confirmRemoval)} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  buttons: { rowGap: spacing.sm },
});
