import { DAY } from '@lanetend/rules';

import {
  addRoute,
  addTask,
  findingOrderBody,
  recordResult,
  runTask,
  tasksOf,
} from '../support/index.js';
import { button, expect, expectAccessible, shown, signIn, test } from './support/index.js';
import { radio, shownPart } from './support/orders.js';

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('field failure 12: at 00:30 at the site, yesterday’s tasks are overdue and come last', async ({
    page,
    server,
    office,
    people,
  }) => {
    server.clock.moveTo('2024-03-01T23:00+08:00');
    for (const name of ['10号楼', '2号楼']) await addRoute(office.admin, people.field, { name });
    server.clock.moveTo('2024-03-02T00:30+08:00');

    await signIn(page, people.field, '/inspection');
    await expect(shownPart(page, 'task-row')).toHaveText([
      /^3月2日待巡检2号楼/,
      /^3月2日待巡检10号楼/,
      /^3月1日已逾期2号楼/,
      /^3月1日已逾期10号楼/,
    ]);
    await expectAccessible(page);
  });
});

test('To-do lists a task until it is finished', async ({ page, office, people, t }) => {
  const task = await addTask(office.admin, people.field, { items: ['水泵'] });
  await recordResult(people.field, task, 0);
  await signIn(page, people.field);
  await expect(page.getByTestId('todo-count-inspections')).toContainText('1');

  await shownPart(page, 'task-row').click();
  await button(page, t('inspections.run.finish')).click();
  await expect(shown(page, '暂无待办')).toBeVisible();
});

test('the tab follows the chosen property, and says what waits in others', async ({
  page,
  office,
  t,
}) => {
  const quiet = await office.addProperty();
  const worker = await office.addPerson('field', { propertyIds: [office.property.id, quiet.id] });
  await addRoute(office.admin, worker);
  await signIn(page, worker, '/inspection');
  await expect(shownPart(page, 'task-row')).toContainText(office.property.name);
  await expect(button(page, t('inspections.statistics.short'))).toHaveCount(0);

  await shown(page, t('vocabulary.allProperties')).click();
  await shownPart(page, 'property-name').getByText(quiet.name, { exact: true }).click();
  await expect(shown(page, t('inspections.none.elsewhere', { count: 1 }))).toBeVisible();
  await button(page, t('vocabulary.allProperties')).click();
  await expect(shownPart(page, 'task-row')).toHaveCount(1);
});

test('acceptance 6: filtered by leak over a range with 1 leak, chart and list show exactly 1', async ({
  page,
  server,
  office,
  people,
  t,
}) => {
  server.clock.moveTo('2024-03-01T09:00+08:00');
  const findings = { 0: { abnormalType: 'leak' }, 1: { abnormalType: 'damaged' } };
  const first = await runTask(people.field, await addTask(office.admin, people.field), findings);
  const order = await people.field.post('/orders', findingOrderBody(first, 0));
  server.clock.advance(2 * DAY);
  await runTask(people.field, (await tasksOf(people.field))[1], { 3: { abnormalType: 'leak' } });

  await signIn(page, people.quality, '/inspection');
  await button(page, t('inspections.statistics.short')).click();
  const chart = page.getByTestId('abnormal-chart');
  await expect(chart).toHaveAccessibleName(/损坏 1、渗漏 2、脏污 0/);
  await expect(page.getByTestId('completion-rate')).toHaveText('66.6%完成率（2/3）');
  await expect(page.getByTestId('finished-late')).toHaveText('1逾期完成');

  await radio(page, t('vocabulary.abnormalType.leak')).click();
  await page.getByLabel(t('inspections.statistics.to')).fill('2024-03-01');
  await expect(chart).toHaveAccessibleName(/损坏 0、渗漏 1、脏污 0、安全隐患 0、其他 0/);
  await expect(chart.locator('svg').first()).toContainText('渗漏');
  const finding = shownPart(page, 'finding');
  await expect(finding).toHaveText([/渗漏Pump room.*Morning round.*王建国 · 3月1日 09:0/]);
  await expectAccessible(page);

  await finding.getByTestId('photo').click();
  await button(page, t('common.close')).click();
  await button(finding, t('inspections.openOrder')).click();
  await expect(shownPart(page, 'order-detail')).toContainText(order.number);
});

test('statistics show a dash with no tasks, and say when the range is reversed or the phone offline', async ({
  page,
  context,
  people,
  t,
}) => {
  await signIn(page, people.manager, '/more');
  await shown(page, t('inspections.statistics.title')).click();
  await expect(page.getByTestId('completion-rate')).toContainText('–');

  await page.getByLabel(t('inspections.statistics.to')).fill('2020-01-31');
  await expect(shown(page, '结束日期不能早于开始日期。')).toBeVisible();
  await expect(page.getByTestId('completion-rate')).toHaveCount(0);

  await context.setOffline(true);
  await page.getByLabel(t('inspections.statistics.from')).fill('2020-01-01');
  await expect(shown(page, t('common.offlineTitle'))).toBeVisible();
});
