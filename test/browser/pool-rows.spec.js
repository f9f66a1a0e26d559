import { HOUR, MINUTE, toInstant } from '@lanetend/rules';

import { orderIn } from '../support/index.js';
import { button, expect, signIn, test } from './support/index.js';
import { orderRows, rowOf, tapRow } from './support/orderRows.js';

/** Raises `count` orders with the shortest rows, described as `Job 0`, `Job 1` and so on. */
async function raiseShortOrders(office, count) {
  const orders = [];
  while (orders.length < count) {
    const fields = { description: `Job ${orders.length}`, location: 'Gate' };
    orders.push(await orderIn(office, 'pending', fields));
  }
  return orders;
}

/** Runs in the page. Clicks `control`, and returns the descriptions that the next frame shows. */
async function readNextFrame(control) {
  control.click();
  await new Promise(requestAnimationFrame);
  const pool = document.querySelector('[data-testid=pool]');
  const getTop = (element) => element.getBoundingClientRect().top;
  const panel = document.querySelector('[data-testid=filter-panel]');
  const viewportBottom = panel ? getTop(panel) : pool.getBoundingClientRect().bottom;
  return [...pool.querySelectorAll('[data-testid=order-row]')]
    .filter((row) => getTop(row) < viewportBottom)
    .sort((a, b) => getTop(a) - getTop(b))
    .map((row) => row.querySelector('[data-testid=order-row-description]').textContent);
}

/** Runs in the page. Counts the lines that `element`'s text takes from `startText` to its end. */
function countLines(element, startText) {
  const range = new Range();
  range.selectNodeContents(element.firstChild);
  range.setStart(element.firstChild, element.textContent.indexOf(startText));
  return new Set([...range.getClientRects()].map(({ top }) => top)).size;
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
]) {
  test(`at ${viewport.width} wide, the first frame after a sort shows no stale row`, async ({
    page,
    office,
    people,
  }) => {
    const orders = await raiseShortOrders(office, 20);
    await page.setViewportSize(viewport);
    await signIn(page, people.dispatcher, '/orders');
    await rowOf(page, orders[6]).waitFor();

    const descriptions = await page.getByTestId('pool-sort').evaluate(readNextFrame);

    const expected = orders.toReversed().map(({ description }) => description);
    expect(descriptions.length).toBeGreaterThanOrEqual(4);
    expect(descriptions).toEqual(expected.slice(0, descriptions.length));
  });
}

test('the first frame after a filter shows no stale row above the filter panel', async ({
  page,
  office,
  people,
  t,
}) => {
  await orderIn(office, 'pending', { type: 'security', priority: 'urgent' });
  await raiseShortOrders(office, 8);
  await page.setViewportSize({ width: 430, height: 1060 });
  await signIn(page, people.dispatcher, '/orders');
  await expect(orderRows(page).getByText('Job 3')).toBeVisible();
  await page.getByTestId('pool-filters').click();

  const chip = page.getByRole('checkbox', { name: t('vocabulary.trade.cleaning'), exact: true });

  expect(await chip.evaluate(readNextFrame)).toEqual(['Job 0', 'Job 1']);
});

test('rows below the viewport follow a sort', async ({ page, office, people }) => {
  const orders = await raiseShortOrders(office, 20);
  await signIn(page, people.dispatcher, '/orders');
  await rowOf(page, orders[6]).waitFor();

  await page.getByTestId('pool-sort').click();

  await expect(rowOf(page, orders.at(-7))).toBeVisible();
  await expect(rowOf(page, orders.at(-7))).not.toBeInViewport();
});

test('the pool keeps its scroll offset under an opened order', async ({
  page,
  office,
  people,
  t,
}) => {
  const orders = await raiseShortOrders(office, 20);
  await signIn(page, people.dispatcher, '/orders');
  await rowOf(page, orders[0]).hover();
  await page.mouse.wheel(0, 1500);
  await rowOf(page, orders[11]).hover();
  const expectedBox = await rowOf(page, orders[11]).boundingBox();

  await tapRow(page, orders[11]);
  await button(page.getByTestId('order-detail'), t('common.back')).click();

  await expect.poll(() => rowOf(page, orders[11]).boundingBox()).toEqual(expectedBox);
});

test.describe('in English at 320 wide', () => {
  test.use({ locale: 'en-GB', viewport: { width: 320, height: 640 } });

  test('a unit does not wrap at its hyphen', async ({ page, office, people }) => {
    const fields = {
      type: 'customer',
      location: 'North Garden Tower West',
      customerUnit: '3-1202',
    };
    await orderIn(office, 'pending', fields);
    await signIn(page, people.dispatcher, '/orders');

    const place = orderRows(page).getByText(fields.location);
    expect(await place.evaluate(countLines, '3-')).toBe(1);
  });

  test('the Dispatch button leaves the deadline one line', async ({ page, office, people }) => {
    await orderIn(office, 'pending', { dueAt: toInstant(Date.now() - HOUR - 40 * MINUTE) });
    await signIn(page, people.dispatcher, '/orders');

    const deadline = orderRows(page).getByTestId('deadline-line');
    expect(await deadline.evaluate(countLines, '1')).toBe(1);
  });
});
