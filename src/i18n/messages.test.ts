import { LANGUAGES } from '@/domain/language';

import { createI18n, MESSAGES } from './create-i18n';

function getPlaceholders(language) {
  const entries = Object.entries(MESSAGES[language]).flatMap(([group, messages]) =>
    Object.entries(messages).map(([key, text]) => [`${group}.${key}`, text.match(/{{\w+}}/g)?.sort() ?? []]),
  );
  return Object.fromEntries(entries.filter(([key]) => !key.endsWith('_one')));
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has every English message with the same placeholders',
  (language) => {
    expect(getPlaceholders(language)).toEqual(getPlaceholders('en'));
  },
);

test.each([
  ['en', 1, '1 day'],
  ['en', 2, '2 days'],
  ['vi', 1, '1 ngày'],
  ['fil', 4, '4 araw'],
])('%s pluralizes %i without Intl.PluralRules, which Hermes lacks', (language, count, expectedText) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  expect(createI18n(language).t('common.dayCount', { count })).toBe(expectedText);
});
