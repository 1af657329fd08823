import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/design';
import { useServices } from '@/services';

/** Replaces the app after an error during rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  return (
    <Screen header="none" surface="card">
      <EmptyState
        icon={TriangleAlert}
        tone="brand"
        title={t('errors.crash.title')}
        description={t('errors.crash.description')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
