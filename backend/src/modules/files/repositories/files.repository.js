import { Injectable } from '@nestjs/common';
import { and, eq, lt, notExists, sql } from 'drizzle-orm';

import { firstRow, Repository } from '../../../shared/db/repository.js';
import { anyOf } from '../../../shared/db/sql.js';
import { attachments, files } from '../schemas/files.schema.js';

/** A column for another module's list: how many files each of its records names. */
export const attachmentCount = (ownerId) =>
  sql`(select count(*)::int from ${attachments} where ${attachments.ownerId} = ${ownerId})`;

@Injectable()
export class FilesRepository extends Repository {
  add(file) {
    return firstRow(this.insert(files).values(file).returning());
  }

  find(scope, id) {
    return firstRow(this.select(scope, files).where(eq(files.id, id)));
  }

  /** Locked, so that none is cleared away while it is being attached. */
  lockAll(scope, ids) {
    return this.select(scope, files).where(anyOf(files.id, ids)).for('update', { of: files });
  }

  attachedTo(scope, ownerId) {
    return this.select(scope, files)
      .innerJoin(attachments, eq(attachments.fileId, files.id))
      .where(eq(attachments.ownerId, ownerId))
      .orderBy(attachments.position);
  }

  async attach(ids, { ownerType, ownerId }) {
    await this.insert(attachments).values(
      ids.map((fileId, position) => ({ ownerId, fileId, position })),
    );
    await this.update(files).set({ ownerType, unnamedSince: null }).where(anyOf(files.id, ids));
  }

  async detachAll(ownerId, now) {
    const detached = await this.delete(attachments)
      .where(eq(attachments.ownerId, ownerId))
      .returning();
    if (detached.length === 0) return;

    const ids = detached.map(({ fileId }) => fileId);
    const uses = this.unscoped.select().from(attachments).where(eq(attachments.fileId, files.id));
    await this.update(files)
      .set({ unnamedSince: now })
      .where(and(anyOf(files.id, ids), notExists(uses)));
  }

  async keysInUse(keys) {
    const rows = await this.unscoped.select().from(files).where(anyOf(files.fileKey, keys));
    return rows.map(({ fileKey }) => fileKey);
  }

  async removeUnnamed(before, count) {
    const rows = await this.deleteSome(files, lt(files.unnamedSince, before), count);
    return rows.map(({ fileKey }) => fileKey);
  }
}
