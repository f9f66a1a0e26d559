import { applyAction, isOpen, openOrder } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, scopeOf } from '../../../shared/access.js';
import { WriteReceipts } from '../../../shared/receipts/write-receipts.js';
import { Clock } from '../../../shared/time/clock.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { OrdersRepository } from '../repositories/orders.repository.js';
import { OrderEventRecorded } from './orders.listeners.js';

const distinctById = (records) => [...new Map(records.map((each) => [each.id, each])).values()];

/** The one way in which an order is written. Call it inside a transaction, having decided that it may be. */
@Injectable()
@Dependencies(Clock, WriteReceipts, PropertiesService, OrdersRepository, OrderEventRecorded)
export class OrderTimelineService {
  constructor(clock, receipts, properties, orders, eventRecorded) {
    this.clock = clock;
    this.receipts = receipts;
    this.properties = properties;
    this.orders = orders;
    this.eventRecorded = eventRecorded;
  }

  /** Locks an order's property, and returns the order, which nobody else can now change. */
  async lock(scope, orderId) {
    const { propertyId } = found(await this.orders.lockPropertyOf(scope, orderId));
    // A statement of its own, so that it sees what the lock's last holder wrote.
    return this.orders.find(scopeOf(propertyId), orderId);
  }

  /** Stores the order that an `orderInput` opens, in a locked property. */
  async begin(input, { actor, photos }) {
    const counts = { raised: 1, opened: 1 };
    const { code, lastOrderNumber, revision } = await this.properties.advance(
      input.propertyId,
      counts,
    );
    const order = {
      ...openOrder(input, { actor, now: this.clock.now() }),
      number: `${code}-${lastOrderNumber}`,
      revision,
      photos,
    };
    await this.orders.add(order);
    return this.#announce({ order, before: null, actor });
  }

  /** Adds an event to a locked order. The server's own events need neither `id` nor `actor`. */
  async record(before, input, { actor = null, assignee, photos = [] } = {}) {
    const id = input.id ?? (await this.receipts.reserveId());
    const now = this.clock.now();
    const after = applyAction(before, { ...input, id }, { actor, assignee, now });
    const counts = { raised: 0, opened: Number(isOpen(after)) - Number(isOpen(before)) };
    const { revision } = await this.properties.advance(before.propertyId, counts);

    const order = { ...after, revision, photos: distinctById([...before.photos, ...photos]) };
    await this.orders.save(order);
    return this.#announce({ order, before, actor });
  }

  async #announce({ order, before, actor }) {
    await this.eventRecorded.announce({ order, before, event: order.events.at(-1), actor });
    return order;
  }
}
