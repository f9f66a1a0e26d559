import { LIMITS, PERIODS } from '@lanetend/rules';
import { expect, test } from 'vitest';

import { OrderEventRecorded } from '#backend/modules/orders/services/orders.listeners.js';

import { PAID_ONCE, tillForThisFile, UNTOUCHED } from './till.js';

const { server, bank, showCode, poll, booksOf, notify } = await tillForThisFile();

const SIGNATURE = /<sign>.*?<\/sign>/;
const signedWith = (fields) => (code) => bank.notificationOf(code, fields);
const altered = (part, by) => (code) => bank.notificationOf(code).replace(part, by);

test.each(
  Object.entries({
    unsigned: altered(SIGNATURE, ''),
    'wrongly signed': altered(SIGNATURE, `<sign>${'A'.repeat(32)}</sign>`),
    'changed after signing': altered('CNY', 'USD'),
    'for a smaller amount': signedWith({ total_fee: '4999', cash_fee: '5000' }),
    'for an amount in yuan': signedWith({ total_fee: '50.00' }),
    'for no amount': signedWith({ total_fee: undefined }),
    'for another merchant': signedWith({ mch_id: '7551000001' }),
    'for an unknown trade': signedWith({ out_trade_no: 'UNKNOWN1' }),
    'for no trade': signedWith({ out_trade_no: undefined }),
    'of a failed call': signedWith({ status: '400' }),
    'of a failed operation': signedWith({ result_code: '1' }),
    'without a result': signedWith({ pay_result: undefined }),
    'given a second amount': altered('</xml>', '<total_fee>1</total_fee></xml>'),
    'given a DOCTYPE': altered(/^/, '<!DOCTYPE xml>'),
    'cut short': altered('</xml>', ''),
    'too large': altered(/$/, ' '.repeat(LIMITS.jsonBytes)),
    empty: () => '',
  }),
)('a notification that is %s changes nothing and gets fail', async (_kind, write) => {
  const { order, payment, code } = await showCode();
  expect(await notify(write(code))).toBe('200 fail');
  expect(await notify(write(code), 'application/json')).toBe('200 fail');
  expect(await booksOf(order)).toEqual(UNTOUCHED);
  expect(await poll(payment)).toEqual(payment);
});

test.each([
  'application/json',
  'application/x-www-form-urlencoded',
  'text/plain; charset=ISO-8859-1',
  '',
])('a notification labelled %j is read', async (type) => {
  const { order, code } = await showCode();
  const extras = { attach: ' 物业 A&B ', cash_fee: '4500', coupon_fee: '500', openid: '' };
  expect(await notify(bank.notificationOf(code, extras), type)).toBe('200 success');
  expect(await booksOf(order)).toMatchObject(PAID_ONCE);
});

test('a signature in lower case is accepted', async () => {
  const { code } = await showCode();
  const xml = altered(/(?<=<sign><!\[CDATA\[)\w+/, (sign) => sign.toLowerCase())(code);
  expect(await notify(xml)).toBe('200 success');
});

test('ten copies of a notification at once, and a poll, record one payment', async () => {
  const { order, payment, code } = await showCode();
  const copies = Array.from({ length: 10 }, () => bank.pay(code));
  await poll(payment);

  expect(await Promise.all(copies)).toEqual(Array(10).fill('success'));
  expect(await booksOf(order)).toMatchObject(PAID_ONCE);
});

test('a payment after expiry is recorded', async () => {
  const { order, payment } = await showCode();
  server.clock.advance(PERIODS.paymentCode);
  expect(await poll(payment)).toMatchObject({ status: 'expired' });

  expect(await server.confirmPayment(payment.id)).toBe('success');
  expect(await poll(payment)).toMatchObject({ status: 'paid', needsReview: false });
  expect(await booksOf(order)).toMatchObject(PAID_ONCE);
});

test('a failed payment can still be paid, and a paid one can no longer fail', async () => {
  const { order, payment } = await showCode();
  expect(await server.failPayment(payment.id)).toBe('success');
  expect(await poll(payment)).toMatchObject({ status: 'failed' });
  expect(await booksOf(order)).toEqual(UNTOUCHED);

  await server.confirmPayment(payment.id);
  await server.failPayment(payment.id);
  expect(await poll(payment)).toMatchObject({ status: 'paid' });
  expect(await booksOf(order)).toMatchObject(PAID_ONCE);
});

test('a notification that could not be stored gets fail, and its next delivery counts', async () => {
  const { order, code } = await showCode();
  const faults = [new Error('The disk is gone')];
  server.app.get(OrderEventRecorded).listen(() => faults.length && Promise.reject(faults.pop()));

  expect(await bank.pay(code)).toBe('fail');
  expect(await booksOf(order)).toEqual(UNTOUCHED);
  expect(await bank.pay(code)).toBe('success');
  expect(await booksOf(order)).toMatchObject(PAID_ONCE);
});
