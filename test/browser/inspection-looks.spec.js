import { randomUUID } from 'node:crypto';

import { DAY } from '@lanetend/rules';

import {
  addRoute,
  addTask,
  findingOrderBody,
  recordResult,
  runTask,
  tasksOf,
} from '../support/index.js';
import { button, expect, shown, signIn, testLooks } from './support/index.js';
import { itemCards, runAddress } from './support/inspections.js';
import { radio, shownPart } from './support/orders.js';

const WORDS = {
  'zh-CN': {
    property: '云栖澜庭二期（北区）及配套商业街、地下车库物业服务中心',
    routes: ['地下二层设备机房及消防泵房每日例行巡检（夜班）', '园区外围'],
    items: ['生活水泵及变频控制柜运行状态、压力表读数', '防火门', '电梯厅', '屋顶水箱'],
    note: '二号泵出水阀门处持续滴水，地面已有积水',
  },
  'en-GB': {
    property: 'Willow Court Phase Two (North), Arcade and Underground Car Park',
    routes: ['Basement plant rooms and sprinkler pump house (night shift)', 'Perimeter'],
    items: [
      'Booster pumps, their control panel and pressure gauges',
      'Fire door',
      'Lift lobby',
      'Roof tank',
    ],
    note: 'The outlet valve of pump 2 drips, and the floor is wet',
  },
};

testLooks(
  'the inspection screens, with long names',
  async ({ page, server, office, t, inspect, locale }) => {
    const { property, routes, items, note } = WORDS[locale];
    const { id } = await office.addProperty({ name: property });
    const worker = await office.addPerson(['field', 'quality'], {
      name: '王建国',
      propertyIds: [id, office.property.id],
    });
    server.clock.advance(-DAY);
    const long = await addRoute(office.admin, worker, { name: routes[0], items });
    await runTask(worker, await addTask(office.admin, worker, { name: routes[1], items }), {
      1: { abnormalType: 'safety' },
      3: { abnormalType: 'leak' },
    });
    server.clock.advance(DAY);
    const [task] = await tasksOf(worker, long);
    const found = await recordResult(worker, task, 0, { abnormalType: 'leak', note });
    await worker.post('/orders', findingOrderBody(found, 0));
    await recordResult(worker, task, 3, { abnormalType: 'safety' });

    await signIn(page, worker, '/inspection');
    await expect(shownPart(page, 'task-row').first()).toContainText(routes[0]);
    await inspect('inspection-tasks');

    await shownPart(page, 'task-row').first().click();
    await expect(itemCards(page)).toHaveCount(4);
    await page.getByRole('heading', { name: routes[0] }).scrollIntoViewIfNeeded();
    await inspect('inspection-run');
    await radio(page, t('vocabulary.outcome.abnormal')).click();
    await button(page, t('inspections.run.finish')).click();
    await expect(page.getByTestId('item-problem')).toBeInViewport();
    await inspect('inspection-blocked');

    await button(page, t('common.back')).click();
    await shown(page, t('vocabulary.allProperties')).click();
    await shownPart(page, 'property-name').getByText(property).click();
    await button(page, t('inspections.statistics.short')).click();
    await expect(page.getByTestId('abnormal-chart').locator('svg').first()).toBeVisible();
    await inspect('inspection-statistics');
    await page.getByTestId('abnormal-chart').scrollIntoViewIfNeeded();
    await inspect('inspection-chart');
    await page
      .getByRole('heading', { name: t('inspections.statistics.findings') })
      .scrollIntoViewIfNeeded();
    await shownPart(page, 'finding').first().scrollIntoViewIfNeeded();
    await inspect('inspection-findings');
  },
);

testLooks(
  'the inspection screens, empty and offline',
  async ({ page, context, people, t, inspect }) => {
    await signIn(page, people.quality, runAddress({ id: randomUUID() }));
    await inspect('inspection-gone', shown(page, t('inspections.run.gone.title')));
    await page.goto('/inspection');
    await inspect('inspection-none', shown(page, t('inspections.none.title')));

    await button(page, t('inspections.statistics.short')).click();
    await shown(page, t('inspections.statistics.none.title')).scrollIntoViewIfNeeded();
    await inspect('inspection-statistics-none');
    await context.setOffline(true);
    await radio(page, t('vocabulary.abnormalType.leak')).click();
    await shown(page, t('common.offlineLine')).scrollIntoViewIfNeeded();
    await inspect('inspection-statistics-offline');
  },
);
