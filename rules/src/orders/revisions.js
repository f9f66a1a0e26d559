import { chargeFields, editableFields } from './orderFields.js';

const changedAmong = (fields) => (order, values) =>
  Object.fromEntries(
    Object.keys(fields)
      .filter((name) => values[name] !== undefined && values[name] !== order[name])
      .map((name) => [name, values[name]]),
  );

/** The `changes` of an `edit` that gives an order these values. An empty deadline stays as it is. */
export const editChanges = (order, values) =>
  changedAmong(editableFields)(order, { ...values, dueAt: values.dueAt ?? undefined });

/** The same for a `reprice`. */
export const chargeChanges = (order, { isPaid, amountCents }) =>
  changedAmong(chargeFields)(order, { isPaid, amountCents: isPaid ? amountCents : null });

/** The actions that turn an order into what a parsed `orderInput` describes. */
export function changesAsActions(order, input) {
  const shown = new Set(order.events.flatMap((event) => event.photoIds));
  const photoIds = (input.photoIds ?? []).filter((id) => !shown.has(id));
  return [
    { action: 'edit', changes: editChanges(order, input) },
    { action: 'reprice', changes: chargeChanges(order, input) },
    { action: 'comment', photoIds },
  ].filter((action) => Object.keys(action.changes ?? action.photoIds).length > 0);
}
