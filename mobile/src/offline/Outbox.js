import pLimit from 'p-limit';

import { readJson } from '../utils/readJson';
import { byPosition, OUTBOX_FORMAT, readItem } from './outboxItem';

/**
 * The writes that the server has not answered for, one storage key each. Memory follows storage and
 * never leads it, so what the user is shown has been saved.
 */
export class Outbox {
  #shelf;
  #onChange;
  #items = new Map();
  #byRecord = new Map();
  #lastPosition = 0;
  #inTurn = pLimit(1);

  /** The texts of entries that cannot be read. They are reported and left where they are. */
  unreadable = [];

  /** `onChange` gets each item that has been added, changed or removed. */
  constructor(shelf, onChange) {
    this.#shelf = shelf;
    this.#onChange = onChange;
  }

  async load() {
    for (const [, text] of await this.#shelf.texts()) {
      const item = readItem(readJson(text));
      if (item) this.#index(item.id, item);
      else this.unreadable.push(text);
    }
    for (const item of this.all()) await this.remove(item.replaces ?? []);
  }

  get(id) {
    return this.#items.get(id);
  }

  /** In creation order. */
  all() {
    return [...this.#items.values()].sort(byPosition);
  }

  /** The items that bear on an order or a task, in creation order. */
  itemsOf(recordId) {
    return this.#byRecord.get(recordId) ?? [];
  }

  /** Saves a new item. Saving one that is already here changes nothing. */
  async add(fields) {
    await this.#inTurn(async () => {
      if (this.#items.has(fields.id)) return;
      const position = this.#lastPosition + 1;
      await this.#store({
        format: OUTBOX_FORMAT,
        position,
        state: 'local',
        sent: false,
        ...fields,
      });
    });
    await this.remove(fields.replaces ?? []);
  }

  /**
   * Merges `revise(item)` into an item and returns the result, or null if the item is gone. It
   * starts from storage, because another browser tab may have sent or discarded the item.
   */
  change(id, revise) {
    return this.#inTurn(async () => {
      const item = await this.#reread(id);
      return item && this.#store({ ...item, ...revise(item) });
    });
  }

  remove(ids) {
    return this.#inTurn(async () => {
      for (const id of ids.filter((known) => this.#items.has(known))) {
        await this.#shelf.remove(id);
        this.#publish(id, null);
      }
    });
  }

  /** Takes in what another browser tab has done to an item. */
  reload(id) {
    return this.#inTurn(() => this.#reread(id));
  }

  async #reread(id) {
    const item = readItem(await this.#shelf.get(id));
    this.#publish(id, item);
    return item;
  }

  async #store(item) {
    await this.#shelf.set(item.id, item);
    this.#publish(item.id, item);
    return item;
  }

  #publish(id, item) {
    const touched = item ?? this.#items.get(id);
    if (!touched) return;
    this.#index(id, item);
    this.#onChange(touched);
  }

  #index(id, item) {
    const { orderId, taskId, position } = item ?? this.#items.get(id);
    if (item) this.#items.set(id, item);
    else this.#items.delete(id);
    this.#lastPosition = Math.max(this.#lastPosition, position);

    for (const recordId of [orderId, taskId].filter(Boolean)) {
      const others = this.itemsOf(recordId).filter((other) => other.id !== id);
      const items = item ? [...others, item].sort(byPosition) : others;
      if (items.length > 0) this.#byRecord.set(recordId, items);
      else this.#byRecord.delete(recordId);
    }
  }
}
