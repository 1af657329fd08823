const DEVELOPMENT_API_PORT = 4000;

interface ApiUrlSources {
  /** The value of EXPO_PUBLIC_API_URL when the bundle was built. */
  configuredUrl: string | undefined;
  /** The `host:port` of the Metro server that serves a development build. */
  metroHost: string | undefined;
  isDevelopment: boolean;
}

export function resolveApiUrl({ configuredUrl, metroHost, isDevelopment }: ApiUrlSources): string {
  if (!isDevelopment && !configuredUrl?.startsWith('https://')) {
    throw new Error(`A release build requires an https:// address, but EXPO_PUBLIC_API_URL=${configuredUrl}`);
  }
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  return `http://${new URL(`http://${metroHost ?? 'localhost'}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
