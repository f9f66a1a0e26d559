import { canHoldOrders, HELD_STATUSES, HOUR, MINUTE, toInstant } from '@lanetend/rules';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { outcomesOf } from '../../mobile/src/utils/batches.js';
import { dialAddress } from '../../mobile/src/utils/dialAddress.js';
import { acceptanceWait, deadlineState } from '../../mobile/src/utils/orderState.js';
import { HAND_LINGERS, LONGEST_PRESS, watchHand } from '../../mobile/src/utils/watchHand.js';
import { loadsOf, rankCandidates, workloadOf } from '../../mobile/src/utils/workload.js';
import * as any from './arbitraries.js';

const { holds, NOW } = any;

test('the staff picker offers the property’s field staff: the matching trade, then the lightest load', () =>
  holds(any.orders, any.staff, (orders, staff) => {
    const order = { propertyId: 'east', type: 'cleaning', assigneeId: 'dan' };
    const ranked = rankCandidates({ staff, orders: [order], loads: loadsOf(orders, NOW) });
    expect(new Set(ranked.map(({ person }) => person))).toEqual(
      new Set(staff.filter((person) => canHoldOrders(person, 'east'))),
    );

    const ranks = ranked.map(({ person, load }) =>
      [person.id === 'dan', !person.trades.includes('cleaning'), 100 + load.open].join(),
    );
    expect(ranks).toEqual(ranks.toSorted());
  }));

test('a workload counts the orders that each person holds there, and those of them that are late', () =>
  holds(any.orders, any.staff, any.propertyId, (orders, staff, propertyId) => {
    for (const { person, load } of workloadOf({ orders, staff, propertyId, now: NOW }).people) {
      const held = orders
        .filter((order) => !propertyId || order.propertyId === propertyId)
        .filter(
          ({ assigneeId, status }) => assigneeId === person.id && HELD_STATUSES.includes(status),
        );
      const late = held.filter(({ dueAt }) => dueAt < toInstant(NOW));
      expect(load).toMatchObject({ open: held.length, overdue: late.length });
    }
  }));

test.each([
  ['urgent', 5 * MINUTE - 1, false],
  ['urgent', 5 * MINUTE, true],
  ['normal', 30 * MINUTE - 1, false],
  ['low', 30 * MINUTE, true],
])('a %s order that has gone unaccepted for %i ms warns: %s', (priority, waited, tooLong) => {
  const order = {
    status: 'assigned',
    syncState: 'synced',
    priority,
    dispatchedAt: toInstant(NOW - waited),
  };
  expect(acceptanceWait(order, NOW)).toEqual({ waited, tooLong });
});

test('nobody is blamed for not accepting a dispatch that is still on this phone', () => {
  const events = [{ action: 'dispatch', syncState: 'local' }];
  expect(acceptanceWait({ status: 'assigned', syncState: 'local', events }, NOW)).toBeNull();
});

test.each([
  ['pending', 'urgent', HOUR, 'ahead'],
  ['pending', 'normal', HOUR, 'soon'],
  ['assigned', 'urgent', 0, 'soon'],
  ['in_progress', 'low', -1, 'overdue'],
  ['completed', 'urgent', -HOUR, null],
])('a %s %s order with %i ms left is %s', (status, priority, left, state) => {
  expect(deadlineState({ status, priority, dueAt: toInstant(NOW + left) }, NOW)).toBe(state);
});

test.each([
  ['138 0013 8000', 'tel:13800138000'],
  ['＋８６ １３８－００１３－８０００', 'tel:+8613800138000'],
  ['+86 13800138000', 'tel:+8613800138000'],
  ['(021) 6123 4567', 'tel:02161234567'],
  ['13800138000 13900139000', 'tel:13800138000'],
  ['王先生 13800138000/13900139000', 'tel:13800138000'],
  ['不详', null],
  [null, null],
])('%s dials %s', (typed, address) => {
  expect(dialAddress(typed)).toBe(address);
});

test('each order of a batch has its own outcome', () => {
  const [won, lost, waiting, barred, discarded] = [
    'won',
    'lost',
    'waiting',
    'barred',
    'discarded',
  ].map((id) => ({ id, events: [] }));
  const theirs = { action: 'dispatch', actorId: 'bo' };
  const batch = {
    action: 'dispatch',
    orders: [won, lost, waiting, barred, discarded],
    refused: [{ order: barred, refusal: 'wrong_status' }],
  };
  const work = {
    user: { id: 'ann' },
    orders: [
      { ...won, events: [{ action: 'dispatch', actorId: 'ann' }] },
      { ...discarded, events: [theirs] },
    ],
    drafts: [
      { id: 'lost', syncState: 'conflict', items: [{ unseenEvents: [theirs] }] },
      { id: 'waiting', syncState: 'local', items: [{}] },
    ],
  };
  expect(outcomesOf(batch, work)).toEqual([
    { order: won, result: 'done' },
    { order: lost, result: 'failed', unseenEvent: theirs },
    { order: waiting, result: 'waiting' },
    { order: barred, result: 'failed', refusal: 'wrong_status' },
  ]);
});

describe('a hand on a list', () => {
  afterEach(() => vi.useRealTimers());

  test.each([
    ['lifts', ['onTouchStart', 'onTouchEnd'], HAND_LINGERS],
    ['scrolls', ['onTouchStart', 'onTouchCancel', 'onScroll'], HAND_LINGERS],
    ['is never seen to lift', ['onTouchStart'], LONGEST_PRESS],
  ])('that %s holds the list for a while, and then lets go', (_, events, time) => {
    vi.useFakeTimers();
    const onLeave = vi.fn();
    const hand = watchHand(onLeave);
    for (const event of events) hand.handlers[event]();

    vi.advanceTimersByTime(time - 1);
    expect(hand.isNear()).toBe(true);
    vi.advanceTimersByTime(1);
    expect(hand.isNear()).toBe(false);
    expect(onLeave).toHaveBeenCalledOnce();
  });
});
