import { PERIODS, Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { Notices } from '../../../shared/db/notices.js';
import { SignInsService } from '../../accounts/services/sign-ins.service.js';
import { PROPERTY_CHANGED } from '../../orders/repositories/orders.repository.js';
import { MESSAGE_ADDED } from '../repositories/messages.repository.js';
import { DevicesService, HANG_UP } from './devices.service.js';
import { eventText, HEARTBEAT } from './event-stream.js';
import { InboxService } from './inbox.service.js';
import { wordMessage } from './message-wording.js';

const EVERYONE = Symbol('everyone');

/** Passes each notice to the streams that this process holds open. */
@Injectable()
@Dependencies(Notices, SignInsService, DevicesService, InboxService)
export class StreamsService {
  /** A set of streams under the id of each user, sign-in, device and property that has any. */
  #streams = new Map();
  #heart;

  constructor(notices, signIns, devices, inbox) {
    this.notices = notices;
    this.signIns = signIns;
    this.devices = devices;
    this.inbox = inbox;
  }

  onModuleInit() {
    this.notices.subscribe(PROPERTY_CHANGED, (change) => {
      const text = eventText('changed', change);
      for (const stream of this.#under(change.propertyId)) stream.send(text);
    });
    this.notices.subscribe(MESSAGE_ADDED, ({ userId, locale, ...stored }) => {
      for (const stream of this.#under(userId)) stream.sendMessage(wordMessage(stored, locale));
    });
    this.notices.subscribe(HANG_UP, (id) => this.#end(id));
    this.notices.onGap(() => this.#end(EVERYONE));
    this.#heart = setInterval(() => this.beat(), PERIODS.heartbeat).unref();
  }

  onModuleDestroy() {
    clearInterval(this.#heart);
    this.#end(EVERYONE);
  }

  async serve(stream, { userId, signInId, deviceId, lastMessageId }) {
    // Listed before the checks, so that whatever they are too early to see still reaches it.
    this.#list(stream, [EVERYONE, userId, signInId, deviceId]);
    const reader = await this.signIns.userOf(signInId);
    if (!reader) throw new Refusal('unauthenticated');
    await this.devices.requireActive(userId, deviceId);

    this.#list(stream, reader.propertyIds);
    await stream.begin(lastMessageId ? this.inbox.missedSince(reader, lastMessageId) : []);
  }

  /** Keeps proxies from closing a quiet stream, and lets both ends notice a dead one. */
  beat() {
    for (const stream of this.#under(EVERYONE)) stream.send(HEARTBEAT);
  }

  #under(key) {
    return this.#streams.get(key) ?? [];
  }

  #end(key) {
    for (const stream of this.#under(key)) stream.end();
  }

  #list(stream, keys) {
    for (const key of keys) {
      this.#streams.set(key, (this.#streams.get(key) ?? new Set()).add(stream));
    }
    stream.closed.then(() => {
      for (const key of keys) {
        const listed = this.#streams.get(key);
        if (listed?.delete(stream) && listed.size === 0) this.#streams.delete(key);
      }
    });
  }
}
