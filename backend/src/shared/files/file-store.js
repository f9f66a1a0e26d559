import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Dependencies, Injectable } from '@nestjs/common';

import { Settings } from '../config/settings.js';
import { PRIVATE_FILE, PRIVATE_FOLDER } from './data-folder.js';
import { moveIntoPlace, syncPath } from './durable.js';
import { newFileKey } from './file-keys.js';
import { UnconfirmedFiles } from './unconfirmed-files.js';

const draftOf = (target) => `${target}.partial`;

/**
 * Files in the data folder, which never change once stored. Store a file before the row that holds
 * its key, then `confirm` it, and remove it after that row, all outside any transaction.
 */
@Injectable()
@Dependencies(Settings)
export class FileStore {
  constructor(settings) {
    this.root = settings.dataDir;
    this.unconfirmed = new UnconfirmedFiles(settings);
  }

  onModuleInit() {
    return this.unconfirmed.prepare();
  }

  /** Returns the new file's key, once a power cut cannot lose it. */
  async store(area, bytes) {
    const key = newFileKey(area);
    const target = this.pathOf(key);

    if (await mkdir(path.dirname(target), { recursive: true, mode: PRIVATE_FOLDER })) {
      await Promise.all([syncPath(this.pathOf(area)), syncPath(this.root)]);
    }
    try {
      await this.unconfirmed.mark(key);
      await writeFile(draftOf(target), bytes, { mode: PRIVATE_FILE, flush: true });
      await moveIntoPlace(draftOf(target), target);
    } catch (error) {
      await this.remove(key);
      throw error;
    }
    return key;
  }

  pathOf(key) {
    return path.join(this.root, key);
  }

  async remove(...keys) {
    const targets = keys.map((key) => this.pathOf(key));
    await Promise.all(
      [...targets, ...targets.map(draftOf)].map((file) => rm(file, { force: true })),
    );
    await this.confirm(...keys);
  }

  async confirm(...keys) {
    await Promise.all(keys.map((key) => this.unconfirmed.unmark(key)));
  }
}
