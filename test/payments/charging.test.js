import { randomUUID } from 'node:crypto';

import { PERIODS } from '@lanetend/rules';
import { expect, test } from 'vitest';

import { act, chargeOrder, orderIn, outcomeOf, unpaidOrder } from '../support/index.js';
import { onlyFor, PAID_ONCE, tillForThisFile, UNTOUCHED } from './till.js';

const { server, office, bank, steward, showCode, poll, booksOf, callsAbout } =
  await tillForThisFile();
const manager = await office.addPerson('manager');

const liveCodes = async ({ id }) => (await steward.get('/payments', { orderId: id })).items;
const closing = (code) => expect.poll(() => bank.tradeOf(code).state, { timeout: 30_000 });
const tradesOf = ({ number }) =>
  [...bank.trades.values()].filter(({ request }) => request.body.endsWith(` ${number}`));

async function reviewMessagesOn({ id }) {
  const { items } = await manager.get('/messages');
  return items.filter(({ kind, orderId }) => kind === 'payment' && orderId === id);
}

test('a code is for the order’s amount, whatever the phone says, and lasts five minutes', async () => {
  const order = await unpaidOrder(office, { amountCents: 12_850 });
  const id = randomUUID();
  const payment = await steward.post('/payments', { id, orderId: order.id, amountCents: 1 });

  const [trade] = tradesOf(order);
  expect(payment).toEqual({
    id,
    orderId: order.id,
    amountCents: 12_850,
    qrContent: trade.code,
    status: 'pending',
    needsReview: false,
    bankRef: null,
    createdAt: expect.any(String),
    expiresAt: new Date(Date.parse(payment.createdAt) + PERIODS.paymentCode).toISOString(),
  });
  expect(trade.request.total_fee).toBe('12850');
  expect(await liveCodes(order)).toEqual([payment]);
  expect(await booksOf(order)).toEqual(UNTOUCHED);
});

test('a paid order leaves the unpaid list, reaches the phones, and can be closed', async () => {
  const { order, payment, code } = await showCode();
  const feed = { propertyId: order.propertyId, limit: 200 };
  const { cursor } = await steward.get('/orders/changes', feed);
  expect(await server.confirmPayment(payment.id)).toBe('success');

  const bankRef = bank.tradeOf(code).transactionId;
  expect(await poll(payment)).toEqual({ ...payment, status: 'paid', bankRef });
  const unpaid = await steward.get('/orders', { paymentStatus: 'unpaid' });
  expect(unpaid.items.map(({ id }) => id)).not.toContain(order.id);

  const { items } = await steward.get('/orders/changes', { ...feed, cursor });
  expect(items[0].events.at(-1)).toMatchObject({
    actorId: null,
    payment: { id: payment.id, bankRef },
  });
  expect(await reviewMessagesOn(order)).toEqual([]);
  expect(await outcomeOf(act(steward, items[0], 'close'))).toBe('ok');
  expect(await outcomeOf(chargeOrder(steward, order))).toBe('wrong_status');
  expect(await chargeOrder(steward, order, payment.id)).toMatchObject({ status: 'paid' });
});

test('only a steward charges, and a manager may also look', async () => {
  const { order, payment } = await showCode();
  const others = await office.addPerson(['dispatcher', 'field', 'quality', 'admin']);
  for (const person of [manager, others]) {
    expect(await outcomeOf(chargeOrder(person, order))).toBe('forbidden');
  }
  expect(await outcomeOf(others.get(`/payments/${payment.id}`))).toBe('forbidden');
  expect(await outcomeOf(others.get('/payments', { orderId: order.id }))).toBe('forbidden');
  expect(await manager.get(`/payments/${payment.id}`)).toEqual(payment);
});

test.each([
  ['in_progress', { amountCents: 5000 }],
  ['cancelled', { amountCents: 5000 }],
  ['completed', {}],
])('an order that is %s with %j cannot be charged', async (status, fields) => {
  const order = await orderIn(office, status, fields);
  expect(await outcomeOf(chargeOrder(steward, order))).toBe('wrong_status');
  expect(tradesOf(order)).toEqual([]);
});

