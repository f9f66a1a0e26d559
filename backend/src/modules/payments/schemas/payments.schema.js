import { QR_PAYMENT_STATUSES } from '@lanetend/rules';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../../shared/db/columns.js';
import { propertyRef, userRef } from '../../accounts/schemas/accounts.schema.js';
import { orders } from '../../orders/schemas/orders.schema.js';

export const qrPaymentStatus = pgEnum('qr_payment_status', QR_PAYMENT_STATUSES);

/** One row for each trade number that the bank may have heard of. */
export const payments = pgTable(
  'payments',
  {
    /** Made by the server, so that no phone can name a trade which is already paid. */
    tradeNo: text().primaryKey(),
    /** The phone's id. Sent again after the bank gave no code, it makes a further attempt. */
    id: uuid().notNull(),
    attempt: integer().notNull(),
    propertyId: propertyRef(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    creatorId: userRef().notNull(),
    amountCents: integer().notNull(),
    qrContent: text(),
    status: qrPaymentStatus().notNull().default('pending'),
    needsReview: boolean().notNull().default(false),
    isReversed: boolean().notNull().default(false),
    bankRef: text(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** From when the trade is to be closed at the bank, and whether the bank has done so. */
    closeAt: instant().notNull(),
    isClosed: boolean().notNull().default(false),
    checkedAt: instant(),
    /** Null once the bank's answer is final. */
    nextCheckAt: instant(),
    /** Signed answers since `closeAt` that settled nothing. */
    vagueAnswers: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('payments_by_id').on(table.id, table.attempt),
    index('payments_by_order').on(table.orderId, table.createdAt),
    index('payments_to_check').on(table.nextCheckAt).where(isNotNull(table.nextCheckAt)),
  ],
);
