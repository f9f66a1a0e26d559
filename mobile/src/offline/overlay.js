import { applyAction, keptComment, mayTake, openOrder } from '@lanetend/rules';

import { isUnsent, syncStateOf } from './outboxItem';
import { withLinkedOrder, withResult } from './taskChanges';

function markLastEvent(order, syncState) {
  const events = [...order.events.slice(0, -1), { ...order.events.at(-1), syncState }];
  return { ...order, events };
}

function applyItem(order, { kind, input, subject, savedAt }, user) {
  const facts = { actor: user, now: Date.parse(savedAt) };
  if (kind === 'order') return { ...openOrder(input, facts), number: null };

  // Work on an order that has since been taken away is shown as the server will keep it.
  if (!mayTake(input.action, order, user)) return applyAction(order, keptComment(input), facts);
  const assignee = input.assigneeId && { id: input.assigneeId, name: subject.assigneeName };
  return applyAction(order, input, { ...facts, assignee });
}

/**
 * An order as its user sees it: the server's copy, if there is one, with their unsent items applied
 * on top. The order and each unsent event carry a `syncState`.
 */
export function overlayOrder(stored, items, user) {
  let order = stored;
  for (const item of items.filter(isUnsent)) {
    const applies = order
      ? item.kind === 'action' && !order.events.some((event) => event.id === item.id)
      : item.kind === 'order';
    if (applies) order = markLastEvent(applyItem(order, item, user), item.state);
  }
  return order && { ...order, syncState: syncStateOf(items) };
}

const TASK_CHANGES = {
  result: (task, { input, state }) => withResult(task, { ...input, syncState: state }),
  order: (task, { findingItemId, orderId }) => withLinkedOrder(task, findingItemId, orderId),
  finish: (task, { savedAt }) => ({ ...task, finishedAt: savedAt }),
};

/** The same for an inspection task. Its status follows from `taskStatus` and the site's day. */
export const overlayTask = (stored, items) => ({
  ...items.reduce((task, item) => TASK_CHANGES[item.kind](task, item), stored),
  syncState: syncStateOf(items.filter((item) => !item.orderId)),
});
