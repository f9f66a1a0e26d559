import { act, orderIn, uploadPhoto } from '../support/index.js';
import {
  expect,
  expectAccessible,
  saveScreenshot,
  setTextSize,
  signIn,
  test,
} from './support/index.js';
import { chooseStep, fillInOrder, shownPart, takePhoto } from './support/orders.js';

const LOOKS = [
  { locale: 'zh-CN', colorScheme: 'light', width: 390, textSize: 100 },
  { locale: 'en-GB', colorScheme: 'dark', width: 320, textSize: 200 },
  { locale: 'en-GB', colorScheme: 'light', width: 1280, textSize: 100 },
];

const LONG_NAME = '云栖澜庭国际滨江生态智慧社区二期东区（含商业裙楼、地下车库及人防工程）A地块';
const LONG_TEXT = `${'地下车库排水泵故障，积水已漫过减速带。'.repeat(22)}${'W'.repeat(82)}`;

async function ninePhotos({ admin, property }) {
  const uploads = Array.from({ length: 9 }, () => uploadPhoto(admin, property.id));
  return (await Promise.all(uploads)).map(({ id }) => id);
}

/** An order with every field as long as it can be, taken as far as unpaid. */
async function fullestOrder(office, creator) {
  const started = await orderIn(office, 'in_progress', {
    description: LONG_TEXT,
    photoIds: await ninePhotos(office),
    amountCents: 9_999_999,
  });
  await act(creator, started, 'comment', { note: '业主下午在家' });
  const edited = await act(office.admin, started, 'edit', { changes: { priority: 'urgent' } });
  return act(office.admin, edited, 'complete', {
    note: '已更换水泵',
    photoIds: await ninePhotos(office),
  });
}

for (const { locale, colorScheme, width, textSize } of LOOKS) {
  test.describe(`in ${locale}, ${colorScheme}, ${width} wide, at ${textSize}% text`, () => {
    test.use({ locale, colorScheme, viewport: { width, height: 844 } });

    async function inspect(page, name) {
      await saveScreenshot(page, `${name}-${locale}-${colorScheme}-${width}`);
      await expectAccessible(page);
      const cutOff = await page
        .locator('[dir=auto]')
        .filter({ visible: true })
        .evaluateAll((texts) =>
          texts
            .filter((text) => text.getBoundingClientRect().right > window.innerWidth)
            .map((text) => text.textContent),
        );
      expect(cutOff).toEqual([]);
    }

    test('an order’s page and forms fit and are accessible', async ({
      page,
      office,
      people,
      t,
    }) => {
      await office.admin.patch(`/admin/properties/${office.property.id}`, { name: LONG_NAME });
      const usual = await orderIn(office, 'in_progress', {
        creator: people.steward,
        type: 'customer',
        priority: 'urgent',
        location: '5栋1单元',
        description: '厨房水槽下方漏水，橱柜已经泡湿',
        customerName: '李女士',
        customerPhone: '138 0013 8000',
        amountCents: 8000,
      });
      const fullest = await fullestOrder(office, people.steward);

      await signIn(page, office.admin, `/orders/${usual.id}`);
      await setTextSize(page, textSize);
      await expect(page.getByTestId('order-problem')).toContainText(LONG_NAME);
      await inspect(page, 'order');
      await shownPart(page, 'more-steps').click();
      await inspect(page, 'order-menu');
      await chooseStep(page, 'cancel');
      await expect(page.getByTestId('order-recap')).toContainText(LONG_NAME);
      await inspect(page, 'order-cancel');

      await page.getByTestId('action-dismiss').click();
      await chooseStep(page, 'complete');
      await takePhoto(page, t);
      await page.getByTestId('phrases').getByRole('checkbox').first().click();
      await inspect(page, 'order-complete');

      await page.goto(`/orders/${fullest.id}`);
      await expect(shownPart(page, 'photo')).toHaveCount(18);
      await inspect(page, 'order-fullest');
      await chooseStep(page, 'reprice');
      await inspect(page, 'order-reprice');

      await page.goto('/orders/new');
      await expect(page.getByTestId('order-form')).toContainText(LONG_NAME);
      await inspect(page, 'new-order');
      await fillInOrder(page, t, {
        type: 'customer',
        location: usual.location,
        photos: 2,
        amount: '12,5',
      });
      await page.getByTestId('order-save').click();
      await expect(page.getByRole('alert')).toHaveCount(3);
      await inspect(page, 'new-order-problems');
    });
  });
}
