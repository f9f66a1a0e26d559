import { isOpen, isOverdue, isUnfinished, OPEN_STATUSES, TODO_ORDER_GROUPS } from '@lanetend/rules';
import { describe, expect, test } from 'vitest';

import { POOL_SORTS, sortOrders } from '../../mobile/src/utils/orderSorts.js';
import { countFilters, filterPool, NO_FILTERS } from '../../mobile/src/utils/poolFilters.js';
import {
  countAll,
  groupOrders,
  toTodoRows,
  withinProperty,
} from '../../mobile/src/utils/todoGroups.js';
import * as any from './arbitraries.js';

const { holds, NOW } = any;
const EVERYTHING = { ...NO_FILTERS, status: 'open', search: '', propertyId: null };

const rowsOf = (orders, view) => filterPool(orders, view, NOW).rows;
const expectAscending = (values) => expect(values).toEqual(values.toSorted());

describe('the pool', () => {
  test('with no filter shows every open order, and an ended one only while it has unsent work', () =>
    holds(any.orders, (orders) => {
      const expected = orders.filter((order) => isOpen(order) || order.syncState !== 'synced');
      expect(rowsOf(orders, EVERYTHING)).toEqual(expected);
    }));

  test('shows under several filters just what each would show alone', () =>
    holds(any.orders, any.view, (orders, { userId, ...choices }) => {
      const alone = Object.entries(choices).map(([name, value]) =>
        rowsOf(orders, { ...EVERYTHING, userId, [name]: value }),
      );
      const inAll = orders.filter((order) => alone.every((rows) => rows.includes(order)));
      expect(rowsOf(orders, { userId, ...choices })).toEqual(inAll);
    }));

  test('puts on each chip the number of rows that a tap on it shows', () =>
    holds(any.orders, any.view, (orders, view) => {
      const { counts, overdueCount } = filterPool(orders, view, NOW);
      for (const status of ['open', ...OPEN_STATUSES]) {
        expect(rowsOf(orders, { ...view, status })).toHaveLength(counts[status]);
      }
      const overdue = rowsOf(orders, { ...view, overdue: true });
      expect(overdue).toHaveLength(overdueCount);
      expect(overdue.every((order) => isOverdue(order, NOW))).toBe(true);
    }));

  test('finds the same orders in any letter case and width, and with spaces around', () =>
    holds(any.orders, (orders) => {
      const atGate = rowsOf(orders, EVERYTHING).filter(({ location }) => location === 'Gate B2');
      expect(rowsOf(orders, { ...EVERYTHING, search: ' ＧＡＴＥ ｂ２ ' })).toEqual(atGate);
    }));

  test('counts each chosen value as one filter', () => {
    expect(countFilters({ ...EVERYTHING, status: 'pending', search: 'lift' })).toBe(0);
    expect(
      countFilters({
        ...EVERYTHING,
        types: ['cleaning', 'quality'],
        assigneeId: 'bo',
        onHold: true,
      }),
    ).toBe(4);
  });

  test.each(Object.keys(POOL_SORTS))('sorts by %s in one way, however the orders arrived', (sort) =>
    holds(any.orders, (orders) => {
      const sorted = sortOrders(orders, sort);
      expect(sortOrders(orders.toReversed(), sort)).toEqual(sorted);
      expectAscending(sorted.map(({ number }) => Boolean(number)));
    }),
  );

  test('by deadline puts the most pressing work first and finished work last', () =>
    holds(any.orders, (orders) => {
      const sorted = sortOrders(
        orders.filter(({ number }) => number),
        'deadline',
      );
      expectAscending(sorted.map((order) => `${isUnfinished(order) ? 0 : 1} ${order.dueAt}`));
    }));
});

describe('To-do', () => {
  test('holds in each group what the rules say, earliest deadline first', () =>
    holds(any.orders, any.user, (orders, user) => {
      const groups = groupOrders({ orders, drafts: [], user });
      for (const [name, belongs] of Object.entries(TODO_ORDER_GROUPS)) {
        expect(new Set(groups[name])).toEqual(
          new Set(orders.filter((order) => belongs(order, user))),
        );
        expectAscending(groups[name].map(({ dueAt }) => dueAt));
      }
    }));

  const draftsOf = (orders, action) =>
    orders.map(({ id }) => ({ id, items: [{ input: { action } }] }));

  test('keeps an order with undelivered work in "Assigned to me" and nowhere else', () =>
    holds(any.orders, any.user, (orders, user) => {
      const groups = groupOrders({ orders, drafts: draftsOf(orders, 'complete'), user });
      expect(groups.mine).toHaveLength(orders.length);
      expect(countAll(groups)).toBe(orders.length);
    }));

  test('does not make an order mine because I commented on it', () =>
    holds(any.orders, any.user, (orders, user) => {
      expect(groupOrders({ orders, drafts: draftsOf(orders, 'comment'), user })).toEqual(
        groupOrders({ orders, drafts: [], user }),
      );
    }));

  test('lists each of a property’s records once, under a heading that counts them', () =>
    holds(any.orders, any.user, any.propertyId, (orders, user, propertyId) => {
      const here = orders.filter((order) => !propertyId || order.propertyId === propertyId);
      const groups = withinProperty(groupOrders({ orders, drafts: [], user }), propertyId);
      expect(groups).toEqual(groupOrders({ orders: here, drafts: [], user }));

      const rows = toTodoRows(groups);
      expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
      for (const [name, records] of Object.entries(groups)) {
        const [heading, ...members] = rows.filter(({ group }) => group === name);
        expect(heading?.count).toBe(records.length || undefined);
        expect(members.map(({ record }) => record)).toEqual(records);
      }
    }));
});
