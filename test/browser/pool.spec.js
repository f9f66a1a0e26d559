import { HOUR, LIMITS, MINUTE, toInstant } from '@lanetend/rules';

import { act, orderIn } from '../support/index.js';
import { button, expect, openTab, shown, signIn, submitSignIn, test } from './support/index.js';
import { expectRows, orderRows, rowOf, staffRow, statusChip, tapRow } from './support/orderRows.js';

const checkbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });

/** Four orders that differ in every way, in the order of their deadlines. */
async function fourOrders(office, { dispatcher, field }) {
  const late = await orderIn(office, 'pending', {
    type: 'security',
    location: 'Gate B2',
    dueAt: toInstant(Date.now() - HOUR),
  });
  const urgent = await orderIn(office, 'assigned', {
    type: 'customer',
    priority: 'urgent',
    description: '厨房水管漏水',
    customerName: '李阿姨',
    customerUnit: '6-1803',
    assignee: field,
  });
  const held = await act(office.admin, await orderIn(office, 'in_progress'), 'hold', {
    note: '等配件',
  });
  const own = await orderIn(office, 'pending', { creator: dispatcher, priority: 'low' });
  return { late, urgent, held, own, all: [late, urgent, held, own] };
}

test('each filter narrows the pool, the chips count it, and one tap clears it', async ({
  page,
  office,
  people,
  t,
}) => {
  const { late, urgent, held, own, all } = await fourOrders(office, people);
  await signIn(page, people.dispatcher, '/orders');
  await expectRows(page, all);
  await expect(rowOf(page, late)).toContainText('已超时1小时');

  const panel = page.getByTestId('filter-panel');
  for (const [name, orders] of [
    [t('vocabulary.trade.cleaning'), [held, own]],
    [t('vocabulary.priority.urgent'), [urgent]],
    [t('vocabulary.overdue'), [late]],
    [t('vocabulary.onHold'), [held]],
    [t('pool.filter.raisedByMe'), [own]],
  ]) {
    await page.getByTestId('pool-filters').click();
    await checkbox(panel, name).click();
    await button(panel, t('pool.filter.show', { count: orders.length })).click();
    await expectRows(page, orders);
    await expect(statusChip(page, t('pool.allOpen'))).toContainText(String(orders.length));
    await expect(page.getByTestId('filter-summary')).toContainText(name);
    await button(page.getByTestId('filter-summary'), t('pool.filter.clear')).click();
    await expectRows(page, all);
  }

  await statusChip(page, `${t('vocabulary.status.pending')} 2`).click();
  await expectRows(page, [late, own]);
  await page.getByTestId('pool-sort').click();
  await expectRows(page, [own, late]);
});

test('with no connection, search finds a number, place, text, customer or unit', async ({
  page,
  context,
  office,
  people,
}) => {
  const { late, urgent, own, all } = await fourOrders(office, people);
  await signIn(page, people.dispatcher, '/orders');
  await expectRows(page, all);
  await context.setOffline(true);

  for (const [typed, order] of [
    ['漏水', urgent],
    [own.number.toLowerCase(), own],
    ['李阿姨', urgent],
    [' ｇａｔｅ ', late],
    ['1803', urgent],
  ]) {
    await page.getByTestId('pool-search').fill(typed);
    await expectRows(page, [order]);
    await expect(page.getByTestId('pool-search')).toBeFocused();
  }
});

test('filters outlive a restart, and neither they nor a search reach the next user', async ({
  page,
  office,
  people,
  t,
}) => {
  const { urgent, all } = await fourOrders(office, people);
  await signIn(page, people.dispatcher, '/orders');
  await expectRows(page, all);
  await page.getByTestId('pool-filters').click();
  await page.getByRole('button', { name: t('pool.filter.anyone') }).click();
  await staffRow(page, people.field).click();
  await button(page, t('pool.filter.show', { count: 1 })).click();

  await page.reload();
  await expectRows(page, [urgent]);
  await expect(page.getByTestId('filter-summary')).toContainText(people.field.name);

  await page.getByTestId('pool-search').fill('李阿姨');
  await openTab(page, 'More');
  await page.getByTestId('sign-out').click();
  await submitSignIn(page, people.manager);
  await openTab(page, 'Orders');
  await expectRows(page, all);
});

