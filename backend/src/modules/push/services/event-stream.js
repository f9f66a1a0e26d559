import { LIMITS } from '@lanetend/rules';

/** A reader that falls this far behind is cut off. It loses nothing, since it can replay. */
const MOST_WAITING_CHARACTERS = 512 * 1024;

export const HEARTBEAT = ':\n\n';

export const eventText = (name, data) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

const messageText = (message) => `id: ${message.id}\n${eventText('message', message)}`;

/**
 * One reply of server-sent events. Nest's `@Sse` would give `changed` events ids of its own, and a
 * client would send those back as its place among the messages.
 */
export class EventStream {
  #response;
  /** New messages wait here, by id, until the missed ones have gone before them. */
  #held = new Map();
  #heldCharacters = 0;
  /** The notice of a message can arrive after the replay has already sent it. */
  #lastReplayedIds = [];
  #mustEnd = false;

  constructor(response) {
    this.#response = response;
    this.closed = new Promise((resolve) => {
      if (response.closed) resolve();
      else response.once('close', resolve);
    });
  }

  get #isOpen() {
    const { headersSent, writableEnded, destroyed } = this.#response;
    return headersSent && !writableEnded && !destroyed;
  }

  /** Sends the headers, then each page of missed messages as fast as the reader takes them. */
  async begin(missedPages) {
    this.#response.set({ 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' });
    this.#response.write(HEARTBEAT);
    if (this.#mustEnd) this.end();

    for await (const page of missedPages) {
      if (!this.#isOpen) break;
      await this.#replay(page.filter(({ id }) => !this.#lastReplayedIds.includes(id)));
    }
    for (const text of this.#held.values()) this.send(text);
    this.#held = null;
  }

  sendMessage(message) {
    if (this.#lastReplayedIds.includes(message.id)) return;
    const text = messageText(message);
    if (!this.#held) return this.send(text);

    this.#held.set(message.id, text);
    this.#heldCharacters += text.length;
    if (this.#heldCharacters > MOST_WAITING_CHARACTERS) this.#response.destroy();
  }

  send(text) {
    if (!this.#isOpen) return;
    if (this.#response.writableLength > MOST_WAITING_CHARACTERS) this.#response.destroy();
    else this.#response.write(text);
  }

  end() {
    this.#mustEnd = true;
    if (!this.#isOpen) return;
    if (this.#response.writableNeedDrain) this.#response.destroy();
    else this.#response.end();
  }

  async #replay(messages) {
    const ids = messages.map(({ id }) => id);
    for (const id of ids) this.#held.delete(id);
    this.#lastReplayedIds = [...this.#lastReplayedIds, ...ids].slice(-LIMITS.pageMax);

    for (const message of messages) {
      this.send(messageText(message));
      if (this.#response.writableNeedDrain) await this.#drained();
    }
  }

  /** Listens to the socket, since the compression middleware takes over the response's `drain`. */
  #drained() {
    const { socket } = this.#response.req;
    return new Promise((resolve) => {
      const settle = () => resolve(socket.off('drain', settle).off('close', settle));
      socket.on('drain', settle).on('close', settle);
    });
  }
}
