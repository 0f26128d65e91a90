import { screen } from '@testing-library/react-native';

import { getControl, launchOnboardedApp, openTab, tapButtons, tapElement, tapRole } from '../support/app-driver';
import { studyItems } from '../support/fixtures';
import { answerQuestion, getChoiceText, getLabels, gradeCards, readReviewState } from '../support/study-steps';

async function openQuiz(documents) {
  await launchOnboardedApp(documents);
  await tapButtons('Scaffolding', 'Quiz');
}

test.each([
  [true, 'Correct!', 2],
  [false, 'Not quite', 0],
])('an answer with correct=%s shows "%s" and stores grade %i', async (isCorrect, expectedText, lastGrade) => {
  await openQuiz();
  await answerQuestion('Q-038', isCorrect);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(await readReviewState('Q-038')).toMatchObject({ lastGrade });
});

test('a wrong answer labels the chosen and the right choice', async () => {
  await openQuiz();
  await answerQuestion('Q-038', false);

  expect(getLabels('choice')).toEqual(
    expect.arrayContaining([
      `${getChoiceText('Q-038', false)}, Your answer`,
      `${getChoiceText('Q-038', true)}, Right answer`,
    ]),
  );
});

test('an answer cannot be changed', async () => {
  await openQuiz();
  await answerQuestion('Q-038', false);
  await answerQuestion('Q-038', true);

  expect(await readReviewState('Q-038')).toMatchObject({ lastGrade: 0 });
});

test('the second tap of a double tap does not skip the explanation', async () => {
  await openQuiz();
  await answerQuestion('Q-038', true);
  await tapElement(getControl('Next'), 80);

  expect(screen.getByTestId('feedback')).toBeOnTheScreen();
});

test('the furigana toggle hides the readings', async () => {
  await openQuiz();
  await tapRole('switch', 'Show furigana');

  expect(screen.getByText('ついらく')).not.toBeVisible();
});

test('the furigana toggle keeps the choice order', async () => {
  await openQuiz();
  const expectedLabels = getLabels('choice');
  await tapRole('switch', 'Show furigana');

  expect(getLabels('choice')).toEqual(expectedLabels);
});

test('the furigana default applies to the choices', async () => {
  await launchOnboardedApp({ settings: { furiganaDefault: false } });
  await tapButtons('Scaffolding', '○× drill');

  expect(screen.getByText('まちが', { includeHiddenElements: true })).toHaveStyle({ opacity: 0 });
});

test('a term chip opens the read-only card', async () => {
  await openQuiz();
  await answerQuestion('Q-038', true);
  await tapButtons('作業床');

  expect(screen.getByText('Work platform')).toBeOnTheScreen();
});

test('answering a question ends the undo of the preceding grade', async () => {
  await launchOnboardedApp({ progress: studyItems(['T-026', 'Q-038']) });
  await tapButtons('Start today’s study');
  await gradeCards('Good');
  await answerQuestion('Q-038', true);
  await tapButtons('Next');

  expect(screen.queryByText('Undo')).toBeNull();
});

test('a mistake answered correctly leaves the mistakes list', async () => {
  await launchOnboardedApp({ progress: studyItems(['Q-038', 'Q-039'], { correct: false }) });
  await openTab('Review');
  await tapButtons('Practise my mistakes (2)');
  await answerQuestion('Q-038', true);
  await tapButtons('Close');

  expect(screen.getByText('Practise my mistakes (1)')).toBeOnTheScreen();
});
