import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PRIVATE_FILE, PRIVATE_FOLDER } from '../../shared/files/data-folder.js';
import { syncPath } from '../../shared/files/durable.js';

/** Files that are synced together share one wait for the disk. */
const AT_ONCE = 16;

/** Writes an archive's photos and documents under `root`. They are on the disk after `finish`. */
export class UnpackedFiles {
  #waiting = [];
  #folders = new Set();

  constructor(root) {
    this.root = root;
  }

  get areas() {
    return [...new Set([...this.#folders].map(path.dirname))];
  }

  async add(entry) {
    const folder = path.dirname(entry.name);
    if (!this.#folders.has(folder)) {
      await mkdir(path.join(this.root, folder), { recursive: true, mode: PRIVATE_FOLDER });
      this.#folders.add(folder);
    }
    if (this.#waiting.push(entry) === AT_ONCE) await this.#writeWaiting();
  }

  async finish() {
    await this.#writeWaiting();
    for (const folder of [...this.#folders, ...this.areas]) {
      await syncPath(path.join(this.root, folder));
    }
  }

  async #writeWaiting() {
    const write = ({ name, bytes }) =>
      writeFile(path.join(this.root, name), bytes, { mode: PRIVATE_FILE, flush: true });
    await Promise.all(this.#waiting.splice(0).map(write));
  }
}
