import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY, HOUR } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { Settings } from '../config/settings.js';
import { Clock } from '../time/clock.js';
import { TimedJobs } from '../time/timed-jobs.js';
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
@Dependencies(Settings, Clock, TimedJobs)
export class FileStore {
  constructor(settings, clock, jobs) {
    this.root = settings.dataDir;
    this.unconfirmed = new UnconfirmedFiles(settings);
    this.clock = clock;
    this.jobs = jobs;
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

  /** Clears away the area's files that a crash left with no row. `keysInUse(keys)` says which have one. */
  sweepRegularly(area, keysInUse) {
    const run = async () => {
      const marked = await this.unconfirmed.markedBefore(this.clock.now() - DAY);
      const keys = marked.filter((key) => key.startsWith(`${area}/`));
      if (keys.length === 0) return;
      const inUse = new Set(await keysInUse(keys));
      for (const key of keys) await (inUse.has(key) ? this.confirm(key) : this.remove(key));
    };
    this.jobs.add({ name: `remove stray ${area}`, every: HOUR, run });
  }
}