test('one id sent ten times at once makes one trade, and serves no other order', async () => {
  const [order, id] = [await unpaidOrder(office), randomUUID()];
  const replies = await Promise.all(
    Array.from({ length: 10 }, () => chargeOrder(steward, order, id)),
  );

  expect(replies).toEqual(Array(10).fill(replies[0]));
  expect(tradesOf(order)).toMatchObject([{ code: replies[0].qrContent }]);
  expect(await outcomeOf(chargeOrder(steward, await unpaidOrder(office), id))).toBe('id_reused');
});

test('five ids at once leave one code that can be paid', async () => {
  const order = await unpaidOrder(office);
  await Promise.all(Array.from({ length: 5 }, () => chargeOrder(steward, order)));

  const [live, ...more] = await liveCodes(order);
  expect(more).toEqual([]);
  for (const { code } of tradesOf(order)) {
    await closing(code).toBe(code === live.qrContent ? 'NOTPAY' : 'CLOSED');
  }
});

test('a new code is made only after the old one is queried and closed', async () => {
  const { order, payment, code } = await showCode();
  const next = await chargeOrder(steward, order);

  expect(callsAbout(code)).toEqual(['native', 'query', 'close']);
  expect(bank.requests.at(-1)).toBe(bank.tradeOf(next.qrContent).request);
  expect(await poll(payment)).toMatchObject({ status: 'expired' });
  expect(await liveCodes(order)).toEqual([next]);
});

test('no new code is made when the old one turns out to be paid', async () => {
  const { order, code } = await showCode();
  await bank.pay(code, { notify: false });

  expect(await outcomeOf(chargeOrder(steward, order))).toBe('wrong_status');
  expect(await booksOf(order)).toMatchObject(PAID_ONCE);
  expect(tradesOf(order)).toHaveLength(1);
});

test('when the old and the new code are both paid, the second payment needs review', async () => {
  const { order, payment: old } = await showCode();
  const next = await chargeOrder(steward, order);
  await server.confirmPayment(old.id);
  await closing(next.qrContent).toBe('CLOSED');
  await server.confirmPayment(next.id);

  expect(await booksOf(order)).toMatchObject({
    status: 'paid',
    payments: [
      { id: old.id, needsReview: false },
      { id: next.id, needsReview: true },
    ],
  });
  expect(await poll(next)).toMatchObject({ status: 'paid', needsReview: true });
  expect(await reviewMessagesOn(order)).toHaveLength(1);
});

test.each([
  ['reprice', { changes: { amountCents: 8000 } }, 'unpaid'],
  ['reprice', { changes: { isPaid: false } }, 'none'],
  ['record_payment', {}, 'paid'],
])('%s %j closes the live code, and money for it needs review', async (action, fields, status) => {
  const { order, payment, code } = await showCode();
  await act(manager, order, action, { note: 'Agreed with the resident', ...fields });
  await closing(code).toBe('CLOSED');
  expect(await poll(payment)).toMatchObject({ status: 'expired' });

  await bank.pay(code);
  const payments = [{ amountCents: 5000, needsReview: true }];
  expect(await booksOf(order)).toMatchObject({ status, payments });
  expect(await reviewMessagesOn(order)).toHaveLength(1);
});

test('a code whose amount changes while the bank makes it is never live', async () => {
  const order = await unpaidOrder(office);
  const change = { note: 'More parts', changes: { amountCents: 8000 } };
  bank.interfere(
    onlyFor('native', (_, answer) => act(manager, order, 'reprice', change).then(answer)),
  );
  const stale = await chargeOrder(steward, order);
  bank.interfere();

  expect(stale).toMatchObject({ status: 'expired', amountCents: 5000 });
  await closing(stale.qrContent).toBe('CLOSED');
  expect(await chargeOrder(steward, order)).toMatchObject({ status: 'pending', amountCents: 8000 });
});

test('a comment leaves the code live', async () => {
  const { order, payment } = await showCode();
  await act(manager, order, 'comment', { note: 'The resident is home' });
  expect(await liveCodes(order)).toEqual([payment]);
});
