import { setImmediate as letRequestsRun } from 'node:timers/promises';

import { LIMITS } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found } from '../../../shared/access.js';
import { toPage } from '../../../shared/http/paging.js';
import { InboxRepository } from '../repositories/inbox.repository.js';
import { wordMessage } from './message-wording.js';

const UNREAD_COUNTED = 100;

const BEFORE_ANY_MESSAGE = '00000000-0000-0000-0000-000000000000';

const wordedFor = (reader, rows) => rows.map((row) => wordMessage(row, reader.locale));

@Injectable()
@Dependencies(InboxRepository)
export class InboxService {
  constructor(inbox) {
    this.inbox = inbox;
  }

  async list(reader, { cursor, limit }) {
    const rows = await this.inbox.newest(reader, limit + 1, cursor?.[0]);
    const { items, nextCursor } = toPage(rows, limit, ({ position }) => [position]);
    const unread = await this.inbox.following(reader, UNREAD_COUNTED);
    return { items: wordedFor(reader, items), nextCursor, unreadCount: unread.length };
  }

  async markRead(reader, upToId) {
    await this.inbox.markRead(reader, found(await this.inbox.findPlace(reader, upToId)));
  }

  async lastIdOf(reader) {
    const [last] = await this.inbox.newest(reader, 1);
    return last?.id ?? BEFORE_ANY_MESSAGE;
  }

  /**
   * Pages of all that may have followed a message; of all that is unread, if that one is not kept.
   * A message that was being written at the same moment is included, though it may have been heard.
   */
  async *missedSince(reader, messageId) {
    let place = await this.inbox.findPlace(reader, messageId);
    let page;
    do {
      page = await this.inbox.following(reader, LIMITS.pageMax, place);
      // Read second and sent first: whatever a later message had seen committed then precedes it.
      const overtaken = place ? await this.inbox.overtakenAt(reader, place) : [];
      yield wordedFor(reader, [...overtaken, ...page]);
      place = page.at(-1);
      await letRequestsRun();
    } while (page.length === LIMITS.pageMax);
  }
}
