import { orderIn } from '../support/index.js';
import { LAUNCH_OPTIONS } from './support/chromium.js';
import { expect, signIn, test } from './support/index.js';
import { expectRows, rowOf } from './support/orderRows.js';

const VIEWPORT_WIDTH = 500;

// Playwright hides scrollbars by default. On Windows and Linux they take layout width.
test.use({ launchOptions: { ...LAUNCH_OPTIONS, ignoreDefaultArgs: ['--hide-scrollbars'] } });

async function createPendingOrders(office, fields) {
  const orders = [];
  while (orders.length < 3) orders.push(await orderIn(office, 'pending', fields));
  return orders;
}

test('a list renders when a scrollbar would make its rows wrap and overflow', async ({
  page,
  office,
  people,
}) => {
  // 26 characters fit one line only without a scrollbar, and the rows fit 800 px only unwrapped.
  const orders = await createPendingOrders(office, { description: '水'.repeat(26) });
  await page.setViewportSize({ width: VIEWPORT_WIDTH, height: 800 });
  await signIn(page, people.dispatcher, '/orders');
  await expectRows(page, orders);

  await page.reload();
  await expectRows(page, orders);
});

test('the row width is the same whether or not the list overflows', async ({
  page,
  office,
  people,
}) => {
  const [firstOrder] = await createPendingOrders(office);
  await signIn(page, people.dispatcher, '/orders');

  async function measureRowWidth(viewportHeight) {
    await page.setViewportSize({ width: VIEWPORT_WIDTH, height: viewportHeight });
    await page.reload();
    await expect(rowOf(page, firstOrder)).toBeVisible();
    return (await rowOf(page, firstOrder).boundingBox()).width;
  }

  const widthWithoutOverflow = await measureRowWidth(1200);
  const widthWithOverflow = await measureRowWidth(500);
  expect(widthWithOverflow).toBe(widthWithoutOverflow);
});
