import { LIMITS } from './limits.js';
import { cutText } from './text.js';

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
