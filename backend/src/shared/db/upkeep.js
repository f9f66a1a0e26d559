import { setImmediate as letRequestsRun } from 'node:timers/promises';

import { HOUR, MINUTE, SECOND } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { TimedJobs } from '../time/timed-jobs.js';
import { Database } from './database.js';

const TABLES = `select oid::regclass::text as name from pg_class
  where relkind = 'r' and relnamespace = 'public'::regnamespace`;

/** `relpages` is a table's size when it was last analysed. */
const GROWN_TABLES = `${TABLES} and pg_relation_size(oid) / 8192 > relpages * 1.1 + 2`;

/** The embedded database has no background workers, so these jobs do their work. */
@Injectable()
@Dependencies(Database, TimedJobs)
export class DatabaseUpkeep {
  constructor(database, jobs) {
    this.driver = database.driver;
    this.jobs = jobs;
  }

  onModuleInit() {
    if (!this.driver.needsUpkeep) return;
    this.jobs.add({
      name: 'checkpoint',
      every: MINUTE,
      run: () => this.driver.query('checkpoint'),
    });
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
