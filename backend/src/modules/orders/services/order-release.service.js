import { canHoldOrders, releaseFrom } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { AccessChanged } from '../../accounts/services/accounts.listeners.js';
import { OrdersRepository } from '../repositories/orders.repository.js';
import { OrderTimelineService } from './order-timeline.service.js';

/** Returns orders to the pool when their assignee can no longer hold them. */
@Injectable()
@Dependencies(AccessChanged, OrdersRepository, OrderTimelineService)
export class OrderReleaseService {
  constructor(accessChanged, orders, timeline) {
    this.accessChanged = accessChanged;
    this.orders = orders;
    this.timeline = timeline;
  }

  onModuleInit() {
    this.accessChanged.listen((change) => this.#release(change));
  }

  async #release({ user, before }) {
    const propertyIds = before.propertyIds.filter((id) => !canHoldOrders(user, id));
    for (const order of await this.orders.heldBy({ propertyIds }, user.id)) {
      await this.timeline.record(order, releaseFrom(user, order), { assignee: user });
    }
  }
}
