import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';

import { scopeOf } from '../../../shared/access.js';
import { publishing } from '../../../shared/db/notices.js';
import { Repository } from '../../../shared/db/repository.js';
import { users } from '../../accounts/schemas/accounts.schema.js';
import { isReminder, messages } from '../schemas/push.schema.js';

/** The topic of the notice that carries a whole new message, so that delivering it needs no query. */
export const MESSAGE_ADDED = 'message';

const AS_NOTICE = sql`json_build_object(
  'id', id, 'userId', user_id, 'propertyId', property_id, 'kind', kind, 'facts', facts,
  'orderId', order_id, 'contractId', contract_id, 'at', ${sql.placeholder('at')}::text,
  'locale', (select locale from ${users} where users.id = user_id))`;

// Drizzle's `insert` cannot be prepared for a varying number of rows.
const ADD_AND_PUBLISH = sql`
  insert into ${messages} (user_id, property_id, kind, facts, order_id, contract_id, at)
  select *, ${sql.placeholder('at')}::timestamptz
  from json_to_recordset(${sql.placeholder('rows')}::text::json) as given(
    "userId" uuid, "propertyId" uuid, kind text, facts json, "orderId" uuid, "contractId" uuid)
  returning ${publishing(MESSAGE_ADDED, AS_NOTICE)}`;

/** Writes and clears everyone's messages. InboxRepository reads them. */
@Injectable()
export class MessagesRepository extends Repository {
  #added = this.unscoped.$with('added', {}).as(ADD_AND_PUBLISH);

  #add = this.unscoped
    .with(this.#added)
    .select({ count: sql`count(*)` })
    .from(this.#added)
    .prepare('messages_add');

  /** One statement stores them all and tells every process. */
  async add(rows, at) {
    if (rows.length > 0) await this.#add.execute({ rows: JSON.stringify(rows), at });
  }

  async hasReminderSince(order, since) {
    const reminders = await this.select(scopeOf(order.propertyId), messages, { id: messages.id })
      .where(and(isReminder(messages), eq(messages.orderId, order.id), gt(messages.at, since)))
      .limit(1);
    return reminders.length > 0;
  }

  /** Removes those of the `count` oldest that are from before `limit`, and says how many. */
  async removeOldest(count, limit) {
    const { position } = messages;
    const oldest = this.unscoped.select({ position }).from(messages).orderBy(position).limit(count);
    const removed = await this.delete(messages)
      .where(and(inArray(position, oldest), lt(messages.at, limit)))
      .returning({ position });
    return removed.length;
  }
}
