import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const writeReceipts = pgTable('write_receipts', {
  id: uuid().primaryKey(),
  /** Of the write's author, target and content. */
  digest: text().notNull(),
});
