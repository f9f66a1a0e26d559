import { chargeChanges, editChanges } from '@lanetend/rules';

import { reportedFieldsOf } from '../../../utils/reportedFields';
import DispatchFields from './fields/DispatchFields';
import EditFields from './fields/EditFields';
import NoteFields from './fields/NoteFields';
import RepriceFields from './fields/RepriceFields';

// An empty deadline follows the priority.
const urgencyOf = (order) => ({ priority: order.priority, dueAt: null });

/**
 * The actions that ask for more than a note and photos. `shown(order)` is what the form holds under
 * `changes` when it opens, and `changed(order, shown)` is the part of that which is sent.
 */
const FORMS = {
  dispatch: { Fields: DispatchFields, shown: urgencyOf, changed: editChanges },
  edit: {
    Fields: EditFields,
    shown: (order) => ({ ...reportedFieldsOf(order), ...urgencyOf(order) }),
    changed: editChanges,
  },
  reprice: {
    Fields: RepriceFields,
    shown: ({ amountCents }) => ({ isPaid: true, amountCents }),
    changed: chargeChanges,
  },
};

export const fieldsOf = (action) => FORMS[action]?.Fields ?? NoteFields;

/** A form's values for an order, with the content of an `earlier` attempt on top. */
export function valuesOf(action, order, earlier) {
  const shown = FORMS[action]?.shown(order);
  return {
    note: earlier?.note ?? '',
    photoIds: earlier?.photoIds ?? [],
    assigneeId: earlier?.assigneeId ?? null,
    ...(shown && { changes: { ...shown, ...earlier?.changes } }),
  };
}

/** Carries values over to a newer copy of their order, without undoing what others changed. */
export function carryOver(action, values, { from, to }) {
  const before = valuesOf(action, from).changes;
  const own = Object.entries(values.changes ?? {}).filter(
    ([name, value]) => value !== before[name],
  );
  return valuesOf(action, to, { ...values, changes: Object.fromEntries(own) });
}

/** What the schema checks: the values, less an empty deadline and an amount that is switched off. */
export function inputOf(action, { changes, ...values }) {
  if (!changes) return { action, ...values };
  const { dueAt, amountCents, ...rest } = changes;
  const kept = { ...rest, ...(dueAt && { dueAt }), ...(rest.isPaid && { amountCents }) };
  return { action, ...values, changes: kept };
}

/** A checked input, with only those `changes` that differ from the order. */
export function withRealChanges(order, input) {
  const changed = FORMS[input.action]?.changed;
  return changed ? { ...input, changes: changed(order, input.changes) } : input;
}
