import { isUnfinished } from '@lanetend/rules';

import { coalesce } from '../utils/coalesce';
import { idsIn } from '../utils/ids';
import { photoIdsOf } from './outboxItem';

const photoIdsIn = (orders) =>
  orders.flatMap(({ events }) => events.flatMap(({ photoIds }) => photoIds));

/** Decides which photos stay on the phone: unsent ones, and those of the user's own work. */
export class PhotoKeeper {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
  }

  /** Fetches the photos of the orders that the user holds, ahead of the basement. */
  fetchOwn = coalesce(async () => {
    const { photos, user } = this.#workspace;
    const held = this.#orders((order) => order.assigneeId === user.id && isUnfinished(order));
    for (const id of photoIdsIn(held)) {
      await photos.download(id).catch((failure) => {
        if (failure.code !== 'not_found') throw failure;
      });
    }
  });

  /** Deletes those of these photos that nothing needs any more. */
  async release(ids) {
    if (ids.length === 0) return;
    const needed = this.#needed();
    await this.#workspace.photos.remove(ids.filter((id) => !needed.has(id)));
  }

  #needed() {
    const { forms, outbox, replica, user } = this.#workspace;
    const own = this.#orders((order) => [order.assigneeId, order.creatorId].includes(user.id));
    return new Set([
      ...outbox.all().flatMap(photoIdsOf),
      ...outbox.unreadable.flatMap(idsIn),
      ...forms.namedIds(),
      ...photoIdsIn(own),
      ...replica.parts.tasks.flatMap(({ results }) => results.map(({ photoId }) => photoId)),
    ]);
  }

  #orders(test) {
    return [...this.#workspace.replica.orders.values()].filter(test);
  }
}
