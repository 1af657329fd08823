import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/design';
import { isFailed, useQueueState } from '@/lib/upload-queue';

import { getQueueHeadline, isVisibleEntry } from './queue-summary';

export function UnsentPhotosCallout(): ReactNode {
  const { t } = useTranslation();
  const entries = useQueueState((state) => state.entries).filter(isVisibleEntry);
  if (entries.length === 0) return null;

  const hasFailure = entries.some(isFailed);
  return (
    <Callout
      tone={hasFailure ? 'critical' : 'info'}
      icon={hasFailure ? CloudAlert : CloudUpload}
      title={`${getQueueHeadline(t, entries)}.`}
      message={hasFailure ? t('uploads.seeReason') : t('uploads.savedOnPhone', { count: entries.length })}
      onPress={() => router.navigate('/uploads')}
    />
  );
}
