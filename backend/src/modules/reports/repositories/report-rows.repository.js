import { setImmediate as letRequestsRun } from 'node:timers/promises';

import { Injectable } from '@nestjs/common';
import { and, between, gte, sql } from 'drizzle-orm';

import { scopeOf } from '../../../shared/access.js';
import { Repository } from '../../../shared/db/repository.js';
import { anyOf } from '../../../shared/db/sql.js';
import { users } from '../../accounts/schemas/accounts.schema.js';
import { orders } from '../../orders/schemas/orders.schema.js';

const BATCH = 2000;

const { id, type, assigneeId, status, dueAt, createdAt, completedAt } = orders;
const COMMON = { id, type, assigneeId, dueAt, createdAt };

/** Reads a range in short queries, since a long one would stop the embedded database for everyone. */
@Injectable()
export class ReportRowsRepository extends Repository {
  raised(scope, range) {
    const { firstDispatchedAt, dispatchedAt, acceptedAt } = orders;
    const columns = { ...COMMON, status, firstDispatchedAt, dispatchedAt, acceptedAt };
    return this.#batches(scope, range, 'createdAt', columns);
  }

  completed(scope, range) {
    const { amountCents, paymentStatus } = orders;
    const columns = { ...COMMON, completedAt, amountCents, paymentStatus };
    return this.#batches(scope, range, 'completedAt', columns);
  }

  /** `{ id, name }` of people, whether or not they still work here. */
  people(ids) {
    return this.unscoped
      .select({ id: users.id, name: users.name })
      .from(users)
      .where(anyOf(users.id, ids))
      .orderBy(users.name);
  }

  async *#batches({ propertyIds }, { start, end }, timeName, columns) {
    const time = orders[timeName];
    for (const propertyId of propertyIds) {
      let last;
      do {
        const after =
          last &&
          and(gte(time, last[timeName]), sql`(${time}, ${id}) > ${[last[timeName], last.id]}`);
        const rows = await this.select(scopeOf(propertyId), orders, columns)
          .where(and(between(time, start, end), after))
          .orderBy(time, id)
          .limit(BATCH);
        yield rows;
        last = rows[BATCH - 1];
        await letRequestsRun();
      } while (last);
    }
  }
}
