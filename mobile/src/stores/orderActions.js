import { ORDER_ACTIONS, Refusal } from '@lanetend/rules';

import { rememberPlace } from './placeStore';
import { invalidateRequests } from './requests';
import { currentWorkspace } from './sessionStore';
import { sendAtOnce } from './submitStore';

// Each resolves once the write is saved on the phone, and throws a Refusal or a LocalFailure if it
// is not. A toast then says whether the office has it, so screens announce nothing themselves.

/** Raises an `orderInput`, dispatches it too if `assigneeId` is given, and returns its id. */
export async function raiseOrder({ assigneeId, ...values }) {
  const { orders, view } = currentWorkspace();
  const items = [await orders.raise(values)];
  const order = view.order(items[0].id);
  rememberPlace(order);
  try {
    if (assigneeId && order.assigneeId !== assigneeId) {
      items.push(await orders.act(order, { action: 'dispatch', assigneeId }));
    }
  } finally {
    sendAtOnce(items);
  }
  return order.id;
}

/**
 * Takes an action, `{ action, id?, note?, photoIds?, assigneeId?, changes? }`. `order` is the order
 * as it was when the user chose the action, so that a change since then is met as a conflict.
 */
export async function takeAction(order, values) {
  const { orders } = currentWorkspace();
  if (ORDER_ACTIONS[values.action].onlineOnly) {
    await orders.actOnline(order, values);
    invalidateRequests();
  } else {
    sendAtOnce([await orders.act(order, values)]);
  }
}

/** Takes one action on several orders. Returns those that the rules refuse, as `{ order, refusal }`. */
export async function takeActionOnEach(chosenOrders, values) {
  const { orders } = currentWorkspace();
  const items = [];
  const refused = [];
  try {
    for (const order of chosenOrders) {
      try {
        items.push(await orders.act(order, values));
      } catch (refusal) {
        if (!(refusal instanceof Refusal)) throw refusal;
        refused.push({ order, refusal });
      }
    }
  } finally {
    sendAtOnce(items);
  }
  return refused;
}
