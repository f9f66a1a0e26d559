import * as z from 'zod';

import { LIMITS } from '../limits.js';
import { countCharacters } from '../text.js';
import * as field from './fields.js';

export const contractInput = field.inDayOrder(
  z.object({
    id: field.omittable(field.id),
    propertyId: field.id,
    title: field.text(LIMITS.name),
    counterparty: field.text(LIMITS.name),
    amountCents: field.cents(Number.MAX_SAFE_INTEGER),
    startDate: field.day,
    endDate: field.day,
    approverId: field.id,
    fileIds: field.fileIds,
  }),
  'startDate',
  'endDate',
);

export const decisionInput = z
  .object({ decision: field.choice(['approve', 'reject']), comment: field.note })
  .refine(
    ({ decision, comment }) =>
      decision === 'approve' || countCharacters(comment ?? '') >= LIMITS.rejectCommentMin,
    { error: 'too_short', path: ['comment'], params: { minimum: LIMITS.rejectCommentMin } },
  );
