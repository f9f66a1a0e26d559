import { Workspace } from '../../mobile/src/offline/Workspace.js';

const never = () => new Promise(() => {});

/**
 * A phone whose storage is in memory, running the app's real offline code. Its app can be killed
 * at any storage write, and started again on what had been written by then.
 */
export class MemoryPhone {
  storage = new Map();
  #folders = new Map();
  #life = { over: true };

  /** The app dies in place of this many writes from now. */
  writesLeft = Infinity;
  isFull = false;

  get isDead() {
    return this.#life.over;
  }

  /** Starts the app as a person of test/support, killing it first if it is running. */
  async start({ url, token, id, name, roles, propertyIds }) {
    this.kill();
    this.#life = { over: false };
    const user = { id, name, roles, propertyIds };
    this.app = new Workspace({ serverUrl: url, token, user, device: this.#device(this.#life) });
    await this.app.load();
    return this.app;
  }

  kill() {
    this.#life.over = true;
    this.writesLeft = Infinity;
    this.app?.close();
  }

  get photoFiles() {
    return this.#folder(`${this.app.scope}/photos`);
  }

  get replicaFiles() {
    return this.#folder(`${this.app.scope}/replica`);
  }

  #folder(name) {
    if (!this.#folders.has(name)) this.#folders.set(name, new Map());
    return this.#folders.get(name);
  }

  #device(life) {
    const reading =
      (read) =>
      async (...args) =>
        life.over ? never() : read(...args);
    const deleting =
      (write) =>
      async (...args) => {
        if (!life.over && (this.writesLeft -= 1) <= 0) this.kill();
        return life.over ? never() : void write(...args);
      };
    const storing = (map) =>
      deleting((key, value) => {
        if (this.isFull) throw new Error('No space left on device');
        map.set(key, value);
      });
    const { storage } = this;

    return {
      pause: async () => {},
      storage: {
        getAllKeys: reading(() => [...storage.keys()]),
        getItem: reading((key) => storage.get(key) ?? null),
        multiGet: reading((keys) => keys.map((key) => [key, storage.get(key) ?? null])),
        setItem: storing(storage),
        removeItem: deleting((key) => storage.delete(key)),
        multiRemove: deleting((keys) => keys.forEach((key) => storage.delete(key))),
      },
      openRecords: (scope) => {
        const files = this.#folder(`${scope}/replica`);
        return {
          readAll: reading(() => [...files]),
          async write(entries) {
            for (const [name, text] of entries) await storing(files)(name, text);
          },
          clear: deleting(() => files.clear()),
        };
      },
      openPhotoFiles: (scope) => {
        const files = this.#folder(`${scope}/photos`);
        const put = storing(files);
        return {
          // Here a shot's "address" is its bytes.
          adopt: put,
          write: put,
          copy: (id, copyId) => put(copyId, files.get(id)),
          has: reading((id) => files.has(id)),
          formPart: reading((id) => new Blob([files.get(id).subarray()])),
          list: reading(() => [...files.keys()]),
          remove: deleting((id) => files.delete(id)),
          clear: deleting(() => files.clear()),
        };
      },
    };
  }
}
