import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, navigateBack, Screen, ScreenScrollView } from '@/design';
import { RetakeCapture } from '@/features/inspections/retake-capture';
import { isAccessError, useApiQuery } from '@/lib/api';
import { SubscriptionBanner, useIsReadOnly } from '@/lib/subscription';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { useStoredRetakes } from '@/lib/upload-queue';

import { RetakeCard } from './retake-card';

export function RetakeScreen(): ReactElement {
  const { t } = useTranslation();
  const { retakeRequestId } = useLocalSearchParams<{ retakeRequestId: string }>();
  const isReadOnly = useIsReadOnly();
  const query = useApiQuery('getRetakeRequest', { path: { retakeRequestId } });
  const storedRetake = useStoredRetakes().find(({ id }) => id === retakeRequestId);
  const retake = isAccessError(query.error) ? undefined : (query.data ?? storedRetake);

  if (retake?.status === 'open' && !isReadOnly) return <RetakeCapture retake={retake} onClose={navigateBack} />;

  return (
    <Screen header="close" title={retake?.room.name}>
      <ScreenScrollView>
        <SubscriptionBanner />
        {!retake && <QueryFallback query={query} />}
        {retake?.status === 'open' && <RetakeCard retake={retake} />}
        {retake && retake.status !== 'open' && (
          <EmptyState
            icon={CircleCheck}
            tone="positive"
            title={t(`retakes.closed.${retake.status}.title`)}
            description={t(`retakes.closed.${retake.status}.description`)}
            action={{
              label: t('retakes.viewInspection'),
              onPress: () => router.replace(`/inspections/${retake.inspectionId}`),
            }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
