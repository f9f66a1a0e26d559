import { OPEN_STATUSES, PERIODS, UNFINISHED_STATUSES } from '@lanetend/rules';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, gte, isNotNull, lt, lte, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { scopeOf } from '../../../shared/access.js';
import { DRIVER_TYPES } from '../../../shared/db/columns.js';
import { Repository } from '../../../shared/db/repository.js';
import { aliasColumns, anyOf, arrayParam, containsText } from '../../../shared/db/sql.js';
import { orders, statusIn, VALUE_FILTERS } from '../schemas/orders.schema.js';
import { searchMarksOf } from '../schemas/search-marks.js';
import { LISTED_ORDER, WHOLE_ORDER } from './order-columns.js';

const { id, revision, createdAt, receivedAt } = orders;
const LATEST_FIRST = [desc(receivedAt), desc(id)];

// An order is received no earlier than it is created, and a bounded time later. Saying so lets the
// index that sorts the list skip to the right days.
const createdFrom = (start) => and(gte(createdAt, start), gte(receivedAt, start));
const createdUntil = (end) =>
  and(
    lte(createdAt, end),
    lte(receivedAt, sql`${end}::timestamptz + ${`${PERIODS.oldestDraftTime} ms`}::interval`),
  );

function matching({ start, end, overdueAt, onHold, q, cursor, ...values }) {
  const conditions = [
    ...VALUE_FILTERS.map((name) => values[name] && anyOf(orders[name], values[name])),
    start && createdFrom(start),
    end && createdUntil(end),
    overdueAt && and(statusIn(orders, UNFINISHED_STATUSES), lt(orders.dueAt, overdueAt)),
    onHold && and(statusIn(orders, ['in_progress']), isNotNull(orders.holdReason)),
    q && containsText(orders.searchText, q),
    cursor && sql`(${receivedAt}, ${id}) < ${cursor}`,
  ];
  return and(...conditions.filter(Boolean));
}

@Injectable()
export class OrderListsRepository extends Repository {
  #changes = unionAll(
    this.#changed(and(lte(revision, sql.placeholder('joinedAt')), statusIn(orders, OPEN_STATUSES))),
    this.#changed(gt(revision, sql.placeholder('joinedAt'))),
  ).prepare('orders_changes');

  // A filtered list is planned afresh, because the best index depends on the values.
  #unfiltered = {
    name: 'orders_latest',
    text: this.#latestOf(
      sql.placeholder('propertyId'),
      {},
      sql.placeholder('count'),
      aliasColumns(LISTED_ORDER),
    ).toSQL().sql,
    types: DRIVER_TYPES,
  };

  /** The latest `count` orders that match. */
  latest({ propertyIds }, filters, count) {
    if (propertyIds.length === 1) {
      const [propertyId] = propertyIds;
      return matching(filters)
        ? this.#latestOf(propertyId, filters, count)
        : this.#listUnfiltered(propertyId, count);
    }

    // An index is in order only within a property, so take the latest of each and merge them.
    const chosenIds = sql`select candidate.id
      from unnest(${arrayParam(propertyIds)}::uuid[]) as property(id),
        lateral ${this.#latestOf(sql`property.id`, filters, count, { id, receivedAt })} as candidate
      order by candidate.received_at desc, candidate.id desc limit ${count}`;
    return this.unscoped
      .select(LISTED_ORDER)
      .from(orders)
      .where(sql`${id} = any(array(${chosenIds}))`)
      .orderBy(...LATEST_FIRST);
  }

  /** The ids of up to `count` orders that match, latest first. Which are left out is not defined. */
  async matchingIds(scope, filters, count) {
    const some = this.select(scope, orders, { id, receivedAt })
      .where(matching(filters))
      .orderBy(orders.propertyId, receivedAt)
      .limit(count)
      .as('some');
    const [{ ids }] = await this.unscoped
      .select({ ids: sql`json_agg(id order by received_at desc, id desc)` })
      .from(some);
    return ids ?? [];
  }

  withIds(ids) {
    return this.unscoped
      .select(LISTED_ORDER)
      .from(orders)
      .where(anyOf(id, ids))
      .orderBy(...LATEST_FIRST);
  }

  /**
   * The next `count` orders by revision, after `reached`. Those that had ended by the revision
   * `joinedAt` are left out. One statement reads them, so they are of one moment.
   */
  async changes(propertyId, { reached, joinedAt }, count) {
    const changed = await this.#changes.execute({ propertyId, reached, joinedAt, count });
    return changed.sort((a, b) => a.revision - b.revision).slice(0, count);
  }

  /** Run by node-postgres alone, because Drizzle's row mapper is slow on this many columns. */
  async #listUnfiltered(propertyId, count) {
    const { rows } = await this.unscoped.$client.query(this.#unfiltered, [propertyId, count]);
    return rows;
  }

  #latestOf(propertyId, filters, count, columns = LISTED_ORDER) {
    const found = this.select(scopeOf(propertyId), orders, columns).where(matching(filters));
    if (!filters.q) return found.orderBy(...LATEST_FIRST).limit(count);

    const likely = this.#likelyToHold(propertyId, filters).as('likely');
    return found
      .innerJoin(likely, eq(likely.id, id))
      .orderBy(desc(likely.receivedAt), desc(likely.id))
      .limit(count);
  }

  /** A property's rows lie scattered, so a search first rules out what it can from the index alone. */
  #likelyToHold(propertyId, { q, start, end, cursor }) {
    const marks = searchMarksOf(q);
    return this.select(scopeOf(propertyId), orders, { id, receivedAt })
      .where(
        and(sql`${orders.searchMarks} & ${marks} = ${marks}`, matching({ start, end, cursor })),
      )
      .orderBy(...LATEST_FIRST);
  }

  #changed(condition) {
    return this.select(scopeOf(sql.placeholder('propertyId')), orders, WHOLE_ORDER)
      .where(and(gt(revision, sql.placeholder('reached')), condition))
      .orderBy(revision)
      .limit(sql.placeholder('count'));
  }
}
