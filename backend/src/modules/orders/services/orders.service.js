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

  async list(actor, { propertyId, from, to, overdue, limit, ...others }) {
    const scope = narrowScope(actor, propertyId);
    const filters = {
      ...others,
      start: from && this.clock.startOf(from),
      end: to && this.clock.endOf(to),
      overdueAt: overdue && this.clock.instant(),
    };
    const rows = await this.lists.latest(scope, filters, limit + 1);
    return toPage(rows, limit, ({ receivedAt, id }) => [receivedAt, id]);
  }
}
