import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { propertyRef } from '../../accounts/schemas/accounts.schema.js';

export const equipment = pgTable(
  'equipment',
  {
    id: uuid().primaryKey().defaultRandom(),
    propertyId: propertyRef(),
    name: text().notNull(),
    model: text(),
    location: text(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('equipment_by_name').on(table.propertyId, table.sortKey, table.id)],
);
