import { HOUR, MINUTE, toInstant } from '@lanetend/rules';

import { act, orderIn } from '../support/index.js';
import {
  button,
  expect,
  expectAccessible,
  openTab,
  saveScreenshot,
  setTextSize,
  signIn,
  test,
} from './support/index.js';
import { orderRows, rowOf, tapRow } from './support/orderRows.js';

const LONG_NAME = '云栖澜庭国际滨江生态智慧社区二期东区（含商业裙楼、地下车库及人防工程）A地块';

const LOOKS = [
  {
    name: 'zh-light-390',
    locale: 'zh-CN',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
  },
  {
    name: 'zh-dark-320',
    locale: 'zh-CN',
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
  },
  {
    name: 'en-light-320',
    locale: 'en-GB',
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
  },
  {
    name: 'en-dark-1280',
    locale: 'en-GB',
    colorScheme: 'dark',
    viewport: { width: 1280, height: 800 },
  },
  { name: 'en-large-text', locale: 'en-GB', viewport: { width: 320, height: 844 }, textSize: 200 },
];

async function busyMorning(office, { field }, phone) {
  const dueIn = (time) => toInstant(Date.now() + time);
  const plumber = await office.addPerson('field', {
    name: '刘德旺',
    trades: ['customer', 'equipment'],
    phone,
  });
  await office.addPerson('field', { name: '阿依古丽·买买提', trades: ['cleaning', 'landscaping'] });
  const first = await orderIn(office, 'pending', {
    type: 'customer',
    priority: 'urgent',
    location: '6号楼2单元',
    description:
      '厨房水管爆裂，水已经漫到客厅，楼下住户反映天花板也在滴水。业主关不上总阀，请尽快上门。',
    customerName: '李阿姨',
    dueAt: dueIn(-HOUR),
  });
  await orderIn(office, 'assigned', {
    type: 'equipment',
    location: '3号楼东梯',
    description: '电梯关门时有异响',
    assignee: plumber,
    dueAt: dueIn(2 * HOUR),
  });
  const gate = await orderIn(office, 'in_progress', {
    type: 'security',
    location: '北门岗亭',
    description: '道闸抬杆后不回落',
    assignee: field,
    dueAt: dueIn(0),
  });
  await act(field, gate, 'hold', { note: '等配件' });
  await orderIn(office, 'in_progress', { assignee: field });
  await orderIn(office, 'completed', {
    type: 'customer',
    description: '更换卫生间角阀',
    assignee: plumber,
    amountCents: 8000,
  });
  return first;
}

for (const [index, { name, textSize, ...look }] of LOOKS.entries()) {
  test.describe(name, () => {
    test.use(look);

    test('To-do, the pool and their panels fit and are accessible', async ({
      page,
      server,
      office,
      people,
      t,
    }) => {
      const first = await busyMorning(office, people, `1391234560${index}`);
      if (look.colorScheme === 'dark') {
        await office.admin.patch(`/admin/properties/${office.property.id}`, { name: LONG_NAME });
        await office.addProperty();
      }
      server.advanceClock(40 * MINUTE);
      if (textSize) await setTextSize(page, textSize);

      async function check(screen) {
        await expectAccessible(page);
        await saveScreenshot(page, `pool-${name}-${screen}`);
        const spilling = await orderRows(page).evaluateAll(
          (rows) => rows.filter((row) => row.scrollWidth > row.clientWidth).length,
        );
        expect(spilling).toBe(0);
      }
      async function checkList(screen) {
        const description = rowOf(page, first).getByTestId('order-row-description');
        await expect(page.getByTestId(screen).getByTestId('refreshed-line')).toBeVisible();
        await check(screen);
        if (!textSize) await expect(description).toBeInViewport({ ratio: 1 });
      }

      await signIn(page, office.admin);
      await checkList('todo');
      await openTab(page, 'Orders');
      await checkList('pool');

      await button(page, t('pool.workload.title')).click();
      await check('workload');
      await button(page, t('common.back')).click();

      await page.getByTestId('pool-filters').click();
      await page.getByRole('checkbox', { name: t('pool.filter.raisedByMe') }).click();
      await check('filters');
      await button(page, t('common.close')).click();
      await expect(page.getByTestId('filter-panel')).toBeHidden();
      await checkList('pool');

      await page.getByTestId('pool-select').click();
      await tapRow(page, first);
      await page.mouse.wheel(0, 330);
      await check('selection');
      await page.getByTestId('selection-dispatch').click();
      await button(page, t('pool.dispatch.adjust')).click();
      await check('dispatch');
    });
  });
}
