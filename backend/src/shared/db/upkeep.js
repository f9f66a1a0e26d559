import { setImmediate as letRequestsRun } from 'node:timers/promises';

import { HOUR, MINUTE, SECOND } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';

import { Settings } from '../config/settings.js';
import { embeddedDatabaseIn } from '../files/data-folder.js';
import { Operations } from '../operations.js';
import { TimedJobs } from '../time/timed-jobs.js';
import { Database } from './database.js';
import { copyLiveDatabase } from './live-copy.js';

const TABLES = `select oid::regclass::text as name from pg_class
  where relkind = 'r' and relnamespace = 'public'::regnamespace`;

/** `relpages` is a table's size when it was last analysed. */
const GROWN_TABLES = `${TABLES} and pg_relation_size(oid) / 8192 > relpages * 1.1 + 2`;

/** The embedded database has no background workers, so these jobs do their work. */
@Injectable()
@Dependencies(Settings, Database, TimedJobs, Operations)
export class DatabaseUpkeep {
  #checkpointOrCopy = pLimit(1);

  constructor(settings, database, jobs, operations) {
    this.folder = embeddedDatabaseIn(settings.dataDir);
    this.driver = database.driver;
    this.jobs = jobs;
    this.operations = operations;
  }

  onModuleInit() {
    if (!this.driver.needsUpkeep) return;
    this.jobs.add({
      name: 'checkpoint',
      every: MINUTE,
      run: () => this.#checkpointOrCopy(() => this.driver.query('checkpoint')),
    });
    this.operations.add('copy database', ({ target }, { signal }) =>
      this.#checkpointOrCopy(copyLiveDatabase, this.driver, {
        source: this.folder,
        target,
        signal,
      }),
    );
    this.jobs.add({
      name: 'analyse',
      every: 2 * SECOND,
      run: () => this.#runOnEach(GROWN_TABLES, 'analyze'),
    });
    this.jobs.add({
      name: 'vacuum',
      every: HOUR,
      run: () => this.#runOnEach(TABLES, 'vacuum analyze'),
    });
  }

  async #runOnEach(tablesQuery, command) {
    const { rows } = await this.driver.query(tablesQuery);
    for (const { name } of rows) {
      await letRequestsRun();
      await this.driver.query(`${command} ${name}`);
    }
  }
}
