import { isAside } from '@lanetend/rules';
import * as z from 'zod';

import { reportedFieldsOf } from '../utils/reportedFields';
import { ITEM_KINDS } from './itemKinds';

/** Raise this, and migrate in `readItem`, whenever an item's stored form changes. */
export const OUTBOX_FORMAT = 1;

const record = z.looseObject({});

const storedItem = z.object({
  format: z.literal(OUTBOX_FORMAT),
  id: z.string(),
  // The place in creation order. A counter, because a phone's clock can jump.
  position: z.number(),
  kind: z.enum(Object.keys(ITEM_KINDS)),
  // Items of one chain are sent in order, and wait behind one that fails.
  chainId: z.string(),
  propertyId: z.string(),
  orderId: z.string().optional(),
  taskId: z.string().optional(),
  // The inspection item whose finding an order is raised from.
  findingItemId: z.string().optional(),
  // The request's body.
  input: record,
  // What the order or task was, for when the replica no longer holds it.
  subject: record,
  savedAt: z.string(),
  state: z.enum(['local', 'error', 'conflict']),
  // Whether the server may already have it, in which case it must not change.
  sent: z.boolean(),
  failure: record.optional(),
  // In a conflict, the events that its author had not seen.
  unseenEvents: z.array(record).optional(),
  // The items that it was made from, which go once it is stored.
  replaces: z.array(z.string()).optional(),
});

/** The item in a stored value, or null when it is damaged or of a later format. */
export const readItem = (value) => (storedItem.safeParse(value).success ? value : null);

/** The order or task under which an item is counted and shown. */
export const subjectIdOf = (item) => item.orderId ?? item.taskId;

/** As much of an order as names it on a draft's card, and could raise it again. */
export function orderSubjectOf(order) {
  const { number, isPaid, amountCents } = order;
  return { ...reportedFieldsOf(order), number, isPaid, amountCents };
}

export const photoIdsOf = ({ input }) => input.photoIds ?? (input.photoId ? [input.photoId] : []);

/** A conflict has had its answer, and stays only until its author has read it. */
export const isUnsent = (item) => item.state !== 'conflict';

/** Nothing rests on a comment or a reminder, so one that is refused keeps nothing waiting. */
export const holdsUpChain = (item) => !isAside(item.input.action);

export const byPosition = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

/** The state to show for an order or task with these items: the one most in need of attention. */
export const syncStateOf = (items) =>
  ['error', 'local', 'conflict'].find((state) => items.some((item) => item.state === state)) ??
  'synced';
