import { EventEmitter } from 'node:events';

import { Dependencies, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database } from './database.js';

const CHANNEL = 'lanetend';
const GAP = Symbol('gap');

/** `Notices.publish` as a part of another statement. `payload` is an SQL expression of JSON. */
export const publishing = (topic, payload) =>
  sql`pg_notify(${CHANNEL}, json_build_array(${topic}::text, ${payload})::text)`;

/** Small messages to every server process, this one included. Handlers must not throw or reject. */
@Injectable()
@Dependencies(Database)
export class Notices {
  #handlers = new EventEmitter();
  #stopListening;
  #notify;

  constructor(database) {
    this.database = database;
    this.#notify = database.orm
      .select({})
      .from(sql`pg_notify(${CHANNEL}, ${sql.placeholder('text')})`)
      .prepare('notices_publish');
  }

  /** Sent when the caller's transaction commits. PostgreSQL takes under 8,000 bytes. */
  async publish(topic, payload) {
    await this.#notify.execute({ text: JSON.stringify([topic, payload]) });
  }

  subscribe(topic, handler) {
    this.#handlers.on(topic, handler);
  }

  /** `handler` is called whenever this process may have missed a notice. */
  onGap(handler) {
    this.#handlers.on(GAP, handler);
  }

  async onModuleInit() {
    this.#stopListening = await this.database.driver.listen(CHANNEL, {
      onNotice: (text) => this.#handlers.emit(...JSON.parse(text)),
      onGap: () => this.#handlers.emit(GAP),
    });
  }

  async onModuleDestroy() {
    await this.#stopListening?.();
  }
}
