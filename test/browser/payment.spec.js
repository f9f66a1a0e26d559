import { DAY, HOUR, MINUTE, PERIODS, REFUSALS } from '@lanetend/rules';

import { startStandIn } from '../standin/index.js';
import { act, chargeOrder, openOffice, unpaidOrder } from '../support/index.js';
import { button, expect, shown, signIn, test as base } from './support/index.js';
import { tapRow } from './support/orderRows.js';
import { chooseStep, shownPart } from './support/orders.js';
import { expectLiveCode, expectOutcome, openPayment } from './support/payments.js';

const test = base.extend({
  order: async ({ office }, use) => use(await unpaidOrder(office)),
  /** Waits for the order's live code, and returns its payment. */
  liveCode: ({ page, people, order }, use) =>
    use(() => expectLiveCode(page, people.steward, order)),
  /** The same, once the steward has signed in and tapped Charge. */
  openCode: ({ page, people, order, liveCode }, use) =>
    use(() => openPayment(page, people.steward, order).then(liveCode)),
});

const cutPush = (page) => page.route('**/devices/*/stream', () => {});

/** Counts polls as the page sends them, so that none can be on its way and uncounted. */
async function countPolls(page) {
  await page.addInitScript(() => {
    const { open } = XMLHttpRequest.prototype;
    window.polls = { sent: 0, open: 0 };
    XMLHttpRequest.prototype.open = function countingOpen(method, url, ...rest) {
      if (url.includes('/payments/')) {
        window.polls.sent += 1;
        window.polls.open += 1;
        this.addEventListener('loadend', () => (window.polls.open -= 1));
      }
      return open.call(this, method, url, ...rest);
    };
  });
  return async () => {
    await expect.poll(() => page.evaluate(() => window.polls.open)).toBe(0);
    return page.evaluate(() => window.polls.sent);
  };
}

const pauseClock = async (page) =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);

test.describe('in the dark', () => {
  test.use({ colorScheme: 'dark' });

  test('acceptance 8: a confirmed code shows paid, and its order leaves the unpaid list', async ({
    page,
    server,
    people,
    order,
    liveCode,
    t,
  }) => {
    await signIn(page, people.steward);
    const group = (name) => page.getByRole('heading', { name: t(`todo.group.${name}`) });
    await expect(group('unpaid')).toBeVisible();
    await tapRow(page, order);
    await chooseStep(page, 'charge');

    const payment = await liveCode();
    await expect(page.getByTestId('payment-amount')).toHaveText('¥50.00');
    await expect(page.getByTestId('payment')).toContainText(order.number);
    await server.confirmPayment(payment.id);
    await expectOutcome(page, 'paid', '已收款 ¥50.00');

    await button(page, t('payments.backToOrder')).click();
    await expect(shownPart(page, 'step-close')).toBeEnabled();
    await button(shownPart(page, 'order-detail'), t('common.back')).click();
    await expect(group('toClose')).toBeVisible();
    await expect(group('unpaid')).toHaveCount(0);
  });
});

test('acceptance 8: with no notification and no push, the next poll, within 3 s, finds the money', async ({
  page,
  server,
  people,
  order,
  openCode,
  t,
}) => {
  const polls = await countPolls(page);
  await cutPush(page);
  await page.clock.install();
  const payment = await openCode();
  await pauseClock(page);
  const before = await polls();

  await server.confirmPayment(payment.id, { notify: false });
  server.clock.advance(PERIODS.paymentPoll);
  await page.clock.runFor(PERIODS.paymentPoll);
  expect(await polls()).toBeGreaterThan(before);
  await expect
    .poll(() => people.steward.get(`/orders/${order.id}`))
    .toMatchObject({ paymentStatus: 'paid' });

  await page.clock.resume();
  await expectOutcome(page, 'paid');
  await button(page, t('payments.backToOrder')).click();
  await expect(shownPart(page, 'step-close')).toBeEnabled();
});

test('acceptance 9: after five minutes the code has expired, and Regenerate makes another', async ({
  page,
  server,
  openCode,
  liveCode,
  t,
}) => {
  const polls = await countPolls(page);
  await page.clock.install();
  const old = await openCode();

  server.clock.advance(PERIODS.paymentCode);
  await expectOutcome(page, 'expired', '已过期');
  const atExpiry = await polls();
  await page.clock.runFor(3 * PERIODS.paymentPoll);
  expect(await polls()).toBe(atExpiry);

  await button(page, t('payments.regenerate')).click();
  const next = await liveCode();
  expect(next.qrContent).not.toBe(old.qrContent);
  expect(server.bank.tradeOf(old.qrContent).state).toBe('CLOSED');
  await expect(page.getByRole('timer')).toContainText(/5:00|4:\d\d/);
});

