import { launchOnboardedApp, openTab, tapButtons, typeText } from '../support/app-driver';
import { getListedTerms, gradeCards } from '../support/study-steps';

beforeEach(async () => {
  await launchOnboardedApp();
  await tapButtons('Scaffolding', 'Flashcards');
  await gradeCards('Good', 3);
  await tapButtons('Close', 'Back');
  await openTab('Glossary');
});

test('the glossary lists exactly the 3 learned terms, in kana order', () => {
  expect(getListedTerms()).toEqual(['足場', '単管足場', '枠組足場']);
});

test.each([
  ['ashiba', ['足場', '単管足場', '枠組足場']],
  ['tankan', ['単管足場']],
  ['wakugumi', ['枠組足場']],
])('the romaji search "%s" finds %j', async (query, expectedTerms) => {
  await typeText('Search terms', query);

  expect(getListedTerms()).toEqual(expectedTerms);
});
