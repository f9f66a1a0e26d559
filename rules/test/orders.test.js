import { randomUUID } from 'node:crypto';

import {
  changesAsActions,
  DAY,
  HOUR,
  isAside,
  isOverdue,
  MINUTE,
  offeredActions,
  orderInput,
  parseInput,
  recipientsOf,
  Refusal,
  toInstant,
  USER_ACTIONS,
} from '@lanetend/rules';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { accepted, assigned, completed, NOW, people, raise, take } from './orderFixtures.js';

const { colleague, creator, dispatcher, manager, steward, worker } = people;
const PAID = { isPaid: true, amountCents: 5000 };

describe('a deadline', () => {
  const hoursLeft = (order, now) => (Date.parse(order.dueAt) - now) / HOUR;

  test.each([
    ['urgent', 2],
    ['normal', 24],
    ['low', 72],
  ])('of a %s order is %i hours after it is received', (priority, hours) => {
    expect(hoursLeft(raise({ priority, createdAt: toInstant(NOW - DAY) }), NOW)).toBe(hours);
  });

  test.each([
    ['urgent', 1, 2],
    ['urgent', 23, 1],
    ['low', 23, 72],
  ])('of a normal order made %s after %i hours is %i hours away', (priority, after, left) => {
    const now = NOW + after * HOUR;
    const order = take(raise(), dispatcher, { action: 'edit', changes: { priority } }, now);
    expect(hoursLeft(order, now)).toBe(left);
  });

  test('no longer counts once the work is completed', () => {
    expect(isOverdue(accepted(), NOW + 2 * DAY)).toBe(true);
    expect(isOverdue(completed(), NOW + 2 * DAY)).toBe(false);
  });
});

describe('field failure 11: a phone’s time', () => {
  test.each([
    [-89 * DAY, -89 * DAY],
    [-91 * DAY, 0],
    [365 * DAY, 0],
  ])('%i ms from now makes a new order %i ms from now', (claimed, kept) => {
    expect(raise({ createdAt: toInstant(NOW + claimed) }).createdAt).toBe(toInstant(NOW + kept));
  });

  test.each([
    ['1980-01-01T00:00:00Z', NOW],
    [toInstant(NOW + 10 * MINUTE), NOW + 10 * MINUTE],
    ['2028-01-01T00:00:00Z', NOW + HOUR],
  ])('of %s is pulled between the previous action and now', (at, kept) => {
    const order = take(assigned(), worker, { action: 'accept', at }, NOW + HOUR);
    expect(order.acceptedAt).toBe(toInstant(kept));
  });
});

describe('a completed charge', () => {
  const reprice = (actor, changes, note = '实际用料') =>
    take(completed(PAID), actor, { action: 'reprice', changes, note });

  test('keeps Close on show but blocked until it is paid', () => {
    const closing = (order) => offeredActions(order, steward).find((a) => a.action === 'close');
    const paid = take(completed(PAID), manager, { action: 'record_payment', note: '现金' });
    expect(closing(completed(PAID)).blockedBy).toBe('unpaid');
    expect(closing(paid).blockedBy).toBeNull();
  });

  test('is raised by a steward, and lowered or removed only by a manager', () => {
    expect(reprice(steward, { amountCents: 6000 }).amountCents).toBe(6000);
    expect(() => reprice(steward, { amountCents: 4000 })).toThrow('forbidden');
    expect(() => reprice(steward, { isPaid: false })).toThrow('forbidden');
    expect(reprice(manager, { isPaid: false })).toMatchObject({
      amountCents: null,
      paymentStatus: 'none',
    });
  });

  test('changes only with a note', () => {
    expect(() => reprice(manager, { amountCents: 6000 }, null)).toThrow('invalid');
  });
});

describe('who is told', () => {
  const everyone = Object.values(people);

  function told(before, actor, values, staff = everyone) {
    const order = take(before, actor, values);
    const ids = recipientsOf(values.action, { order, before, actorId: actor.id, staff });
    return staff.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
  }

  test('of a reassignment: both assignees', () => {
    const values = { action: 'dispatch', assigneeId: colleague.id };
    expect(told(assigned(), dispatcher, values)).toEqual(['worker', 'colleague']);
  });

  test('of a hand-back: the creator and the dispatchers, or the managers if there are none', () => {
    const values = { action: 'hand_back', note: '不是本工种' };
    const withoutDispatcher = everyone.filter((user) => user !== dispatcher);
    expect(told(assigned(), worker, values)).toEqual(['creator', 'dispatcher']);
    expect(told(assigned(), worker, values, withoutDispatcher)).toEqual(['creator', 'manager']);
  });

  test('of a comment: never its author, and the dispatchers only if no assignee hears it', () => {
    const values = { action: 'comment', note: '请尽快' };
    expect(told(assigned(), creator, values)).toEqual(['worker']);
    expect(told(assigned(), worker, values)).toEqual(['creator', 'dispatcher']);
    expect(told(raise(), creator, values)).toEqual(['dispatcher']);
  });
});

test('the actions made from a corrected form lead to exactly that form’s order', () => {
  const [kept, added] = [randomUUID(), randomUUID()];
  const order = raise({ photoIds: [kept] });
  const wanted = { location: '4号楼', ...PAID };
  const input = parseInput(orderInput, {
    ...order,
    ...wanted,
    dueAt: null,
    photoIds: [kept, added],
  });

  const after = changesAsActions(order, input).reduce((now, a) => take(now, creator, a), order);

  expect(after).toMatchObject({ ...wanted, dueAt: order.dueAt });
  expect(after.events.flatMap((event) => event.photoIds)).toEqual([kept, added]);
  expect(changesAsActions(after, input)).toEqual([]);
});

test('no run of actions leaves an order at odds with itself', () => {
  const step = fc.record({
    action: fc.constantFrom(...USER_ACTIONS.filter((action) => action !== 'cancel')),
    assigneeId: fc.constantFrom(worker.id, colleague.id),
    charge: fc.constantFrom(PAID, { isPaid: false }),
  });

  function attempt(order, { action, assigneeId, charge }) {
    const changes = action === 'reprice' ? charge : { priority: 'urgent' };
    const values = { action, assigneeId, changes, note: '备注', photoIds: [randomUUID()] };
    for (const actor of Object.values(people)) {
      try {
        return take(order, actor, values);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
    return order;
  }

  const staysSound = fc.property(fc.array(step, { minLength: 40, maxLength: 60 }), (steps) => {
    steps.reduce((before, next) => {
      const order = attempt(before, next);
      if (order === before) return order;
      expect(order.updatedAt > before.updatedAt).toBe(!isAside(next.action));
      expect(order.assigneeId === null).toBe(order.status === 'pending');
      expect(order.paymentStatus !== 'none').toBe(order.isPaid && order.completedAt !== null);
      expect(order.holdReason === null || order.status === 'in_progress').toBe(true);
      expect([order.status, order.paymentStatus]).not.toEqual(['closed', 'unpaid']);
      return order;
    }, raise());
  });
  fc.assert(staysSound, { seed: 1, numRuns: 100 });
});
