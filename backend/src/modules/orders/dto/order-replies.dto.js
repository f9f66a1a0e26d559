import {
  field,
  ORDER_ACTIONS,
  ORDER_PAYMENT_STATES,
  ORDER_STATUSES,
  ORDER_TYPES,
  PRIORITIES,
  RELEASE_REASONS,
  USER_ACTIONS,
} from '@lanetend/rules';
import * as z from 'zod';

import { listOf } from '../../../shared/http/paging.js';
import { photoReply } from '../../photos/dto/photos.dto.js';

const textOrNull = z.string().nullable();
const idOrNull = field.id.nullable();
const instantOrNull = field.instant.nullable();

const eventReply = z
  .object({
    id: field.id,
    orderId: field.id,
    actorId: idOrNull,
    actorName: textOrNull,
    action: z.enum(['create', ...Object.keys(ORDER_ACTIONS)]),
    note: textOrNull,
    at: field.instant,
    receivedAt: field.instant,
    photoIds: z.array(field.id),
    assigneeId: idOrNull,
    assigneeName: textOrNull,
    changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })).nullable(),
    attemptedAction: z.enum(USER_ACTIONS).nullable(),
    reason: z.enum(RELEASE_REASONS).nullable(),
    payment: z.looseObject({ needsReview: z.boolean() }).nullable(),
    orderUpdatedAt: field.instant,
  })
  .meta({ id: 'OrderEvent' });

export const listedOrderReply = z
  .object({
    id: field.id,
    propertyId: field.id,
    revision: z.int(),
    number: z.string(),
    type: z.enum(ORDER_TYPES),
    status: z.enum(ORDER_STATUSES),
    priority: z.enum(PRIORITIES),
    location: z.string(),
    description: z.string(),
    creatorId: field.id,
    creatorName: z.string(),
    assigneeId: idOrNull,
    assigneeName: textOrNull,
    customerName: textOrNull,
    customerUnit: textOrNull,
    customerPhone: textOrNull,
    isPaid: z.boolean(),
    amountCents: z.int().nullable(),
    paymentStatus: z.enum(ORDER_PAYMENT_STATES),
    result: textOrNull,
    cancelReason: textOrNull,
    holdReason: textOrNull,
    equipmentId: idOrNull,
    sourceOrderId: idOrNull,
    inspectionResultId: idOrNull,
    photos: z.array(photoReply),
    dueAt: field.instant,
    createdAt: field.instant,
    receivedAt: field.instant,
    updatedAt: field.instant,
    firstDispatchedAt: instantOrNull,
    dispatchedAt: instantOrNull,
    acceptedAt: instantOrNull,
    startedAt: instantOrNull,
    completedAt: instantOrNull,
    closedAt: instantOrNull,
  })
  .meta({ id: 'ListedOrder' });

export const orderReply = listedOrderReply
  .extend({ events: z.array(eventReply) })
  .meta({ id: 'Order' });

export const orderChangesReply = listOf(orderReply).extend({
  cursor: z.string(),
  revision: z.int().describe('The property’s revision up to which the reader has everything'),
  more: z.boolean(),
});
