import { create } from 'zustand';
import type { Services } from '@/services';
import { i18n } from '.';

const STORAGE_KEY = 'preferences.language';
const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

type LanguageServices = Pick<Services, 'deviceLocale' | 'keyValueStorage'>;

interface LanguageState {
  preference: LanguagePreference;
  language: Language;
}

export const useLanguageStore = create<LanguageState>(() => ({ preference: 'system', language: 'en' }));

function findLanguage(languageTag: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag?.split('-')[0]);
}

async function applyPreference(preference: LanguagePreference, deviceTags: string[]): Promise<void> {
  const language = preference === 'system' ? (deviceTags.map(findLanguage).find(Boolean) ?? 'en') : preference;
  // The region of the tag selects the date and time formats: "es-MX" has a 12-hour clock, "es-ES" a 24-hour clock.
  const locale = deviceTags.find((tag) => findLanguage(tag) === language) ?? language;

  useLanguageStore.setState({ preference, language });
  if (locale !== i18n.language) {
    await i18n.changeLanguage(locale);
  }
}

export async function restoreLanguage({ deviceLocale, keyValueStorage }: LanguageServices): Promise<void> {
  const preference = findLanguage(await keyValueStorage.getItem(STORAGE_KEY)) ?? 'system';
  await applyPreference(preference, deviceLocale.getLanguageTags());
}

export async function saveLanguagePreference(
  { deviceLocale, keyValueStorage }: LanguageServices,
  preference: LanguagePreference,
): Promise<void> {
  await keyValueStorage.setItem(STORAGE_KEY, preference);
  await applyPreference(preference, deviceLocale.getLanguageTags());
}
