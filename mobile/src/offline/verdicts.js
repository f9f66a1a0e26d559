import { baseOf, isAside } from '@lanetend/rules';

const TRY_LATER = [429, 502, 503, 504];
const NEEDS_SIGN_IN = ['unauthenticated', 'password_change_required'];
const NOTHING_STORED = [400, 422];
const UNSEEN_EVENTS_KEPT = 10;

/** Whether the failure says nothing about the item, so that the same request may yet succeed. */
export const isPassing = ({ kind, status }) =>
  kind === 'unreachable' || kind === 'foreign' || TRY_LATER.includes(status);

/**
 * What a failed delivery means. `outcome` is the item's: `failed` or `waiting`. `stop` ends the
 * run. `serverAnswers` is asked only where the item itself may be what the line chokes on.
 */
export async function judge(failure, serverAnswers) {
  const { kind, code, status } = failure;
  if (NEEDS_SIGN_IN.includes(code) || code === 'storage') return { outcome: 'waiting', stop: true };
  if (!isPassing(failure)) return { outcome: 'failed' };
  if (status === 429 || !(await serverAnswers())) return { outcome: 'waiting', stop: true };
  const refusedOnTheWay = kind === 'foreign' && status >= 400 && status < 500;
  return { outcome: refusedOnTheWay ? 'failed' : 'waiting' };
}

/** The changes to an item that has failed. */
export const asFailed =
  ({ kind, status, code, message, fields }) =>
  (item) => ({
    state: 'error',
    failure: { kind, status, code, message, fields },
    sent: item.sent && !(kind === 'refused' && NOTHING_STORED.includes(status)),
  });

/** The changes to an item that has met a conflict with `order`. */
export const asConflict = (order) => (item) => {
  const base = baseOf(order, item.input);
  const unseen = order.events.filter(
    (event) => !isAside(event.action) && event.orderUpdatedAt > base,
  );
  return { state: 'conflict', unseenEvents: unseen.slice(-UNSEEN_EVENTS_KEPT) };
};
