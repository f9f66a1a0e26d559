import { DAY } from '@lanetend/rules';

import {
  addRoute,
  addTask,
  findingOrderBody,
  recordResult,
  runTask,
  tasksOf,
} from '../support/index.js';
import {
  button,
  expect,
  expectAccessible,
  saveScreenshot,
  setTextSize,
  shown,
  signIn,
  test,
} from './support/index.js';
import { itemCards } from './support/inspections.js';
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

const LOOKS = [
  { locale: 'zh-CN', colorScheme: 'light', width: 390, textSize: 100 },
  { locale: 'en-GB', colorScheme: 'dark', width: 320, textSize: 100 },
  { locale: 'zh-CN', colorScheme: 'dark', width: 320, textSize: 200 },
  { locale: 'en-GB', colorScheme: 'light', width: 320, textSize: 200 },
];

for (const { locale, colorScheme, width, textSize } of LOOKS) {
  test.describe(`${locale}, ${colorScheme}, ${width} wide, text at ${textSize}%`, () => {
    test.use({ locale, colorScheme, viewport: { width, height: 844 } });

    test('the inspection screens are accessible with long names', async ({
      page,
      server,
      office,
      t,
    }) => {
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

      async function check(name) {
        await expectAccessible(page);
        await saveScreenshot(page, `inspection-${locale}-${colorScheme}-${name}`);
      }

      await setTextSize(page, textSize);
      await signIn(page, worker, '/inspection');
      await expect(shownPart(page, 'task-row').first()).toContainText(routes[0]);
      await check('1-tasks');

      await shownPart(page, 'task-row').first().click();
      await expect(itemCards(page)).toHaveCount(4);
      await page.getByRole('heading', { name: routes[0] }).scrollIntoViewIfNeeded();
      await check('2-run');
      await radio(page, t('vocabulary.outcome.abnormal')).click();
      await button(page, t('inspections.run.finish')).click();
      await expect(page.getByTestId('item-problem')).toBeInViewport();
      await check('3-blocked');

      await button(page, t('common.back')).click();
      await shown(page, t('vocabulary.allProperties')).click();
      await shownPart(page, 'property-name').getByText(property).click();
      await button(page, t('inspections.statistics.short')).click();
      await expect(page.getByTestId('abnormal-chart').locator('svg').first()).toBeVisible();
      await check('4-statistics');
      await page
        .getByRole('heading', { name: t('inspections.statistics.findings') })
        .scrollIntoViewIfNeeded();
      await expect(shownPart(page, 'finding').first()).toBeVisible();
      await check('5-findings');
    });
  });
}
