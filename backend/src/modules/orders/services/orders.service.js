import { setImmediate as letRequestsRun } from 'node:timers/promises';

import { LIMITS, Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, narrowScope } from '../../../shared/access.js';
import { toPage } from '../../../shared/http/paging.js';
import { Clock } from '../../../shared/time/clock.js';
import { OrderListsRepository } from '../repositories/order-lists.repository.js';
import { OrdersRepository } from '../repositories/orders.repository.js';

@Injectable()
@Dependencies(Clock, OrdersRepository, OrderListsRepository)
export class OrdersService {
  constructor(clock, orders, lists) {
    this.clock = clock;
    this.orders = orders;
    this.lists = lists;
  }

  async read(scope, id) {
    return found(await this.orders.find(scope, id));
  }

  async list(actor, { propertyId, limit, ...query }) {
    const scope = narrowScope(actor, propertyId);
    const rows = await this.lists.latest(scope, this.#filtersOf(query), limit + 1);
    return toPage(rows, limit, ({ receivedAt, id }) => [receivedAt, id]);
  }

  /** A whole list, as pages that are read when asked for. One longer than `most` is refused. */
  async everyPage(scope, query, most) {
    const ids = await this.lists.matchingIds(scope, this.#filtersOf(query), most + 1);
    if (ids.length > most) {
      throw new Refusal('too_many_rows', { values: { limit: most.toLocaleString('en') } });
    }
    return this.#pagesOf(ids);
  }

  async *#pagesOf(ids) {
    for (let start = 0; start < ids.length; start += LIMITS.pageMax) {
      await letRequestsRun();
      yield this.lists.withIds(ids.slice(start, start + LIMITS.pageMax));
    }
  }

  #filtersOf({ from, to, overdue, ...others }) {
    return {
      ...others,
      start: from && this.clock.startOf(from),
      end: to && this.clock.endOf(to),
      overdueAt: overdue && this.clock.instant(),
    };
  }
}
