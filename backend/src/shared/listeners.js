/**
 * Lets a module react to one that it depends on. Subclass it for each occurrence, and inject the
 * subclass. Listeners run in turn inside the announcer's transaction, so one that throws undoes it.
 */
export class Listeners {
  #listeners = [];

  listen(listener) {
    this.#listeners.push(listener);
  }

  async announce(occurrence) {
    for (const listener of this.#listeners) await listener(occurrence);
  }
}
