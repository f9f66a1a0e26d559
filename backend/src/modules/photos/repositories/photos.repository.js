import { Injectable } from '@nestjs/common';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';

import { firstRow, GIVEN_SCOPE, Repository } from '../../../shared/db/repository.js';
import { anyOf } from '../../../shared/db/sql.js';
import { photos } from '../schemas/photos.schema.js';

const isUnnamed = isNull(photos.ownerId);

const keysOf = (rows) => rows.flatMap(({ fileKey, thumbnailKey }) => [fileKey, thumbnailKey]);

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
  name(ids, { authorId, propertyId, ownerType, ownerId, lentIds = [] }) {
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
    const hasOne = or(anyOf(photos.fileKey, keys), anyOf(photos.thumbnailKey, keys));
    return keysOf(await this.unscoped.select().from(photos).where(hasOne));
  }

  async removeUnnamed(before, count) {
    const isAbandoned = and(isUnnamed, lt(photos.uploadedAt, before));
    return keysOf(await this.deleteSome(photos, isAbandoned, count));
  }
}
