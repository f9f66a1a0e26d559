import { create } from 'zustand';

const stores = new Map();
let shelf = null;
let saved = new Map();

/** A zustand store whose state, plain JSON, is kept on this phone for each user under `name`. */
export function rememberedStore(name, initial) {
  const store = create(() => ({ ...initial, ...saved.get(name) }));
  stores.set(name, { store, initial });
  // A full phone still uses the choice until the app is closed.
  store.subscribe((state) => Promise.allSettled([shelf?.set(name, state)]));
  return store;
}

/** Gives every such store the state of the user whose shelf this is, or its first state. */
export async function recallChoices(usersShelf) {
  shelf = null;
  saved = (await usersShelf?.values()) ?? new Map();
  for (const [name, { store, initial }] of stores) {
    store.setState({ ...initial, ...saved.get(name) }, true);
  }
  shelf = usersShelf;
}
