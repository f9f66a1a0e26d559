import {
  ENDED_STATUSES,
  foldText,
  isOpen,
  isOverdue,
  OPEN_STATUSES,
  orderSearchText,
  toInstant,
} from '@lanetend/rules';

import { oncePerObject } from './oncePerObject';

// A view of the pool is these filters with `status` (one status, `open` or `ended`), `search`,
// `propertyId` (null for all) and `userId`.
export const NO_FILTERS = {
  types: [],
  priorities: [],
  assigneeId: null,
  overdue: false,
  onHold: false,
  raisedByMe: false,
};

const STATUS_SETS = { open: OPEN_STATUSES, ended: ENDED_STATUSES };

const statusesOf = (status) => STATUS_SETS[status] ?? [status];

/** Such orders are not on the phone, and come from the server. */
export const isEndedStatus = (status) => ENDED_STATUSES.includes(statusesOf(status)[0]);

export const countFilters = (view) =>
  Object.keys(NO_FILTERS).flatMap((name) => view[name] || []).length;

export const searchTextOf = oncePerObject(orderSearchText);

/** ISO times compare as text, which spares parsing those that are still ahead. */
function overdueTest(now) {
  const instant = toInstant(now);
  return (order) => order.dueAt <= instant && isOverdue(order, now);
}

function testOf(view, isLate) {
  const { propertyId, types, priorities, assigneeId, overdue, onHold, raisedByMe, userId } = view;
  const search = foldText(view.search);
  return (order) =>
    (!propertyId || order.propertyId === propertyId) &&
    (types.length === 0 || types.includes(order.type)) &&
    (priorities.length === 0 || priorities.includes(order.priority)) &&
    (!assigneeId || order.assigneeId === assigneeId) &&
    (!onHold || Boolean(order.holdReason)) &&
    (!raisedByMe || order.creatorId === userId) &&
    (!overdue || isLate(order)) &&
    (!search || searchTextOf(order).includes(search));
}

/**
 * The `rows` of a view, in the order given, and how many of them are overdue. `counts` says how many
 * each open status would show. An order that was ended on this phone stays until it is submitted.
 */
export function filterPool(orders, view, now) {
  const isLate = overdueTest(now);
  const passes = testOf(view, isLate);
  const counts = Object.fromEntries(['open', ...OPEN_STATUSES].map((status) => [status, 0]));
  const rows = [];
  let overdueCount = 0;

  for (const order of orders) {
    if (!passes(order)) continue;
    if (isOpen(order)) counts[order.status] += 1;
    else if (order.syncState === 'synced') continue;
    counts.open += 1;
    if (view.status !== 'open' && view.status !== order.status) continue;
    rows.push(order);
    if (isLate(order)) overdueCount += 1;
  }
  return { rows, counts, overdueCount };
}

/** The same view as the query of `GET /orders`. */
export function toOrdersQuery(view) {
  const query = {
    propertyId: view.propertyId,
    status: statusesOf(view.status).join(),
    type: view.types.join(),
    priority: view.priorities.join(),
    assigneeId: view.assigneeId,
    creatorId: view.raisedByMe && view.userId,
    overdue: view.overdue,
    onHold: view.onHold,
    q: view.search.trim(),
  };
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value));
}
