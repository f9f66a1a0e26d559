import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Dependencies, Injectable } from '@nestjs/common';

import { Settings } from '../config/settings.js';
import { PRIVATE_FILE, PRIVATE_FOLDER } from './data-folder.js';
import { moveIntoPlace, syncPath } from './durable.js';

/**
 * Files in the data folder, which never change once stored. Store a file before the row that holds
 * its key and remove it after that row, both outside any transaction.
 */
@Injectable()
@Dependencies(Settings)
export class FileStore {
  constructor(settings) {
    this.root = settings.dataDir;
  }

  /** Returns the new file's key, such as `photos/3f/3f2a…`, once a power cut cannot lose it. */
  async store(area, bytes) {
    const name = randomUUID();
    const key = `${area}/${name.slice(0, 2)}/${name}`;
    const target = this.pathOf(key);
    const draft = `${target}.partial`;

    if (await mkdir(path.dirname(target), { recursive: true, mode: PRIVATE_FOLDER })) {
      await Promise.all([syncPath(this.pathOf(area)), syncPath(this.root)]);
    }
    try {
      await writeFile(draft, bytes, { mode: PRIVATE_FILE, flush: true });
      await moveIntoPlace(draft, target);
    } catch (error) {
      await rm(draft, { force: true });
      throw error;
    }
    return key;
  }

  pathOf(key) {
    return path.join(this.root, key);
  }

  async remove(...keys) {
    await Promise.all(keys.map((key) => rm(this.pathOf(key), { force: true })));
  }
}
