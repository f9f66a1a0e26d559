import { TODO_ORDER_GROUPS } from '@lanetend/rules';

import { byDeadline } from './orderSorts';

const ORDER_GROUPS = Object.keys(TODO_ORDER_GROUPS);

const ASSIGNEE_ACTIONS = ['accept', 'start', 'hold', 'resume', 'hand_back', 'complete'];

const holdsOwnWork = ({ items }) =>
  items.some(({ input }) => ASSIGNEE_ACTIONS.includes(input?.action));

/**
 * The user's orders by To-do group, earliest deadline first. Work that the office does not have stays
 * in `mine`, whatever became of its order.
 */
export function groupOrders({ orders, drafts, user }) {
  const undelivered = new Set(drafts.filter(holdsOwnWork).map(({ id }) => id));
  const groups = Object.fromEntries(ORDER_GROUPS.map((name) => [name, []]));
  for (const order of orders) {
    const name = undelivered.has(order.id)
      ? 'mine'
      : ORDER_GROUPS.find((group) => TODO_ORDER_GROUPS[group](order, user));
    groups[name]?.push(order);
  }
  for (const group of Object.values(groups)) group.sort(byDeadline);
  return groups;
}

export const countAll = (groups) =>
  Object.values(groups).reduce((sum, records) => sum + records.length, 0);

/** The same groups with only one property's records, or with all of them for null. */
export const withinProperty = (groups, propertyId) =>
  Object.fromEntries(
    Object.entries(groups).map(([name, records]) => [
      name,
      propertyId ? records.filter((record) => record.propertyId === propertyId) : records,
    ]),
  );

/** One list of `{ id, kind, group, … }`: each group that holds anything, under its heading. */
export const toTodoRows = (groups) =>
  Object.entries(groups).flatMap(([group, records]) => {
    if (records.length === 0) return [];
    const kind = ORDER_GROUPS.includes(group) ? 'orders' : group;
    return [
      { id: group, kind: 'heading', group, count: records.length },
      ...records.map((record) => ({ id: record.id, kind, group, record })),
    ];
  });
