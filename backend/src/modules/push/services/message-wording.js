import { countCharacters, cutText, formatYuan, messageTitle } from '@lanetend/rules';

/** A message is a pointer that must fit a toast. Its order has the whole text. */
const EXCERPT = 60;

const excerpt = (text) => (countCharacters(text) > EXCERPT ? `${cutText(text, EXCERPT)}…` : text);

const bodyOf = (...parts) => parts.map(excerpt).join(' · ');

/** What is stored to tell one user of an order's `event`, or of an occasion that has none. */
export function orderMessage(userId, occasion, order, event) {
  const tookItAway = occasion === 'dispatch' && userId !== order.assigneeId;
  const typedNote = event?.actorId && event.note;
  return {
    userId,
    propertyId: order.propertyId,
    orderId: order.id,
    kind: tookItAway ? 'reassign' : occasion,
    facts: {
      number: order.number,
      urgent: order.priority === 'urgent',
      actor: event?.actorName,
      assignee: event?.assigneeName,
      body: bodyOf(order.location, typedNote || order.description),
    },
  };
}

export const contractMessage = (contract) => ({
  userId: contract.approverId,
  propertyId: contract.propertyId,
  contractId: contract.id,
  kind: 'contract',
  facts: { body: bodyOf(contract.title, contract.counterparty, formatYuan(contract.amountCents)) },
});

/** A stored message as the API gives it. */
export function wordMessage(stored, locale) {
  const { id, kind, facts, propertyId, orderId, contractId, at, read = false } = stored;
  return {
    id,
    kind,
    title: messageTitle(stored, locale),
    body: facts.body,
    propertyId,
    orderId,
    contractId,
    at,
    read,
  };
}
