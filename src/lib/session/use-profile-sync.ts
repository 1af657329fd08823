import { useEffect } from 'react';
import { useApiMutation, useApiQuery } from '@/lib/api';
import { useLanguageStore } from '@/lib/i18n/language';
import { useServices } from '@/services';
import { saveSessionUser } from './session-store';

// Shorter than the client's refresh margin, so this request also renews the access token before it expires.
const POLL_INTERVAL_MS = 2 * 60_000;

/** Copies the user's role, scope and name from the server, and tells the server which language to use in push and mail. */
export function useProfileSync(): void {
  const services = useServices();
  const language = useLanguageStore((state) => state.language);
  const { data: user, isSuccess } = useApiQuery('getCurrentUser', {}, { refetchInterval: POLL_INTERVAL_MS });
  const { mutate: updateCurrentUser } = useApiMutation('updateCurrentUser');
  const isLocaleOutdated = isSuccess && user.locale !== language;

  useEffect(() => {
    if (user) {
      saveSessionUser(services, user).catch(services.crashReporter.recordError);
    }
  }, [services, user]);

  useEffect(() => {
    if (isLocaleOutdated) {
      updateCurrentUser({ body: { locale: language } });
    }
  }, [isLocaleOutdated, language, updateCurrentUser]);
}
