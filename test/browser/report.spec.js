import { HOUR, MINUTE, shiftDay, toInstant } from '@lanetend/rules';
import { readSheet } from 'read-excel-file/node';

import { act, completeOrder, raiseOrder } from '../support/index.js';
import { button, expect, shown, signIn, test, testLooks } from './support/index.js';
import { radio } from './support/orders.js';

/** Four orders on the last day of last month, three of them completed and two of those on time. */
async function workLastMonth({ server, office, people }) {
  const { admin } = office;
  const day = shiftDay(`${server.clock.today().slice(0, 7)}-01`, -1);
  const at = (minutes) =>
    toInstant(Date.parse(server.clock.startOf(day)) + 8 * HOUR + minutes * MINUTE);
  const colleague = await office.addPerson('field', { name: '阿卜杜热合曼·买买提艾力' });

  for (const [assignee, minutes, fields] of [
    [people.field, 45, { type: 'customer', amountCents: 1_234_550 }],
    [people.field, 135, { type: 'equipment', priority: 'urgent' }],
    [colleague, 700, { type: 'equipment' }],
    [colleague, null, { type: 'landscaping' }],
  ]) {
    let order = await raiseOrder(people.manager, {
      location: '3号楼2单元地下二层水泵房',
      description: '二号生活水泵运行时异响明显，压力表指针抖动，高区住户反映晚高峰水压不足',
      createdAt: at(0),
      dueAt: at(240),
      ...fields,
    });
    order = await act(admin, order, 'dispatch', { assigneeId: assignee.id, at: at(4) });
    order = await act(assignee, order, 'accept', { at: at(16) });
    if (minutes) await completeOrder(assignee, order, { at: at(minutes), note: '已更换轴承' });
  }
  return day;
}

test('a manager reads last month’s figures in one tap, and exports its orders', async ({
  page,
  server,
  office,
  people,
  t,
}) => {
  const day = await workLastMonth({ server, office, people });
  await raiseOrder(office.admin);
  await signIn(page, people.manager, '/more');
  await button(page, t('report.title')).click();
  await expect(page.getByTestId('report-raised')).toHaveText(`1${t('report.raised')}`);

  await radio(page, t('report.period.lastMonth')).click();
  await expect(page.getByTestId('report-raised')).toHaveText(`4${t('report.raised')}`);
  await expect(shown(page, '66.6%')).toBeVisible();
  await expect(page.getByRole('img', { name: /设备维修 2/ })).toBeVisible();
  const row = page.getByRole('row').filter({ hasText: people.field.name });
  await expect(row.getByRole('cell')).toContainText([
    '2',
    '100%',
    '0',
    '12分钟',
    '1小时30分',
    '¥12,345.50',
  ]);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, t('report.exportRaised')).click(),
  ]);
  expect(download.suggestedFilename()).toContain(`${day}.xlsx`);
  const [headings, ...rows] = await readSheet(await download.path());
  expect([headings[0], rows.length]).toEqual(['工单号', 4]);
});

test('a date field without focus shows the year first, whatever the browser’s locale', async ({
  page,
  people,
  t,
}) => {
  await signIn(page, people.quality, '/report');
  const field = page.getByLabel(t('report.from'), { exact: true });
  await field.fill('2020-01-09');
  await field.blur();
  await expect(shown(page, '2020-01-09')).toBeVisible();
  await expect(field).toHaveCSS('opacity', '0');
});

testLooks('the order report', async ({ page, context, server, office, people, t, inspect }) => {
  const choosePeriod = (name) => radio(page, t(`report.period.${name}`)).click();
  await workLastMonth({ server, office, people });
  await signIn(page, people.quality, '/report');
  await inspect('report-empty', shown(page, t('report.none')));

  await choosePeriod('lastMonth');
  await inspect('report', page.getByRole('img').locator('svg'));
  const table = page.getByRole('table');
  await table.evaluate((element) => element.scrollIntoView());
  expect(await table.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  await inspect('report-people');

  await page.getByLabel(t('report.to'), { exact: true }).fill('2020-01-01');
  await inspect('report-wrong-day', page.getByRole('alert'));
  await expect(table).toHaveCount(0);

  await context.setOffline(true);
  await choosePeriod('week');
  await page.getByLabel(t('report.from'), { exact: true }).fill('2020-01-01');
  await inspect('report-offline', shown(page, t('common.offlineTitle')));
});
