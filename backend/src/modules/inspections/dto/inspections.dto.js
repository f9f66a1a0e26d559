import {
  ABNORMAL_TYPES,
  field,
  OUTCOMES,
  ROUTE_FREQUENCIES,
  statisticsFilters,
  TASK_STATUSES,
} from '@lanetend/rules';
import * as z from 'zod';

import { pageOf, pagingFields } from '../../../shared/http/paging.js';

export const statisticsQuery = statisticsFilters.safeExtend(
  pagingFields(field.day, field.instant, field.id),
);

const itemReply = z.object({ id: field.id, name: z.string(), equipmentId: field.id.nullable() });

export const routeReply = z
  .object({
    id: field.id,
    propertyId: field.id,
    name: z.string(),
    frequency: z.enum(ROUTE_FREQUENCIES),
    weekday: z.int().nullable().describe('Monday is 1'),
    assigneeId: field.id,
    assigneeName: z.string(),
    needsAssignee: z.boolean().describe('The assignee is no longer field staff of the property'),
    items: z.array(itemReply),
    itemIds: z.array(field.id),
    active: z.boolean(),
    nextDueDate: field.day.nullable(),
  })
  .meta({ id: 'InspectionRoute' });

export const namedRouteReply = routeReply.extend({
  items: z.array(itemReply.extend({ equipmentName: z.string().nullable() })),
});

const resultReply = z
  .object({
    id: field.id,
    taskId: field.id,
    itemId: field.id,
    outcome: z.enum(OUTCOMES),
    abnormalType: z.enum(ABNORMAL_TYPES).nullable(),
    note: z.string().nullable(),
    photoId: field.id,
    actorId: field.id,
    actorName: z.string(),
    at: field.instant,
    linkedOrderId: field.id.nullable(),
  })
  .meta({ id: 'InspectionResult' });

export const taskReply = z
  .object({
    id: field.id,
    propertyId: field.id,
    routeId: field.id,
    routeName: z.string(),
    assigneeId: field.id,
    dueDate: field.day,
    status: z.enum(TASK_STATUSES),
    finishedAt: field.instant.nullable(),
    finishedLate: z.boolean(),
    items: z.array(itemReply.extend({ equipmentLocation: z.string().nullable() })),
    results: z.array(resultReply),
  })
  .meta({ id: 'InspectionTask' });

const findingReply = resultReply
  .extend({ dueDate: field.day, routeName: z.string(), itemName: z.string() })
  .meta({ id: 'Finding' });

export const statisticsReply = pageOf(findingReply).extend({
  tasksDue: z.int(),
  tasksDone: z.int(),
  tasksDoneLate: z.int(),
  abnormalByType: z.record(z.enum(ABNORMAL_TYPES), z.int()),
});
