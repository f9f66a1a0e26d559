import { LAUNCH_OPTIONS } from './support/chromium.js';
import { expect, openTab, shown, submitSignIn, test } from './support/index.js';

// Browsers trust a loopback address as they do HTTPS, so the stand-in is given another name.
test.use({
  permissions: [],
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: ['--host-resolver-rules=MAP office.test 127.0.0.1', '--no-proxy-server'],
  },
});

test('on plain HTTP the app works, and says what needs HTTPS', async ({
  page,
  server,
  people,
  t,
}) => {
  await page.goto(server.url.replace('127.0.0.1', 'office.test'));
  await expect(shown(page, t('account.insecure'))).toBeVisible();
  await submitSignIn(page, people.field);
  await openTab(page, 'More');
  await expect(page.getByTestId('profile')).toContainText(people.field.name);
});
