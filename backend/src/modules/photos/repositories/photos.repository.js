import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, lt, or, sql } from 'drizzle-orm';

import { firstRow, GIVEN_SCOPE, Repository } from '../../../shared/db/repository.js';
import { anyOf } from '../../../shared/db/sql.js';
import { photos } from '../schemas/photos.schema.js';

const isUnnamed = isNull(photos.ownerId);

@Injectable()
export class PhotosRepository extends Repository {
  #find = this.select(GIVEN_SCOPE, photos)
    .where(eq(photos.id, sql.placeholder('id')))
    .prepare('photos_find');

  find({ propertyIds }, id) {
    return firstRow(this.#find.execute({ propertyIds, id }));
  }

  /**
   * Returns the stored photo: this one, or the same bytes that its uploader sent before. Returns
   * nothing if the id belongs to another. Until it is named, a photo follows its draft to another
   * property.
   */
  addOrRenew(photo) {
    const { propertyId, uploaderId, digest, uploadedAt } = photo;
    return firstRow(
      this.insert(photos)
        .values(photo)
        .onConflictDoUpdate({
          target: photos.id,
          set: { propertyId, uploadedAt },
          setWhere: and(
            eq(photos.uploaderId, uploaderId),
            eq(photos.digest, digest),
            or(isUnnamed, eq(photos.propertyId, propertyId)),
          ),
        })
        .returning(),
    );
  }

  /** Returns those of `ids` that the author may name, giving an owner to any that has none. */
  name(ids, { authorId, propertyId, ownerType, ownerId, lentIds }) {
    return this.update(photos)
      .set({
        ownerType: sql`coalesce(${photos.ownerType}, ${ownerType})`,
        ownerId: sql`coalesce(${photos.ownerId}, ${ownerId})`,
      })
      .where(
        and(
          anyOf(photos.id, ids),
          eq(photos.propertyId, propertyId),
          or(eq(photos.uploaderId, authorId), anyOf(photos.id, lentIds)),
        ),
      )
      .returning();
  }

  async keysInUse(keys) {
    const { fileKey, thumbnailKey } = photos;
    const rows = await this.unscoped
      .select({ fileKey, thumbnailKey })
      .from(photos)
      .where(or(anyOf(fileKey, keys), anyOf(thumbnailKey, keys)));
    return rows.flatMap(Object.values);
  }

  removeUnnamed(uploadedBefore, limit) {
    const isAbandoned = and(isUnnamed, lt(photos.uploadedAt, uploadedBefore));
    const batch = this.unscoped
      .select({ id: photos.id })
      .from(photos)
      .where(isAbandoned)
      .limit(limit);
    // Stated again, so that a photo which is being named at this moment is spared.
    return this.delete(photos)
      .where(and(inArray(photos.id, batch), isAbandoned))
      .returning();
  }
}
