import { startStandIn } from '../../standin/index.js';
import { randomPassword, workbookOf } from '../../support/index.js';
import { button, expect, openTab, test, textbox } from '../support/index.js';
import { orderRows } from '../support/orderRows.js';
import { raiseOnScreen, shownPart } from '../support/orders.js';
import { goBack, importOnScreen, rowWith } from './steps.js';

const STAFF = [
  ['云栖澜庭员工花名册'],
  ['序号', '姓名', '账号', '手机号', '角色', '工种', '项目'],
  [1, '吴桂芳', 1001, 13_800_138_000, '一线员工', '保洁、绿化', '云栖澜庭'],
  [2, '林晓雯', 1002, 13_800_138_001, '管家', null, 'YQ'],
];

test('from the setup link to an imported worker who gets an order', async ({
  page,
  phoneOf,
  t,
}) => {
  const server = await startStandIn();
  try {
    await page.goto(`${server.url}/setup?code=${server.setupCode}`);
    const founding = { name: '孙宁', account: 'sun', propertyName: '云栖澜庭', propertyCode: 'YQ' };
    for (const [name, text] of Object.entries(founding)) {
      await textbox(page, t(`account.setup.${name}`)).fill(text);
    }
    await textbox(page, t('account.password')).fill(randomPassword());
    await button(page, t('account.setup.submit')).click();

    await button(page, t('admin.firstSteps.action')).click();
    await button(page, t('admin.accounts.import')).click();
    await importOnScreen(page, t, await workbookOf(STAFF), '花名册.xlsx');
    const password = await rowWith(page, 'password-row', '吴桂芳')
      .getByTestId('one-time-password')
      .textContent();

    const phone = await phoneOf({ url: server.url, account: '138 0013 8000', password });
    await textbox(phone, t('account.changePassword.next')).fill(randomPassword());
    await textbox(phone, t('account.changePassword.current')).fill(password);
    await button(phone, t('account.changePassword.submit')).click();
    await expect(phone.getByTestId('todo')).toContainText(t('todo.nothing'));

    await goBack(page, t);
    await expect(shownPart(page, 'account-row')).toHaveCount(3);
    await goBack(page, t);
    await expect(page.getByTestId('first-steps')).toHaveCount(0);
    await openTab(page, 'Orders');
    await raiseOnScreen(page, t, { description: '大堂地面有积水', assignee: { name: '吴桂芳' } });

    await expect(orderRows(phone)).toContainText(['大堂地面有积水']);
  } finally {
    await server.stop();
  }
});
