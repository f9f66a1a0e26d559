import { HOUR, toInstant } from '@lanetend/rules';

import { addTask, enterContract, orderIn } from '../support/index.js';
import { button, expect, openTab, shown, signIn, test } from './support/index.js';
import { expectRows, rowOf, tapRow } from './support/orderRows.js';
import { completeOnScreen, expectStored } from './support/orders.js';
import { countTaps } from './support/taps.js';

const headings = (page) => page.getByTestId('todo').getByRole('heading', { level: 2 });

test('each role finds its own groups, and the tab and the title count them', async ({
  office,
  people,
  phoneOf,
  t,
}) => {
  const assignee = people.field;
  const pending = await orderIn(office, 'pending');
  const later = await orderIn(office, 'in_progress', { assignee });
  const sooner = await orderIn(office, 'assigned', { assignee, priority: 'urgent' });
  const unpaid = await orderIn(office, 'completed', { assignee, amountCents: 5000 });
  const done = await orderIn(office, 'completed', { assignee });

  const expected = {
    dispatcher: { groups: { toDispatch: 1 }, orders: [pending], title: '(1) 待办 · 邻勤' },
    field: {
      groups: { mine: 2, unpaid: 1 },
      orders: [sooner, later, unpaid],
      title: '(1) 待办 · 邻勤',
    },
    steward: { groups: { unpaid: 1, toClose: 1 }, orders: [unpaid, done], title: '待办 · 邻勤' },
    manager: { groups: { unpaid: 1, toClose: 1 }, orders: [unpaid, done], title: '待办 · 邻勤' },
  };
  const formatHeading = ([group, count]) => `${t(`todo.group.${group}`)}\u00a0\u00a0${count}`;
  for (const [role, { groups, orders, title }] of Object.entries(expected)) {
    const page = await phoneOf(people[role]);
    await expectRows(page, orders);
    expect(new Set(await headings(page).allTextContents())).toEqual(
      new Set(Object.entries(groups).map(formatHeading)),
    );
    await expect(page.getByTestId('tab-Todo')).toContainText(String(orders.length));
    await expect(page).toHaveTitle(title);
  }
  await expect(shown(await phoneOf(people.quality), t('todo.nothing'))).toBeVisible();
});

test('contracts and inspection tasks are counted and listed beside orders', async ({
  page,
  office,
  people,
  t,
}) => {
  await orderIn(office, 'assigned');
  const contract = await enterContract(people.manager, office.admin);
  await enterContract(office.admin, people.manager, { title: '绿化养护' });
  const task = await addTask(office.admin, office.admin);
  await page.setViewportSize({ width: 390, height: 1400 });
  await signIn(page, office.admin);

  await expect(page.getByTestId('tab-Todo')).toContainText('3');
  for (const group of ['mine', 'contracts', 'inspections']) {
    await expect(button(page, `${t(`todo.card.${group}`)} 1`)).toBeVisible();
  }
  await shown(page, contract.title).click();
  await expect(page).toHaveURL(`/contracts/${contract.id}`);
  await page.goBack();
  await shown(page, task.routeName).click();
  await expect(page).toHaveURL(`/inspection/tasks/${task.id}`);
});

test('an administrator is pointed to adding staff until there is a colleague', async ({
  page,
  office,
  t,
}) => {
  await signIn(page, office.admin);
  await expect(page.getByTestId('first-steps')).toBeVisible();

  await office.addPerson('field');
  await page.reload();
  await expect(shown(page, t('todo.nothing'))).toBeVisible();
  await expect(page.getByTestId('first-steps')).toBeHidden();
});

test('with nothing to dispatch, a dispatcher still sees what is overdue or unaccepted', async ({
  page,
  office,
  people,
  t,
}) => {
  const overdue = await orderIn(office, 'in_progress', { dueAt: toInstant(Date.now() - HOUR) });
  const unaccepted = await orderIn(office, 'assigned');
  await signIn(page, people.dispatcher);

  for (const [card, order] of Object.entries({ overdue, unaccepted })) {
    await openTab(page, 'Todo');
    await button(page, `${t(`todo.card.${card}`)} 1`).click();
    await expectRows(page, [order]);
  }
});

test('accepting takes one tap, and a tap on the row opens the order', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'assigned', { assignee: people.field });
  await signIn(page, people.field);
  const taps = await countTaps(page, t);

  await button(rowOf(page, order), t('vocabulary.action.accept')).click();
  await expect(rowOf(page, order)).toContainText(t('vocabulary.status.in_progress'));
  await expectStored(office.admin, order, { status: 'in_progress' });
  expect(await taps()).toBe(1);

  await tapRow(page, order);
  await expect(page.getByRole('heading', { name: order.number })).toBeVisible();
});

test('a count card leads to its group, however far down', async ({ page, office }) => {
  for (let count = 0; count < 30; count += 1) await orderIn(office, 'pending');
  const done = await orderIn(office, 'completed');
  await signIn(page, office.admin);

  await expect(page.getByTestId('todo-count-toDispatch')).toContainText('30');
  await page.getByTestId('todo-count-toClose').click();
  await expect(rowOf(page, done)).toBeInViewport({ ratio: 1 });
});

test('rows name their property only under All properties, and a line counts the work elsewhere', async ({
  page,
  office,
  t,
}) => {
  const other = await office.addProperty({ name: '滨江花园东区（含商业裙楼及地下车库）B地块' });
  const here = await orderIn(office, 'pending');
  const there = await orderIn(office, 'pending', { propertyId: other.id });
  await signIn(page, office.admin);
  await expect(rowOf(page, there)).toContainText(other.name);

  await page.getByTestId('property-switch').click();
  await page.getByTestId('property-name').filter({ hasText: office.property.name }).click();
  await expectRows(page, [here]);
  await expect(rowOf(page, here)).not.toContainText(office.property.name);

  await button(page, t('todo.elsewhere', { count: 1 })).click();
  await expectRows(page, [here, there]);
  await expect(page.getByTestId('todo-elsewhere')).toBeHidden();
});

test('work done with no connection stays on To-do, marked, until Submit all', async ({
  page,
  context,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'assigned', { assignee: people.field });
  await signIn(page, people.field);
  await expectRows(page, [order]);

  await context.setOffline(true);
  await button(page, t('vocabulary.action.accept')).click();
  await expect(rowOf(page, order)).toContainText(t('vocabulary.syncState.local'));
  await tapRow(page, order);
  await completeOnScreen(page, t);
  await button(page, t('common.back')).click();
  await expect(rowOf(page, order)).toContainText('已完工，未提交');
  await expect(rowOf(page, order).getByTestId('sync-pill')).toHaveCount(0);

  await context.setOffline(false);
  await button(page, t('drafts.submitAll')).click();
  await expect(shown(page, t('todo.nothing'))).toBeVisible();
  await expect(page.getByTestId('drafts-banner')).toBeHidden();
  await expectStored(office.admin, order, { status: 'completed' });
});
