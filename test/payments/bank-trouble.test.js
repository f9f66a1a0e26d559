import { randomUUID } from 'node:crypto';

import { LIMITS } from '@lanetend/rules';
import { expect, test } from 'vitest';

import { toXml } from '../../dev/bank/wire.js';
import { chargeOrder, outcomeOf, unpaidOrder } from '../support/index.js';
import { onlyFor, tillForThisFile, UNTOUCHED } from './till.js';

const { server, office, bank, steward, log, showCode, poll, booksOf, callsAbout } =
  await tillForThisFile();

const lastTrade = () => [...bank.trades.values()].at(-1);
const refusal = () => bank.signed({ result_code: '1', err_code: 'NOAUTH' });
const losingTheReply = (_request, answer) => answer() && null;

test.each(
  Object.entries({
    'drops the connection': () => null,
    'never answers': () => new Promise(() => {}),
    'answers with a web page': () => '<html><body>Maintenance</body></html>',
    'answers without end': (_, answer) => answer() + ' '.repeat(LIMITS.bankMessageBytes),
    'rejects the call': () => toXml({ status: '400', message: 'Bad signature' }),
    'refuses the trade': refusal,
    'gives no code': () => bank.signed({}),
    'gives an unsigned code': () => bank.signed({ code_url: 'made-up', sign: undefined }),
    'has its code swapped on the way': (_, answer) => answer().replace('/codes/', '/other/'),
  }),
)(
  'a bank that %s gives a clear message, and the same id then gets a code',
  async (_kind, reply) => {
    const order = await unpaidOrder(office);
    const body = { id: randomUUID(), orderId: order.id };
    bank.interfere(reply);
    expect(await steward.call('POST', '/payments', { body })).toMatchObject({
      status: 503,
      body: { code: 'bank_unavailable', message: expect.stringContaining('The bank') },
    });
    expect(await booksOf(order)).toEqual(UNTOUCHED);
    expect(await steward.get('/payments', { orderId: order.id })).toMatchObject({ items: [] });

    const firstNumber = bank.requests.at(-1).out_trade_no;
    bank.interfere();
    const payment = await steward.post('/payments', body);
    expect(await poll(body)).toEqual({
      ...payment,
      status: 'pending',
      qrContent: lastTrade().code,
    });
    expect(lastTrade().request.out_trade_no).not.toBe(firstNumber);
  },
);

test.each([
  ['before the next code', (order) => chargeOrder(steward, order)],
  ['in the background', () => server.runJobs('payments')],
])('a trade whose reply was lost is queried and closed %s', async (_when, next) => {
  const order = await unpaidOrder(office);
  bank.interfere(losingTheReply);
  expect(await outcomeOf(chargeOrder(steward, order))).toBe('bank_unavailable');
  const { code } = lastTrade();

  bank.interfere();
  await next(order);
  expect(callsAbout(code)).toEqual(['native', 'query', 'close']);
});

test('a bank that will not close the old code yet still gives a new one', async () => {
  const { order } = await showCode();
  bank.interfere(onlyFor('close', refusal));
  expect(await chargeOrder(steward, order)).toMatchObject({ status: 'pending' });
});

test('the log says why the bank refused, and never holds the key', async () => {
  const key = bank.env.LANETEND_BANK_KEY;
  bank.interfere(() => toXml({ status: '400', message: `Bad signature of a=1&key=${key}` }));
  await outcomeOf(chargeOrder(steward, await unpaidOrder(office)));

  expect(log.join('')).toContain('Bad signature of a=1');
  expect(log.join('')).not.toContain(key);
});
