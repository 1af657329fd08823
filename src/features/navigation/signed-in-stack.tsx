import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { usePushNotifications } from '@/features/retakes/use-push-notifications';
import { useProfileSync } from '@/lib/session';
import { useStackOptions } from './use-stack-options';

export function SignedInStack(): ReactElement {
  const screenOptions = useStackOptions();
  useProfileSync();
  usePushNotifications();

  return <Stack screenOptions={screenOptions} />;
}
