import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { GlobalError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/design';

interface SubmitErrorCalloutProps {
  error: GlobalError | undefined;
  onRetry: () => void;
}

export function SubmitErrorCallout({ error, onRetry }: SubmitErrorCalloutProps): ReactNode {
  const { t } = useTranslation();
  if (error?.message === undefined) {
    return null;
  }

  return error.type === 'connection' ? (
    <Callout
      tone="critical"
      icon={WifiOff}
      message={error.message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  ) : (
    <Callout tone="critical" message={error.message} />
  );
}
