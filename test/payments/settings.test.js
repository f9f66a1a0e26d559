import { expect, test } from 'vitest';

import { chargeOrder, outcomeOf, signInAs, unpaidOrder } from '../support/index.js';
import { tillForThisFile, UNTOUCHED } from './till.js';

const abroad = await tillForThisFile({
  env: { LANETEND_PUBLIC_URL: 'https://office.example/', LANETEND_TIME_ZONE: 'America/Chicago' },
});
const bankless = await tillForThisFile({ hasBank: false });

test('the bank gets the public address, and times in UTC+8 whatever the site’s zone', async () => {
  const order = await unpaidOrder(abroad.office);
  abroad.server.clock.moveTo('2099-12-31T15:58:00Z');
  await chargeOrder(await signInAs(abroad.steward), order);

  const [request] = abroad.bank.requests;
  const seconds = request.time_start.slice(-2);
  expect(request).toMatchObject({
    out_trade_no: expect.stringMatching(/^[a-z\d]{32}$/),
    notify_url: 'https://office.example/api/payments/notify',
    time_start: `209912312358${seconds}`,
    time_expire: `210001010003${seconds}`,
  });
});

test('with no bank, Charge says so and no notification is believed', async () => {
  const { office, steward, booksOf, notify } = bankless;
  const order = await unpaidOrder(office);
  expect(await outcomeOf(chargeOrder(steward, order))).toBe('bank_not_configured');
  expect(await notify(abroad.bank.signed({ pay_result: '0' }))).toBe('200 fail');
  expect(await booksOf(order)).toEqual(UNTOUCHED);
});
