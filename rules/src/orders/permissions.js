import { hasDuty } from '../access.js';
import { Refusal } from '../Refusal.js';
import { ORDER_ACTIONS, USER_ACTIONS } from './actions.js';
import { missingFieldIssues } from './orderFields.js';

function absenceReason(row, order, user) {
  if (!row.who.some((test) => test(user, order))) return 'forbidden';
  if (!row.from.includes(order.status) || row.when?.(order) === false) return 'wrong_status';
  return null;
}

/** The code with which this user would be refused the action, whatever its input; or null. */
export function obstacleTo(action, order, user) {
  const row = ORDER_ACTIONS[action];
  return absenceReason(row, order, user) ?? row.blockedBy?.(order) ?? null;
}

export const mayTake = (action, order, user) => obstacleTo(action, order, user) === null;

/** The actions to show this user, as `{ action, blockedBy }`. */
export const offeredActions = (order, user) =>
  USER_ACTIONS.filter((action) => !absenceReason(ORDER_ACTIONS[action], order, user)).map(
    (action) => ({ action, blockedBy: obstacleTo(action, order, user) }),
  );

export const mayCharge = (order, user) =>
  hasDuty(user, 'charge') && order.paymentStatus === 'unpaid';

/** Throws the refusal, if any, that a well-formed action meets on this order. */
export function verifyAction(order, input, { actor, assignee, now }) {
  const obstacle = obstacleTo(input.action, order, actor);
  if (obstacle) throw new Refusal(obstacle);

  const row = ORDER_ACTIONS[input.action];
  const facts = { order, input, actor, assignee, now };
  row.verify?.(facts);
  const issues = missingFieldIssues({ ...order, ...row.revise?.(facts) }, 'changes.');
  if (issues.length > 0) throw new Refusal('invalid', { issues });
}
