import { button, expect, openTab, submitSignIn, testLooks } from './support/index.js';

testLooks('the account screens', async ({ page, office, t, inspect, textSize }) => {
  await page.goto('/setup?code=unused');
  await inspect('setup', page.getByRole('textbox'));

  await page.goto('/');
  await expect(page.getByRole('heading')).toHaveCSS('font-size', `${(28 * textSize) / 100}px`);
  await inspect('sign-in');
  await submitSignIn(page, { ...office.admin, password: 'not the password' });
  await inspect('sign-in-refused', page.getByRole('alert'));

  await submitSignIn(page, office.admin);
  await openTab(page, 'More');
  await inspect('more');

  await button(page, t('account.changePassword.title')).click();
  await button(page, t('account.changePassword.submit')).click();
  await inspect('password', page.getByRole('alert'));
});
