import { screen } from '@testing-library/react-native';

import { launchOnboardedApp, tapButtons } from '../support/app-driver';
import { answerMockQuestions, startMockExam } from '../support/study-steps';

test.each([
  [19, ['Fail', '19/30', '63.3%', '−1.7 points', '1 more question to pass']],
  [20, ['Pass', '20/30', '66.7%', '+1.7 points']],
])('%i correct answers show %j', async (correctCount, expectedTexts) => {
  await launchOnboardedApp();
  const { questionIds } = await startMockExam();
  await answerMockQuestions(questionIds.slice(0, correctCount));

  await tapButtons('Submit', 'Submit now');

  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});
