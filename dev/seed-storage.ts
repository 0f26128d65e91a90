import AsyncStorage from '@react-native-async-storage/async-storage';

import { DOCUMENT_NAMES, getStorageKey, serializeDocument, type Documents } from '@/storage/documents';

export async function seedStorage(documents: Partial<Documents>): Promise<void> {
  for (const name of DOCUMENT_NAMES) {
    const data = documents[name];
    if (data) await AsyncStorage.setItem(getStorageKey(name), serializeDocument(data));
  }
}
