import { screen } from '@testing-library/react-native';

import { getPlainText } from '@/content/ruby';

import { openTab, readStoredDocument, tapButtons, tapRole } from './app-driver';
import { getItem } from './fixtures';

export function getChoiceText(questionId, isCorrect) {
  const { choices, answerIndex } = getItem(questionId);
  return getPlainText(choices.find((_, index) => (index === answerIndex) === isCorrect));
}

export function getLabels(testId) {
  return screen.queryAllByTestId(testId).map(({ props }) => props.accessibilityLabel);
}

export function getListedTerms() {
  return getLabels('term-row').map((label) => label.split(',')[0]);
}

export async function gradeCards(grade, cardCount = 1) {
  for (let cardIndex = 0; cardIndex < cardCount; cardIndex += 1) await tapButtons('Show answer', grade);
}

export async function answerQuestion(questionId, isCorrect) {
  await tapButtons(getChoiceText(questionId, isCorrect));
}

export async function readReviewState(itemId) {
  return (await readStoredDocument('progress')).reviewStates[itemId];
}

export async function readLatestSession() {
  return (await readStoredDocument('mockSessions'))[0];
}

export async function startMockExam() {
  await openTab('Mock exam');
  await tapButtons('Start');
  return readLatestSession();
}

export async function answerMockQuestions(questionIds, isCorrect = true) {
  for (const questionId of questionIds) {
    await tapRole('radio', getChoiceText(questionId, isCorrect));
    await tapButtons('Next');
  }
}
