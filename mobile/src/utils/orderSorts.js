import { isUnfinished } from '@lanetend/rules';

import { isDraftOrder } from './orderState';

// ISO times sort as text, which spares parsing thousands of them.
const compareText = (a, b) => (a < b ? -1 : Number(a > b));

export const byDeadline = (a, b) => compareText(a.dueAt, b.dueAt) || compareText(a.id, b.id);

const byNewest = (a, b) => compareText(b.receivedAt, a.receivedAt) || compareText(b.id, a.id);

/** The pool's sorts. Drafts lead both, and finished work has no deadline to meet. */
export const POOL_SORTS = {
  deadline: {
    getRank: (order) => (isDraftOrder(order) ? 0 : 2) + (isUnfinished(order) ? 0 : 1),
    compare: byDeadline,
  },
  newest: { getRank: (order) => (isDraftOrder(order) ? 0 : 1), compare: byNewest },
};

/** Sorts by rank, which is computed once an order, and within a rank by the sort's `compare`. */
export function sortOrders(orders, sort) {
  const { getRank, compare } = POOL_SORTS[sort];
  const buckets = [];
  for (const order of orders) (buckets[getRank(order)] ??= []).push(order);
  return buckets.flatMap((bucket) => bucket.sort(compare));
}
