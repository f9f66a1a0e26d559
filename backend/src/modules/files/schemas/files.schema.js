import { isNotNull } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../../shared/db/columns.js';
import { propertyRef, userRef } from '../../accounts/schemas/accounts.schema.js';

export const fileOwnerType = pgEnum('file_owner_type', ['equipment', 'contract']);

export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey().defaultRandom(),
    propertyId: propertyRef(),
    uploaderId: userRef().notNull(),
    /** The kind of record that it was first attached to. It never joins another kind. */
    ownerType: fileOwnerType(),
    title: text().notNull(),
    mime: text().notNull(),
    size: integer().notNull(),
    fileKey: text().notNull(),
    /** Null while any record names it. */
    unnamedSince: instant(),
  },
  (table) => [index('files_unnamed').on(table.unnamedSince).where(isNotNull(table.unnamedSince))],
);

export const attachments = pgTable(
  'attachments',
  {
    ownerId: uuid().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ name: 'attachments_by_owner', columns: [table.ownerId, table.fileId] }),
    index('attachments_by_file').on(table.fileId),
  ],
);
