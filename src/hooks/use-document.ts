import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import type { DocumentStore } from '@/storage/document-store';
import type { DocumentName, Documents } from '@/storage/documents';

import { useServices } from './use-services';

export function getDocumentQueryKey(name: DocumentName): readonly string[] {
  return ['document', name];
}

/** The store pushes every write into the query cache, so a document is never stale. */
export function createDocumentQuery<Name extends DocumentName>(store: DocumentStore, name: Name) {
  return queryOptions({
    queryKey: getDocumentQueryKey(name),
    queryFn: () => store.read(name),
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** Returns a document to a screen. A screen that is not focused does not re-render when the document changes. */
export function useDocument<Name extends DocumentName>(name: Name): Documents[Name] {
  const { store } = useServices();
  const isFocused = useIsFocused();
  return useSuspenseQuery({ ...createDocumentQuery(store, name), subscribed: isFocused }).data;
}

/** Returns `select(document)` and re-renders only when that value changes. Usable outside a screen. */
export function useDocumentSelector<Name extends DocumentName, Value>(
  name: Name,
  select: (data: Documents[Name]) => Value,
): Value {
  const { store } = useServices();
  return useSuspenseQuery({ ...createDocumentQuery(store, name), select }).data;
}
