import { hasRole } from '@lanetend/rules';

import { setbacksOf } from './setbacks';

const BATCH_ROLES = { dispatch: ['dispatcher'], close: ['manager', 'steward'] };

/** The actions that this user can take on several orders at once. */
export const batchActionsOf = (user) =>
  Object.keys(BATCH_ROLES).filter((action) => hasRole(user, ...BATCH_ROLES[action]));

const outcomeOfDraft = ({ syncState, items }) => ({
  result: syncState === 'local' ? 'waiting' : 'failed',
  ...setbacksOf(items),
});

/**
 * What has become of each order of a batch: `{ order, result }`, the result being `done`, `waiting`
 * or `failed`, with the `refusal`, `failure` or `unseenEvent` that is to blame. An order whose action
 * the user has since discarded is left out.
 */
export function outcomesOf(batch, { orders, drafts, user }) {
  const latest = new Map(orders.map((order) => [order.id, order]));

  return batch.orders.flatMap((order) => {
    const refused = batch.refused.find((each) => each.order.id === order.id);
    if (refused) return { ...refused, result: 'failed' };
    const draft = drafts.find(({ id }) => id === order.id);
    if (draft) return { order, ...outcomeOfDraft(draft) };

    const since = latest.get(order.id)?.events.slice(order.events.length);
    const isOurs = ({ action, actorId }) => action === batch.action && actorId === user.id;
    // A closed order leaves the phone.
    const done = since ? since.some(isOurs) : batch.action === 'close';
    return done ? { order, result: 'done' } : [];
  });
}
