import { hasRole } from '../access.js';

// Each audience maps `{ order, before, actorId, staff }` to user ids. `staff` holds the active
// users of the order's property, and `before` is the order as it stood before the event.

const withRole = (staff, role) => staff.filter((user) => hasRole(user, role)).map(({ id }) => id);

export function poolKeepers({ order, staff }) {
  const dispatchers = withRole(staff, 'dispatcher');
  return [...(dispatchers.length > 0 ? dispatchers : withRole(staff, 'manager')), order.creatorId];
}

export const bothAssignees = ({ order, before }) => [order.assigneeId, before.assigneeId];

export function thoseInvolved({ order, actorId, staff }) {
  const needsDesk = !order.assigneeId || order.assigneeId === actorId;
  return [order.assigneeId, order.creatorId, ...(needsDesk ? withRole(staff, 'dispatcher') : [])];
}

export const creatorAndCollectors = ({ order, staff }) => [
  order.creatorId,
  ...(order.isPaid ? withRole(staff, 'steward') : []),
];

export const deadlineWatchers = ({ order, staff }) => [
  order.assigneeId,
  ...withRole(staff, 'dispatcher'),
];

export const paymentReviewers = ({ order, staff }) =>
  order.events.at(-1).payment.needsReview ? withRole(staff, 'manager') : [];
