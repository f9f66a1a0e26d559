import { field, MESSAGE_KINDS } from '@lanetend/rules';
import * as z from 'zod';

import { pageOf, pagingFields } from '../../../shared/http/paging.js';

export const deviceInput = z.object({ pushClientId: field.id });

export const deviceReply = z
  .object({
    id: field.id,
    userId: field.id,
    pushClientId: field.id,
    active: z.boolean(),
    lastMessageId: field.id.describe('The Last-Event-ID that replays whatever follows'),
  })
  .meta({ id: 'Device' });

export const streamHeaders = z.object({ 'last-event-id': field.id.optional() });

export const messagesQuery = z.object(pagingFields(z.int().nonnegative()));

export const readInput = z.object({ upToId: field.id });

const messageReply = z
  .object({
    id: field.id,
    kind: z.enum(MESSAGE_KINDS),
    title: z.string(),
    body: z.string(),
    propertyId: field.id,
    orderId: field.id.nullable(),
    contractId: field.id.nullable(),
    at: field.instant,
    read: z.boolean(),
  })
  .meta({ id: 'Message' });

export const messagesReply = pageOf(messageReply).extend({
  unreadCount: z.int().describe('Counted up to 100'),
});
