import { orderSubjectOf, subjectIdOf, syncStateOf } from './outboxItem';
import { overlayOrder, overlayTask } from './overlay';

const setOrDelete = (map, key, value) => (value ? map.set(key, value) : map.delete(key));

/** What the user sees: the replica with the outbox on top. Only what changed is worked out again. */
export class View {
  #workspace;
  #orders = new Map();
  #drafts = new Map();
  #stale = new Set();
  #lists = { orders: [], drafts: [], tasks: [] };
  #storedTasks;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  /** Notes that an order or a task must be worked out again. */
  invalidate(recordId) {
    this.#stale.add(recordId);
  }

  order(id) {
    this.#update();
    return this.#orders.get(id);
  }

  /** `{ orders, drafts, tasks }`. A list or a member that has not changed keeps its identity. */
  lists() {
    this.#update();
    return this.#lists;
  }

  #update() {
    const { outbox, replica } = this.#workspace;
    const stale = this.#stale;
    const { tasks } = replica.parts;
    if (tasks !== this.#storedTasks || tasks.some(({ id }) => stale.has(id))) {
      this.#storedTasks = tasks;
      this.#publish({ tasks: tasks.map((task) => overlayTask(task, outbox.itemsOf(task.id))) });
    }
    if (stale.size === 0) return;

    const ids = [...stale];
    stale.clear();
    for (const id of ids) setOrDelete(this.#orders, id, this.#orderOf(id));
    this.#publish({ orders: [...this.#orders.values()] });

    const queued = ids.filter((id) => this.#drafts.has(id) || outbox.itemsOf(id).length > 0);
    for (const id of queued) setOrDelete(this.#drafts, id, this.#draftOf(id));
    if (queued.length > 0) this.#publish({ drafts: [...this.#drafts.values()] });
  }

  #publish(lists) {
    this.#lists = { ...this.#lists, ...lists };
  }

  #ownItems(id) {
    return this.#workspace.outbox.itemsOf(id).filter((item) => subjectIdOf(item) === id);
  }

  #orderOf(id) {
    const { replica, user } = this.#workspace;
    const stored = replica.orders.get(id);
    const items = this.#ownItems(id);
    if (items.length > 0) return overlayOrder(stored, items, user);
    // In V8 a spread gives each copy a shape of its own, which slows every walk over the orders.
    return stored && Object.assign({}, stored, { syncState: 'synced' });
  }

  /** A draft is all that the outbox holds of one order or one task. */
  #draftOf(id) {
    const items = this.#ownItems(id);
    if (items.length === 0) return null;
    const { orderId, chainId, propertyId, subject: whenSaved } = items.at(-1);
    const order = this.#orders.get(id);
    const subject = order ? { ...whenSaved, ...orderSubjectOf(order) } : whenSaved;
    const kind = orderId ? 'order' : 'task';
    return { id, kind, chainId, propertyId, subject, items, syncState: syncStateOf(items) };
  }
}
