import { LIMITS } from './limits.js';
import { cutText } from './text.js';
import { shiftDay } from './time.js';

/** The first day, from `day` on, on which a route has a task. An inactive route has none. */
export function firstDueDate({ active, frequency, weekday }, day) {
  if (!active) return null;
  if (frequency === 'daily') return day;
  return shiftDay(day, (weekday - new Date(day).getUTCDay() + 7) % 7);
}

/** The ids of the items that keep a task from being finished, in the route's order. */
export function missingItemIds({ items, results }) {
  const recorded = new Set(results.filter(({ photoId }) => photoId).map(({ itemId }) => itemId));
  return items.map(({ id }) => id).filter((id) => !recorded.has(id));
}

/** `today` is the site's day. */
export function taskStatus({ finishedAt, dueDate, results }, today) {
  if (finishedAt) return 'done';
  if (dueDate < today) return 'overdue';
  return results.length > 0 ? 'in_progress' : 'due';
}

// Work counts when it was done on the phone, however late it arrives. All times are ISO 8601 text.

/** A time before the task's day began, or in the future, comes from a wrong clock. */
export const resultTime = (at, { start, now }) => (at && start <= at && at <= now ? at : now);

/** A task is never finished before its last result. */
export const finishTime = (at, span, results) =>
  [resultTime(at, span), ...results.map((result) => result.at)].sort().at(-1);

/** The `orderInput`, less its id, into which an abnormal result turns. */
export function orderFromFinding({ task, item, result, abnormalLabel }) {
  const summary = [item.name, abnormalLabel, result.note].filter(Boolean).join(' · ');
  return {
    type: 'equipment',
    propertyId: task.propertyId,
    location: cutText(
      item.equipmentLocation ?? `${task.routeName} · ${item.name}`,
      LIMITS.location,
    ),
    description: cutText(summary, LIMITS.description),
    priority: 'normal',
    isPaid: false,
    photoIds: [result.photoId],
    equipmentId: item.equipmentId,
    inspectionResultId: result.id,
  };
}

/** To one decimal and rounded down, so that only all of the tasks make 100. Null if none was due. */
export const completionPercent = ({ tasksDue, tasksDone }) =>
  tasksDue > 0 ? Math.floor((1000 * tasksDone) / tasksDue) / 10 : null;
