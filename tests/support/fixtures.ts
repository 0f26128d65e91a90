import { ITEMS } from '@/content/catalog';
import { addLocalDays, parseLocalDate } from '@/domain/local-date';
import { EMPTY_PROGRESS } from '@/domain/progress';
import { createDocumentStore } from '@/storage/document-store';
import { createEmptyDocuments } from '@/storage/documents';

import { studyItem } from '../../dev/sample-progress';

export const MINUTE_MS = 60_000;
export const TODAY = '2027-01-08';
export const TOMORROW = '2027-01-09';
export const NOW = getTimestamp(0);
export const PROPERTY_OPTIONS = { seed: 20270108, includeErrorInReport: true };

/** Returns `hour` local time, `dayOffset` days after TODAY. */
export function getTimestamp(dayOffset, hour = 12) {
  return parseLocalDate(addLocalDays(TODAY, dayOffset)).getTime() + hour * 60 * MINUTE_MS;
}

export function getItem(itemId) {
  return ITEMS.find(({ id }) => id === itemId);
}

export function getIds(items) {
  return items.map(({ id }) => id);
}

export function studyItems(itemIds, { progress = EMPTY_PROGRESS, correct = true, now = getTimestamp(-1) } = {}) {
  return itemIds.reduce((result, itemId) => studyItem(result, getItem(itemId), correct, now), progress);
}

export function createLearner({
  progress = EMPTY_PROGRESS,
  today = TODAY,
  examDate = null,
  examDateSetAt = examDate && NOW,
} = {}) {
  return { items: ITEMS, progress, today, settings: { examDate, examDateSetAt } };
}

export function createMemoryStorage(entries = []) {
  const values = new Map(entries);
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

export function openStore(storage = createMemoryStorage()) {
  return createDocumentStore({ storage, getEmptyDocuments: () => createEmptyDocuments('en'), onWrite: () => {} });
}

export function createReport(overrides = {}) {
  return {
    id: '0b8f6c1e-5d0a-4c53-9a41-7f2e3d6b9c10',
    itemId: 'Q-038',
    category: 'typo',
    note: '',
    lang: 'en',
    appVersion: '1.0.0',
    createdAt: NOW,
    status: 'queued',
    failedAttemptCount: 0,
    ...overrides,
  };
}
