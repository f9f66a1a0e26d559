import {
  button,
  expect,
  expectAccessible,
  openTab,
  saveScreenshot,
  setTextSize,
  submitSignIn,
  test,
} from './support/index.js';

const LOOKS = [
  { locale: 'zh-CN', colorScheme: 'light', width: 390, textSize: 100 },
  { locale: 'en-GB', colorScheme: 'dark', width: 320, textSize: 200 },
  { locale: 'en-GB', colorScheme: 'light', width: 1280, textSize: 100 },
];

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

    test('the account screens fit and are accessible', async ({ page, office, t }) => {
      await page.goto('/');
      await setTextSize(page, textSize);
      await expect(page.getByRole('heading')).toHaveCSS('font-size', `${(28 * textSize) / 100}px`);
      await inspect(page, 'sign-in');

      await submitSignIn(page, office.admin);
      await openTab(page, 'More');
      await inspect(page, 'more');

      await button(page, t('account.changePassword.title')).click();
      await button(page, t('account.changePassword.submit')).click();
      await expect(page.getByRole('alert').first()).toBeVisible();
      await inspect(page, 'password');
    });
  });
}
