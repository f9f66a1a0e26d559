import pLimit from 'p-limit';

import { idsIn } from '../utils/ids';

/**
 * Half-filled forms, by key. Each is `{ id, values }`, where `id` is that of the write it will
 * become, so that a form which outlives its own save cannot be saved a second time.
 */
export class SavedForms {
  #shelf;
  #forms = new Map();
  #inTurn = pLimit(1);

  constructor(shelf) {
    this.#shelf = shelf;
  }

  async load() {
    this.#forms = await this.#shelf.values();
  }

  get(key) {
    return this.#forms.get(key);
  }

  /** Every `[key, form]`. */
  entries() {
    return [...this.#forms];
  }

  set(key, form) {
    this.#forms.set(key, form);
    return this.#inTurn(() => this.#shelf.set(key, form));
  }

  remove(key) {
    this.#forms.delete(key);
    return this.#inTurn(() => this.#shelf.remove(key));
  }

  /** Removes the forms whose write `isSaved(id)`. */
  async removeSaved(isSaved) {
    for (const [key, { id }] of this.entries()) {
      if (isSaved(id)) await this.remove(key);
    }
  }

  /** Every id that a form holds, those of its photos among them. */
  namedIds() {
    return idsIn(JSON.stringify(this.entries()));
  }
}
