import { createMemoryStorage, createReport, getIds, openStore } from '../../tests/support/fixtures';

const KEY = 'ashiba.reports';
const appendReport = (store, id) => store.update('reports', (reports) => [...reports, createReport({ id })]);

describe.each([
  ['truncated JSON', '{"note":"private'],
  ['an empty string', ''],
  ['data that fails validation', '{"schemaVersion":1,"data":[{"category":"private"}]}'],
  ['a newer schemaVersion', '{"schemaVersion":2,"data":[]}'],
])('%s', (_name, rawValue) => {
  let storage;
  beforeEach(() => void (storage = createMemoryStorage([[KEY, rawValue]])));

  test('is never overwritten by an update', async () => {
    await expect(appendReport(openStore(storage), 'a')).rejects.toThrow(KEY);
    expect(storage.values.get(KEY)).toBe(rawValue);
  });

  test('is not quoted in the error', async () => {
    await expect(openStore(storage).read('reports')).rejects.toMatchObject({
      message: expect.not.stringContaining('private'),
    });
  });

  test('is kept under a backup key when cleared', async () => {
    await openStore(storage).backUpAndClear('reports', 7);
    expect(Object.fromEntries(storage.values)).toEqual({
      [KEY]: '{"schemaVersion":1,"data":[]}',
      [`${KEY}.backup.7`]: rawValue,
    });
  });
});

test('concurrent updates apply in order', async () => {
  const storage = createMemoryStorage();
  const store = openStore(storage);
  await Promise.all(['a', 'b', 'c'].map((id) => appendReport(store, id)));

  expect(getIds(await openStore(storage).read('reports'))).toEqual(['a', 'b', 'c']);
});

test('a value that the platform cannot read can still be cleared', async () => {
  const store = openStore({ ...createMemoryStorage(), getItem: () => Promise.reject(new Error('Unreadable file')) });
  await store.backUpAndClear('reports', 7);

  expect(await store.read('reports')).toEqual([]);
});

test('a stored day that does not exist fails validation', async () => {
  const data = { reviewStates: {}, attempts: [], studyDays: { '2027-02-31': 1 } };
  const storage = createMemoryStorage([['ashiba.progress', JSON.stringify({ schemaVersion: 1, data })]]);

  await expect(openStore(storage).read('progress')).rejects.toThrow('ashiba.progress');
});
