import { toInstant } from '@lanetend/rules';
import pLimit from 'p-limit';
import { v5 } from 'uuid';

import { setSiteClock, siteNow } from '../utils/siteClock';
import { DraftRepairs } from './DraftRepairs';
import { OrderWrites } from './OrderWrites';
import { Outbox } from './Outbox';
import { isUnsent } from './outboxItem';
import { PhotoKeeper } from './PhotoKeeper';
import { PhotoStore } from './PhotoStore';
import { Refresher } from './Refresher';
import { Replica } from './Replica';
import { SavedForms } from './SavedForms';
import { Shelf } from './Shelf';
import { SubmitRun } from './SubmitRun';
import { TaskWrites } from './TaskWrites';
import { View } from './View';

/** All that one user of one server keeps on this phone, and the means to work on it. */
export class Workspace {
  view = new View(this);
  orders = new OrderWrites(this);
  tasks = new TaskWrites(this);
  repairs = new DraftRepairs(this);
  refresher = new Refresher(this);
  photoKeeper = new PhotoKeeper(this);

  #closing = new AbortController();
  #oneRun = pLimit(1);
  #stores;

  /**
   * `device` is the phone: `{ storage, openRecords(scope), openPhotoFiles(scope), pause(ms) }`.
   * `onChange` is called whenever the view or the replica's parts may have changed.
   */
  constructor({ serverUrl, token, user, device, onChange }) {
    const caller = { serverUrl, token, signal: this.#closing.signal };
    const scope = v5(`${serverUrl}/users/${user.id}`, v5.URL);
    Object.assign(this, { caller, scope, user, device });

    const shelf = (name) => new Shelf(device.storage, scope, name);
    const stores = {
      outbox: shelf('outbox'),
      forms: shelf('forms'),
      onServer: shelf('uploaded'),
      records: device.openRecords(scope),
      files: device.openPhotoFiles(scope),
    };
    this.#stores = stores;

    const changed = (...recordIds) => {
      for (const id of recordIds) if (id) this.view.invalidate(id);
      onChange?.();
    };
    this.outbox = new Outbox(stores.outbox, ({ orderId, taskId }) => changed(orderId, taskId));
    this.replica = new Replica(stores.records, {
      isPinned: (orderId) => this.outbox.itemsOf(orderId).length > 0,
      onChange: changed,
    });
    this.forms = new SavedForms(stores.forms);
    this.photos = new PhotoStore({ caller, ...stores });
    /** Filters and the like. They hold no records, and outlive a sign-out. */
    this.choices = shelf('choices');
  }

  async load() {
    const { forms, outbox, photoKeeper, photos, replica, view } = this;
    // Listed first, so that a photo which another browser tab takes meanwhile is not among them.
    const photoIds = await photos.list();
    await Promise.all([outbox.load(), forms.load(), replica.load()]);

    const { clock } = replica.parts.contact;
    if (clock) setSiteClock(clock);
    for (const id of replica.orders.keys()) view.invalidate(id);
    for (const { orderId, taskId } of outbox.all()) view.invalidate(orderId ?? taskId);

    // What a kill left behind. If a full phone cannot clear it now, it is cleared at a later start.
    await Promise.allSettled([
      forms.removeSaved((id) => outbox.get(id)),
      photoKeeper.release(photoIds),
    ]);
  }

  /** Takes in a storage key that another browser tab has written. */
  async takeIn(key) {
    if (this.#stores.forms.nameIn(key)) await this.forms.load();
    const itemId = this.#stores.outbox.nameIn(key);
    // An item that has gone was most likely sent, and its order must take its place here.
    if (itemId && !(await this.outbox.reload(itemId))) await this.refresher.refresh();
  }

  propertyName(propertyId) {
    return this.replica.parts.properties.find(({ id }) => id === propertyId)?.name;
  }

  /** Puts a write in the outbox, unless it is there or on the server already, and ends its form. */
  async save(item) {
    const timeline = this.replica.orders.get(item.orderId)?.events;
    if (!timeline?.some((event) => event.id === item.id)) {
      await this.outbox.add({ ...item, savedAt: toInstant(siteNow()) });
    }
    // The write is saved even if its form cannot be cleared: the form's id guards against a repeat.
    await Promise.allSettled([this.forms.removeSaved((id) => id === item.id)]);
    return item;
  }

  /** Stores an order that the server has returned outside the outbox and the feed. */
  keepReply(order) {
    this.replica.keepReply(order);
    return this.replica.save();
  }

  /** Sends the unsent items, or those of `chainIds`, once any run before it has ended. */
  submit({ chainIds, onProgress } = {}) {
    const wanted = (item) => isUnsent(item) && (chainIds?.has(item.chainId) ?? true);
    return this.#oneRun(() =>
      new SubmitRun(this, this.outbox.all().filter(wanted), onProgress).run(),
    );
  }

  /** Ends every request, and resolves once nothing more will be written. */
  async close() {
    this.#closing.abort();
    await this.#oneRun(() => {});
    await Promise.allSettled([this.replica.save()]);
  }

  async erase() {
    await this.close();
    for (const store of Object.values(this.#stores)) await store.clear();
  }
}
