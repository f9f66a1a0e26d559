import { setImmediate as letRequestsRun } from 'node:timers/promises';

import { Injectable } from '@nestjs/common';
import { and, between, gte, sql } from 'drizzle-orm';

import { scopeOf } from '../../../shared/access.js';
import { Repository } from '../../../shared/db/repository.js';
import { anyOf } from '../../../shared/db/sql.js';
import { users } from '../../accounts/schemas/accounts.schema.js';
import { orders } from '../../orders/schemas/orders.schema.js';

const BATCH = 2000;

const { id, propertyId, type, assigneeId, status, dueAt, createdAt, completedAt } = orders;
const COMMON = { id, propertyId, type, assigneeId, dueAt, createdAt };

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
    const after = (row) =>
      and(gte(time, row[timeName]), sql`(${time}, ${id}) > ${[row[timeName], row.id]}`);
    const read = async (scope, condition) => {
      await letRequestsRun();
      return this.select(scope, orders, columns)
        .where(and(between(time, start, end), condition))
        .orderBy(propertyId, time, id)
        .limit(BATCH);
    };

    // A batch spans properties. The one that it stops in is finished alone, where an index can skip ahead.
    let unread = propertyIds;
    while (unread.length > 0) {
      let rows = await read({ propertyIds: unread });
      yield rows;
      if (rows.length < BATCH) return;
      const stoppedIn = rows.at(-1).propertyId;
      while (rows.length === BATCH) {
        rows = await read(scopeOf(stoppedIn), after(rows.at(-1)));
        yield rows;
      }
      unread = unread.filter((each) => each > stoppedIn);
    }
  }
}
