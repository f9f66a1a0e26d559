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

  constructor(database) {
    this.database = database;
  }

  /** Sent when the caller's transaction commits. PostgreSQL takes under 8,000 bytes. */
  async publish(topic, payload) {
    const text = JSON.stringify([topic, payload]);
    await this.database.orm.execute(sql`select pg_notify(${CHANNEL}, ${text})`);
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
