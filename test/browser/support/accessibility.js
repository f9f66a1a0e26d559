import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const CONTROLS =
  'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]';
const THUMB = 44;

/** axe-core finds nothing serious on the page, and every control is large enough for a thumb. */
export async function expectAccessible(page) {
  // A toast is too faint to pass while it fades. The theme's own test covers its colours.
  const { violations } = await new AxeBuilder({ page }).exclude('[data-testid=toast]').analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(serious).toEqual([]);

  const tooSmall = await page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((control) => control.ariaLabel ?? control.textContent),
      THUMB,
    );
  expect(tooSmall, 'controls too small for a thumb').toEqual([]);
}
