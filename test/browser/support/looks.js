import { expectAccessible } from './accessibility.js';
import { test } from './fixtures.js';
import { saveScreenshot, setTextSize } from './pages.js';
import { expectTextToFit } from './textLayout.js';

const LOCALES = { zh: 'zh-CN', en: 'en-GB' };
const SCREENS = {
  390: { viewport: { width: 390, height: 844 } },
  320: { viewport: { width: 320, height: 640 } },
  // Just under the text scale of 1.5, from which the app changes to its large-text layouts.
  medium: { viewport: { width: 320, height: 844 }, textSize: 143.75 },
  large: { viewport: { width: 320, height: 844 }, textSize: 200 },
  1280: { viewport: { width: 1280, height: 844 } },
};

const EVERY_LOOK = Object.keys(SCREENS).flatMap((screen) =>
  ['zh-light', 'zh-dark', 'en-light', 'en-dark'].map((manner) => `${manner}-${screen}`),
);

/** `LOOKS` is `all`, or names joined by commas. */
const requestedLooks = process.env.LOOKS ?? 'zh-light-390,en-dark-large';
const LOOKS = requestedLooks === 'all' ? EVERY_LOOK : requestedLooks.split(',');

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
      await expectTextToFit(page);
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
