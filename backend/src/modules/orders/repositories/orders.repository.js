import { HELD_STATUSES, orderSearchText } from '@lanetend/rules';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { publishing } from '../../../shared/db/notices.js';
import { firstRow, GIVEN_SCOPE, Repository } from '../../../shared/db/repository.js';
import { placeholdersFor } from '../../../shared/db/sql.js';
import { properties } from '../../accounts/schemas/accounts.schema.js';
import { orderEvents, orders, statusIn } from '../schemas/orders.schema.js';
import { searchMarksOf } from '../schemas/search-marks.js';
import { WHOLE_ORDER } from './order-columns.js';

/** The topic of the notice `{ propertyId, revision }`, which every write of an order publishes. */
export const PROPERTY_CHANGED = 'changed';

const CHANGE_NOTICE = sql`json_build_object('propertyId', property_id, 'revision', revision)`;
const GIVEN_ORDER = placeholdersFor(getTableColumns(orders));
const GIVEN_EVENT = placeholdersFor(getTableColumns(orderEvents), 'event.');
const hasGivenId = eq(orders.id, sql.placeholder('id'));

function valuesOf(order) {
  const searchText = orderSearchText(order);
  const values = { searchText, searchMarks: searchMarksOf(searchText), ...order };
  const event = { revision: order.revision, ...order.events.at(-1) };
  for (const [key, { name }] of Object.entries(GIVEN_EVENT)) values[name] = event[key];
  return values;
}

@Injectable()
export class OrdersRepository extends Repository {
  #find = this.select(GIVEN_SCOPE, orders, WHOLE_ORDER).where(hasGivenId).prepare('orders_find');

  #lockProperty = this.select(GIVEN_SCOPE, orders, { propertyId: properties.id })
    .innerJoin(properties, eq(properties.id, orders.propertyId))
    .where(hasGivenId)
    .for('no key update', { of: properties })
    .prepare('orders_lock_property');

  #add = this.#withEventAndNotice(this.insert(orders).values(GIVEN_ORDER)).prepare('orders_add');

  #save = this.#withEventAndNotice(this.update(orders).set(GIVEN_ORDER).where(hasGivenId)).prepare(
    'orders_save',
  );

  find({ propertyIds }, id) {
    return firstRow(this.#find.execute({ propertyIds, id }));
  }

  lockPropertyOf({ propertyIds }, id) {
    return firstRow(this.#lockProperty.execute({ propertyIds, id }));
  }

  heldBy(scope, assigneeId) {
    return this.select(scope, orders, WHOLE_ORDER)
      .where(and(eq(orders.assigneeId, assigneeId), statusIn(orders, HELD_STATUSES)))
      .orderBy(orders.receivedAt);
  }

  /** Stores a new order with its first event. */
  async add(order) {
    await this.#add.execute(valuesOf(order));
  }

  /** Stores an order as it now is, with its last event. */
  async save(order) {
    await this.#save.execute(valuesOf(order));
  }

  /** One statement, because each round trip lengthens the time that the property's lock is held. */
  #withEventAndNotice(orderWrite) {
    const notice = publishing(PROPERTY_CHANGED, CHANGE_NOTICE);
    const written = this.unscoped.$with('written').as(orderWrite.returning({ notice }));
    return this.unscoped.with(written).insert(orderEvents).values(GIVEN_EVENT);
  }
}
