import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../../shared/db/columns.js';
import { propertyRef, userRef } from '../../accounts/schemas/accounts.schema.js';

export const photoOwnerType = pgEnum('photo_owner_type', ['order', 'inspectionResult']);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    propertyId: propertyRef(),
    uploaderId: userRef().notNull(),
    /** The first record to name the photo. */
    ownerType: photoOwnerType(),
    ownerId: uuid(),
    mime: text().notNull(),
    digest: text().notNull(),
    fileKey: text().notNull(),
    thumbnailKey: text().notNull(),
    takenAt: instant().notNull(),
    uploadedAt: instant().notNull(),
  },
  (table) => [
    index('photos_unnamed')
      .on(table.uploadedAt)
      .where(sql`${table.ownerId} is null`),
  ],
);
