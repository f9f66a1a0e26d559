import { LIMITS, toInstant } from '@lanetend/rules';
import pLimit from 'p-limit';

import { fetchProperties, fetchStaff } from '../lib/accountsClient';
import { fetchTasks } from '../lib/inspectionsClient';
import { fetchOrderChanges } from '../lib/ordersClient';
import { coalesce } from '../utils/coalesce';
import { readServerClock, setSiteClock, siteNow } from '../utils/siteClock';

const FEEDS_AT_ONCE = 3;

/** About how many revisions an order takes from report to close. */
const REVISIONS_PER_ORDER = 6;

/** Like `Promise.all`, but nothing is still running when it rejects. */
async function finishAll(promises) {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

/** Brings the replica up to date with the server. */
export class Refresher {
  #workspace;
  #behind = new Map();

  /** The property that the user is looking at, which is read before the others. */
  firstPropertyId = null;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  /** Compares everything with the server. */
  refresh = coalesce(async () => {
    const { caller, replica } = this.#workspace;
    const reply = await fetchProperties({ caller });
    const clock = readServerClock(reply);
    setSiteClock(clock);

    // After a restore, an order's revision here can be higher than that of the true copy.
    if (reply.epoch !== replica.parts.contact.epoch) {
      replica.forget(() => true);
      replica.setPart('contact', { epoch: reply.epoch });
    }
    this.#noteContact({ clock });
    const properties = reply.items.map(({ id, name, code }) => ({ id, name, code }));
    replica.setPart('properties', properties);

    this.#findBehind(reply.items);
    await finishAll([this.#readStaff(reply.staffRevision), this.#readTasks(), this.#catchUp()])
      .then(() => this.#noteContact({ refreshedAt: toInstant(siteNow()) }))
      .finally(() => replica.save());
  });

  /** Follows one property, whose revision the event stream has given. */
  async hear({ propertyId, revision }) {
    const { replica } = this.#workspace;
    if (revision <= replica.parts.feeds[propertyId]?.revision) return;
    if (!this.#behind.has(propertyId)) this.#behind.set(propertyId, { afresh: false });
    await this.#catchUp().finally(() => replica.save());
  }

  #noteContact(facts) {
    const { replica } = this.#workspace;
    replica.setPart('contact', { ...replica.parts.contact, ...facts });
  }

  #findBehind(properties) {
    const { replica, user } = this.#workspace;
    const orders = [...replica.orders.values()];
    const held = new Set(orders.map(({ propertyId }) => propertyId));
    const own = orders.filter(({ assigneeId }) => assigneeId === user.id);
    const first = new Set([this.firstPropertyId, ...own.map(({ propertyId }) => propertyId)]);

    const inOrder = [...properties].sort((a, b) => first.has(b.id) - first.has(a.id));
    for (const { id, revision, openCount } of inOrder) {
      const missed = revision - (replica.parts.feeds[id]?.revision ?? -1);
      if (missed === 0 || (openCount === 0 && !held.has(id))) continue;
      // After a long absence the open orders are fewer than those that have come and gone.
      const afresh = missed / REVISIONS_PER_ORDER > openCount + LIMITS.pageMax;
      this.#behind.set(id, { afresh });
    }
  }

  #catchUp = coalesce(() => {
    const behind = [...this.#behind];
    this.#behind.clear();
    const inTurn = pLimit(FEEDS_AT_ONCE);
    return finishAll(behind.map(([id, how]) => inTurn(() => this.#followOrRestart(id, how))));
  });

  async #followOrRestart(propertyId, { afresh }) {
    const { replica } = this.#workspace;
    try {
      await this.#follow(propertyId, afresh ? undefined : replica.parts.feeds[propertyId]?.cursor);
    } catch (failure) {
      if (failure.code !== 'cursor_expired') throw failure;
      replica.forget((id) => id === propertyId);
      await this.#follow(propertyId);
    }
  }

  async #follow(propertyId, cursor) {
    const { caller, replica } = this.#workspace;
    const present = cursor ? undefined : new Set();
    let page = { cursor, more: true };
    while (page.more) {
      page = await fetchOrderChanges({ caller, propertyId, cursor: page.cursor });
      for (const order of page.items) {
        present?.add(order.id);
        replica.keepOrder(order);
      }
    }
    replica.reachFeed(propertyId, page, present);
  }

  async #readStaff(staffRevision) {
    const { caller, replica } = this.#workspace;
    const known = staffRevision === replica.parts.contact.staffRevision;
    if (known && replica.parts.staff.length > 0) return;
    replica.setPart('staff', (await fetchStaff({ caller })).items);
    // The list is on disk before the revision that vouches for it.
    await replica.save();
    this.#noteContact({ staffRevision });
  }

  async #readTasks() {
    const { caller, replica } = this.#workspace;
    const before = replica.parts.tasks;
    const { items } = await fetchTasks({ caller });
    // Tasks have no revision, so a list that a result's reply has overtaken is left unused.
    if (replica.parts.tasks === before) replica.setPart('tasks', items);
  }
}
