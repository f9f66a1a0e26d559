import { orderIn } from '../support/index.js';
import { button, expect, openTab, shown, signIn, test, textbox } from './support/index.js';
import { tapRow } from './support/orderRows.js';
import {
  actOnScreen,
  chooseStaff,
  chooseStep,
  completeOnScreen,
  expectStatus,
  expectStored,
  orderField,
  radio,
  saveAction,
  shownPart,
  timeline,
} from './support/orders.js';

const open = (page, person, order) => signIn(page, person, `/orders/${order.id}`);

const phrase = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function actWithPhrase(page, action, name) {
  await chooseStep(page, action);
  await phrase(page, name).click();
  await saveAction(page);
}

test('the assignee accepts, starts, holds, resumes and hands back', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'assigned', { assignee: people.field });
  await open(page, people.field, order);
  await chooseStep(page, 'accept');
  await shownPart(page, 'step-start').click();
  await expectStored(office.admin, order, { startedAt: expect.any(String) });

  await actWithPhrase(page, 'hold', '等待配件');
  await expectStored(office.admin, order, { holdReason: '等待配件' });
  await expect(page.getByRole('status').filter({ hasText: '挂起原因' })).toContainText('等待配件');
  await shownPart(page, 'step-resume').click();
  await expectStored(office.admin, order, { holdReason: null });

  await actWithPhrase(page, 'hand_back', '不属于我的工种');
  await expectStored(office.admin, order, { status: 'pending', assigneeId: null });
  await expectStatus(page, t, 'pending');
});

test('Complete needs a result and a photo, and its phrases fit the type and join what is typed', async ({
  page,
  office,
  people,
}) => {
  await open(
    page,
    people.field,
    await orderIn(office, 'in_progress', { assignee: people.field, type: 'landscaping' }),
  );
  await chooseStep(page, 'complete');
  await expect(page.getByTestId('order-recap')).toContainText(office.property.name);
  await page.getByTestId('action-save').click();
  await expect(page.getByRole('alert')).toHaveText(['请至少添加一张照片。', '此项为必填。']);

  const result = textbox(page, '处理结果');
  await expect(phrase(page, '已清扫干净')).toHaveCount(0);
  await result.fill('两棵香樟');
  await phrase(page, '已修剪').click();
  await phrase(page, '枯枝已清运').click();
  await expect(result).toHaveValue('两棵香樟；已修剪；枯枝已清运');
  await phrase(page, '已修剪').click();
  await expect(result).toHaveValue('两棵香樟；枯枝已清运');
});

test('anyone comments, with words or a photo, and reminds', async ({ page, office, people, t }) => {
  const order = await orderIn(office, 'pending');
  await open(page, people.quality, order);
  await chooseStep(page, 'comment');
  await page.getByTestId('action-save').click();
  await expect(page.getByRole('alert')).toHaveText('此项为必填。');
  await button(page, '返回').click();

  await actOnScreen(page, t, 'comment', { note: '', photos: 1 });
  await expect(timeline(page).first().getByTestId('photo')).toHaveCount(1);
  await chooseStep(page, 'remind');
  await expectStored(office.admin, order, {
    events: [{}, { action: 'comment', photoIds: [expect.any(String)] }, { action: 'remind' }],
  });
});

test('a dispatcher edits and reassigns, and the timeline shows each change', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'assigned', { location: '3栋大堂' });
  await open(page, people.dispatcher, order);
  await chooseStep(page, 'edit');
  await page.getByTestId('action-save').click();
  await expect(page.getByRole('alert')).toContainText('没有修改任何内容。');

  await radio(page, '客户').click();
  await page.getByTestId('action-save').click();
  await expect(page.getByRole('alert')).toHaveText(['此项为必填。', '此项为必填。']);
  await radio(page, '保洁').click();
  await orderField(page, t, 'location').fill('4栋大堂');
  await radio(page, '紧急').click();
  await saveAction(page);

  const { events } = await expectStored(office.admin, order, { priority: 'urgent' });
  expect(Object.keys(events.at(-1).changes).sort()).toEqual(['dueAt', 'location', 'priority']);
  await expect(timeline(page).first()).toContainText('位置：3栋大堂 → 4栋大堂');
  await expect(timeline(page).first()).toContainText('紧急程度：一般 → 紧急');

  await chooseStep(page, 'reassign');
  await chooseStaff(page, people.field);
  await expectStored(office.admin, order, { assigneeId: people.field.id });
  await expect(timeline(page).first()).toContainText('改派给王建国');
});

