import { Injectable } from '@nestjs/common';
import { max, sql } from 'drizzle-orm';

import { firstRow, Repository } from '../../../shared/db/repository.js';
import { installation, users } from '../schemas/accounts.schema.js';

@Injectable()
export class InstallationRepository extends Repository {
  #versions = this.unscoped
    .select({
      epoch: installation.epoch,
      staffRevision:
        sql`${this.unscoped.select({ latest: max(users.revision) }).from(users)}`.mapWith(Number),
    })
    .from(installation)
    .prepare('installation_versions');

  async addUnlessPresent(secrets) {
    await this.insert(installation).values(secrets).onConflictDoNothing();
  }

  read() {
    return firstRow(this.unscoped.select().from(installation));
  }

  /** Take this lock before any property's. */
  lock() {
    return firstRow(this.unscoped.select().from(installation).for('update'));
  }

  versions() {
    return firstRow(this.#versions.execute());
  }

  async spendSetupCode() {
    await this.update(installation).set({ setupCode: null });
  }
}
