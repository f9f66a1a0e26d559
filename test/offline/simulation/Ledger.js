import { randomUUID } from 'node:crypto';

/** The ids of the events that changed an order, as opposed to remarks on it. */
export const changeIds = ({ events }) =>
  events.filter(({ action }) => !['comment', 'remind'].includes(action)).map(({ id }) => id);

/** What the users of a simulation did and what the server said, kept apart from the code on trial. */
export class Ledger {
  /** By id: `{ orderId, action, texts, photoIds, seen, isSaved }`. */
  writes = new Map();
  photoBytes = new Map();
  /** By action id: the order's changes at the moment that the server first called it a conflict. */
  conflicts = new Map();
  refusalCodes = new Set();

  /** Notes every write that a phone's app makes, those of its own repairs too. */
  watch({ orders }) {
    const [raise, act] = [orders.raise.bind(orders), orders.act.bind(orders)];
    orders.raise = (values) => {
      const id = randomUUID();
      const write = { ...values, orderId: id, action: 'create', texts: [values.description] };
      return this.#note(id, write, raise({ ...values, id }));
    };
    orders.act = (order, values, fields) => {
      const id = randomUUID();
      const texts = [values.note ?? null];
      const write = { ...values, orderId: order.id, texts, seen: changeIds(order) };
      return this.#note(id, write, act(order, { ...values, id }, fields));
    };
  }

  hear = (request, { status, data }) => {
    if (status < 400) return;
    const { code, order } = JSON.parse(data);
    this.refusalCodes.add(code);
    const id = order && JSON.parse(request.data).id;
    if (id && !this.conflicts.has(id)) this.conflicts.set(id, changeIds(order));
  };

  async #note(id, write, saving) {
    this.writes.set(id, write);
    const item = await saving;
    // Only now has the user been told. A write cut short by a kill may or may not exist.
    write.isSaved = true;
    return item;
  }
}
