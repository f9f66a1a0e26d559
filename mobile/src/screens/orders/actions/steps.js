import { lastChangeOf, mayCharge, offeredActions, ORDER_ACTIONS } from '@lanetend/rules';

import { isDestructive } from './actionLooks';

/** The steps that move an order on. The first that a user is offered gets the large button. */
const ONWARD = ['accept', 'resume', 'complete', 'dispatch', 'charge', 'record_payment', 'close'];
/** What stands there, quietly, while the order waits on somebody else. */
const MEANWHILE = ['reassign', 'comment'];

const needsConnection = (action) => action === 'charge' || ORDER_ACTIONS[action]?.onlineOnly;

/** The rule book's actions, and the two that lead to another screen. */
function offeredSteps(order, user) {
  return [
    ...(mayCharge(order, user) ? [{ action: 'charge' }] : []),
    ...offeredActions(order, user),
    ...(order.number && order.completedAt ? [{ action: 'rework' }] : []),
  ];
}

/** Money is taken only for what the office has, so unsent work goes first. */
function obstacleToMoney(order, online) {
  if (!online) return 'offline';
  return lastChangeOf(order).syncState ? 'unsent' : null;
}

/**
 * What a user can do to an order: `next` for the large button, with `isOnward` if it is their turn,
 * `beside` for a step on the way to it, and `others` for the menu. A step is
 * `{ action, name, blockedBy }`, where `name` is what it is called on this order.
 */
export function stepsFor(order, user, online) {
  const steps = offeredSteps(order, user).map(({ action, blockedBy }) => ({
    action,
    name: action === 'dispatch' && order.assigneeId ? 'reassign' : action,
    blockedBy: blockedBy ?? (needsConnection(action) ? obstacleToMoney(order, online) : null),
  }));
  const named = (name) => steps.find((step) => step.name === name);

  const next = [...ONWARD, ...MEANWHILE].map(named).find(Boolean);
  // Marking arrival is optional, so it never stands between a technician and Complete.
  const beside = next.name === 'complete' ? named('start') : undefined;
  const others = steps
    .filter((step) => step !== next && step !== beside)
    .sort((a, b) => isDestructive(a.name) - isDestructive(b.name));
  return { next, isOnward: ONWARD.includes(next.name), beside, others };
}
