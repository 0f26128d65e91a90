import * as fc from 'fast-check';

import { startMock, storeClockReading, storeMockAnswer, submitMock } from './mock-actions';
import { createScoredSession } from '../../../dev/sample-progress';
import {
  createMemoryStorage,
  getItem,
  MINUTE_MS,
  NOW,
  openStore,
  PROPERTY_OPTIONS,
  studyItems,
  TODAY,
} from '../../../tests/support/fixtures';

const DEADLINE = NOW + 60 * MINUTE_MS;

let storage;
let store;

const readSession = async () => (await store.read('mockSessions'))[0];

async function startInEmptyStore() {
  storage = createMemoryStorage();
  store = openStore(storage);
  await startMock(store, NOW);
}

async function answerCorrectly(questionIndex, now = NOW) {
  const { answerIndex } = getItem((await readSession()).questionIds[questionIndex]);
  await storeMockAnswer(store, now, questionIndex, answerIndex);
}

beforeEach(startInEmptyStore);

test('a second start returns the running session', async () => {
  const sessionId = await startMock(store, NOW + 1);
  expect(await store.read('mockSessions')).toMatchObject([{ id: sessionId, startedAt: NOW }]);
});

test('only the first answer to a question counts for the study day', async () => {
  await storeMockAnswer(store, NOW, 0, 0);
  await storeMockAnswer(store, NOW, 0, 1);
  await submitMock(store, NOW);
  expect((await store.read('progress')).studyDays).toEqual({ [TODAY]: 1 });
});

test('an answer at the deadline is rejected', async () => {
  await answerCorrectly(0, DEADLINE);
  expect(await readSession()).toMatchObject({ state: 'expired', score: 0 });
});

test.each([
  [-1, 'submitted'],
  [0, 'expired'],
])('Submit at %i ms from the deadline, racing the timeout, scores once as %s', async (offsetMs, state) => {
  await answerCorrectly(0);
  await Promise.all([submitMock(store, DEADLINE + offsetMs), storeClockReading(store, DEADLINE)]);

  expect(await readSession()).toMatchObject({ state, score: 1 });
  expect((await store.read('progress')).attempts).toMatchObject([{ correct: true, mode: 'mock' }]);
});

test('scoring again after a termination between its two writes adds no attempt', async () => {
  await answerCorrectly(0);
  const runningValue = storage.values.get('ashiba.mockSessions');
  await submitMock(store, NOW);
  storage.values.set('ashiba.mockSessions', runningValue);

  store = openStore(storage);
  await storeClockReading(store, DEADLINE);

  expect((await store.read('progress')).attempts).toHaveLength(1);
});

test('a clock moved back moves the deadline back equally', async () => {
  await storeClockReading(store, NOW + 20 * MINUTE_MS);
  await storeClockReading(store, NOW + 5 * MINUTE_MS);
  expect((await readSession()).endsAt).toBe(DEADLINE - 15 * MINUTE_MS);
});

test('a clock moved forward counts as elapsed time', async () => {
  await storeClockReading(store, NOW + 45 * MINUTE_MS);
  expect((await readSession()).endsAt).toBe(DEADLINE);
});

test('the newest 200 sessions are retained', async () => {
  const sessions = Array.from({ length: 200 }, (_, index) => createScoredSession(20, NOW - index));
  await store.update('mockSessions', () => sessions);
  await startMock(store, NOW);
  expect((await store.read('mockSessions')).slice(1)).toEqual(sessions.slice(0, 199));
});

test('no sequence of answers changes a review state', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.tuple(fc.nat(29), fc.nat(1))),
    fc.nat(90),
    async (answers, submitMinute) => {
      await startInEmptyStore();
      const progress = studyItems((await readSession()).questionIds.slice(0, 15));
      await store.update('progress', () => progress);

      for (const [questionIndex, choiceIndex] of answers) await storeMockAnswer(store, NOW, questionIndex, choiceIndex);
      await submitMock(store, NOW + submitMinute * MINUTE_MS);

      expect((await store.read('progress')).reviewStates).toEqual(progress.reviewStates);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
