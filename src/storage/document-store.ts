import { getStorageKey, parseDocument, serializeDocument, type DocumentName, type Documents } from './documents';

interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface DocumentAccess {
  read<Name extends DocumentName>(name: Name): Promise<Documents[Name]>;
  /** Stores `transform`'s result with one atomic write. Rejects, without writing, if the document is unreadable. */
  update<Name extends DocumentName>(name: Name, transform: (data: Documents[Name]) => Documents[Name]): Promise<void>;
}

export interface DocumentStore extends DocumentAccess {
  /** Runs `task` with no other operation interleaved. `task` must use its `documents` parameter, not the store. */
  runExclusive<Result>(task: (documents: DocumentAccess) => Promise<Result>): Promise<Result>;
  /** Copies the raw value to `<key>.backup.<backupId>`, then replaces it with the empty document. */
  backUpAndClear(name: DocumentName, backupId: number): Promise<void>;
}

interface DocumentStoreOptions {
  storage: KeyValueStorage;
  getEmptyDocuments(): Documents;
  /** Called after each successful write. */
  onWrite(name: DocumentName, data: Documents[DocumentName]): void;
}

export function createDocumentStore({ storage, getEmptyDocuments, onWrite }: DocumentStoreOptions): DocumentStore {
  const cache: Partial<Documents> = {};
  let lastTask: Promise<unknown> = Promise.resolve();

  async function writeDocument<Name extends DocumentName>(name: Name, data: Documents[Name]): Promise<void> {
    await storage.setItem(getStorageKey(name), serializeDocument(data));
    cache[name] = data;
    onWrite(name, data);
  }

  async function loadDocument<Name extends DocumentName>(name: Name): Promise<Documents[Name]> {
    const rawValue = await storage.getItem(getStorageKey(name));
    const data = rawValue === null ? getEmptyDocuments()[name] : parseDocument(name, rawValue);
    cache[name] = data;
    return data;
  }

  const documents: DocumentAccess = {
    read: async (name) => cache[name] ?? loadDocument(name),
    async update(name, transform) {
      const data = await documents.read(name);
      const nextData = transform(data);
      if (nextData !== data) await writeDocument(name, nextData);
    },
  };

  function runExclusive<Result>(task: (access: DocumentAccess) => Promise<Result>): Promise<Result> {
    const result = lastTask.then(() => task(documents));
    lastTask = Promise.allSettled([result]);
    return result;
  }

  return {
    runExclusive,
    read: (name) => runExclusive(() => documents.read(name)),
    update: (name, transform) => runExclusive(() => documents.update(name, transform)),
    backUpAndClear: (name, backupId) =>
      runExclusive(async () => {
        const key = getStorageKey(name);
        // A value that the platform cannot read cannot be copied, and must not prevent starting over.
        const rawValue = await storage.getItem(key).catch(() => null);
        if (rawValue !== null) await storage.setItem(`${key}.backup.${backupId}`, rawValue);
        await writeDocument(name, getEmptyDocuments()[name]);
      }),
  };
}
