import { randomUUID } from 'expo-crypto';
import * as fc from 'fast-check';

import { findRunningSession } from '@/domain/mock-session';
import { startMock, storeMockAnswer, submitMock, toggleMockFlag } from '@/features/mock-exam/mock-actions';
import { resetProgress } from '@/features/settings/reset-progress';
import { storeAnswer, storeGrade, undoGrade } from '@/features/study/study-actions';

import { createMemoryStorage, createReport, MINUTE_MS, NOW, openStore, PROPERTY_OPTIONS } from '../support/fixtures';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));

const INJECTED_ERROR = new Error('Injected storage fault');

const ACTIONS = {
  grade: (store, now, value) => storeGrade(store, now, { itemId: `T-00${value + 1}`, grade: value }),
  answer: (store, now, value) =>
    storeAnswer(store, now, { itemId: `Q-00${value + 1}`, correct: value < 2, mode: 'quiz' }),
  undo: async (store, _now, _value, snapshot) => snapshot && undoGrade(store, snapshot),
  startMock,
  answerMock: (store, now, value) => storeMockAnswer(store, now, value, value % 2),
  toggleMockFlag,
  submitMock,
  report: (store) => store.update('reports', (reports) => [createReport({ id: randomUUID() }), ...reports]),
  resetProgress,
};

/** Returns the number of studied items that `step` must add to the documents in `store`. */
async function getExpectedStudyDelta(store, { name, value }, snapshot) {
  if (name === 'resetProgress') return -(await countStudiedItems(store));
  if (name === 'undo') return snapshot ? -1 : 0;
  if (name === 'answerMock')
    return Number(findRunningSession(await store.read('mockSessions'))?.answers[value] === null);
  return Number(name === 'grade' || name === 'answer');
}

async function countStudiedItems(store) {
  return Object.values((await store.read('progress')).studyDays).reduce((sum, count) => sum + count, 0);
}

function parseValues({ values }) {
  return Object.fromEntries([...values].map(([key, value]) => [key, JSON.parse(value)]));
}

/** Injects `fault` at the write `faultIndex`, checks the storage after each step, and returns the write count. */
async function runSteps(steps, fault, faultIndex) {
  const storage = createMemoryStorage();
  let writeCount = 0;
  const faultyStorage = {
    getItem: storage.getItem,
    async setItem(key, value) {
      const isFaulty = writeCount++ === faultIndex;
      if (!isFaulty || fault.isWritten) await storage.setItem(key, value);
      if (isFaulty) throw INJECTED_ERROR;
    },
  };
  let store = openStore(faultyStorage);
  let snapshot = null;

  for (const [stepIndex, step] of steps.entries()) {
    randomUUID.mockReturnValue(`step-${stepIndex}-00`);
    const runAction = (target) => ACTIONS[step.name](target, NOW + stepIndex * MINUTE_MS, step.value, snapshot);
    const before = createMemoryStorage(storage.values);
    const expected = createMemoryStorage(storage.values);
    await runAction(openStore(expected));

    const [result] = await Promise.allSettled([runAction(store)]);

    if (result.status === 'fulfilled') {
      const expectedCount =
        (await countStudiedItems(openStore(before))) + (await getExpectedStudyDelta(openStore(before), step, snapshot));
      expect(parseValues(storage)).toEqual(parseValues(expected));
      expect(await countStudiedItems(openStore(storage))).toBe(expectedCount);
    } else {
      expect(result.reason).toBe(INJECTED_ERROR);
      for (const [key, value] of Object.entries(parseValues(storage))) {
        expect([parseValues(before)[key], parseValues(expected)[key]]).toContainEqual(value);
      }
      if (fault.terminates) store = openStore(faultyStorage);
    }
    snapshot = step.name === 'grade' ? result.value : null;
  }
  return writeCount;
}

test.each([
  ['a failed write', { isWritten: false, terminates: false }],
  ['termination before a write', { isWritten: false, terminates: true }],
  ['termination after a write', { isWritten: true, terminates: true }],
])('%s, at any write, neither loses nor repeats an acknowledged action', async (_name, fault) => {
  const step = fc.record({ name: fc.constantFrom(...Object.keys(ACTIONS)), value: fc.nat(3) });
  const property = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 25 }), async (steps) => {
    const writeCount = await runSteps(steps, fault, -1);
    for (let faultIndex = 0; faultIndex < writeCount; faultIndex += 1) await runSteps(steps, fault, faultIndex);
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 20 });
});
