import { act, orderIn, raiseOrder } from '../support/index.js';
import { button, expect, openTab, shown, signIn, test } from './support/index.js';
import {
  chooseStep,
  expectStatus,
  expectStored,
  fillInOrder,
  latestOrder,
  orderField,
  radio,
  saveOrder,
  shownPart,
} from './support/orders.js';

const NEW = '/orders/new';
const LONG_NAME = '云栖澜庭国际滨江生态智慧社区二期东区（含商业裙楼、地下车库及人防工程）B地块';

/** The message in the same frame as a control. */
const problemOf = (control) =>
  control.locator('xpath=ancestor::*[position() <= 2]/*[@role="alert"]');

const recentLocations = (page) =>
  page.getByRole('group', { name: '最近的位置' }).getByRole('button');

test('every field reaches the server as it was entered', async ({ page, office, people, t }) => {
  await signIn(page, people.steward, NEW);
  await expect(shownPart(page, 'order-form').getByText(office.property.name)).toBeVisible();
  await expect(page.getByRole('button', { name: '项目: ' })).toHaveCount(0);
  await expect(page.getByTestId('assignee-field')).toHaveCount(0);
  await expect(radio(page, '客户')).toBeChecked();

  const fields = {
    type: 'customer',
    priority: 'urgent',
    location: '5栋1单元',
    description: `厨房漏水💧\n<b>%{name}</b>${'𠮷'.repeat(480)}`,
    customerName: '李女士',
    customerUnit: '5-1-1202',
    customerPhone: '138 0013 8000',
  };
  await fillInOrder(page, t, { ...fields, photos: 2, amount: '128.5' });
  await page.getByLabel('处理时限').fill('2099-03-04T09:30');
  await saveOrder(page);

  const order = await latestOrder(office.admin);
  expect(order).toMatchObject({
    ...fields,
    isPaid: true,
    amountCents: 12850,
    dueAt: '2099-03-04T01:30:00.000Z',
  });
  expect(order.events[0].photoIds).toHaveLength(2);
});

test('each invalid field is named beside itself, and what was typed stays', async ({
  page,
  office,
  t,
}) => {
  await signIn(page, office.admin, NEW);
  const field = (name) => orderField(page, t, name);
  await page.getByTestId('order-save').click();
  await expect(problemOf(page.getByRole('radiogroup', { name: '工单类型' }))).toHaveText(
    '请选择一项。',
  );

  const description = '漏'.repeat(501);
  await fillInOrder(page, t, {
    type: 'customer',
    location: ' ',
    description,
    customerName: '李女士',
    amount: ' ',
  });
  await page.getByTestId('order-save').click();
  for (const name of ['location', 'customerUnit', 'amountCents']) {
    await expect(problemOf(field(name))).toHaveText('此项为必填。');
  }
  await expect(problemOf(field('description'))).toHaveText('最多 500 个字。');
  await expect(page.getByRole('alert')).toHaveCount(4);
  await expect(field('location')).toBeFocused();
  await expect(field('location')).toBeInViewport();
  await expect(field('description')).toHaveValue(description);

  await field('amountCents').fill('五十');
  await page.getByRole('switch').click();
  await fillInOrder(page, t, { type: 'equipment' });
  await saveOrder(page);
  expect(await latestOrder(office.admin)).toMatchObject({
    customerName: '李女士',
    isPaid: false,
    amountCents: null,
  });
});

test('an amount is read as people type it, or refused with the reason', async ({
  page,
  office,
  t,
}) => {
  await signIn(page, office.admin, NEW);
  await fillInOrder(page, t, { amount: '1' });
  const amount = orderField(page, t, 'amountCents');
  const refused = [
    ['0', '金额不能低于 ¥0.01。'],
    ['100000', '金额不能超过 ¥99,999.99。'],
    ['1.005', '最多两位小数。'],
    ['12,5', '小数请用小数点，如 12.50。'],
    ['1e3', '请输入金额，如 50 或 128.50。'],
    ['-5', '金额不能低于 ¥0.01。'],
  ];
  for (const [typed, reason] of refused) {
    await amount.fill(typed);
    await page.getByTestId('order-save').click();
    await expect(problemOf(amount)).toHaveText(reason);
    await expect(amount).toHaveValue(typed);
  }

  const accepted = [
    ['￥50', 5000],
    ['５０．００元', 5000],
    ['50。5', 5050],
    ['1,234.50', 123450],
    ['19.99', 1999],
  ];
  for (const [index, [typed, amountCents]] of accepted.entries()) {
    await amount.clear();
    await amount.pressSequentially(typed);
    await saveOrder(page);
    expect(await latestOrder(office.admin, index + 1)).toMatchObject({ amountCents });
    await page.goto(NEW);
    await fillInOrder(page, t, { amount: '1' });
  }
});

