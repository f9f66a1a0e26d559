import {
  OPEN_STATUSES,
  ORDER_PAYMENT_STATES,
  ORDER_STATUSES,
  PRIORITIES,
  UNFINISHED_STATUSES,
} from '@lanetend/rules';
import { inArray, isNotNull } from 'drizzle-orm';
import {
  bigint,
  bit,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, jsonValue } from '../../../shared/db/columns.js';
import { orderType, propertyRef, userRef } from '../../accounts/schemas/accounts.schema.js';
import { MARK_COUNT } from './search-marks.js';

export const orderStatus = pgEnum('order_status', ORDER_STATUSES);
export const orderPriority = pgEnum('order_priority', PRIORITIES);
export const orderPaymentState = pgEnum('order_payment_state', ORDER_PAYMENT_STATES);

/** Spelled out and not passed as parameters, because only then can a partial index serve it. */
export const statusIn = (table, statuses) => inArray(table.status, statuses).inlineParams();

/** The filters that name values. Each has an index, so that a rare value is found without a scan. */
export const VALUE_FILTERS = [
  'type',
  'status',
  'priority',
  'assigneeId',
  'creatorId',
  'paymentStatus',
];

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    propertyId: propertyRef(),
    /** The property's revision at this order's last event. */
    revision: bigint({ mode: 'number' }).notNull(),
    searchText: text().notNull(),
    searchMarks: bit({ dimensions: MARK_COUNT }).notNull(),
    number: text().notNull(),
    type: orderType().notNull(),
    status: orderStatus().notNull(),
    priority: orderPriority().notNull(),
    location: text().notNull(),
    description: text().notNull(),
    creatorId: userRef().notNull(),
    creatorName: text().notNull(),
    assigneeId: userRef(),
    assigneeName: text(),
    customerName: text(),
    customerUnit: text(),
    customerPhone: text(),
    isPaid: boolean().notNull(),
    amountCents: integer(),
    paymentStatus: orderPaymentState().notNull(),
    result: text(),
    cancelReason: text(),
    holdReason: text(),
    equipmentId: uuid(),
    sourceOrderId: uuid(),
    inspectionResultId: uuid(),
    /** Every photo that its events name. A named photo never changes, so lists need no join. */
    photos: jsonValue().notNull(),
    dueAt: instant().notNull(),
    createdAt: instant().notNull(),
    receivedAt: instant().notNull(),
    updatedAt: instant().notNull(),
    firstDispatchedAt: instant(),
    dispatchedAt: instant(),
    acceptedAt: instant(),
    startedAt: instant(),
    completedAt: instant(),
    closedAt: instant(),
  },
  (table) => [
    // Its last four columns let a list pass over orders without reading their rows.
    index('orders_by_arrival').on(
      table.propertyId,
      table.receivedAt,
      table.id,
      table.createdAt,
      table.dueAt,
      table.status,
      table.searchMarks,
    ),
    ...VALUE_FILTERS.map((name) =>
      index(`orders_by_${name.toLowerCase()}`).on(
        table.propertyId,
        table[name],
        table.receivedAt,
        table.id,
      ),
    ),
    index('orders_by_creation').on(table.propertyId, table.createdAt),
    index('orders_by_completion')
      .on(table.propertyId, table.completedAt)
      .where(isNotNull(table.completedAt)),
    uniqueIndex('orders_by_revision').on(table.propertyId, table.revision),
    index('orders_open').on(table.propertyId, table.revision).where(statusIn(table, OPEN_STATUSES)),
    index('orders_unfinished')
      .on(table.propertyId, table.dueAt)
      .where(statusIn(table, UNFINISHED_STATUSES)),
  ],
);

export const orderEvents = pgTable(
  'order_events',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    revision: bigint({ mode: 'number' }).notNull(),
    actorId: userRef(),
    actorName: text(),
    action: text().notNull(),
    note: text(),
    at: instant().notNull(),
    receivedAt: instant().notNull(),
    photoIds: uuid().array().notNull(),
    assigneeId: userRef(),
    assigneeName: text(),
    changes: jsonValue(),
    attemptedAction: text(),
    reason: text(),
    payment: jsonValue(),
    orderUpdatedAt: instant().notNull(),
  },
  (table) => [uniqueIndex('order_events_by_order').on(table.orderId, table.revision)],
);
