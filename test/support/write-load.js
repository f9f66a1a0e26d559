import { EventEmitter, once } from 'node:events';

import { act, raiseOrder } from './orders.js';
import { makePhoto, uploadPhoto } from './photos.js';

const WRITERS = 4;

/** Raises orders with photos and comments on them, and remembers what the server acknowledged. */
export class WriteLoad {
  /** `{ order, bytes }`: the order as last acknowledged, and its photo. */
  acknowledged = [];
  #progress = new EventEmitter();
  #writers = [];
  #isStopping = false;

  constructor(person) {
    this.person = person;
  }

  start() {
    this.#isStopping = false;
    this.#writers = Array.from({ length: WRITERS }, () => this.#write().catch((error) => error));
  }

  async untilMore(count) {
    const goal = this.acknowledged.length + count;
    while (this.acknowledged.length < goal) {
      const outcome = await Promise.race([once(this.#progress, 'order'), ...this.#writers]);
      if (outcome instanceof Error) throw outcome;
    }
  }

  /** Returns the failures. A writer gives up at its first. */
  async stop() {
    this.#isStopping = true;
    return (await Promise.all(this.#writers)).filter(Boolean);
  }

  async #write() {
    const { person } = this;
    while (!this.#isStopping) {
      const bytes = await makePhoto();
      const photo = await uploadPhoto(person, person.propertyIds[0], { file: bytes });
      const write = { order: await raiseOrder(person, { photoIds: [photo.id] }), bytes };
      this.acknowledged.push(write);
      this.#progress.emit('order');
      write.order = await act(person, write.order, 'comment', { note: 'On my way' });
    }
  }
}
