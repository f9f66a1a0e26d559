import { HOUR, MINUTE, toInstant } from '../time.js';
import { OPEN_STATUSES, PRIORITIES, UNFINISHED_STATUSES } from '../vocabulary.js';

export const TIME_ALLOWED = { urgent: 2 * HOUR, normal: 24 * HOUR, low: 72 * HOUR };
export const TIME_TO_ACCEPT = { urgent: 5 * MINUTE, normal: 30 * MINUTE, low: 30 * MINUTE };

export const isOpen = (order) => OPEN_STATUSES.includes(order.status);

export const isUnfinished = (order) => UNFINISHED_STATUSES.includes(order.status);

export const isOverdue = (order, now) => isUnfinished(order) && Date.parse(order.dueAt) < now;

export const deadlineFor = (priority, now) => toInstant(now + TIME_ALLOWED[priority]);

/** A new priority counts afresh, but raising it never makes the deadline later. */
export function deadlineAfterPriority(order, priority, now) {
  if (priority === order.priority) return order.dueAt;
  const afresh = deadlineFor(priority, now);
  const raised = PRIORITIES.indexOf(priority) > PRIORITIES.indexOf(order.priority);
  return raised && order.dueAt < afresh ? order.dueAt : afresh;
}
