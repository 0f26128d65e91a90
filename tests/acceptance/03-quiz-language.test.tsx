import { screen } from '@testing-library/react-native';

import { getPlainText } from '@/content/ruby';

import { launchOnboardedApp, tapButtons } from '../support/app-driver';
import { getItem } from '../support/fixtures';
import { answerQuestion, getLabels } from '../support/study-steps';

const question = getItem('Q-038');

beforeEach(async () => {
  await launchOnboardedApp({ settings: { lang: 'vi' } });
  await tapButtons('Giàn giáo', 'Trắc nghiệm');
});

test('an unanswered question is Japanese only, for a screen reader too', () => {
  expect(screen.getByLabelText(getPlainText(question.stem))).toBeOnTheScreen();
  expect(getLabels('choice').sort()).toEqual(question.choices.map(getPlainText).sort());
  expect(screen.queryByText(question.explanations.vi, { includeHiddenElements: true })).toBeNull();
});

test('answering shows the explanation in Vietnamese', async () => {
  await answerQuestion(question.id, false);

  expect(screen.getByText(question.explanations.vi)).toBeVisible();
});
