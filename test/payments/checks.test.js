import { DAY, HOUR, PERIODS, SECOND } from '@lanetend/rules';
import { expect, test, vi } from 'vitest';

import { onlyFor, PAID_ONCE, tillForThisFile, UNTOUCHED } from './till.js';

const { server, bank, showCode, poll, booksOf, callsAbout } = await tillForThisFile();

async function after(milliseconds) {
  server.clock.advance(milliseconds);
  await server.runJobs('payments');
}

/** Has the bank answer queries about one code with these fields. */
function report(code, fields) {
  const { out_trade_no } = bank.tradeOf(code).request;
  const reply = (request, answer) =>
    request.out_trade_no === out_trade_no ? bank.signed({ out_trade_no, ...fields }) : answer();
  bank.interfere(onlyFor('query', reply));
}

const refusal = () => bank.signed({ result_code: '1', err_code: 'SYSTEMERROR' });

test('a lost notification is made up for by the phone’s poll', async () => {
  const { order, payment, code } = await showCode();
  await bank.pay(code, { notify: false });
  const bankRef = bank.tradeOf(code).transactionId;
  await expect
    .poll(() => poll(payment), { timeout: 30_000 })
    .toMatchObject({ status: 'paid', bankRef });
  expect(await booksOf(order)).toMatchObject(PAID_ONCE);
});

test('a lost notification is made up for in the background', async () => {
  const { order, code } = await showCode();
  await after(5 * SECOND);
  await bank.pay(code, { notify: false });
  await after(5 * SECOND);
  expect(await booksOf(order)).toMatchObject(PAID_ONCE);
});

test('however many phones poll, the bank is asked once in two seconds', async ({
  onTestFinished,
}) => {
  const { payment, code } = await showCode();
  let now = server.clock.now();
  const frozen = vi.spyOn(server.clock, 'now').mockImplementation(() => now);
  onTestFinished(() => frozen.mockRestore());

  for (const [wait, queries] of [
    [0, 1],
    [1999, 1],
    [1, 2],
  ]) {
    now += wait;
    await Promise.all(Array.from({ length: 10 }, () => poll(payment)));
    expect(callsAbout(code).slice(1)).toEqual(Array(queries).fill('query'));
  }
});

test('at its deadline a code is queried and closed, and asked about only once more', async () => {
  const { payment, code } = await showCode();
  await after(PERIODS.paymentCode);
  expect(callsAbout(code)).toEqual(['native', 'query', 'close']);

  await after(HOUR);
  await after(HOUR);
  expect(callsAbout(code)).toEqual(['native', 'query', 'close', 'query']);
  expect(await poll(payment)).toMatchObject({ status: 'expired' });
});

test('money that crosses with the closing is found without a notification', async () => {
  const { order, code } = await showCode();
  await after(PERIODS.paymentCode);
  await bank.pay(code, { notify: false });
  await after(10 * SECOND);
  expect(await booksOf(order)).toMatchObject(PAID_ONCE);
});

test('a code expires on time while the bank is down, and its money is found days later', async () => {
  const { order, payment, code } = await showCode();
  await bank.pay(code, { notify: false });
  bank.interfere(() => null);
  await after(PERIODS.paymentCode);
  expect(await poll(payment)).toMatchObject({ status: 'expired' });

  for (let hour = 0; hour < 72; hour += 1) await after(HOUR);
  bank.interfere(refusal);
  await after(HOUR);
  bank.interfere();
  await after(HOUR);
  expect(await booksOf(order)).toMatchObject(PAID_ONCE);
});

test('a close that the bank refuses is tried again', async () => {
  const { code } = await showCode();
  bank.interfere(onlyFor('close', refusal));
  await after(PERIODS.paymentCode);
  expect(bank.tradeOf(code).state).toBe('NOTPAY');

  bank.interfere();
  await after(10 * SECOND);
  expect(bank.tradeOf(code).state).toBe('CLOSED');
});

test('a trade that the bank denies knowing for two days is let go', async () => {
  const { code } = await showCode();
  bank.trades.delete(bank.tradeOf(code).request.out_trade_no);
  for (let hour = 0; hour < 51; hour += 1) await after(HOUR);

  const calls = callsAbout(code);
  await after(DAY);
  expect(callsAbout(code)).toEqual(calls);
});

test.each([
  [{ trade_state: 'USERPAYING' }, 'pending'],
  [{ trade_state: 'CLOSED' }, 'expired'],
  [{ trade_state: 'PAYERROR' }, 'failed'],
  [{ trade_state: 'REVOKED' }, 'failed'],
  [{ trade_state: 'REVOK' }, 'failed'],
  [{ trade_state: 'REVERSE' }, 'failed'],
  [{ trade_state: 'constructor' }, 'pending'],
  [{ total_fee: '5000' }, 'pending'],
  [{ trade_state: 'SUCCESS' }, 'pending'],
  [{ trade_state: 'SUCCESS', total_fee: '1' }, 'pending'],
  [{ trade_state: 'SUCCESS', total_fee: '5000', out_trade_no: 'OTHER1' }, 'pending'],
  [{ trade_state: 'SUCCESS', total_fee: '5000', out_trade_no: undefined }, 'pending'],
  [{ trade_state: 'SUCCESS', total_fee: '5000', mch_id: 'OTHER' }, 'pending'],
  [{ trade_state: 'SUCCESS', total_fee: '5000', result_code: '1' }, 'pending'],
  [{ trade_state: 'SUCCESS', total_fee: '5000', sign: '' }, 'pending'],
  [{ trade_state: 'CLOSED', sign: '' }, 'pending'],
])('the answer %j leaves the payment %s and the order unpaid', async (fields, status) => {
  const { order, payment, code } = await showCode();
  report(code, fields);
  await after(5 * SECOND);
  expect(callsAbout(code)).toContain('query');
  expect(await poll(payment)).toEqual({ ...payment, status });
  expect(await booksOf(order)).toEqual(UNTOUCHED);
});

test.each([
  [{ total_fee: '5000' }, 'paid'],
  [{}, 'pending'],
])('a refund with %j leaves the payment %s, for review, once', async (fields, status) => {
  const { order, payment, code } = await showCode();
  report(code, { trade_state: 'REFUND', ...fields });
  await after(5 * SECOND);
  server.clock.advance(5 * SECOND);

  expect(await poll(payment)).toMatchObject({ status, needsReview: true });
  const payments = [{ needsReview: true, isReversed: true }];
  expect(await booksOf(order)).toMatchObject({ status: 'unpaid', payments });
});

test('a payment that the bank reverses later stays paid, and needs review', async () => {
  const { order, payment, code } = await showCode();
  await bank.pay(code);
  report(code, { trade_state: 'REVERSE' });
  await after(HOUR);

  expect(await poll(payment)).toMatchObject({ status: 'paid', needsReview: true });
  const payments = [{ needsReview: false }, { needsReview: true, isReversed: true }];
  expect(await booksOf(order)).toMatchObject({ status: 'paid', payments });
});

test('a poll answers while the bank is still silent', async () => {
  const { payment, code } = await showCode();
  bank.interfere(() => new Promise(() => {}));
  server.clock.advance(PERIODS.paymentCode);
  expect(await poll(payment)).toMatchObject({ status: 'expired' });
  expect(callsAbout(code)).toEqual(['native', 'query']);
});
