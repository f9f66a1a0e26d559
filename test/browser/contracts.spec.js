import { decideContract, enterContract, makePdf } from '../support/index.js';
import {
  button,
  expect,
  openFile,
  pickFiles,
  shown,
  signIn,
  test,
  textbox,
  viewerOf,
} from './support/index.js';

const rowsOf = (page) => page.getByTestId('contract-row').filter({ visible: true });
const statusOf = (page) => page.getByTestId('contract-status');
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function pendingContract(office, fields) {
  const manager = await office.addPerson('manager', { propertyIds: office.admin.propertyIds });
  const contract = await enterContract(office.admin, manager, { title: '电梯维保合同', ...fields });
  const path = `/contracts/${contract.id}`;
  return { manager, contract, path, stored: () => manager.get(path) };
}

test('acceptance 10: a rejection is blocked until it has a valid comment', async ({
  page,
  office,
  t,
}) => {
  const { manager, stored } = await pendingContract(office);
  await signIn(page, manager, '/contracts');
  await rowsOf(page).click();
  await button(page, t('contracts.reject.label')).click();

  await button(page, t('contracts.reject.confirm')).click();
  await expect(page.getByTestId('decision').getByRole('alert')).toHaveText('至少 5 个字。');
  expect((await stored()).status).toBe('pending');

  await textbox(page, t('contracts.reason')).fill('报价高于去年，请重新比价');
  await button(page, t('contracts.reject.confirm')).click();
  await expect(statusOf(page)).toHaveText(t('contracts.status.rejected'));
  await expect(shown(page, '报价高于去年，请重新比价')).toBeVisible();
  await expect(button(page, t('contracts.approve.label'))).toBeHidden();
  expect((await stored()).status).toBe('rejected');

  await page.goBack();
  await expect(shown(page, t('contracts.none.pending'))).toBeVisible();
  await choose(page, t('contracts.status.rejected'));
  await expect(rowsOf(page)).toHaveText([/电梯维保合同/]);
});

test('the approver reads the attachment, and approves after seeing the property’s whole name', async ({
  page,
  office,
  t,
}) => {
  const property = await office.addProperty({
    name: `${'滨江国际金融中心暨云栖澜庭住宅区'.repeat(6)}北区`,
  });
  const { manager, path, stored } = await pendingContract(office, {
    propertyId: property.id,
    attachments: [{ title: '合同正文.pdf', file: await makePdf([['维保条款']]) }],
  });
  await signIn(page, manager, path);
  await openFile(page, '合同正文.pdf');
  await expect(viewerOf(page).locator('canvas')).toHaveText('维保条款');
  await button(page, t('common.back')).click();

  await button(page, t('contracts.approve.label')).click();
  const confirmation = page.getByTestId('decision');
  await expect(confirmation.getByText(property.name)).toBeInViewport({ ratio: 1 });
  await expect(confirmation).toContainText(/¥186,000\.00.*2027年3月1日 起\s2028年2月29日 止/);
  expect((await stored()).status).toBe('pending');

  await button(page, t('contracts.approve.confirm')).click();
  await expect(statusOf(page)).toHaveText(t('contracts.status.approved'));
});

test('To-do lists a contract for its approver, also with no signal, until it is decided', async ({
  page,
  context,
  office,
  t,
}) => {
  const { manager } = await pendingContract(office);
  await pendingContract(office, { title: '别人审批的合同' });
  await signIn(page, manager);
  await expect(rowsOf(page)).toHaveText([/电梯维保合同/]);

  await context.setOffline(true);
  await rowsOf(page).click();
  await expect(shown(page, t('common.offlineLine'))).toBeVisible();
  await button(page, t('common.back')).click();
  await expect(page.getByTestId('todo-count-contracts')).toContainText('1');

  await context.setOffline(false);
  await rowsOf(page).click();
  await button(page, t('contracts.approve.label')).click();
  await button(page, t('contracts.approve.confirm')).click();
  await expect(statusOf(page)).toHaveText(t('contracts.status.approved'));
  await page.goBack();
  await expect(shown(page, '暂无待办')).toBeVisible();
});

test('deciding needs a connection, and says so', async ({ page, context, office, t }) => {
  const { manager, path } = await pendingContract(office);
  await signIn(page, manager, path);
  const approve = button(page, t('contracts.approve.label'));
  await expect(approve).toBeEnabled();

  await context.setOffline(true);
  await expect(shown(page, t('contracts.offline'))).toBeVisible();
  await expect(approve).toBeDisabled();
  await context.setOffline(false);
  await expect(approve).toBeEnabled();
});

test('a decision made on another device stands, and the approver is told', async ({
  page,
  context,
  office,
  t,
}) => {
  const { manager, contract, path } = await pendingContract(office);
  await context.route('**/decision', async (route) => {
    await decideContract(manager, contract, 'reject', '已在电脑上驳回');
    await route.continue();
  });
  await signIn(page, manager, path);
  await button(page, t('contracts.approve.label')).click();
  await button(page, t('contracts.approve.confirm')).click();

  await expect(shown(page, '该合同已审批，不能再更改。')).toBeVisible();
  await expect(statusOf(page)).toHaveText(t('contracts.status.rejected'));
});

test('another manager can read a contract, but is offered no decision', async ({
  page,
  office,
  t,
}) => {
  const { path } = await pendingContract(office);
  await signIn(page, await office.addPerson('manager'), path);

  await expect(statusOf(page)).toHaveText(t('contracts.status.pending'));
  await expect(button(page, t('contracts.approve.label'))).toBeHidden();
});

test('a contract is entered with its attachment, once its period is in order', async ({
  page,
  office,
  t,
}) => {
  const manager = await office.addPerson('manager', { name: '赵志远' });
  await signIn(page, office.admin, '/contracts');
  await button(page, t('contracts.enter')).click();

  await textbox(page, t('contracts.name')).fill('外墙翻新合同');
  await textbox(page, t('contracts.counterparty')).fill('宏远建设有限公司');
  await textbox(page, t('contracts.amount')).fill('￥25,000,000.50');
  await page.getByLabel(t('contracts.startDate')).fill('2027-04-01');
  await page.getByLabel(t('contracts.endDate')).fill('2027-03-31');
  await choose(page, manager.name);
  await pickFiles(page, t('documents.add'), { '报价单.pdf': await makePdf() });
  await button(page, t('contracts.submit')).click();
  await expect(shown(page, '结束日期不能早于开始日期。')).toBeVisible();

  await page.getByLabel(t('contracts.endDate')).fill('2028-03-31');
  await button(page, t('contracts.submit')).click();
  await expect(rowsOf(page)).toHaveText([/外墙翻新合同.*赵志远.*¥25,000,000\.50/]);

  const [{ id }] = (await manager.get('/contracts')).items;
  expect(await manager.get(`/contracts/${id}`)).toMatchObject({
    amountCents: 2_500_000_050,
    approverId: manager.id,
    attachments: [{ title: '报价单.pdf' }],
  });
});
