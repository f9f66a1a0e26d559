import { clear, createStore, entries, setMany } from 'idb-keyval';

export function openRecords(scope) {
  const store = createStore(`lanetend/${scope}/replica`, 'records');
  return {
    readAll: () => entries(store),
    write: (texts) => setMany(texts, store),
    clear: () => clear(store),
  };
}
