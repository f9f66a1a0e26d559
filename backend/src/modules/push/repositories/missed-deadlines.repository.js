import { UNFINISHED_STATUSES } from '@lanetend/rules';
import { Injectable } from '@nestjs/common';
import { and, eq, lt, notExists } from 'drizzle-orm';

import { Repository } from '../../../shared/db/repository.js';
import { orders, statusIn } from '../../orders/schemas/orders.schema.js';
import { missedDeadlines } from '../schemas/push.schema.js';

const { id, propertyId, number, priority, location, description, assigneeId, dueAt } = orders;
const LATE_ORDER = { id, propertyId, number, priority, location, description, assigneeId, dueAt };

const isUnfinished = statusIn(orders, UNFINISHED_STATUSES);
const isOfOrder = eq(missedDeadlines.orderId, id);

@Injectable()
export class MissedDeadlinesRepository extends Repository {
  propertiesWithUntold(now) {
    return this.unscoped.selectDistinct({ propertyId }).from(orders).where(this.#isUntold(now));
  }

  /** Overdue orders of whose present deadline nobody has been told. */
  untold(scope, now, count) {
    return this.select(scope, orders, LATE_ORDER)
      .where(this.#isUntold(now))
      .orderBy(dueAt)
      .limit(count);
  }

  async add(lateOrders) {
    if (lateOrders.length === 0) return;
    await this.insert(missedDeadlines).values(
      lateOrders.map((order) => ({ orderId: order.id, dueAt: order.dueAt })),
    );
  }

  /** Finished work is never reopened, so it cannot be late again. */
  async removeOfFinished() {
    const unfinished = this.unscoped
      .select({ id })
      .from(orders)
      .where(and(isOfOrder, isUnfinished));
    await this.delete(missedDeadlines).where(notExists(unfinished));
  }

  #isUntold(now) {
    const told = this.unscoped
      .select()
      .from(missedDeadlines)
      .where(and(isOfOrder, eq(missedDeadlines.dueAt, dueAt)));
    return and(isUnfinished, lt(dueAt, now), notExists(told));
  }
}
