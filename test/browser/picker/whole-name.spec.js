import { HARD_NAMES } from '../../properties/names.js';
import { raiseOrder } from '../../support/index.js';
import { expect, setTextSize, shown, signIn, test } from '../support/index.js';
import { chooseStep } from '../support/orders.js';
import { choose } from './fixtures.js';

test.use({ viewport: { width: 320, height: 568 } });

/** Runs in the page: whether a text runs off the screen, or past a box that hides what it cannot hold. */
function isCut(text) {
  const range = new Range();
  range.selectNodeContents(text);
  const { left, right, bottom } = range.getBoundingClientRect();
  const halfLine = parseFloat(getComputedStyle(text).fontSize) / 2;
  for (let box = text; box; box = box.parentElement) {
    const { overflowY } = getComputedStyle(box);
    if (/auto|scroll/.test(overflowY)) break;
    if (overflowY !== 'visible' && bottom - halfLine > box.getBoundingClientRect().bottom) {
      return true;
    }
  }
  return left < 0 || right > innerWidth;
}

for (const name of [HARD_NAMES.LONGZH, HARD_NAMES.LONGEN]) {
  test(`after the choice, ${name.slice(0, 10)}… is whole wherever it is named`, async ({
    page,
    office,
  }) => {
    const nameIn = (scope) => shown(scope, name).first();
    const expectWhole = (scope) =>
      expect.poll(() => nameIn(scope).evaluate(isCut), page.url()).toBe(false);

    const property = await office.addProperty({ name });
    const { id } = await raiseOrder(office.admin, { propertyId: property.id });
    await setTextSize(page, 200);
    await signIn(page, office.admin);
    await expectWhole(page.getByTestId('order-row'));
    await choose(page, property.code);

    for (const address of [
      '/',
      '/orders',
      '/inspection',
      '/inspection/statistics',
      '/equipment',
      '/contracts',
      '/workload',
      '/report',
      '/orders/new',
      `/orders/${id}/cancel`,
      `/orders/${id}`,
    ]) {
      await page.goto(address);
      await expectWhole(page);
    }
    await chooseStep(page, 'dispatch');
    await expectWhole(page.getByRole('dialog'));
  });
}
