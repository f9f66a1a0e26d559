import { ORDER_TYPES } from '@lanetend/rules';
import * as z from 'zod';

const milliseconds = z.number().nullable().describe('In milliseconds');

const figures = z.object({
  raised: z.int(),
  cancelled: z.int(),
  overdue: z.int(),
  completed: z.int(),
  onTime: z.int(),
  onTimeRate: z.number().nullable(),
  medianToDispatch: milliseconds,
  medianToAccept: milliseconds,
  medianToComplete: milliseconds,
  chargedCents: z.int(),
  collectedCents: z.int(),
});

export const orderReportReply = figures.extend({
  byType: z.array(figures.extend({ type: z.enum(ORDER_TYPES) })),
  byAssignee: z.array(figures.extend({ assigneeId: z.uuid(), assigneeName: z.string() })),
});
