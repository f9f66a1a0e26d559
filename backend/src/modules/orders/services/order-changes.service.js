import { Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { toCursor } from '../../../shared/http/paging.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { OrderListsRepository } from '../repositories/order-lists.repository.js';

/** A reader this few revisions behind has just been told of them, as have all their colleagues. */
const JUST_BEHIND = 5;

/**
 * The feed that keeps a phone's copy of a property up to date. A property's writes commit in the
 * order of their revisions, and a changed order moves to the end, so reading by revision misses
 * nothing. A cursor also keeps the revision at which its reader joined: orders that had ended by
 * then are of no use to them, and any that ends later may be in their copy.
 */
@Injectable()
@Dependencies(PropertiesService, OrderListsRepository)
export class OrderChangesService {
  /** By property, the last rows read for someone just behind. */
  #shared = new Map();

  constructor(properties, lists) {
    this.properties = properties;
    this.lists = lists;
  }

  async read(actor, { propertyId, cursor, limit }) {
    const now = await this.properties.positionOf(actor, propertyId);
    const latest = now.revision;
    const beginning = [now.epoch, propertyId, latest, 0];

    const [epoch, cursorPropertyId, joinedAt, reached] = cursor ?? beginning;
    if (cursorPropertyId !== propertyId) throw Refusal.ofField('cursor', 'malformed');
    if (epoch !== now.epoch || Math.max(joinedAt, reached) > latest) {
      throw new Refusal('cursor_expired');
    }

    const rows = await this.#rowsAfter(propertyId, now, { reached, joinedAt }, limit + 1);
    const items = rows.slice(0, limit);
    const more = rows.length > limit;
    const lastSent = items.at(-1)?.revision ?? reached;
    const revision = more ? lastSent : Math.max(lastSent, latest);
    return { items, cursor: toCursor([epoch, propertyId, joinedAt, revision]), revision, more };
  }

  async #rowsAfter(propertyId, { epoch, revision }, place, count) {
    const read = () => this.lists.changes(propertyId, place, count);
    const { reached, joinedAt } = place;
    if (reached < joinedAt || revision - reached > JUST_BEHIND) return read();

    const key = [epoch, revision, reached, count].join();
    const shared = this.#shared.get(propertyId);
    if (shared?.key === key) return shared.rows;
    const rows = await read();
    this.#shared.set(propertyId, { key, rows });
    return rows;
  }
}
