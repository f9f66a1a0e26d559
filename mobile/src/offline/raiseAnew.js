import { hasContent } from '@lanetend/rules';
import { v5 } from 'uuid';

/** Whether a draft is work on an order that the server no longer knows, as after a restore. */
export const canRaiseAnew = ({ user }, { items, propertyId }) =>
  user.propertyIds.includes(propertyId) &&
  items.some(({ kind, failure }) => kind === 'action' && failure?.code === 'not_found');

/**
 * Raises such an order again, with the draft's notes and photos as comments, and resolves with the
 * items to send. The new id follows from the old, so a second try after a kill makes no second order.
 */
export async function raiseAnew({ orders, outbox, user, view }, draft) {
  const id = v5(`urn:lanetend:raised-anew:${user.id}:${draft.id}`, v5.URL);
  const queued = [await orders.raise({ ...draft.subject, id, propertyId: draft.propertyId })];
  for (const item of draft.items.filter(({ input }) => hasContent(input))) {
    const { note, photoIds } = item.input;
    const comment = { action: 'comment', note, photoIds };
    queued.push(await orders.act(view.order(id), comment, { replaces: [item.id] }));
  }
  await outbox.remove(draft.items.map((item) => item.id));
  return queued;
}
