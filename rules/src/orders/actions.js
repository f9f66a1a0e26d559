import * as z from 'zod';

import { canHoldOrders, hasRole } from '../access.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';
import * as field from '../schemas/fields.js';
import {
  HELD_STATUSES,
  OPEN_STATUSES,
  ORDER_STATUSES,
  UNFINISHED_STATUSES,
} from '../vocabulary.js';
import * as audiences from './audiences.js';
import { deadlineAfterPriority } from './deadlines.js';
import { chargeFields, editableFields, urgencyFields } from './orderFields.js';

const role = (name) => (user) => hasRole(user, name);
const anyone = () => true;
const assignee = (user, order) => user.id === order.assigneeId;
const notAssignee = (user, order) => !assignee(user, order);
const creatorWhilePending = (user, order) =>
  user.id === order.creatorId && order.status === 'pending';

const note = field.text(LIMITS.note);
const someOf = (fields) => z.strictObject(fields).partial();
const atLeastOneOf = (fields) =>
  someOf(fields).refine((changes) => Object.keys(changes).length > 0, 'no_change');

const UNTOUCHED = { acceptedAt: null, startedAt: null, holdReason: null };

const backToPool = () => ({
  ...UNTOUCHED,
  status: 'pending',
  assigneeId: null,
  assigneeName: null,
  dispatchedAt: null,
});

const withDeadline = ({ order, input: { changes }, now }) => ({
  ...changes,
  dueAt: changes?.dueAt ?? deadlineAfterPriority(order, changes?.priority ?? order.priority, now),
});

function newCharge({ order, input: { changes } }) {
  const { isPaid = true, amountCents = order.amountCents } = changes;
  return { isPaid, amountCents: isPaid ? amountCents : null };
}

/**
 * Every order action. A row says:
 * - `who`: tests of `(user, order)`, one of which must pass. With none, only the server takes it.
 * - `from`, `when`: the statuses, and any further state, in which it exists.
 * - `blockedBy`: the refusal code for which it is shown but disabled.
 * - `needs`: the schemas of its input, beyond an optional note and photos.
 * - `verify`: throws a refusal that depends on the input.
 * - `revise`: the edited fields, which the timeline records with their old and new values.
 * - `effect`: the other fields that it sets.
 * - `tell`: who gets a message.
 * - `aside`: it leaves `updatedAt` alone, so it neither causes nor meets a conflict.
 * - `onlineOnly`: it is never queued.
 *
 * `verify`, `revise` and `effect` take `{ order, input, actor, assignee, at, now }`.
 */
export const ORDER_ACTIONS = {
  dispatch: {
    who: [role('dispatcher')],
    from: UNFINISHED_STATUSES,
    needs: { assigneeId: field.id, changes: someOf(urgencyFields).nullish() },
    verify: ({ order, assignee: chosen }) => {
      if (!chosen || chosen.id === order.assigneeId || !canHoldOrders(chosen, order.propertyId)) {
        throw new Refusal('bad_assignee');
      }
    },
    revise: withDeadline,
    effect: ({ order, assignee: chosen, at }) => ({
      ...UNTOUCHED,
      status: 'assigned',
      assigneeId: chosen.id,
      assigneeName: chosen.name,
      dispatchedAt: at,
      firstDispatchedAt: order.firstDispatchedAt ?? at,
    }),
    tell: audiences.bothAssignees,
  },
  accept: {
    who: [assignee],
    from: ['assigned'],
    effect: ({ at }) => ({ status: 'in_progress', acceptedAt: at }),
  },
  start: {
    who: [assignee],
    from: HELD_STATUSES,
    when: (order) => !order.startedAt,
    effect: ({ order, at }) => ({
      status: 'in_progress',
      acceptedAt: order.acceptedAt ?? at,
      startedAt: at,
    }),
  },
  hold: {
    who: [assignee],
    from: ['in_progress'],
    when: (order) => !order.holdReason,
    needs: { note },
    effect: ({ input }) => ({ holdReason: input.note }),
    tell: audiences.poolKeepers,
  },
  resume: {
    who: [assignee],
    from: ['in_progress'],
    when: (order) => Boolean(order.holdReason),
    effect: () => ({ holdReason: null }),
  },
  hand_back: {
    who: [assignee],
    from: HELD_STATUSES,
    needs: { note },
    effect: backToPool,
    tell: audiences.poolKeepers,
  },
  complete: {
    who: [assignee],
    from: ['in_progress'],
    needs: { note, photoIds: field.photoIds.min(1, 'photo_required') },
    effect: ({ input, at }) => ({
      status: 'completed',
      result: input.note,
      completedAt: at,
      holdReason: null,
    }),
    tell: audiences.creatorAndCollectors,
  },
  record_payment: {
    who: [role('manager')],
    from: ['completed'],
    when: (order) => order.paymentStatus === 'unpaid',
    needs: { note },
    effect: () => ({ paymentStatus: 'paid' }),
    onlineOnly: true,
  },
  close: {
    who: [role('manager'), role('steward')],
    from: ['completed'],
    blockedBy: (order) => (order.paymentStatus === 'unpaid' ? 'unpaid' : null),
    effect: ({ at }) => ({ status: 'closed', closedAt: at }),
  },
  cancel: {
    who: [role('manager'), creatorWhilePending],
    from: UNFINISHED_STATUSES,
    needs: { note },
    effect: ({ input }) => ({ status: 'cancelled', cancelReason: input.note, holdReason: null }),
    tell: audiences.thoseInvolved,
  },
  edit: {
    who: [role('dispatcher'), role('manager'), creatorWhilePending],
    from: UNFINISHED_STATUSES,
    needs: { changes: atLeastOneOf(editableFields) },
    revise: withDeadline,
    tell: audiences.thoseInvolved,
  },
  reprice: {
    who: [role('steward'), role('manager'), creatorWhilePending],
    from: OPEN_STATUSES,
    when: (order) => order.paymentStatus !== 'paid',
    needs: { changes: atLeastOneOf(chargeFields) },
    verify: ({ order, input, actor }) => {
      if (order.status !== 'completed') return;
      const lowered = (newCharge({ order, input }).amountCents ?? 0) < (order.amountCents ?? 0);
      if (lowered && !hasRole(actor, 'manager')) {
        throw Refusal.ofField('changes.amountCents', 'manager_lowers', 'forbidden');
      }
      if (!input.note) throw Refusal.ofField('note', 'required');
    },
    revise: newCharge,
  },
  remind: {
    who: [notAssignee],
    from: UNFINISHED_STATUSES,
    tell: audiences.thoseInvolved,
    aside: true,
  },
  comment: {
    who: [anyone],
    from: ORDER_STATUSES,
    tell: audiences.thoseInvolved,
    aside: true,
  },
  release: {
    who: [],
    from: HELD_STATUSES,
    effect: backToPool,
    tell: audiences.poolKeepers,
  },
  payment: {
    who: [],
    from: ORDER_STATUSES,
    effect: ({ input }) => (input.payment.needsReview ? {} : { paymentStatus: 'paid' }),
    tell: audiences.paymentReviewers,
  },
};

/** The actions that people take, in the table's order. */
export const USER_ACTIONS = Object.keys(ORDER_ACTIONS).filter(
  (action) => ORDER_ACTIONS[action].who.length > 0,
);

export const isAside = (action) => ORDER_ACTIONS[action]?.aside === true;
