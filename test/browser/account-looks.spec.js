import { randomUUID } from 'node:crypto';

import { button, expect, openTab, shown, submitSignIn, testLooks } from './support/index.js';

testLooks('the account screens', async ({ page, office, t, inspect, textSize }) => {
  await page.goto('/setup?code=unused');
  await inspect('setup', page.getByRole('textbox'));

  await page.goto('/');
  await expect(page.getByTestId('sign-in-account')).toHaveCSS(
    'font-size',
    `${(16 * textSize) / 100}px`,
  );
  await inspect('sign-in');
  await submitSignIn(page, { ...office.admin, password: 'not the password' });
  await inspect('sign-in-refused', page.getByRole('alert'));

  await submitSignIn(page, office.admin);
  await openTab(page, 'More');
  await inspect('more');
  await page.getByTestId('sign-out').scrollIntoViewIfNeeded();
  await inspect('more-preferences');

  await button(page, t('account.changePassword.title')).click();
  await button(page, t('account.changePassword.submit')).click();
  await inspect('password', page.getByRole('alert'));
});

testLooks('the first sign-in', async ({ page, office: { admin, property }, t, inspect }) => {
  const credentials = { account: `new.${property.code}`, password: randomUUID() };
  await admin.post('/admin/users', {
    ...credentials,
    name: '吴桂芳',
    roles: ['field'],
    propertyIds: [property.id],
  });
  await page.goto('/');
  await submitSignIn(page, credentials);
  await inspect('first-password', shown(page, t('account.changePassword.firstTitle')));
});
