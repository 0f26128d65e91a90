import { screen } from '@testing-library/react-native';

import { launchOnboardedApp, relaunchApp } from '../support/app-driver';
import { getItem, MINUTE_MS } from '../support/fixtures';
import { answerMockQuestions, readLatestSession, startMockExam } from '../support/study-steps';

beforeEach(() => launchOnboardedApp());

test('a mock has 30 questions from all 9 chapters', async () => {
  const { questionIds } = await startMockExam();

  expect(screen.getByText('Question 1/30')).toBeOnTheScreen();
  expect(new Set(questionIds).size).toBe(30);
  expect(new Set(questionIds.map((id) => getItem(id).chapterId)).size).toBe(9);
});

test('the timer starts at 60:00', async () => {
  await startMockExam();

  expect(screen.getByRole('timer')).toHaveAccessibleName('60:00 left');
});

test('reopening 61 minutes after a force-quit scores the session as expired', async () => {
  const { questionIds, startedAt } = await startMockExam();
  await answerMockQuestions(questionIds.slice(0, 2));

  await relaunchApp(startedAt + 61 * MINUTE_MS);

  expect(await readLatestSession()).toMatchObject({ state: 'expired', score: 2 });
  expect(screen.getByText('Time ran out on your mock exam')).toBeOnTheScreen();
});
