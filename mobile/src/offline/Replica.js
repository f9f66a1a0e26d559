import { isOpen } from '@lanetend/rules';

import { ReplicaFiles } from './ReplicaFiles';

/** What the server has said, as far as daily work needs it. It can always be fetched again. */
export class Replica {
  parts = {
    properties: [],
    staff: [],
    tasks: [],
    // `epoch`, `staffRevision`, `clock` and `refreshedAt`, from the last contact.
    contact: {},
    // By property id: the `cursor` and `revision` that its changes feed has reached.
    feeds: {},
  };

  orders = new Map();

  #files;
  #isPinned;
  #onChange;
  #propertyIds = new Set();

  /**
   * An order for which `isPinned(id)` holds is kept after it ends. `onChange` gets the id of an
   * order that has changed, or nothing when a part has.
   */
  constructor(records, { isPinned, onChange }) {
    this.#files = new ReplicaFiles(records, this);
    this.#isPinned = isPinned;
    this.#onChange = onChange;
  }

  async load() {
    await this.#files.load();
    this.#keepOwnProperties();
  }

  /** Changes are made in memory, and reach the disk here. */
  save() {
    return this.#files.save();
  }

  /** A part that comes back unchanged keeps its identity, so nothing is drawn or written again. */
  setPart(name, content) {
    if (JSON.stringify(content) === JSON.stringify(this.parts[name])) return;
    this.parts[name] = content;
    this.#files.touchPart(name);
    if (name === 'properties') this.#keepOwnProperties();
    this.#onChange();
  }

  task(id) {
    return this.parts.tasks.find((task) => task.id === id);
  }

  keepTask(task) {
    const tasks = this.parts.tasks.map((other) => (other.id === task.id ? task : other));
    this.setPart('tasks', tasks);
  }

  /** A copy replaces only one of lower revision. */
  keepOrder(order) {
    if (!this.#propertyIds.has(order.propertyId)) return;
    if (this.orders.get(order.id)?.revision >= order.revision) return;
    this.orders.set(order.id, order);
    this.#orderChanged(order.id);
  }

  /** A reply that the feed has passed is late: it could bring back an order that has since ended. */
  keepReply(order) {
    const passed = order.revision <= this.parts.feeds[order.propertyId]?.revision;
    if (!passed || !isOpen(order)) this.keepOrder(order);
  }

  /**
   * Records that a property's feed has been followed to `revision`, and lets go of orders that had
   * ended by then. After a reading from the start, `present` holds the ids that it gave.
   */
  reachFeed(propertyId, { cursor, revision }, present) {
    this.#dropOrders((order) => {
      if (order.propertyId !== propertyId || order.revision > revision) return false;
      return isOpen(order) ? present?.has(order.id) === false : !this.#isPinned(order.id);
    });
    this.parts.feeds[propertyId] = { cursor, revision };
    this.#files.touchPart('feeds');
  }

  /** Throws away the orders and cursors of the properties whose ids pass `test`. */
  forget(test) {
    this.#dropOrders((order) => test(order.propertyId));
    for (const propertyId of Object.keys(this.parts.feeds).filter(test)) {
      delete this.parts.feeds[propertyId];
      this.#files.touchPart('feeds');
    }
  }

  #keepOwnProperties() {
    this.#propertyIds = new Set(this.parts.properties.map(({ id }) => id));
    this.forget((propertyId) => !this.#propertyIds.has(propertyId));
  }

  #dropOrders(test) {
    for (const order of this.orders.values()) {
      if (!test(order)) continue;
      this.orders.delete(order.id);
      this.#orderChanged(order.id);
    }
  }

  #orderChanged(id) {
    this.#files.touchOrder(id);
    this.#onChange(id);
  }
}
