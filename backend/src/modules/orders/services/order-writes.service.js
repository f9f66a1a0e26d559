import { hasContent, isStale, keptComment, Refusal, verifyAction } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';

import { narrowScope } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { WriteReceipts } from '../../../shared/receipts/write-receipts.js';
import { Clock } from '../../../shared/time/clock.js';
import { AccountsService } from '../../accounts/services/accounts.service.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { PhotosService } from '../../photos/services/photos.service.js';
import { OrdersRepository } from '../repositories/orders.repository.js';
import { OrderLinksService } from './order-links.service.js';
import { OrderTimelineService } from './order-timeline.service.js';

/**
 * One holds the property's lock and one waits for it. More would only occupy pooled connections,
 * and PostgreSQL would wake them all at each commit.
 */
const RAISE_CONCURRENCY = 2;

const conflictWith = (order) => new Refusal('order_changed', { extra: { order } });

/** What people do to orders. The checks stand in the order that the API promises. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  WriteReceipts,
  AccountsService,
  PropertiesService,
  PhotosService,
  OrdersRepository,
  OrderLinksService,
  OrderTimelineService,
)
export class OrderWritesService {
  #raiseLimiters = new Map();

  constructor(database, clock, receipts, accounts, properties, photos, orders, links, timeline) {
    this.database = database;
    this.clock = clock;
    this.receipts = receipts;
    this.accounts = accounts;
    this.properties = properties;
    this.photos = photos;
    this.orders = orders;
    this.links = links;
    this.timeline = timeline;
  }

  raise(actor, input) {
    const scope = narrowScope(actor, input.propertyId);
    const limit = this.#getRaiseLimiter(input.propertyId);
    return limit(() => this.database.transaction(() => this.#findOrCreate(actor, scope, input)));
  }

  async act(actor, orderId, input) {
    const order = await this.database.transaction(() => this.#applyOrKeep(actor, orderId, input));
    // Refused only after the commit, so that the comment which keeps the note is not undone.
    const event = order.events.findLast(({ id }) => id === input.id);
    if (event.attemptedAction) throw conflictWith(order);
    return order;
  }

  #getRaiseLimiter(propertyId) {
    if (!this.#raiseLimiters.has(propertyId)) {
      this.#raiseLimiters.set(propertyId, pLimit(RAISE_CONCURRENCY));
    }
    return this.#raiseLimiters.get(propertyId);
  }

  async #findOrCreate(actor, scope, input) {
    await this.properties.lock(scope);
    const isRepeat = await this.receipts.isRepeat(actor, 'order', input);
    const stored = isRepeat && (await this.orders.find(scope, input.id));
    if (stored) return stored;

    const { existingOrderId, lentPhotoIds } = await this.links.follow(input);
    if (existingOrderId) return this.orders.find(scope, existingOrderId);

    const photos = await this.#namePhotos(actor, input, input.photoIds, lentPhotoIds);
    return this.timeline.begin(input, { actor, photos });
  }

  async #applyOrKeep(actor, orderId, input) {
    const order = await this.timeline.lock(actor, orderId);
    if (await this.receipts.isRepeat(actor, `event of ${orderId}`, input)) return order;
    const photos = await this.#namePhotos(actor, order, input.photoIds);

    if (isStale(order, input)) {
      if (!hasContent(input)) throw conflictWith(order);
      return this.timeline.record(order, keptComment(input), { actor, photos });
    }

    const assignee = input.assigneeId && (await this.accounts.find(input.assigneeId));
    verifyAction(order, input, { actor, assignee, now: this.clock.now() });
    return this.timeline.record(order, input, { actor, assignee, photos });
  }

  #namePhotos(actor, { id, propertyId }, photoIds, lentIds) {
    return this.photos.name(photoIds, {
      authorId: actor.id,
      propertyId,
      ownerType: 'order',
      ownerId: id,
      lentIds,
    });
  }
}
