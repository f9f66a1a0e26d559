import { LIMITS } from '@lanetend/rules';
import { readSheet } from 'read-excel-file/node';

import { signInAs, workbookOf } from '../../support/index.js';
import { button, expect, shown, signIn, test } from '../support/index.js';
import { radio } from '../support/orders.js';
import { downloadWith, goBack, holdImport, importOnScreen } from './steps.js';

const expectCounts = (page, t, added, updated, unchanged) =>
  expect(page.getByTestId('import-result')).toContainText(
    t('admin.import.counts', { added, updated, unchanged }),
  );

test('the template is filled in and imported, and a second import doubles nothing', async ({
  page,
  office: { admin, property },
  t,
}) => {
  await signIn(page, admin, '/admin/import');
  await radio(page, t('admin.import.kinds.equipment')).click();
  const { name, bytes } = await downloadWith(page, t('admin.import.template'));
  expect(name).toBe('设备导入模板.xlsx');
  const filled = async (model) =>
    workbookOf([...(await readSheet(bytes)), [property.name, '1号消防泵', model]]);

  await importOnScreen(page, t, await filled('XBD 6/30'), name);
  await expectCounts(page, t, 1, 0, 0);
  await button(page, t('admin.import.done')).click();
  await importOnScreen(page, t, await filled('XBD 8/40'), name);
  await expectCounts(page, t, 0, 1, 0);
  expect((await admin.get('/equipment')).items).toMatchObject([{ model: 'XBD 8/40' }]);
});

test('each problem names its row, column and cause, and nothing is imported', async ({
  page,
  context,
  office: { admin, property },
  t,
}) => {
  const rows = [
    ['项目编码', '项目名称'],
    [`A${property.code}`, '滨江花园'],
    ['B-2', '滨江公馆'],
  ];
  const alert = page.getByRole('alert');
  await signIn(page, admin, '/admin/import');

  await importOnScreen(page, t, rows);
  await expect(page.getByTestId('import-problem')).toHaveText([
    /第 3 行 · 项目编码.*B-2.*请使用 1 至 12 位字母或数字。/,
  ]);
  await importOnScreen(page, t, Buffer.from('cfeec4bf', 'hex'));
  await expect(alert).toContainText('请另存为 xlsx 或 CSV UTF-8');
  await importOnScreen(page, t, Buffer.alloc(LIMITS.importBytes + 1));
  await expect(alert).toContainText('10 MB');
  await context.setOffline(true);
  await importOnScreen(page, t, rows.slice(0, 2));
  await expect(alert).toContainText(t('common.failure.unreachable'));
  expect((await admin.get('/properties')).items).toHaveLength(1);
});

test('one-time passwords outlast leaving the screen, and are not closed unsaved without a question', async ({
  page,
  office: { admin, property, url },
  t,
}) => {
  const account = `lin${property.code}`;
  await signIn(page, admin, '/admin');
  await page.getByTestId('admin-import').click();
  await radio(page, t('admin.import.kinds.staff')).click();
  const release = await holdImport(page);
  await importOnScreen(page, t, [
    ['账号', '姓名', '角色', '项目'],
    [account, '林晓雯', '管家', property.code],
  ]);
  await expect(page.getByTestId('import-progress')).toBeVisible();
  await goBack(page, t);
  release();

  await page.getByTestId('admin-import').click();
  const password = await page.getByTestId('one-time-password').textContent();
  await button(page, t('admin.import.done')).click();
  await expect(shown(page, t('admin.import.unsaved'))).toBeVisible();
  await button(page.getByRole('dialog'), t('common.back')).click();

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();

  const { bytes } = await downloadWith(page, t('admin.import.savePasswords'));
  expect((await readSheet(bytes))[1]).toEqual(['林晓雯', account, null, password]);
  await button(page, t('admin.import.done')).click();
  await expect(page.getByText(password)).toHaveCount(0);
  expect(await signInAs({ url, account, password })).toMatchObject({ roles: ['steward'] });
});
