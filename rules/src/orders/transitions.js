import { toInstant } from '../time.js';
import { ORDER_ACTIONS } from './actions.js';
import { deadlineFor } from './deadlines.js';
import { creationTime, eventTime } from './timeline.js';

// Orders here have the API's shape, less what only the server knows: `number`, `revision` and
// `photos`. Each function returns a new order whose last event is the one it added.

function withEvent(order, input, { actor, at, now, changes = null }) {
  const event = {
    id: input.id,
    orderId: order.id,
    actorId: actor?.id ?? null,
    actorName: actor?.name ?? null,
    action: input.action,
    note: input.note ?? null,
    at,
    receivedAt: toInstant(now),
    photoIds: input.photoIds ?? [],
    assigneeId: input.assigneeId ?? null,
    assigneeName: input.assigneeName ?? null,
    changes,
    attemptedAction: input.attemptedAction ?? null,
    reason: input.reason ?? null,
    payment: input.payment ?? null,
    orderUpdatedAt: order.updatedAt,
  };
  return { ...order, events: [...order.events, event] };
}

function differences(order, revised) {
  const entries = Object.entries(revised)
    .filter(([name, to]) => to !== order[name])
    .map(([name, to]) => [name, { from: order[name], to }]);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

function paymentStatusOf({ paymentStatus, isPaid, status }) {
  if (paymentStatus === 'paid') return 'paid';
  return isPaid && status === 'completed' ? 'unpaid' : 'none';
}

/** The order that a parsed `orderInput` opens. */
export function openOrder(input, { actor, now }) {
  const createdAt = creationTime(input.createdAt, now);
  const order = {
    id: input.id,
    type: input.type,
    propertyId: input.propertyId,
    location: input.location,
    description: input.description,
    priority: input.priority,
    status: 'pending',
    creatorId: actor.id,
    creatorName: actor.name,
    assigneeId: null,
    assigneeName: null,
    customerName: input.customerName ?? null,
    customerUnit: input.customerUnit ?? null,
    customerPhone: input.customerPhone ?? null,
    isPaid: input.isPaid,
    amountCents: input.isPaid ? input.amountCents : null,
    paymentStatus: 'none',
    dueAt: input.dueAt ?? deadlineFor(input.priority, now),
    result: null,
    cancelReason: null,
    holdReason: null,
    equipmentId: input.equipmentId ?? null,
    sourceOrderId: input.sourceOrderId ?? null,
    inspectionResultId: input.inspectionResultId ?? null,
    createdAt,
    receivedAt: toInstant(now),
    updatedAt: toInstant(now),
    firstDispatchedAt: null,
    dispatchedAt: null,
    acceptedAt: null,
    startedAt: null,
    completedAt: null,
    closedAt: null,
    events: [],
  };
  const creation = { id: input.id, action: 'create', photoIds: input.photoIds };
  return withEvent(order, creation, { actor, at: createdAt, now });
}

/**
 * The order after an action; `verifyAction` says whether it is allowed. `assignee` is the person
 * whom a dispatch names or a release lets go. The server's own actions have no `actor`.
 */
export function applyAction(order, input, { actor, assignee, now }) {
  const row = ORDER_ACTIONS[input.action];
  const at = eventTime(order, input.at, now);
  const facts = { order, input, actor, assignee, at, now };
  const revised = row.revise?.(facts) ?? {};

  const next = { ...order, ...revised, ...row.effect?.(facts) };
  next.paymentStatus = paymentStatusOf(next);
  if (!row.aside) next.updatedAt = toInstant(Math.max(now, Date.parse(order.updatedAt) + 1));

  const recorded = { ...input, assigneeId: assignee?.id, assigneeName: assignee?.name };
  return withEvent(next, recorded, { actor, at, now, changes: differences(order, revised) });
}

/** The comment that keeps the note and photos of an action which met a conflict. */
export const keptComment = ({ id, action, note, photoIds, at }) => ({
  id,
  action: 'comment',
  attemptedAction: action,
  note,
  photoIds,
  at,
});
