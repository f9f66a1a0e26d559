import { LOCALES, ORDER_TYPES, ROLES, THEMES } from '@lanetend/rules';
import { sql } from 'drizzle-orm';
import {
  bigint,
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

export const staffRole = pgEnum('staff_role', ROLES);
export const orderType = pgEnum('order_type', ORDER_TYPES);
export const locale = pgEnum('locale', LOCALES);
export const theme = pgEnum('theme', THEMES);

/** One row. Changes to accounts and property codes take turns by locking it. */
export const installation = pgTable('installation', {
  id: integer().primaryKey().default(1),
  /** Names this database's history. A restore replaces it. */
  epoch: uuid().notNull().defaultRandom(),
  tokenKey: text().notNull(),
  /** Null once it has been used. */
  setupCode: text(),
});

export const properties = pgTable(
  'properties',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    code: text().notNull(),
    /** Goes up by one with each event of any of its orders. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    lastOrderNumber: bigint({ mode: 'number' }).notNull().default(0),
    openCount: integer().notNull().default(0),
  },
  (table) => [uniqueIndex('properties_by_code').on(sql`lower(${table.code})`)],
);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    account: text().notNull(),
    name: text().notNull(),
    phone: text(),
    /** The account name and the phone number in the form in which sign-in compares them. */
    accountKey: text().notNull(),
    phoneKey: text(),
    passwordHash: text().notNull(),
    mustChangePassword: boolean().notNull().default(true),
    roles: staffRole().array().notNull(),
    trades: orderType().array().notNull().default([]),
    propertyIds: uuid().array().notNull(),
    active: boolean().notNull().default(true),
    /** Null until the first sign-in, which takes the device's language. */
    locale: locale(),
    theme: theme().notNull().default('system'),
    /** The account that was changed last has the highest. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    uniqueIndex('users_by_account').on(table.accountKey),
    uniqueIndex('users_by_phone').on(table.phoneKey),
    index('users_by_revision').on(table.revision),
    index('users_by_property').using('gin', table.propertyIds).with({ fastupdate: false }),
  ],
);

/** The column by which a row belongs to a property. Its key must be `propertyId`. */
export const propertyRef = () =>
  uuid()
    .notNull()
    .references(() => properties.id);

export const userRef = () => uuid().references(() => users.id);

export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userRef().notNull(),
    lastSeenAt: instant().notNull(),
    endedAt: instant(),
  },
  (table) => [
    index('sign_ins_live')
      .on(table.userId)
      .where(sql`${table.endedAt} is null`),
  ],
);

export const wrongGuesses = pgTable('wrong_guesses', {
  /** A digest of what was guessed at and from which address. */
  key: text().primaryKey(),
  /** In milliseconds, latest first. */
  times: bigint({ mode: 'number' }).array().notNull(),
});
