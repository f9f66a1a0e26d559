import { SECOND } from '@lanetend/rules';

import { deleteDevice, postDevice, readStream } from './pushClient';

const FIRST_WAIT = SECOND / 2;
const LONGEST_WAIT = 30 * SECOND;

/** A connection that lasts this long was a good one, and the waits start afresh. */
const STEADY = 5 * SECOND;

/** Registering again either mends these or, going through Axios, brings the user to sign-in. */
const TURNED_AWAY = [401, 403, 404];

/** This device's registration with the server, and the stream that it keeps open. */
export class PushLine {
  #caller;
  #memory;
  #readClientId;
  /** `{ id, lastMessageId }` */
  #registration = {};
  #stopWaiting = null;

  constructor({ caller, memory, readClientId }) {
    this.#caller = caller;
    this.#memory = memory;
    this.#readClientId = readClientId;
  }

  /** Connects again and again, each time from the last message heard, until `signal` aborts. */
  async keepOpen({ signal, onEvent }) {
    await this.#recall();
    let wait = FIRST_WAIT;
    while (!signal.aborted) {
      let connectedAt = Infinity;
      const hear = (event) => {
        if (signal.aborted) return;
        if (event.name === 'connected') connectedAt = performance.now();
        if (event.name === 'message') this.#remember({ lastMessageId: event.data.id });
        onEvent(event);
      };
      await this.#connect(signal, hear).catch(({ status }) => {
        if (TURNED_AWAY.includes(status)) this.#registration.id = null;
      });

      if (performance.now() - connectedAt >= STEADY) wait = FIRST_WAIT;
      // At random, so that the phones do not all return to a restarted server at once.
      await this.#wait(wait * (0.5 + Math.random() / 2), signal);
      wait = Math.min(2 * wait, LONGEST_WAIT);
    }
  }

  /** Cuts short the wait for the next try. */
  retryNow() {
    this.#stopWaiting?.();
  }

  /** If the server cannot be told now, the end of the sign-in will end the registration too. */
  async giveUp() {
    await this.#recall();
    const { id } = this.#registration;
    this.#registration = {};
    await Promise.allSettled([
      id && deleteDevice({ caller: this.#caller, id }),
      this.#memory.remove('registration'),
    ]);
  }

  async #connect(signal, onEvent) {
    const caller = this.#caller;
    if (!this.#registration.id) {
      const device = await postDevice({ caller, pushClientId: await this.#readClientId() });
      if (signal.aborted) return;
      const lastMessageId = this.#registration.lastMessageId ?? device.lastMessageId;
      this.#remember({ id: device.id, lastMessageId });
    }
    await readStream({ caller, ...this.#registration, signal, onEvent });
  }

  async #wait(milliseconds, signal) {
    if (signal.aborted) return;
    await new Promise((resolve) => {
      const timer = setTimeout(stop, milliseconds);
      function stop() {
        clearTimeout(timer);
        signal.removeEventListener('abort', stop);
        resolve();
      }
      signal.addEventListener('abort', stop);
      this.#stopWaiting = stop;
    });
  }

  async #recall() {
    const [{ value }] = await Promise.allSettled([this.#memory.get('registration')]);
    this.#registration = value ?? this.#registration;
  }

  /** A full phone still knows its place until the app is closed. */
  #remember(facts) {
    this.#registration = { ...this.#registration, ...facts };
    Promise.allSettled([this.#memory.set('registration', this.#registration)]);
  }
}
