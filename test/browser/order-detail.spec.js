import { randomUUID } from 'node:crypto';

import { MINUTE } from '@lanetend/rules';

import { act, orderIn, raiseOrder, uploadPhoto } from '../support/index.js';
import { button, expect, shown, signIn, test } from './support/index.js';
import { expectStatus, shownPart, timeline } from './support/orders.js';

test('each role is offered its own steps, with the next one outside the menu', async ({
  phoneOf,
  office,
  people,
}) => {
  const order = await orderIn(office, 'in_progress', { assignee: people.field });
  const offers = {
    field: [
      ['到场处理', '完工'],
      ['挂起', '退回调度', '备注'],
    ],
    dispatcher: [['改派'], ['修改工单', '催单', '备注']],
    manager: [['备注'], ['修改工单', '改价', '催单', '取消工单']],
  };
  for (const [role, [inBar, inMenu]] of Object.entries(offers)) {
    const page = await phoneOf(people[role], `/orders/${order.id}`);
    const labelled = (labels) => labels.map((label) => new RegExp(`${label}$`));
    await expect(page.getByTestId(/^step-/)).toHaveText(labelled(inBar));
    await page.getByTestId('more-steps').click();
    await expect(page.getByRole('dialog').getByTestId(/^step-/)).toHaveText(labelled(inMenu));
  }
});

test('the customer and the assignee are one tap from a call', async ({ page, office }) => {
  const assignee = await office.addPerson('field', { name: '王建国', phone: '13900139017' });
  const order = await orderIn(office, 'assigned', {
    assignee,
    type: 'customer',
    customerName: '李女士',
    customerPhone: '138 0013 8000',
  });
  await signIn(page, office.admin, `/orders/${order.id}`);
  const dialled = await page.evaluateHandle(() => {
    const addresses = [];
    window.open = (address) => addresses.push(address);
    window.navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      addresses.push(event.destination.url);
      event.preventDefault();
    });
    return addresses;
  });

  await page.getByTestId('person-customerName').getByRole('button').click();
  await page.getByTestId('person-assignee').getByRole('button').click();
  await expect
    .poll(() => dialled.jsonValue())
    .toEqual(['tel:13800138000', expect.stringMatching(/^tel:.*13900139017$/)]);
  await expect(page.getByTestId('person-creator').getByRole('button')).toHaveCount(0);
});

test('the timeline tells a late arrival, and why an order came back to the pool', async ({
  page,
  office,
  people,
}) => {
  const order = await orderIn(office, 'assigned', {
    assignee: people.field,
    createdAt: new Date(Date.now() - 6 * MINUTE).toISOString(),
  });
  await office.admin.patch(`/admin/users/${people.field.id}`, { active: false });
  await signIn(page, people.manager, `/orders/${order.id}`);

  await expect(timeline(page)).toHaveText([
    /退回工单池.*王建国的账号已停用。$/,
    /派单给王建国孙宁 · \S+ \d\d:\d\d$/,
    /新建工单孙宁 · \S+ \d\d:\d\d · \S+ \d\d:\d\d 提交$/,
  ]);
});

test('a long timeline opens with its latest entries', async ({ page, office: { admin } }) => {
  const order = await raiseOrder(admin);
  for (let count = 1; count <= 14; count += 1)
    await act(admin, order, 'comment', { note: `第${count}条` });
  await signIn(page, admin, `/orders/${order.id}`);

  await expect(timeline(page).first()).toContainText('第14条');
  await button(page, '查看更早的 3 条').click();
  await expect(timeline(page)).toHaveCount(15);
});

test('a photo opens full screen, and the arrows or a swipe lead to the others', async ({
  page,
  office,
  people,
}) => {
  const photos = await Promise.all(
    [1, 2, 3].map(() => uploadPhoto(office.admin, office.property.id)),
  );
  const order = await raiseOrder(office.admin, { photoIds: photos.map(({ id }) => id) });
  await signIn(page, people.quality, `/orders/${order.id}`);

  await button(page, '照片 2/3').click();
  const viewer = page.getByRole('dialog');
  await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 64);
  await button(viewer, '下一张').click();
  await expect(viewer).toContainText('照片 3/3');
  await page.mouse.move(80, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 8 });
  await page.mouse.up();
  await expect(viewer).toContainText('照片 2/3');
  await button(viewer, '关闭').click();
  await expect(viewer).toHaveCount(0);
});

test('an unknown, foreign or malformed order is not found', async ({ page, office, people, t }) => {
  const foreign = await raiseOrder(office.admin, { propertyId: (await office.addProperty()).id });
  await signIn(page, people.manager);
  for (const id of [randomUUID(), foreign.id, 'cut-short']) {
    await page.goto(`/orders/${id}`);
    await expect(shown(page, t('order.notFound.title'))).toBeVisible();
  }
});

test('a link to an action that is not the user’s to take leads to the order', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'in_progress');
  await signIn(page, people.quality);
  for (const action of ['complete', 'constructor']) {
    await page.goto(`/orders/${order.id}/${action}`);
    await expect(shown(page, t('order.closedForm.notAllowed'))).toBeVisible();
  }
  await button(page, t('order.closedForm.open')).click();
  await expectStatus(page, t, 'in_progress');
});

test('a closed order says that it needs a connection, and loads when one is back', async ({
  page,
  context,
  office,
  t,
}) => {
  const source = await orderIn(office, 'closed');
  await raiseOrder(office.admin, { sourceOrderId: source.id, description: '又漏水了' });
  await signIn(page, office.admin);
  await expect(shown(page, '又漏水了')).toBeVisible();
  await context.setOffline(true);
  await shown(page, '又漏水了').click();
  await shownPart(page, 'order-detail').getByText(t('order.links.source')).click();

  await expect(shown(page, t('common.offlineTitle'))).toBeVisible();
  await context.setOffline(false);
  await expectStatus(page, t, 'closed');
});
