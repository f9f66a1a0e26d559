import { expect } from '@playwright/test';

import { expectAccessible } from './accessibility.js';
import { test } from './fixtures.js';
import { saveScreenshot, setTextSize } from './pages.js';

const LOCALES = { zh: 'zh-CN', en: 'en-GB' };
const SCREENS = {
  390: { viewport: { width: 390, height: 844 } },
  320: { viewport: { width: 320, height: 640 } },
  large: { viewport: { width: 320, height: 844 }, textSize: 200 },
  1280: { viewport: { width: 1280, height: 844 } },
};

const EVERY_LOOK = Object.keys(SCREENS).flatMap((screen) =>
  ['zh-light', 'zh-dark', 'en-light', 'en-dark'].map((manner) => `${manner}-${screen}`),
);

/** `LOOKS` is `all`, or names joined by commas. */
const wanted = process.env.LOOKS ?? 'zh-light-390,en-dark-large';
const LOOKS = wanted === 'all' ? EVERY_LOOK : wanted.split(',');

/** The texts that run off the screen's edge, other than in a row that scrolls sideways. */
const textsCutOff = (page) =>
  page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((texts) => {
      const scrolls = (part) =>
        part &&
        (/auto|scroll/.test(getComputedStyle(part).overflowX) || scrolls(part.parentElement));
      return texts
        .filter((text) => text.getBoundingClientRect().right > innerWidth && !scrolls(text))
        .map((text) => text.textContent);
    });

const testInLook = test.extend({
  look: [null, { option: true }],
  textSize: [100, { option: true }],

  /** `await inspect(scene, loaded?)` photographs the page, and checks that it fits and is accessible. */
  async inspect({ page, look, textSize }, use) {
    await setTextSize(page, textSize);
    await use(async (scene, loaded) => {
      await loaded?.first().waitFor();
      await expectAccessible(page);
      await saveScreenshot(page, `${scene}/${look}`);
      await expect.poll(() => textsCutOff(page)).toEqual([]);
    });
  },
});

/** A test that runs once in each look: a language, a theme and a screen. */
export function testLooks(title, body) {
  for (const look of LOOKS) {
    const [language, colorScheme, screen] = look.split('-');
    testInLook.describe(look, () => {
      testInLook.use({ look, locale: LOCALES[language], colorScheme, ...SCREENS[screen] });
      testInLook(title, { tag: '@looks' }, body);
    });
  }
}
