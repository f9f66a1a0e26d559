import { HOUR, toInstant } from '@lanetend/rules';

import { act, orderIn } from '../support/index.js';
import { button, expect, openTab, signIn, test } from './support/index.js';
import { expectRows, rowOf, staffRow, statusChip, tapRow } from './support/orderRows.js';
import { expectStored } from './support/orders.js';
import { countTaps } from './support/taps.js';

async function pendingOrders(office, count) {
  const orders = [];
  while (orders.length < count) orders.push(await orderIn(office, 'pending'));
  return orders;
}

const dispatchButton = (page, order) => rowOf(page, order).getByTestId('row-dispatch');

test('the staff picker ranks by trade and load, and changes priority and deadline on the way', async ({
  page,
  office,
  people,
  t,
}) => {
  const busy = await office.addPerson('field', { name: '吴桂芳', trades: ['cleaning'] });
  const free = await office.addPerson('field', { name: '郑秀英', trades: ['cleaning'] });
  await orderIn(office, 'assigned', { assignee: busy, dueAt: toInstant(Date.now() - HOUR) });
  await orderIn(office, 'assigned');
  const [order] = await pendingOrders(office, 1);
  await signIn(page, people.dispatcher);

  await dispatchButton(page, order).click();
  await expect(page.getByTestId('staff-row')).toContainText(
    [free, busy, people.field, office.admin].map(({ name }) => name),
  );
  await expect(staffRow(page, busy)).toContainText(t('pool.load.open', { count: 1 }));
  await expect(staffRow(page, busy)).toContainText(t('pool.load.overdue', { count: 1 }));

  await button(page, t('pool.dispatch.adjust')).click();
  await page.getByRole('radio', { name: t('vocabulary.priority.urgent') }).click();
  await page.getByLabel(t('vocabulary.orderField.dueAt')).fill('2099-03-01T18:00');
  await staffRow(page, free).click();
  await expectStored(office.admin, order, {
    assigneeId: free.id,
    priority: 'urgent',
    dueAt: '2099-03-01T10:00:00.000Z',
  });
  await expectRows(page, []);
});

test('dispatching N orders takes N + 4 taps from To-do', async ({ page, office, people, t }) => {
  const orders = await pendingOrders(office, 3);
  await signIn(page, people.dispatcher);
  const taps = await countTaps(page, t);

  await openTab(page, 'Orders');
  await page.getByTestId('pool-select').click();
  for (const order of orders) await tapRow(page, order);
  await page.getByTestId('selection-dispatch').click();
  await staffRow(page, people.field).click();

  for (const order of orders)
    await expectStored(office.admin, order, { assigneeId: people.field.id });
  expect(await taps()).toBe(orders.length + 4);
});

test('in a batch, an order that somebody else dispatched meanwhile has its own outcome', async ({
  page,
  office,
  people,
  t,
}) => {
  const [kept, taken] = await pendingOrders(office, 2);
  await signIn(page, people.dispatcher, '/orders');
  await expectRows(page, [kept, taken]);
  await page.getByTestId('pool-select').click();
  await button(page, t('pool.select.all')).click();
  await page.getByTestId('selection-dispatch').click();
  await act(office.admin, taken, 'dispatch', { assigneeId: office.admin.id });
  await staffRow(page, people.field).click();

  await button(page, t('pool.outcome.details')).click();
  const outcomeOf = ({ number }) => page.getByTestId('order-outcome').filter({ hasText: number });
  await expect(outcomeOf(kept).getByText(t('pool.outcome.done'), { exact: true })).toBeVisible();
  await expect(outcomeOf(taken)).toContainText(t('drafts.item.dispatch', office.admin));
  await expectStored(office.admin, kept, { assigneeId: people.field.id });
  await expectStored(office.admin, taken, { assigneeId: office.admin.id });
});

