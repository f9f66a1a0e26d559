import { isUnfinished } from '@lanetend/rules';

import { isDraftOrder } from './orderState';

// ISO times sort as text, which spares parsing thousands of them.
const compareText = (a, b) => (a < b ? -1 : Number(a > b));

export const byDeadline = (a, b) => compareText(a.dueAt, b.dueAt) || compareText(a.id, b.id);

const draftsFirst = (a, b) => isDraftOrder(b) - isDraftOrder(a);

/** The pool's orders of rows. Drafts lead both, and finished work has no deadline to meet. */
export const POOL_SORTS = {
  deadline: (a, b) => draftsFirst(a, b) || isUnfinished(b) - isUnfinished(a) || byDeadline(a, b),
  newest: (a, b) =>
    draftsFirst(a, b) || compareText(b.receivedAt, a.receivedAt) || compareText(b.id, a.id),
};