test('a steward raises the amount of completed work with a reason, but cannot lower it', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'completed', { amountCents: 5000 });
  await open(page, people.steward, order);
  await chooseStep(page, 'reprice');
  const amount = orderField(page, t, 'amountCents');
  for (const [typed, problem] of [
    ['', '此项为必填。'],
    ['30', '完工后，只有项目经理能降价或免单。'],
    ['80元', '此项为必填。'],
  ]) {
    await amount.fill(typed);
    await page.getByTestId('action-save').click();
    await expect(page.getByRole('alert')).toContainText(problem);
  }
  await phrase(page, '增加材料费').click();
  await saveAction(page);

  await expectStored(office.admin, order, { amountCents: 8000 });
  await expect(timeline(page).first()).toContainText('金额：¥50.00 → ¥80.00');
});

test('a manager removes a charge, and can then close', async ({ page, office, people }) => {
  const order = await orderIn(office, 'completed', { amountCents: 5000 });
  await open(page, people.manager, order);
  await chooseStep(page, 'reprice');
  await page.getByRole('switch').click();
  await phrase(page, '与住户协商一致').click();
  await saveAction(page);
  await shownPart(page, 'step-close').click();
  await expectStored(office.admin, order, { status: 'closed', isPaid: false, amountCents: null });
});

test('recording an outside payment needs a connection, and says so', async ({
  page,
  context,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'completed', { amountCents: 5000 });
  await open(page, people.manager, order);
  const record = shownPart(page, 'step-record_payment');
  async function expectCutOff(control) {
    await expect(control).toBeEnabled();
    await context.setOffline(true);
    await expect(shown(page, t('order.blocked.offline'))).toBeVisible();
    await expect(control).toBeDisabled();
    await context.setOffline(false);
  }

  await expectCutOff(record);
  await record.click();
  await expect(page.getByTestId('order-recap')).toContainText('¥50.00');
  await phrase(page, '现金').click();
  await expectCutOff(page.getByTestId('action-save'));
  await saveAction(page);

  await expectStored(office.admin, order, { paymentStatus: 'paid' });
  await expect(page.getByTestId('order-charge')).toContainText('已收款');
  await expect(shownPart(page, 'step-close')).toBeEnabled();
});

test('cancelling needs a reason, and is dismissed with 返回', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'pending', { creator: people.steward });
  await open(page, people.steward, order);
  await chooseStep(page, 'cancel');
  await page.getByTestId('action-save').click();
  await expect(page.getByRole('alert')).toHaveText('此项为必填。');
  await expect(button(page, '取消')).toHaveCount(0);
  await page.getByTestId('action-dismiss').getByText('返回').click();
  await expectStatus(page, t, 'pending');

  await actWithPhrase(page, 'cancel', '重复报单');
  await expectStored(office.admin, order, { status: 'cancelled', cancelReason: '重复报单' });
  await expectStatus(page, t, 'cancelled');
});

test('actions taken offline are marked as unsent, and those with content can be corrected', async ({
  page,
  context,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'assigned', { assignee: people.field });
  await signIn(page, people.field);
  await tapRow(page, order);
  await context.setOffline(true);
  await chooseStep(page, 'accept');
  await expectStatus(page, t, 'in_progress');
  await completeOnScreen(page, t, { note: '写错了' });
  await expect(timeline(page).getByTestId('sync-pill')).toHaveCount(2);
  await expect(shown(page, t('drafts.onThisPhone'))).toBeVisible();

  await page.goBack();
  await openTab(page, 'More');
  await page.getByRole('button', { name: '未提交记录' }).click();
  await button(page, '修改').click();
  await expect(textbox(page, '处理结果')).toHaveValue('写错了');
  await textbox(page, '处理结果').fill('已拖干');
  await saveAction(page);

  await context.setOffline(false);
  await button(page, '一键提交').click();
  const { events } = await expectStored(office.admin, order, { result: '已拖干' });
  expect(events).toHaveLength(4);
});

test('a queued edit and a queued dispatch are corrected in their own forms', async ({
  page,
  context,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'pending');
  await signIn(page, people.dispatcher);
  await tapRow(page, order);
  await context.setOffline(true);
  await chooseStep(page, 'edit');
  await orderField(page, t, 'location').fill('4栋');
  await saveAction(page);
  await chooseStep(page, 'dispatch');
  await chooseStaff(page, office.admin);
  await expectStatus(page, t, 'assigned');

  await page.goBack();
  await openTab(page, 'More');
  await page.getByRole('button', { name: '未提交记录' }).click();
  await button(page, '修改').first().click();
  await expect(orderField(page, t, 'location')).toHaveValue('4栋');
  await orderField(page, t, 'location').fill('5栋');
  await saveAction(page);
  await button(page, '修改').last().click();
  await page.getByTestId('assignee-field').click();
  await chooseStaff(page, people.field);
  await saveAction(page);

  await context.setOffline(false);
  await button(page, '一键提交').click();
  const { events } = await expectStored(office.admin, order, {
    location: '5栋',
    assigneeId: people.field.id,
  });
  expect(events).toHaveLength(3);
});