test('a steward closes several orders at once, and is told why an unpaid one stays', async ({
  page,
  office,
  people,
  t,
}) => {
  const done = [await orderIn(office, 'completed'), await orderIn(office, 'completed')];
  const unpaid = await orderIn(office, 'completed', { amountCents: 5000 });
  await signIn(page, people.steward, '/orders');
  await page.getByTestId('pool-select').click();
  for (const order of [...done, unpaid]) await tapRow(page, order);
  await button(page, t('pool.select.close', { count: 2 })).click();
  await button(page, t('pool.select.closeConfirm', { count: 2 })).click();

  for (const order of done) await expectStored(office.admin, order, { status: 'closed' });
  await expectRows(page, [unpaid]);
  await expect(page.getByTestId('batch-outcome')).toContainText('未成功 1 单、成功 2 单');
  await button(page, t('pool.outcome.details')).click();
  await expect(page.getByTestId('order-outcome').filter({ hasText: unpaid.number })).toContainText(
    '收款',
  );
});

test('of two dispatchers who assign one order at once, one wins and the other sees to whom it went', async ({
  office,
  people,
  phoneOf,
  t,
}) => {
  const [order] = await pendingOrders(office, 1);
  const rivals = [
    { page: await phoneOf(people.dispatcher, '/orders'), choice: people.field },
    { page: await phoneOf(await office.addPerson('dispatcher'), '/orders'), choice: office.admin },
  ];
  for (const { page } of rivals) await dispatchButton(page, order).click();
  await Promise.all(rivals.map(({ page, choice }) => staffRow(page, choice).click()));

  await expectStored(office.admin, order, { status: 'assigned' });
  const { assigneeId, assigneeName } = await office.admin.get(`/orders/${order.id}`);
  const { page } = rivals.find(({ choice }) => choice.id !== assigneeId);
  await expect(rowOf(page, order)).toContainText(t('drafts.conflict.pill'));
  await expect(rowOf(page, order)).toContainText(assigneeName);
  const { events } = await office.admin.get(`/orders/${order.id}`);
  expect(events.map(({ action }) => action)).toEqual(['create', 'dispatch']);
});

test('a new order waits while a finger is on the list, and then takes its place', async ({
  page,
  office,
  people,
  t,
}) => {
  const [order] = await pendingOrders(office, 1);
  await signIn(page, people.dispatcher, '/orders');
  await expect(page.getByTestId('refreshed-line')).toBeVisible();
  // A button that mounts within DOUBLE_TAP_MS of the sign-in tap starts disabled, and neither
  // hover() nor mouse.down() waits for it to be enabled.
  await expect(dispatchButton(page, order)).toBeEnabled();
  await dispatchButton(page, order).hover();
  const initialBox = await rowOf(page, order).boundingBox();

  await page.mouse.down();
  const urgent = await orderIn(office, 'pending', { priority: 'urgent' });
  await expect(page).toHaveTitle(/^\(2\)/);
  expect(await rowOf(page, order).boundingBox()).toEqual(initialBox);
  await page.mouse.up();
  await expect(page.getByTestId('staff-panel')).toContainText(order.number);

  await button(page, t('common.close')).click();
  await expectRows(page, [urgent, order]);
  expect((await rowOf(page, urgent).boundingBox()).y).toBe(initialBox.y);
});

test('a row that is being read stays put when orders arrive above it', async ({
  page,
  office,
  people,
  t,
}) => {
  const orders = await pendingOrders(office, 20);
  await signIn(page, people.dispatcher, '/orders');
  await rowOf(page, orders[0]).hover();
  await page.mouse.wheel(0, 1500);
  const read = rowOf(page, orders[9]);
  await read.hover();
  const place = await read.boundingBox();

  await orderIn(office, 'pending', { priority: 'urgent' });
  await expect(statusChip(page, t('pool.allOpen'))).toContainText('21');
  await expect.poll(() => read.boundingBox()).toEqual(place);
});
