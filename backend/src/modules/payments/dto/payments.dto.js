import { field, QR_PAYMENT_STATUSES } from '@lanetend/rules';
import * as z from 'zod';

export const livePaymentQuery = z.object({ orderId: field.id });

export const paymentReply = z
  .object({
    id: field.id,
    orderId: field.id,
    amountCents: z.int(),
    qrContent: z.string().nullable(),
    status: z.enum(QR_PAYMENT_STATUSES),
    needsReview: z.boolean(),
    bankRef: z.string().nullable(),
    createdAt: field.instant,
    expiresAt: field.instant,
  })
  .meta({ id: 'Payment' });

export const livePaymentReply = z.object({
  items: z.array(paymentReply).max(1),
  serverTime: field.instant,
});
