import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../core-services';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
};
