import { failingAs } from '../utils/LocalFailure';
import { readJson } from '../utils/readJson';

/** The JSON values that AsyncStorage holds under one prefix. */
export class Shelf {
  #storage;
  #prefix;

  constructor(storage, ...path) {
    this.#storage = storage;
    this.#prefix = ['lanetend', ...path, ''].join('/');
  }

  /** The name in a storage key, or null if the key is not of this shelf. */
  nameIn(key) {
    return key.startsWith(this.#prefix) ? key.slice(this.#prefix.length) : null;
  }

  /** Every `[name, text]`, unparsed, so that a damaged value can be told from a missing one. */
  async texts() {
    const pairs = await this.#storage.multiGet(await this.#keys());
    return pairs.filter(([, text]) => text !== null).map(([key, text]) => [this.nameIn(key), text]);
  }

  /** Every value that can be read, by name. */
  async values() {
    const pairs = (await this.texts()).map(([name, text]) => [name, readJson(text)]);
    return new Map(pairs.filter(([, value]) => value !== null));
  }

  async get(name) {
    return readJson(await this.#storage.getItem(this.#prefix + name));
  }

  set(name, value) {
    return failingAs('storage', () =>
      this.#storage.setItem(this.#prefix + name, JSON.stringify(value)),
    );
  }

  remove(name) {
    return failingAs('storage', () => this.#storage.removeItem(this.#prefix + name));
  }

  async clear() {
    await this.#storage.multiRemove(await this.#keys());
  }

  async #keys() {
    return (await this.#storage.getAllKeys()).filter((key) => this.nameIn(key));
  }
}