test('under All properties it asks which one, and otherwise takes the chosen one', async ({
  page,
  office,
  t,
}) => {
  const second = await office.addProperty({ name: LONG_NAME });
  await signIn(page, office.admin, NEW);
  await fillInOrder(page, t);
  await page.getByTestId('order-save').click();
  const chooser = shownPart(page, 'order-form').getByRole('button', { name: '项目: ' });
  await expect(problemOf(chooser)).toHaveText('此项为必填。');

  await fillInOrder(page, t, { property: second });
  await expect(chooser).toContainText(LONG_NAME);
  await saveOrder(page);
  expect(await latestOrder(office.admin)).toMatchObject({ propertyId: second.id });

  await page.getByTestId('property-switch').click();
  await shownPart(page, 'property-name').getByText(office.property.name).click();
  await openTab(page, 'Orders');
  await button(page, '新建工单').first().click();
  await expect(chooser).toContainText(office.property.name);
});

test('a recent location takes one tap, and orders open at that place are pointed out', async ({
  page,
  office,
  t,
}) => {
  const open = await raiseOrder(office.admin, { location: '3栋 B1', description: '排水沟堵塞' });
  await raiseOrder(office.admin, { location: '东门岗亭' });
  await signIn(page, office.admin, NEW);
  const location = orderField(page, t, 'location');
  const recent = recentLocations(page);

  await expect(recent).toHaveText([/东门岗亭/, /3栋 B1/]);
  await recent.first().click();
  await expect(location).toHaveValue('东门岗亭');

  await location.fill('3栋');
  await expect(recent).toHaveText([/3栋 B1/]);
  await expect(page.getByTestId('orders-here')).toHaveCount(0);

  await location.fill('３栋b1');
  await page.getByTestId('orders-here').getByText('排水沟堵塞').click();
  await expect(page.getByRole('heading', { name: open.number })).toBeVisible();
  await button(page, '返回').click();
  await expect(location).toHaveValue('３栋b1');
});

test('a location that the user reported is still offered once its order has ended', async ({
  page,
  office,
  t,
}) => {
  await signIn(page, office.admin, NEW);
  await fillInOrder(page, t, { location: '北门垃圾房' });
  await saveOrder(page);
  await expect(page.getByTestId('toast')).toContainText('已提交');
  await act(office.admin, await latestOrder(office.admin), 'cancel', { note: '重复报单' });
  await raiseOrder(office.admin, { location: '东门岗亭' });

  await page.goto(NEW);
  await expect(recentLocations(page)).toHaveText([/北门垃圾房/, /东门岗亭/]);
  await recentLocations(page).first().click();
  await expect(orderField(page, t, 'location')).toHaveValue('北门垃圾房');
  await expect(page.getByTestId('orders-here')).toHaveCount(0);
});

test('a dispatcher assigns an order while raising it', async ({ page, office, people, t }) => {
  await signIn(page, people.dispatcher, NEW);
  await fillInOrder(page, t, { assignee: people.field });
  await saveOrder(page);
  await expectStored(office.admin, await latestOrder(office.admin), {
    status: 'assigned',
    assigneeId: people.field.id,
  });
});

test('rework raises a linked order from the old one, without its charge', async ({
  page,
  office,
  t,
}) => {
  const source = await orderIn(office, 'closed', { type: 'customer', amountCents: 5000 });
  await signIn(page, office.admin, `/orders/${source.id}`);
  await chooseStep(page, 'rework');
  await saveOrder(page);

  const { type, location, description, customerName, customerUnit } = source;
  expect(await latestOrder(office.admin, 2)).toMatchObject({
    type,
    location,
    description,
    customerName,
    customerUnit,
    isPaid: false,
    sourceOrderId: source.id,
  });
  await expectStatus(page, t, 'pending');
  await page.getByRole('button', { name: t('order.links.source') }).click();
  await expect(page.getByRole('heading', { name: source.number })).toBeVisible();
  await page.getByRole('button', { name: t('order.links.rework') }).click();
  await expectStatus(page, t, 'pending');
});

test('a refused order opens with the complaint beside its field, and is corrected in place', async ({
  page,
  server,
  office,
  t,
}) => {
  server.refuseOrder({ description: '不合格的描述' });
  await signIn(page, office.admin, NEW);
  await fillInOrder(page, t, { description: '不合格的描述', photos: 1 });
  await saveOrder(page);
  await expect(page.getByTestId('toast')).toContainText('提交失败');

  await openTab(page, 'Orders');
  await shown(page, '不合格的描述').click();
  await chooseStep(page, 'edit');
  const description = orderField(page, t, 'description');
  await expect(problemOf(description)).toHaveText('内容格式不正确。');
  await description.fill('楼道灯不亮');
  await expect(problemOf(description)).toHaveCount(0);
  await saveOrder(page);

  expect(await latestOrder(office.admin)).toMatchObject({
    description: '楼道灯不亮',
    events: [{ action: 'create', photoIds: [expect.any(String)] }],
  });
  await expectStatus(page, t, 'pending');
});
