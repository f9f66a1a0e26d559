import {
  actionInput,
  lastChangeOf,
  orderInput,
  parseInput,
  toInstant,
  verifyAction,
} from '@lanetend/rules';

import { postAction } from '../lib/ordersClient';
import { newId } from '../utils/ids';
import { siteNow } from '../utils/siteClock';
import { orderSubjectOf } from './outboxItem';

/** An action rests on the last change that its author saw, sent or not. */
function baseFor(order) {
  const last = lastChangeOf(order);
  return last.syncState ? { afterEventId: last.id } : { baseUpdatedAt: order.updatedAt };
}

/** Checks what a user does to orders against the rules, and puts it in the outbox. */
export class OrderWrites {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  /** `values` are an `orderInput`, whose id is optional. `fields` join the outbox item. */
  raise(values, fields) {
    const now = toInstant(siteNow());
    const input = parseInput(orderInput, { id: newId(), createdAt: now, ...values });
    return this.#workspace.save({
      id: input.id,
      kind: 'order',
      chainId: input.id,
      propertyId: input.propertyId,
      orderId: input.id,
      input,
      subject: this.subjectOf(input),
      ...fields,
    });
  }

  /** `order` is the order as the user saw it. `values` are an `actionInput` without a base. */
  act(order, values, fields) {
    const checked = this.check(order, { ...values, ...baseFor(order) });
    return this.#workspace.save({
      id: checked.input.id,
      kind: 'action',
      chainId: this.#workspace.outbox.itemsOf(order.id)[0]?.chainId ?? order.id,
      propertyId: order.propertyId,
      orderId: order.id,
      ...checked,
      ...fields,
    });
  }

  /** For the actions that are never queued. */
  async actOnline(order, values) {
    const { caller } = this.#workspace;
    const { input } = this.check(order, { ...values, ...baseFor(order), at: null });
    try {
      await this.#workspace.keepReply(await postAction({ caller, orderId: order.id, input }));
    } catch (failure) {
      if (failure.code === 'order_changed') await this.#workspace.keepReply(failure.body.order);
      throw failure;
    }
  }

  /** An item's `input` and `subject` for an action, or the rules' refusal of it. */
  check(order, values) {
    const { replica, user } = this.#workspace;
    const now = siteNow();
    const input = parseInput(actionInput, { id: newId(), at: toInstant(now), ...values });
    const assignee = replica.parts.staff.find(({ id }) => id === input.assigneeId);
    verifyAction(order, input, { actor: user, assignee, now });
    const subject = this.subjectOf({ ...order, ...input.changes });
    return { input, subject: { ...subject, assigneeName: assignee?.name } };
  }

  subjectOf(order) {
    return {
      ...orderSubjectOf(order),
      propertyName: this.#workspace.propertyName(order.propertyId),
    };
  }
}
