import { randomUUID } from 'node:crypto';

import { Refusal } from '@lanetend/rules';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns } from 'drizzle-orm';

import { firstRow, Repository } from '../db/repository.js';
import { placeholdersFor } from '../db/sql.js';
import { digestOf } from '../digest.js';
import { writeReceipts } from './write-receipts.schema.js';

const withSortedKeys = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const isBlank = (value) => value == null || value.length === 0;

const withoutBlanks = (input) =>
  Object.fromEntries(Object.entries(input).filter(([, value]) => !isBlank(value)));

/** Makes a write safe to repeat, by the id that its sender gave it. */
@Injectable()
export class WriteReceipts extends Repository {
  #issue = this.insert(writeReceipts)
    .values(placeholdersFor(getTableColumns(writeReceipts)))
    .onConflictDoNothing()
    .returning({ id: writeReceipts.id })
    .prepare('write_receipts_issue');

  /**
   * Whether this very write is already stored. `target` says what it is for, such as `payment`.
   * An id that was used in any other way is refused. Call it inside the write's transaction, so
   * that a refused write leaves its id unused.
   */
  async isRepeat(actor, target, { id, ...content }) {
    const write = [actor.id, target, withoutBlanks(content)];
    const digest = digestOf(JSON.stringify(write, withSortedKeys));
    if (await firstRow(this.#issue.execute({ id, digest }))) return false;

    const [first] = await this.unscoped
      .select()
      .from(writeReceipts)
      .where(eq(writeReceipts.id, id));
    if (first.digest !== digest) throw new Refusal('id_reused');
    return true;
  }

  /** An id for a write of the server's own, which no sender can then use. */
  async reserveId() {
    const id = randomUUID();
    await this.#issue.execute({ id, digest: '' });
    return id;
  }
}
