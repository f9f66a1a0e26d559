import { CONTRACT_STATUSES } from '@lanetend/rules';
import { bigint, date, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../../shared/db/columns.js';
import { propertyRef, userRef } from '../../accounts/schemas/accounts.schema.js';

export const contractStatus = pgEnum('contract_status', CONTRACT_STATUSES);

export const contracts = pgTable(
  'contracts',
  {
    id: uuid().primaryKey().defaultRandom(),
    propertyId: propertyRef(),
    title: text().notNull(),
    counterparty: text().notNull(),
    amountCents: bigint({ mode: 'number' }).notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    status: contractStatus().notNull().default('pending'),
    creatorId: userRef().notNull(),
    creatorName: text().notNull(),
    approverId: userRef().notNull(),
    approverName: text().notNull(),
    comment: text(),
    createdAt: instant().notNull(),
    decidedAt: instant(),
  },
  (table) => [
    index('contracts_by_status').on(table.propertyId, table.status, table.createdAt, table.id),
  ],
);
