import { PERIODS } from '../limits.js';
import { toInstant } from '../time.js';
import { isAside } from './actions.js';

export const hasContent = ({ note, photoIds }) => Boolean(note) || photoIds?.length > 0;

/** A new order keeps the phone's time unless that is in the future or implausibly old. */
export function creationTime(claimed, now) {
  const time = Date.parse(claimed);
  return toInstant(time <= now && time >= now - PERIODS.oldestDraftTime ? time : now);
}

/** The latest event that changed the order, which comments and reminders do not. */
export const lastChangeOf = (order) => order.events.findLast((event) => !isAside(event.action));

/** Pulls a phone's time into the span between the order's previous action and now. */
export function eventTime(order, claimed, now) {
  const time = claimed ? Math.min(Date.parse(claimed), now) : now;
  return toInstant(Math.max(time, Date.parse(lastChangeOf(order).at)));
}

export const arrivedLate = (event) =>
  Date.parse(event.receivedAt) - Date.parse(event.at) > PERIODS.lateArrival;

/** The `updatedAt` that an action was made on; undefined if it follows one that was not applied. */
export function baseOf(order, { baseUpdatedAt, afterEventId }) {
  if (!afterEventId) return baseUpdatedAt;
  const earlier = order.events.find((event) => event.id === afterEventId);
  return earlier?.attemptedAction ? undefined : earlier?.orderUpdatedAt;
}

export const isStale = (order, input) =>
  !isAside(input.action) && baseOf(order, input) !== order.updatedAt;
