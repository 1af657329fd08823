import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_SOURCES, OverlayProvider } from '@/design';
import { CurrentTimeProvider } from '@/lib/format';
import { restoreLanguage } from '@/lib/i18n/language';
import { restoreSession } from '@/lib/session';
import { ServicesContext, type Services } from '@/services';

/** A failed step is reported and does not stop the launch: the app opens in English, signed out or in the system font. */
async function loadLaunchState(services: Services): Promise<void> {
  const steps = [restoreLanguage(services), restoreSession(services), loadFonts(FONT_SOURCES)];
  await Promise.all(steps.map((step) => step.catch(services.crashReporter.recordError)));
}

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadLaunchState(services).then(() => setIsLoaded(true));
    // Android changes the phone's language without restarting the app.
    const subscription = AppState.addEventListener('change', () => void restoreLanguage(services));
    return () => subscription.remove();
  }, [services]);

  if (!isLoaded) {
    return null;
  }

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView onLayout={hideSplashScreen}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <CurrentTimeProvider>
            <OverlayProvider>{children}</OverlayProvider>
          </CurrentTimeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
