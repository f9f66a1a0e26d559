import { clear, createStore, del, get, keys, set } from 'idb-keyval';

export function openPhotoFiles(scope) {
  const store = createStore(`lanetend/${scope}/photos`, 'photos');

  return {
    async adopt(id, uri) {
      await set(id, await (await fetch(uri)).blob(), store);
      URL.revokeObjectURL(uri);
      // Asks the browser not to evict this site's data when the disk runs low.
      navigator.storage?.persist?.();
    },
    copy: async (id, copyId) => set(copyId, await get(id, store), store),
    write: (id, bytes) => set(id, new Blob([bytes]), store),
    has: async (id) => (await get(id, store)) !== undefined,
    async open(id) {
      const blob = await get(id, store);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    formPart: (id) => get(id, store),
    list: () => keys(store),
    remove: (id) => del(id, store),
    clear: () => clear(store),
  };
}