test('leaving stops the polling, and coming back shows the same code with less time', async ({
  page,
  server,
  openCode,
  liveCode,
  t,
}) => {
  const polls = await countPolls(page);
  await page.clock.install();
  const payment = await openCode();

  await button(page.getByTestId('payment'), t('common.back')).click();
  await expect(page.getByTestId('payment')).toHaveCount(0);
  const onLeaving = await polls();
  await page.clock.runFor(3 * PERIODS.paymentPoll);
  expect(await polls()).toBe(onLeaving);

  server.clock.advance(2 * MINUTE);
  await chooseStep(page, 'charge');
  expect(await liveCode()).toEqual(payment);
  await expect(page.getByRole('timer')).toContainText(/2:\d\d/);
  await page.reload();
  expect(await liveCode()).toEqual(payment);
});

test('field failure 11: a phone’s clock that is wrong, or jumps, changes nothing', async ({
  page,
  openCode,
  liveCode,
}) => {
  await page.clock.install({ time: new Date('1980-01-06') });
  const payment = await openCode();

  await page.clock.setSystemTime(Date.now() + 365 * DAY);
  await page.clock.runFor(PERIODS.paymentPoll);
  await expect(page.getByRole('timer')).toContainText(/4:\d\d/);
  expect(await liveCode()).toEqual(payment);
});

test('without a signal the code stays until its time is up, and late money still shows', async ({
  page,
  context,
  server,
  openCode,
  liveCode,
  t,
}) => {
  await page.clock.install();
  const payment = await openCode();

  await context.setOffline(true);
  await expect(page.getByText(t('payments.outOfTouch'))).toBeVisible();
  await liveCode();
  server.clock.advance(PERIODS.paymentCode);
  await page.clock.fastForward(PERIODS.paymentCode);
  await expectOutcome(page, 'expired');

  await server.confirmPayment(payment.id);
  await context.setOffline(false);
  await expectOutcome(page, 'paid');
});

test('Regenerate follows a failure, closes a live code, and stops at one that was paid', async ({
  page,
  server,
  openCode,
  liveCode,
  t,
}) => {
  const regenerate = button(page, t('payments.regenerate'));
  await cutPush(page);
  await server.failPayment((await openCode()).id);
  await expectOutcome(page, 'failed');

  const tradesBefore = server.bank.trades.size;
  await regenerate.dblclick();
  const second = await liveCode();
  await regenerate.click();
  await expect.poll(() => server.bank.trades.size).toBe(tradesBefore + 2);
  const third = await liveCode();
  expect(server.bank.tradeOf(second.qrContent).state).toBe('CLOSED');

  server.bank.interfere(() => null);
  server.clock.advance(PERIODS.paymentCode);
  await expectOutcome(page, 'expired');
  await server.confirmPayment(third.id, { notify: false });
  server.bank.interfere();
  server.clock.advance(PERIODS.betweenBankQueries);
  await regenerate.click();
  await expectOutcome(page, 'paid');
  expect(server.bank.trades.size).toBe(tradesBefore + 2);
});

test('a new amount ends the code, and money for the old one shows as needing review', async ({
  page,
  server,
  people,
  order,
  openCode,
  t,
}) => {
  const payment = await openCode();

  await act(people.manager, order, 'reprice', { note: '加换角阀', changes: { amountCents: 8000 } });
  await expectOutcome(page, 'expired');
  await server.confirmPayment(payment.id);
  await expectOutcome(page, 'review');

  await button(page, t('payments.backToOrder')).click();
  await expect(shownPart(page, 'payment-review')).toContainText(/¥50\.00.*¥80\.00/);
});

test('a payment that the bank takes back is never shown as a second one received', async ({
  page,
  server,
  people,
  order,
}) => {
  const payment = await chargeOrder(people.steward, order);
  await server.confirmPayment(payment.id);
  server.bank.tradeOf(payment.qrContent).state = 'REVERSE';
  server.clock.advance(HOUR);
  await server.runJobs('payments');

  await signIn(page, people.manager, `/orders/${order.id}`);
  await expect(shownPart(page, 'payment-review')).toContainText('¥50.00 已退回或撤销');
  await expect(shown(page, '银行已退回或撤销 ¥50.00')).toHaveCount(1);
});

test('a bank that is down is named, and Retry gets the code', async ({
  page,
  server,
  people,
  order,
  liveCode,
  t,
}) => {
  server.bank.interfere(() => null);
  await openPayment(page, people.steward, order);
  await expectOutcome(page, 'noCode', REFUSALS.bank_unavailable.zh);

  server.bank.interfere();
  await button(page, t('common.retry')).click();
  await liveCode();
});

test('with no bank set up, Charge says so and shows no code', async ({ page }) => {
  const server = await startStandIn({ hasBank: false });
  try {
    const office = await openOffice(server);
    const steward = await office.addPerson('steward', { locale: 'zh' });
    await openPayment(page, steward, await unpaidOrder(office));
    await expectOutcome(page, 'noBank', REFUSALS.bank_not_configured.zh);
  } finally {
    await server.stop();
  }
});
