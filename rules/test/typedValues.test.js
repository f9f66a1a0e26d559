import {
  FIELD_PROBLEMS,
  fieldMessages,
  formatYuan,
  orderInput,
  parseAmount,
  plainAmount,
  REFUSALS,
} from '@lanetend/rules';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { orderValues } from './orderFixtures.js';

const problemsOf = (values) =>
  fieldMessages(orderInput.safeParse(orderValues(values)).error?.issues ?? [], 'en');

describe('an amount', () => {
  test.each([
    ...['50', '50.0', ' 50.00 ', '¥50', '￥50', '50元', '５０．００', '¥ 50 元'].map((t) => [
      t,
      5000,
    ]),
    ['50。5', 5050],
    ['1,234.50', 123450],
    ['1，234.50', 123450],
    ['0.29', 29],
    ['.5', 50],
    ['19.99', 1999],
  ])('typed as %j is %i cents', (typed, cents) => {
    expect(parseAmount(typed)).toEqual({ cents });
  });

  test.each([
    ['1.005', 'amount_decimals'],
    ['12,5', 'amount_comma'],
    ['1e3', 'amount_format'],
    ['.', 'amount_format'],
    ['-5', 'amount_too_small'],
    [' ', 'required'],
  ])('typed as %j is refused as %s', (typed, problem) => {
    expect(parseAmount(typed)).toEqual({ problem });
  });

  test.each([
    ['0', 'The amount must be at least ¥0.01.'],
    ['100000', 'The amount cannot be over ¥99,999.99.'],
    ['0.01', undefined],
    ['99,999.99', undefined],
  ])('of %s on an order gives the problem %j', (typed, message) => {
    const amountCents = parseAmount(typed).cents;
    expect(problemsOf({ isPaid: true, amountCents }).amountCents).toBe(message);
  });

  test('reads back exactly from both of its written forms', () => {
    const roundTrip = fc.property(fc.integer({ min: 1, max: 1e13 }), (cents) => {
      expect(parseAmount(formatYuan(cents))).toEqual({ cents });
      expect(parseAmount(plainAmount(cents))).toEqual({ cents });
    });
    fc.assert(roundTrip, { seed: 1, numRuns: 500 });
  });
});

describe('an order’s text', () => {
  test('is counted in code points', () => {
    expect(problemsOf({ description: '𠮷'.repeat(500) })).toEqual({});
    expect(problemsOf({ description: '水'.repeat(501) })).toEqual({
      description: 'Use at most 500 characters.',
    });
  });

  test.each(['a\0b', 'half \ud83d'])('is refused when it cannot be stored: %j', (location) => {
    expect(problemsOf({ location })).toEqual({ location: FIELD_PROBLEMS.bad_character.en });
  });

  test('shows every missing field at once', () => {
    const problems = problemsOf({ type: 'customer', location: ' ', isPaid: true });
    expect(Object.keys(problems).sort()).toEqual([
      'amountCents',
      'customerName',
      'customerUnit',
      'location',
    ]);
  });
});

test('every message exists in both languages, with the same blanks to fill', () => {
  const blanks = (text) => (text.match(/\{\w+\}/g) ?? []).sort();
  for (const { zh, en } of [...Object.values(REFUSALS), ...Object.values(FIELD_PROBLEMS)]) {
    expect(zh).toMatch(/\p{Script=Han}/u);
    expect(blanks(zh)).toEqual(blanks(en));
  }
});
