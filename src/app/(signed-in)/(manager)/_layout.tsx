import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NoAccessState, Screen } from '@/design';
import { useStackOptions } from '@/features/navigation/use-stack-options';
import { useIsManager } from '@/lib/session';

export default function ManagerLayout(): ReactElement {
  const isManager = useIsManager();
  const screenOptions = useStackOptions();

  if (!isManager) {
    return (
      <Screen header="back">
        <NoAccessState />
      </Screen>
    );
  }
  return <Stack screenOptions={screenOptions} />;
}
