import * as z from 'zod';

import { LIMITS } from '../limits.js';
import { ABNORMAL_TYPES, OUTCOMES, ROUTE_FREQUENCIES } from '../vocabulary.js';
import * as field from './fields.js';

export const resultInput = z
  .object({
    id: field.id,
    taskId: field.id,
    itemId: field.id,
    outcome: field.choice(OUTCOMES),
    abnormalType: field.choice(ABNORMAL_TYPES).nullish(),
    note: field.note,
    photoId: z
      .guid({ error: ({ input }) => (input ? 'malformed' : 'photo_required') })
      .toLowerCase(),
    at: field.instant.nullish(),
  })
  .refine(({ outcome, abnormalType }) => outcome === 'normal' || abnormalType, {
    error: 'choose',
    path: ['abnormalType'],
  });

export const finishInput = z.object({ at: field.instant.nullish() }).default({});

const routeFields = z.object({
  propertyId: field.id,
  name: field.text(LIMITS.name),
  frequency: field.choice(ROUTE_FREQUENCIES),
  weekday: z.literal([1, 2, 3, 4, 5, 6, 7], { error: 'choose' }).nullish(),
  assigneeId: field.id,
  items: z
    .array(z.object({ name: field.text(LIMITS.name), equipmentId: field.id.nullish() }))
    .min(1, 'items_required')
    .max(LIMITS.routeItems, 'too_many_items'),
  active: field.omittable(field.flag),
});

export const routeInput = routeFields.refine(
  ({ frequency, weekday }) => frequency === 'daily' || weekday,
  { error: 'choose', path: ['weekday'] },
);
export const routePatch = routeFields.partial();

export const statisticsFilters = field.inDayOrder(
  z.object({
    propertyId: field.id,
    from: field.day,
    to: field.day,
    abnormalType: field.choice(ABNORMAL_TYPES).optional(),
  }),
);
