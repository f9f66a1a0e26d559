import { coalesce } from '../utils/coalesce';
import { failingAs } from '../utils/LocalFailure';
import { readJson } from '../utils/readJson';

/** Files of another format are ignored, and their content is fetched again. */
const REPLICA_FORMAT = 1;

/** Orders are spread over this many files, so that a change rewrites only a small one. */
const ORDER_FILES = 64;

const FILE_NAMES = Array.from({ length: ORDER_FILES }, (_, index) => `orders-${index}`);

const fileOf = (orderId) => FILE_NAMES[parseInt(orderId.slice(-2), 16) % ORDER_FILES];

/** For each property, a figure that differs when its set of orders does. */
function checksums(orders) {
  const sums = {};
  for (const { propertyId, revision } of orders.values()) {
    sums[propertyId] = (sums[propertyId] ?? 0) + revision;
  }
  return sums;
}

/** Reads and writes a replica's `parts` and `orders`, rewriting only what has been touched. */
export class ReplicaFiles {
  #records;
  #parts;
  #orders;
  #touched = new Set();

  constructor(records, { parts, orders }) {
    this.#records = records;
    this.#parts = parts;
    this.#orders = orders;
  }

  async load() {
    for (const [name, text] of await this.#records.readAll()) {
      const { format, content } = readJson(text) ?? {};
      if (format !== REPLICA_FORMAT) continue;
      if (name in this.#parts) this.#parts[name] = content;
      else for (const order of content) this.#orders.set(order.id, order);
    }

    // A cursor is only as good as the orders saved with it. A damaged file, a kill between two
    // files or another browser tab can part them, and then the property is read afresh.
    const sums = checksums(this.#orders);
    const { feeds } = this.#parts;
    for (const propertyId of Object.keys(feeds)) {
      if (feeds[propertyId].checksum !== sums[propertyId]) delete feeds[propertyId];
    }
  }

  touchPart(name) {
    this.#touched.add(name);
  }

  touchOrder(id) {
    this.#touched.add(fileOf(id)).add('feeds');
  }

  save = coalesce(async () => {
    const names = [...this.#touched];
    if (names.length === 0) return;
    this.#touched.clear();
    try {
      await failingAs('storage', () => this.#records.write(this.#textsOf(names)));
    } catch (failure) {
      for (const name of names) this.#touched.add(name);
      throw failure;
    }
  });

  #textsOf(names) {
    const sums = checksums(this.#orders);
    for (const [propertyId, feed] of Object.entries(this.#parts.feeds)) {
      feed.checksum = sums[propertyId];
    }

    const contents = new Map(names.map((name) => [name, this.#parts[name] ?? []]));
    for (const order of this.#orders.values()) contents.get(fileOf(order.id))?.push(order);
    return [...contents].map(([name, content]) => [
      name,
      JSON.stringify({ format: REPLICA_FORMAT, content }),
    ]);
  }
}
