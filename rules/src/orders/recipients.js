import { ORDER_ACTIONS } from './actions.js';
import { deadlineWatchers, poolKeepers } from './audiences.js';

const OTHER_OCCASIONS = { create: poolKeepers, overdue: deadlineWatchers };

const audienceOf = (occasion) => OTHER_OCCASIONS[occasion] ?? ORDER_ACTIONS[occasion].tell;

/** Whether anybody is ever told of this occasion. */
export const hasAudience = (occasion) => Boolean(audienceOf(occasion));

/**
 * The ids of those who get a message about `occasion`: an action, `create` or `overdue`. Only
 * members of `staff` are told, and nobody of their own action.
 */
export function recipientsOf(occasion, { order, before, actorId, staff }) {
  const named = new Set(audienceOf(occasion)?.({ order, before, actorId, staff }));
  return staff.map(({ id }) => id).filter((id) => named.has(id) && id !== actorId);
}
