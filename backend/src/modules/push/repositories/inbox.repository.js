import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, lt, ne, sql } from 'drizzle-orm';

import { firstRow, Repository } from '../../../shared/db/repository.js';
import { messages, readMarks } from '../schemas/push.schema.js';

const { position, id, userId, propertyId, kind, facts, orderId, contractId, at } = messages;
const { writtenIn, writtenAfter } = messages;
const PLACE = { position, writtenIn, writtenAfter };
const MESSAGE = { ...PLACE, id, propertyId, kind, facts, orderId, contractId, at };

const readMarkOf = (reader) =>
  sql`coalesce((select ${readMarks.position} from ${readMarks} where ${eq(readMarks.userId, reader.id)}), 0)`;

/** One reader's messages, about the properties that they still have. */
@Injectable()
export class InboxRepository extends Repository {
  /** Where a message stands among the reader's, even one about a property that they have left. */
  findPlace(reader, messageId) {
    return firstRow(
      this.unscoped
        .select(PLACE)
        .from(messages)
        .where(and(eq(id, messageId), eq(userId, reader.id))),
    );
  }

  newest(reader, count, before) {
    return this.#of(reader, before === undefined ? undefined : lt(position, before))
      .orderBy(desc(position))
      .limit(count);
  }

  /** The next `count` after a place or, with none, after the last that was read. */
  following(reader, count, place) {
    return this.#of(reader, gt(position, place?.position ?? readMarkOf(reader)))
      .orderBy(position)
      .limit(count);
  }

  /** Those that stand before a place, but had not been committed when its message was written. */
  overtakenAt(reader, place) {
    const then = sql`${place.writtenAfter}::pg_snapshot`;
    return this.#of(
      reader,
      lt(position, place.position),
      ne(writtenIn, place.writtenIn),
      sql`${writtenIn} >= pg_snapshot_xmin(${then})`,
      // Rows restored from another server can name transactions that this one has yet to reach.
      sql`${writtenIn} < pg_snapshot_xmax(pg_current_snapshot())`,
      sql`not pg_visible_in_snapshot(${writtenIn}, ${then})`,
    ).orderBy(position);
  }

  async markRead(reader, place) {
    await this.insert(readMarks)
      .values({ userId: reader.id, position: place.position })
      .onConflictDoUpdate({
        target: readMarks.userId,
        set: { position: place.position },
        setWhere: lt(readMarks.position, place.position),
      });
  }

  #of(reader, ...conditions) {
    const read = sql`${position} <= ${readMarkOf(reader)}`;
    return this.select(reader, messages, { ...MESSAGE, read }).where(
      and(eq(userId, reader.id), ...conditions),
    );
  }
}
