import pLimit from 'p-limit';

import { checkHealth } from '../lib/accountsClient';
import { LocalFailure } from '../utils/LocalFailure';
import { ITEM_KINDS } from './itemKinds';
import { holdsUpChain, isUnsent, photoIdsOf, subjectIdOf } from './outboxItem';
import { asConflict, asFailed, isPassing, judge } from './verdicts';

const UPLOADS_AT_ONCE = 4;
const RETRY_PAUSES = [300, 1000];

/** From best to worst. A draft's outcome is the worst of its items'. */
const OUTCOMES = ['synced', 'conflict', 'waiting', 'failed'];

/** One pass over some outbox items: records one by one in creation order, photos ahead of them. */
export class SubmitRun {
  #workspace;
  #items;
  #onProgress;
  #uploads = new Map();
  #inTurn = pLimit(UPLOADS_AT_ONCE);
  #heldChains = new Set();
  #stoppedBy = null;
  #over = false;
  #stepsDone = 0;

  /** `onProgress` gets the share of records and photos that has been dealt with, from 0 to 1. */
  constructor(workspace, items, onProgress) {
    this.#workspace = workspace;
    this.#items = items;
    this.#onProgress = onProgress;
  }

  /** Resolves with `outcomes` by draft id, and with `stoppedBy`, the failure that cut it short. */
  async run() {
    for (const item of this.#items) this.#startUploads(item);

    const outcomes = new Map();
    for (const item of this.#items) {
      const outcome = await this.#settle(item);
      this.#step();
      // It was discarded meanwhile, or another browser tab took it, so there is nothing to tell.
      if (outcome !== 'synced' && !this.#workspace.outbox.get(item.id)) continue;
      if (outcome === 'waiting' || (outcome === 'failed' && holdsUpChain(item))) {
        this.#heldChains.add(item.chainId);
      }
      const both = [outcome, outcomes.get(subjectIdOf(item))];
      const worst = OUTCOMES.findLast((candidate) => both.includes(candidate));
      outcomes.set(subjectIdOf(item), worst);
    }

    this.#over = true;
    await this.#workspace.photoKeeper.release([...this.#uploads.keys()]);
    return { outcomes, stoppedBy: this.#stoppedBy };
  }

  async #settle(item) {
    if (this.#stoppedBy || this.#heldChains.has(item.chainId)) return 'waiting';
    try {
      return await this.#deliver(item.id).catch((failure) => this.#record(item, failure));
    } catch (failure) {
      // The phone could not store the answer, so the item stays as it was.
      this.#stoppedBy = failure;
      return 'waiting';
    }
  }

  async #deliver(id) {
    const { outbox } = this.#workspace;
    // Until its photos are up, an item can still be corrected or discarded.
    const waiting = outbox.get(id);
    if (waiting) await this.#awaitUploads(waiting);
    const item = await outbox.change(id, (current) =>
      isUnsent(current) ? { sent: true, state: 'local', failure: undefined } : {},
    );
    if (!item) return null;

    await this.#keep(item, await this.#send(item));
    await outbox.remove([id]);
    return 'synced';
  }

  async #send(item, { uploadedAgain = false } = {}) {
    const { caller, photos } = this.#workspace;
    await this.#awaitUploads(item);
    try {
      return await this.#retrying(() => ITEM_KINDS[item.kind].send({ caller, ...item }));
    } catch (failure) {
      if (failure.code !== 'photo_missing') throw failure;
      if (uploadedAgain) throw await this.#explainMissingPhoto(item, failure);
      for (const id of photoIdsOf(item)) {
        await photos.forgetUpload(id);
        this.#uploads.delete(id);
        this.#stepsDone -= 1;
      }
      return this.#send(item, { uploadedAgain: true });
    }
  }

  async #explainMissingPhoto(item, refusal) {
    const { outbox, photos } = this.#workspace;
    const here = await Promise.all(photoIdsOf(item).map((id) => photos.has(id)));
    if (here.every(Boolean)) return refusal;
    await outbox.change(item.id, asFailed(refusal));
    return new LocalFailure('photo_unreadable');
  }

  async #record(item, failure) {
    const { caller, outbox } = this.#workspace;
    if (failure.code === 'order_changed') {
      await this.#keep(item, failure.body.order);
      await outbox.change(item.id, asConflict(failure.body.order));
      return 'conflict';
    }
    const serverAnswers = () => checkHealth({ caller }).catch(() => false);
    const { outcome, stop } = await judge(failure, serverAnswers);
    if (stop) this.#stoppedBy = failure;
    if (outcome === 'failed') await outbox.change(item.id, asFailed(failure));
    return outcome;
  }

  async #keep(item, reply) {
    const { replica } = this.#workspace;
    ITEM_KINDS[item.kind].keep(replica, reply, item);
    await replica.save();
  }

  /** Each upload resolves with its failure, if it has one, for the item that waits on it. */
  #startUploads(item) {
    return photoIdsOf(item).map((id) => {
      if (!this.#uploads.has(id)) {
        const upload = this.#inTurn(() => this.#upload(id, item.propertyId));
        this.#uploads.set(id, upload);
      }
      return this.#uploads.get(id);
    });
  }

  async #awaitUploads(item) {
    for (const upload of this.#startUploads(item)) {
      const failure = await upload;
      if (failure) throw failure;
    }
  }

  async #upload(id, propertyId) {
    if (this.#over) return null;
    const upload = () => this.#workspace.photos.upload(id, propertyId);
    const failure = await this.#retrying(upload).catch((reason) => reason);
    this.#step();
    return failure;
  }

  async #retrying(request) {
    const { caller, device } = this.#workspace;
    for (const milliseconds of RETRY_PAUSES) {
      try {
        return await request();
      } catch (failure) {
        if (!isPassing(failure) || caller.signal.aborted || this.#over) throw failure;
        await device.pause(milliseconds);
      }
    }
    return request();
  }

  #step() {
    this.#stepsDone += 1;
    if (!this.#over)
      this.#onProgress?.(this.#stepsDone / (this.#items.length + this.#uploads.size));
  }
}
