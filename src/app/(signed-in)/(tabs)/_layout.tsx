import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useLayout } from '@/design';
import { AppNavigationBar } from '@/features/navigation/app-navigation-bar';
import { useIsManager } from '@/lib/session';

export default function TabsLayout(): ReactElement {
  const isManager = useIsManager();
  const { isTablet } = useLayout();

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      tabBar={({ state, navigation }) => (
        <AppNavigationBar
          selectedRoute={state.routes[state.index]?.name}
          onSelect={(route) => navigation.navigate(route)}
        />
      )}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={isManager}>
        <Tabs.Screen name="review-queue" />
        <Tabs.Screen name="team" />
      </Tabs.Protected>
    </Tabs>
  );
}
