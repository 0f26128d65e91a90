import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { DOCUMENT_NAMES } from '@/storage/documents';

import storedValues from './schema-version-1.json';
import { launchApp, openTab, readStoredDocument, services, tapButtons } from '../support/app-driver';
import { gradeCards, readReviewState } from '../support/study-steps';

/** `retiredId` is renamed to an ID that the content lacks, as if a release had removed that question. */
async function launchWithFixture(retiredId) {
  for (const [key, value] of Object.entries(storedValues)) {
    await AsyncStorage.setItem(key, JSON.stringify(value).replaceAll(`"${retiredId}"`, '"Q-999"'));
  }
  services.network.setOnline(false);
  await launchApp();
}

test.each(DOCUMENT_NAMES)('%s of schema version 1 opens whole', async (name) => {
  await launchWithFixture();

  expect(await readStoredDocument(name)).toEqual(storedValues[`ashiba.${name}`].data);
});

describe('after a question is removed from the content', () => {
  const [runningSession, submittedSession] = storedValues['ashiba.mockSessions'].data;

  test('the due count skips it', async () => {
    await launchWithFixture('Q-038');

    expect(screen.getByLabelText('2 reviews due')).toBeOnTheScreen();
  });

  test('a later write keeps its review state', async () => {
    await launchWithFixture('Q-038');
    await tapButtons('Start today’s study');
    await gradeCards('Good');

    expect(await readReviewState('Q-999')).toBeDefined();
  });

  test('a past result keeps its score', async () => {
    await launchWithFixture(submittedSession.questionIds[0]);
    await openTab('Mock exam');
    await tapButtons('20/30', 'Review answers');

    expect(screen.getByText('All (29)')).toBeOnTheScreen();
  });

  test('a running mock skips it', async () => {
    await launchWithFixture(runningSession.questionIds[1]);
    await tapButtons('Mock exam running');

    expect(screen.getByText('Question 3/30')).toBeOnTheScreen();
  });
});
