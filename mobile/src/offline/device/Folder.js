import { Directory, File, Paths } from 'expo-file-system';

/**
 * A folder among the app's documents, which the system never empties. Its place is looked up each
 * time, because an update of the app can move it.
 */
export class Folder {
  #path;

  constructor(...path) {
    this.#path = path;
  }

  get #directory() {
    return new Directory(Paths.document, ...this.#path);
  }

  file(name) {
    return new File(this.#directory, name);
  }

  files() {
    return this.#directory.exists ? this.#directory.list() : [];
  }

  /** Lets `fill` make the file under another name first, so that it is never seen half written. */
  async put(name, fill) {
    this.#directory.create({ intermediates: true, idempotent: true });
    await fill(this.file(`${name}.part`));
    await this.file(`${name}.part`).move(this.file(name), { overwrite: true });
  }

  clear() {
    if (this.#directory.exists) this.#directory.delete();
  }
}