test('ended orders page in from the server, and a fruitless search offers to look there', async ({
  page,
  office,
  people,
  t,
}) => {
  const oldest = await orderIn(office, 'cancelled');
  for (let count = 0; count < LIMITS.page; count += 1) await orderIn(office, 'cancelled');
  const closed = await orderIn(office, 'closed', { description: '单元门禁失灵' });
  await signIn(page, people.dispatcher, '/orders');

  await page.getByTestId('pool-search').fill('门禁');
  await button(page, t('pool.empty.searchEnded')).click();
  await expectRows(page, [closed]);

  await button(page, t('common.clearSearch')).click();
  await statusChip(page, t('vocabulary.status.cancelled')).click();
  await expect(async () => {
    await page.mouse.move(200, 600);
    await page.mouse.wheel(0, 4000);
    await expect(rowOf(page, oldest)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('ended orders say that they need a connection', async ({
  page,
  context,
  office,
  people,
  t,
}) => {
  const open = await orderIn(office, 'pending');
  await signIn(page, people.dispatcher, '/orders');
  await expectRows(page, [open]);
  await context.setOffline(true);
  await statusChip(page, t('vocabulary.status.closed')).click();
  await expect(shown(page, t('common.offlineTitle'))).toBeVisible();
});

test('an urgent order warns after 5 minutes unaccepted, and one tap dials its assignee', async ({
  page,
  context,
  server,
  office,
  people,
  t,
}) => {
  const assignee = await office.addPerson('field', { name: '刘师傅', phone: '13712340987' });
  const urgent = await orderIn(office, 'assigned', { assignee, priority: 'urgent' });
  const normal = await orderIn(office, 'assigned', { assignee });
  server.advanceClock(6 * MINUTE);
  await signIn(page, people.dispatcher, '/orders');

  await expect(rowOf(page, urgent)).toContainText(/派出\d分钟，仍未接单/);
  await expect(rowOf(page, normal)).toContainText(/派出\d分钟，未接单/);

  const devTools = await context.newCDPSession(page);
  await devTools.send('Page.enable');
  const dialled = [];
  devTools.on('Page.frameRequestedNavigation', ({ url }) => dialled.push(url));
  await button(rowOf(page, urgent), t('pool.call', { name: assignee.name })).click();
  await expect.poll(() => dialled).toEqual([`tel:${assignee.phone}`]);
});

test('the workload shows who holds what, and a tap filters the pool', async ({
  page,
  office,
  people,
  t,
}) => {
  const { urgent } = await fourOrders(office, people);
  const overdue = await orderIn(office, 'in_progress', {
    assignee: people.field,
    dueAt: toInstant(Date.now() - HOUR),
  });
  await signIn(page, people.dispatcher, '/orders');
  await statusChip(page, t('vocabulary.status.pending')).click();
  await button(page, t('pool.workload.title')).click();

  const card = page.getByTestId('workload-card').filter({ hasText: people.field.name });
  await expect(card).toContainText(t('pool.load.open', { count: 2 }));
  await expect(card).toContainText(t('pool.load.overdue', { count: 1 }));
  await card.click();
  await expectRows(page, [overdue, urgent]);
});

test('from 900 wide an order opens beside the list, with its own address and Back', async ({
  page,
  office,
  people,
  t,
}) => {
  const { late, urgent } = await fourOrders(office, people);
  const title = page.getByTestId('order-detail').getByRole('heading', { level: 1 });
  await page.setViewportSize({ width: 900, height: 800 });
  await signIn(page, people.dispatcher, '/orders');

  await tapRow(page, late);
  await tapRow(page, urgent);
  await expect(title).toHaveText(urgent.number);
  await expect(rowOf(page, urgent)).toBeInViewport();
  await expect(page).toHaveURL(`/orders?order=${urgent.id}`);
  await expect(page).toHaveTitle('(2) 工单 · 邻勤');

  await page.goBack();
  await expect(title).toHaveText(late.number);
  await page.goBack();
  await expect(shown(page, t('pool.pane.title'))).toBeVisible();
  await page.goForward();
  await expect(title).toHaveText(late.number);
  await page.reload();
  await expect(title).toHaveText(late.number);

  await page.setViewportSize({ width: 899, height: 800 });
  await expect(orderRows(page)).toHaveCount(0);
  await button(page, t('common.back')).click();
  await expect(rowOf(page, late)).toBeVisible();
  await expect(page).toHaveURL('/orders');
});
