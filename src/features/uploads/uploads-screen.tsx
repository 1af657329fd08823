import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, EmptyState, navigateBack, Screen, ScreenList, showToast } from '@/design';
import { isFailed, retryEntries, useQueueState, useUploadQueue } from '@/lib/upload-queue';

import { isVisibleEntry } from './queue-summary';
import { UploadRow } from './upload-row';
import { UploadSummaryCard } from './upload-summary-card';
import { useQueueAction } from './use-queue-action';

export function UploadsScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const { isPending, runAction } = useQueueAction();
  const entries = useQueueState((state) => state.entries).filter(isVisibleEntry);
  const hasEntries = entries.length > 0;

  async function retryAll(): Promise<void> {
    await retryEntries(queue, entries);
    showToast(t('uploads.retrying'), 'info');
  }

  return (
    <Screen header="back" title={t('uploads.title')}>
      <ScreenList
        data={[...entries.filter(isFailed), ...entries.filter((entry) => !isFailed(entry))]}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <UploadRow entry={item} />}
        getSectionTitle={(entry) => (isFailed(entry) ? t('uploads.needsAttention') : entry.listing.name)}
        header={hasEntries && <UploadSummaryCard entries={entries} />}
        empty={
          <EmptyState
            icon={CloudCheck}
            tone="positive"
            title={t('uploads.empty.title')}
            description={t('uploads.empty.description')}
            action={{ label: t('common.done'), onPress: navigateBack }}
          />
        }
      />
      {hasEntries && (
        <ActionBar>
          <Button
            icon={RefreshCw}
            label={t('uploads.uploadNow')}
            isLoading={isPending}
            onPress={() => runAction(retryAll)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
