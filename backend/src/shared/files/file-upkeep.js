import { DAY, HOUR, PERIODS } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../time/clock.js';
import { TimedJobs } from '../time/timed-jobs.js';
import { FileStore } from './file-store.js';

const ROWS_AT_ONCE = 100;

/** Clears away uploads that no record has named, and files that a crash left with no row. */
@Injectable()
@Dependencies(Clock, TimedJobs, FileStore)
export class FileUpkeep {
  constructor(clock, jobs, store) {
    this.clock = clock;
    this.jobs = jobs;
    this.store = store;
  }

  /** `rows` is the area's repository. Its `removeUnnamed` and `keysInUse` return keys of files. */
  lookAfter(area, rows) {
    this.jobs.add({
      name: `remove unnamed ${area}`,
      every: HOUR,
      run: () => this.#removeUnnamed(rows),
    });
    this.jobs.add({
      name: `remove stray ${area}`,
      every: HOUR,
      run: () => this.#removeStrays(area, rows),
    });
  }

  async #removeUnnamed(rows) {
    const before = this.clock.instant(-PERIODS.unnamedUpload);
    let keys;
    do {
      keys = await rows.removeUnnamed(before, ROWS_AT_ONCE);
      await this.store.remove(...keys);
    } while (keys.length > 0);
  }

  async #removeStrays(area, rows) {
    const marked = await this.store.unconfirmed.markedBefore(this.clock.now() - DAY);
    const keys = marked.filter((key) => key.startsWith(`${area}/`));
    if (keys.length === 0) return;
    const inUse = new Set(await rows.keysInUse(keys));
    for (const key of keys)
      await (inUse.has(key) ? this.store.confirm(key) : this.store.remove(key));
  }
}
