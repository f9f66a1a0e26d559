import * as z from 'zod';

import { isAside, ORDER_ACTIONS, USER_ACTIONS } from '../orders/actions.js';
import { chargeFields, editableFields, missingFieldIssues } from '../orders/orderFields.js';
import { hasContent } from '../orders/timeline.js';
import * as field from './fields.js';

const isObject = ({ value }) => typeof value === 'object' && value !== null;

export const orderInput = z
  .object({
    id: field.id,
    propertyId: field.id,
    ...editableFields,
    ...chargeFields,
    dueAt: field.instant.nullish(),
    photoIds: field.photoIds.nullish(),
    createdAt: field.instant.nullish(),
    equipmentId: field.id.nullish(),
    sourceOrderId: field.id.nullish(),
    inspectionResultId: field.id.nullish(),
  })
  // `when` runs this beside the other checks, so that a form shows all its problems at once.
  .superRefine(
    (order, context) => missingFieldIssues(order).forEach((issue) => context.addIssue(issue)),
    { when: isObject },
  );

const contentOf = (action) => ({
  id: field.id,
  action: z.literal(action),
  note: field.note,
  photoIds: field.photoIds.nullish(),
  ...ORDER_ACTIONS[action].needs,
});

const baseFields = { baseUpdatedAt: field.instant.nullish(), afterEventId: field.id.nullish() };

const inputOf = (action) =>
  z.object({
    ...contentOf(action),
    ...(!isAside(action) && baseFields),
    at: field.instant.nullish(),
  });

const commentSaysSomething = z.refine((input) => input.action !== 'comment' || hasContent(input), {
  error: 'required',
  path: ['note'],
});

export const actionInput = z
  .discriminatedUnion('action', USER_ACTIONS.map(inputOf))
  .refine((input) => isAside(input.action) || !input.baseUpdatedAt !== !input.afterEventId, {
    error: 'malformed',
    path: ['baseUpdatedAt'],
  })
  .check(commentSaysSomething);

/** What one action's form holds: no base, and in `changes` every field shown, changed or not. */
export const actionFormInput = (action) =>
  z
    .object(contentOf(action))
    .check(commentSaysSomething)
    .superRefine(
      ({ changes }, context) =>
        missingFieldIssues(changes ?? {}, 'changes.').forEach((issue) => context.addIssue(issue)),
      { when: isObject },
    );

/** Whether an action has anything to fill in. The others take one tap. */
export const takesInput = (action) => action === 'comment' || Boolean(ORDER_ACTIONS[action]?.needs);
