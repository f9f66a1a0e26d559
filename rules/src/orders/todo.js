import { hasRole } from '../access.js';
import { HELD_STATUSES } from '../vocabulary.js';
import { mayTake } from './permissions.js';

/** To-do's groups of orders, in the order shown, each a test of `(order, user)`. */
export const TODO_ORDER_GROUPS = {
  mine: (order, user) => order.assigneeId === user.id && HELD_STATUSES.includes(order.status),
  toDispatch: (order, user) => order.status === 'pending' && mayTake('dispatch', order, user),
  unpaid: (order, user) =>
    order.paymentStatus === 'unpaid' &&
    (hasRole(user, 'steward', 'manager') || [order.creatorId, order.assigneeId].includes(user.id)),
  toClose: (order, user) => mayTake('close', order, user),
};
