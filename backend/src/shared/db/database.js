import { AsyncLocalStorage } from 'node:async_hooks';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { packagePath } from '../config/package.js';

export const MIGRATIONS = { migrationsFolder: packagePath('backend/drizzle') };

export const migrateThrough = (client) => migrate(drizzle({ client }), MIGRATIONS);

/** The open database. `driver` is the embedded one or the one for PostgreSQL. */
export class Database {
  #ambient = new AsyncLocalStorage();

  constructor(driver) {
    this.driver = driver;
    // The connection is chosen as each statement runs, so even a statement prepared at start-up
    // joins its caller's transaction. On the embedded database, leaving it would hang the server.
    const client = { query: (...request) => (this.#connection ?? driver).query(...request) };
    this.orm = drizzle({ client, casing: 'snake_case' });
    this.orm.transaction = () => {
      throw new Error('Use Database.transaction, which every repository follows.');
    };
  }

  /** Runs `work` in a transaction, or as part of the one that is already open. */
  async transaction(work) {
    if (this.#connection) return work();
    return this.driver.transaction(async (connection) => {
      const open = { connection };
      try {
        // A Drizzle query runs only once it is awaited, which must happen in here.
        return await this.#ambient.run(open, async () => await work());
      } finally {
        // Timers started by `work` outlive it, and must not use its connection.
        open.connection = null;
      }
    });
  }

  async ping() {
    await this.orm.execute('select 1');
  }

  close() {
    return this.driver.close();
  }

  onApplicationShutdown() {
    return this.close();
  }

  get #connection() {
    return this.#ambient.getStore()?.connection;
  }
}
