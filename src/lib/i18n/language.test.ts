import { createTestServices } from '@tests/support/test-services';
import { i18n } from '.';
import { restoreLanguage, saveLanguagePreference } from './language';

it.each([
  [['es-MX'], 'es-MX'],
  [['fr-FR', 'es-ES', 'en-GB'], 'es-ES'],
  [['fr-FR'], 'en'],
])('follows a phone set to %j with the locale %s', async (languageTags, expectedLocale) => {
  await restoreLanguage({ ...createTestServices(), deviceLocale: { getLanguageTags: () => languageTags } });

  expect(i18n.language).toBe(expectedLocale);
});

it("restores a saved choice in place of the phone's language", async () => {
  const services = createTestServices({ languageTag: 'en-US' });
  await saveLanguagePreference(services, 'es');
  await i18n.changeLanguage('en');

  await restoreLanguage(services);

  expect(i18n.t('settings.title')).toBe('Ajustes');
});
