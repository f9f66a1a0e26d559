import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { digestOf } from '../digest.js';
import { unlessMissing } from '../errors.js';
import { PRIVATE_FILE, PRIVATE_FOLDER } from './data-folder.js';

/**
 * An empty marker for each file whose row is still to be written. Only marked files are ever taken
 * for strays, and only by the database that marked them: comparing every file with the rows would
 * wipe the photos on the day that the folder met the wrong database.
 */
export class UnconfirmedFiles {
  constructor({ dataDir, databaseUrl = '' }) {
    this.folder = path.join(dataDir, 'unconfirmed', digestOf(databaseUrl).slice(0, 8));
  }

  async prepare() {
    await mkdir(this.folder, { recursive: true, mode: PRIVATE_FOLDER });
  }

  mark(key) {
    return writeFile(this.#markerOf(key), '', { mode: PRIVATE_FILE });
  }

  unmark(key) {
    return rm(this.#markerOf(key), { force: true });
  }

  async markedBefore(time) {
    const keys = [];
    for (const key of (await readdir(this.folder)).map(decodeURIComponent)) {
      const marker = await unlessMissing(stat(this.#markerOf(key)));
      if (marker?.mtimeMs < time) keys.push(key);
    }
    return keys;
  }

  #markerOf(key) {
    return path.join(this.folder, encodeURIComponent(key));
  }
}
