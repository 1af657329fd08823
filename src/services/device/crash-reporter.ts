import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../core-services';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

async function startCrashlytics(): Promise<CrashlyticsModule | undefined> {
  // A build without Firebase's configuration files does not link its native modules, and importing it would throw.
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return undefined;
  }
  const crashlytics = await import('@react-native-firebase/crashlytics');
  // The first call installs the handlers for uncaught JavaScript errors.
  crashlytics.getCrashlytics();
  return crashlytics;
}

/** Reports carry the error and its stack, and no user id or attribute. A failure to report is ignored. */
export function createDeviceCrashReporter(): CrashReporter {
  const startup = startCrashlytics().catch(() => undefined);

  return {
    recordError(error) {
      startup
        .then((crashlytics) => crashlytics?.recordError(crashlytics.getCrashlytics(), error))
        .catch(() => undefined);
    },
  };
}
