import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  customType,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, jsonValue } from '../../../shared/db/columns.js';
import { propertyRef, signIns, userRef } from '../../accounts/schemas/accounts.schema.js';
import { orders } from '../../orders/schemas/orders.schema.js';

const transactionId = customType({ dataType: () => 'xid8' });
const snapshot = customType({ dataType: () => 'pg_snapshot' });

const orderRef = () => uuid().references(() => orders.id);

export const isReminder = (table) => sql`${table.kind} = 'remind'`;

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userRef().notNull(),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    pushClientId: uuid().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    uniqueIndex('devices_by_client')
      .on(table.pushClientId)
      .where(sql`${table.active}`),
    index('devices_by_sign_in').on(table.signInId),
  ],
);

/** One row for each reader. It holds facts and no words, so it can be read in either language. */
export const messages = pgTable(
  'messages',
  {
    /** The order of writing, which between properties need not be the order of committing. */
    position: bigserial({ mode: 'number' }).primaryKey(),
    id: uuid().notNull().defaultRandom(),
    userId: userRef().notNull(),
    propertyId: propertyRef(),
    kind: text().notNull(),
    facts: jsonValue().notNull(),
    orderId: orderRef(),
    contractId: uuid(),
    at: instant().notNull(),
    /** Its own transaction, and which others had committed when it was written. */
    writtenIn: transactionId()
      .notNull()
      .default(sql`pg_current_xact_id()`),
    writtenAfter: snapshot()
      .notNull()
      .default(sql`pg_current_snapshot()`),
  },
  (table) => [
    uniqueIndex('messages_by_id').on(table.id),
    index('messages_by_reader').on(table.userId, table.position),
    index('messages_by_transaction').on(table.userId, table.writtenIn),
    index('messages_reminding').on(table.orderId, table.at).where(isReminder(table)),
  ],
);

/** The position up to which each user has read. */
export const readMarks = pgTable('read_marks', {
  userId: userRef().primaryKey(),
  position: bigint({ mode: 'number' }).notNull(),
});

/** The deadlines of whose passing people have been told. */
export const missedDeadlines = pgTable(
  'missed_deadlines',
  { orderId: orderRef().notNull(), dueAt: instant().notNull() },
  (table) => [primaryKey({ name: 'missed_deadlines_once', columns: [table.orderId, table.dueAt] })],
);
