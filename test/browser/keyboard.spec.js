import { raiseOrder } from '../support/index.js';
import { expect, signIn, test } from './support/index.js';
import { rowOf } from './support/orderRows.js';

const ORDER_COUNT = 30;

test('Tab visits the rows of a long list in their displayed order', async ({ page, people }) => {
  const orders = [];
  for (let index = 0; index < ORDER_COUNT; index += 1) {
    orders.push(await raiseOrder(people.steward));
  }
  await signIn(page, people.steward, '/orders');

  await rowOf(page, orders[0]).getByRole('button').focus();
  for (const order of orders.slice(1)) {
    const row = rowOf(page, order).getByRole('button');
    await row.waitFor();
    await page.keyboard.press('Tab');
    await expect(row).toBeFocused();
  }
});
