import { en } from './locales/en';
import { es } from './locales/es';

function listPlaceholders(messages) {
  if (typeof messages === 'string') {
    // A singular form may spell out its count.
    return [...new Set(messages.match(/\{\{(?!count\b).*?\}\}/g))].sort();
  }
  return Object.fromEntries(Object.entries(messages).map(([key, value]) => [key, listPlaceholders(value)]));
}

it('has the same placeholders in Spanish as in English', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

it('selects plural forms in a runtime without Intl.PluralRules', () => {
  delete Intl.PluralRules;

  jest.isolateModules(() => {
    const t = jest.requireActual('.').i18n.getFixedT('es-MX');

    expect([0, 1, 2].map((count) => t('team.scope.count', { count }))).toEqual([
      'Sin unidades',
      '1 unidad',
      '2 unidades',
    ]);
  });
});
