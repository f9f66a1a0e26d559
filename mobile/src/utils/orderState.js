import { HOUR, isUnfinished, MINUTE, TIME_TO_ACCEPT } from '@lanetend/rules';

/** How near a deadline is when its order turns to the warning tone. */
const DUE_SOON = { urgent: 30 * MINUTE, normal: 2 * HOUR, low: 4 * HOUR };

/** The server has not numbered it yet. */
export const isDraftOrder = (order) => !order.number;

export const hasUnsentAction = (order, action) =>
  order.syncState !== 'synced' &&
  Boolean(order.events?.some((event) => event.syncState && event.action === action));

export const hasUnsentCompletion = (order) =>
  order.status === 'completed' && hasUnsentAction(order, 'complete');

/** `overdue`, `soon` or `ahead`; null once no work is left. */
export function deadlineState(order, now) {
  if (!isUnfinished(order)) return null;
  const left = Date.parse(order.dueAt) - now;
  if (left < 0) return 'overdue';
  return left <= DUE_SOON[order.priority] ? 'soon' : 'ahead';
}

/** `{ waited, tooLong }` for an order that its assignee could accept and has not; else null. */
export function acceptanceWait(order, now) {
  if (order.status !== 'assigned' || hasUnsentAction(order, 'dispatch')) return null;
  const waited = Math.max(0, now - Date.parse(order.dispatchedAt));
  return { waited, tooLong: waited >= TIME_TO_ACCEPT[order.priority] };
}
