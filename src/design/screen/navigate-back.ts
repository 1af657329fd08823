import { router } from 'expo-router';

/** Goes back, or to the first tab when a deep link opened the current route with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
