import { orderIn } from '../support/index.js';
import { button, expect, shown, signIn, test } from './support/index.js';
import { expectRows, rowOf, tapRow } from './support/orderRows.js';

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
    dispatcher: { groups: ['toDispatch'], orders: [pending], title: '(1) 待办 · 邻勤' },
    field: {
      groups: ['mine', 'unpaid'],
      orders: [sooner, later, unpaid],
      title: '(1) 待办 · 邻勤',
    },
    steward: { groups: ['unpaid', 'toClose'], orders: [unpaid, done], title: '待办 · 邻勤' },
    manager: { groups: ['unpaid', 'toClose'], orders: [unpaid, done], title: '待办 · 邻勤' },
  };
  for (const [role, { groups, orders, title }] of Object.entries(expected)) {
    const page = await phoneOf(people[role]);
    await expectRows(page, orders);
    expect(new Set(await headings(page).allTextContents())).toEqual(
      new Set(groups.map((group) => t(`todo.group.${group}`))),
    );
    await expect(page.getByTestId('tab-Todo')).toContainText(String(orders.length));
    await expect(page).toHaveTitle(title);
  }
  await expect(shown(await phoneOf(people.quality), t('todo.nothing'))).toBeVisible();
});

test('accepting takes one tap, and a tap on the row opens the order', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'assigned', { assignee: people.field });
  await signIn(page, people.field);

  await button(rowOf(page, order), t('vocabulary.action.accept')).click();
  await expect(rowOf(page, order)).toContainText(t('vocabulary.status.in_progress'));
  await expect
    .poll(() => office.admin.get(`/orders/${order.id}`))
    .toMatchObject({ status: 'in_progress' });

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

test('an order accepted with no connection is marked until Submit all', async ({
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

  await context.setOffline(false);
  await button(page, t('drafts.submitAll')).click();
  await expect(rowOf(page, order)).not.toContainText(t('vocabulary.syncState.local'));
  await expect(page.getByTestId('drafts-banner')).toBeHidden();
});
