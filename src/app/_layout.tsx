import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useNavigationTheme } from '@/features/navigation/use-navigation-theme';
import { useSessionStore } from '@/lib/session';

export { CrashScreen as ErrorBoundary } from '@/features/navigation/crash-screen';

export default function RootLayout(): ReactElement {
  const theme = useNavigationTheme();
  const user = useSessionStore((state) => state.session?.user);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={user?.mustChangePassword === false}>
          <Stack.Screen name="(signed-in)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={user?.mustChangePassword === true}>
          <Stack.Screen name="set-password" />
        </Stack.Protected>
        <Stack.Protected guard={user === undefined}>
          <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
          <Stack.Screen name="forgot-password" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
