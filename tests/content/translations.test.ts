import { ITEMS } from '@/content/catalog';
import { LANGUAGES } from '@/domain/language';

import { TRANSLATED_FIELDS } from './fields';

const NON_ENGLISH_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

test.each(LANGUAGES)('every translated field has text in %s', (language) => {
  const incompleteFields = TRANSLATED_FIELDS.filter(({ value }) => !value?.[language]);

  expect(incompleteFields.map(({ path }) => `${path}.${language}`)).toEqual([]);
});

test.each(NON_ENGLISH_LANGUAGES)('every explanation in %s differs from the English', (language) => {
  const untranslatedItems = ITEMS.filter(({ explanations }) => explanations[language] === explanations.en);

  expect(untranslatedItems.map(({ id }) => `${id}.explanations.${language}`)).toEqual([]);
});
