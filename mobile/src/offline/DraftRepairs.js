import { changesAsActions, orderInput, parseInput, Refusal } from '@lanetend/rules';

import { LocalFailure } from '../utils/LocalFailure';
import { isUnsent, photoIdsOf } from './outboxItem';
import { overlayOrder } from './overlay';

const CORRECTED = { state: 'local', failure: undefined };

/** An action's own content, without what ties it to one attempt. */
const contentOf = ({ id, baseUpdatedAt, afterEventId, ...content }) => content;

/** What a user can do about a draft that did not go through. */
export class DraftRepairs {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  /**
   * Changes a new order. Where the server may have it already, it stays as it is and the changes
   * queue behind it as actions. Resolves with the items to send.
   */
  async correctOrder(orderId, values) {
    const { orders, outbox, photos } = this.#workspace;
    const item = outbox.get(orderId);
    const input = parseInput(orderInput, { ...item?.input, ...values, id: orderId });
    if (!item || item.sent) return this.#queueChanges(input);

    const { propertyId } = input;
    if (propertyId !== item.propertyId) {
      const tied = outbox.itemsOf(orderId).length > 1 || item.taskId || input.sourceOrderId;
      if (tied) throw new LocalFailure('property_fixed');
      input.photoIds = await Promise.all(photoIdsOf({ input }).map((id) => photos.duplicate(id)));
    }
    return [await this.#rewrite(orderId, { propertyId, input, subject: orders.subjectOf(input) })];
  }

  /** Changes an action that the server does not have. */
  async correctAction(itemId, values) {
    const item = this.#workspace.outbox.get(itemId);
    const order = item && this.orderBefore(item);
    if (!order) throw new LocalFailure('already_sent');
    const corrected = { ...item.input, ...contentOf(values) };
    return [await this.#rewrite(itemId, this.#workspace.orders.check(order, corrected))];
  }

  /** The order that a queued action applies to. */
  orderBefore({ orderId, position }) {
    const { outbox, replica, user } = this.#workspace;
    const earlier = outbox.itemsOf(orderId).filter((other) => other.position < position);
    return overlayOrder(replica.orders.get(orderId), earlier, user);
  }

  /** Whether each of an order's conflicted actions, in turn, is allowed on it as it is now. */
  canApplyAgain(orderId) {
    const { orders, outbox, user, view } = this.#workspace;
    const items = outbox.itemsOf(orderId);
    let order = view.order(orderId);
    if (!order || items.length === 0 || items.some(isUnsent)) return false;
    try {
      for (const item of items) {
        const values = { ...contentOf(item.input), baseUpdatedAt: order.updatedAt };
        const { input } = orders.check(order, values);
        order = overlayOrder(order, [{ ...item, id: input.id, input, state: 'local' }], user);
      }
      return true;
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
  }

  /** Queues them under new ids. Resolves with the items to send. */
  async applyAgain(orderId) {
    const { orders, outbox, view } = this.#workspace;
    if (!this.canApplyAgain(orderId)) throw new Refusal('wrong_status');
    const queued = [];
    for (const { id, input } of outbox.itemsOf(orderId)) {
      queued.push(await orders.act(view.order(orderId), contentOf(input), { replaces: [id] }));
    }
    return queued;
  }

  async discard(itemIds) {
    const { outbox, photoKeeper } = this.#workspace;
    const photoIds = itemIds.flatMap((id) => (outbox.get(id) ? photoIdsOf(outbox.get(id)) : []));

    // An order raised from a finding still stands when the finding is thrown away.
    for (const { id, input, sent } of outbox.all()) {
      if (sent || !itemIds.includes(input.inspectionResultId)) continue;
      await this.#rewrite(id, { input: { ...input, inspectionResultId: null } });
    }
    // Latest first, so that a kill half way leaves no item without the one that it follows.
    await outbox.remove([...itemIds].reverse());
    await photoKeeper.release(photoIds);
  }

  async #rewrite(id, fields) {
    const item = await this.#workspace.outbox.change(id, ({ sent }) =>
      sent ? {} : { ...fields, ...CORRECTED },
    );
    if (!item || item.sent) throw new LocalFailure('already_sent');
    return item;
  }

  async #queueChanges(input) {
    const { orders, view } = this.#workspace;
    const order = view.order(input.id);
    if (!order) throw new LocalFailure('already_sent');
    if (order.propertyId !== input.propertyId) throw new LocalFailure('property_fixed');
    const queued = [];
    for (const action of changesAsActions(order, input)) {
      queued.push(await orders.act(view.order(input.id), action));
    }
    return queued;
  }
}
