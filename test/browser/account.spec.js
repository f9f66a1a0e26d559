import { startStandIn } from '../standin/index.js';
import { randomPassword, signInAs } from '../support/index.js';
import {
  button,
  en,
  expect,
  expectAccessible,
  openTab,
  shown,
  signIn,
  submitSignIn,
  test,
  textbox,
} from './support/index.js';

const expectTodo = (page) =>
  expect(page.getByTestId('tab-Todo')).toHaveAttribute('aria-selected', 'true');

test('the setup link makes the first account, and names each wrong field on the way', async ({
  page,
  t,
}) => {
  const server = await startStandIn();
  try {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto(`${server.url}/setup?code=${server.setupCode}`);
    const field = (name) => textbox(page, t(`account.setup.${name}`));
    const submit = button(page, t('account.setup.submit'));

    await submit.click();
    await expect(page.getByRole('alert')).toHaveCount(5);
    await expect(field('name')).toBeFocused();
    await expect(field('name')).toBeInViewport();
    await expectAccessible(page);

    await field('name').fill('孙宁');
    await field('account').fill('sunning');
    await field('phone').fill('不告诉你');
    await textbox(page, t('account.password')).fill(randomPassword());
    await field('propertyName').fill('云栖澜庭');
    await field('propertyCode').fill('YQ');
    await submit.click();
    await expect(page.getByRole('alert')).toHaveText('电话号码不正确。');
    await expect(field('phone')).toBeFocused();

    await field('phone').fill('138 0013 8000');
    await submit.click();
    await expectTodo(page);

    await openTab(page, 'More');
    await page.getByTestId('sign-out').click();
    await expect(page.getByTestId('sign-in-account')).toBeVisible();
  } finally {
    await server.stop();
  }
});

test('a wrong password and an unknown account get the same error, and the text is kept', async ({
  page,
  people: { field },
}) => {
  for (const account of [field.account, 'nobody']) {
    await page.goto('/');
    await submitSignIn(page, { account, password: randomPassword() });
    await expect(page.getByRole('alert')).toContainText('账号或密码不正确。');
    await expect(page.getByTestId('sign-in-account')).toHaveValue(account);
  }
  await submitSignIn(page, field);
  await expectTodo(page);
});

test('signing in needs only the keyboard, and says so when there is no connection', async ({
  page,
  context,
  people,
  t,
}) => {
  await page.goto('/');
  await page.getByTestId('sign-in-account').fill(people.field.account);
  await page.keyboard.press('Enter');
  await page.keyboard.type(people.field.password);

  await context.setOffline(true);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(t('common.failure.unreachable'));

  await context.setOffline(false);
  await page.getByTestId('sign-in-password').press('Enter');
  await expectTodo(page);
});

test('the language chosen before signing in stays afterwards', async ({ page, people }) => {
  await page.goto('/');
  await button(page, 'English').click();
  await expect(page).toHaveTitle('Sign in · Lanetend');
  await submitSignIn(page, people.field);
  await expect(page.getByRole('tab', { name: en('vocabulary.tab.todo') })).toBeVisible();
});

test('a password that an admin set must be changed before anything else', async ({
  page,
  office,
  people,
  t,
}) => {
  const [given, own] = [randomPassword(), randomPassword()];
  await office.admin.patch(`/admin/users/${people.field.id}`, { password: given });
  await signIn(page, { ...people.field, password: given });
  await page.goto('/');
  await expect(shown(page, t('account.changePassword.firstTitle'))).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await textbox(page, t('account.changePassword.current')).fill(given);
  await textbox(page, t('account.changePassword.next')).fill(own);
  await button(page, t('account.changePassword.submit')).click();
  await expectTodo(page);
});

test('changing the password checks the current one, and returns to More', async ({
  page,
  people,
  t,
}) => {
  const password = randomPassword();
  const current = textbox(page, t('account.changePassword.current'));
  await signIn(page, people.field, '/more');
  await button(page, t('account.changePassword.title')).click();

  await current.fill(randomPassword());
  await textbox(page, t('account.changePassword.next')).fill(password);
  await button(page, t('account.changePassword.submit')).click();
  await expect(page.getByRole('alert')).toHaveText('当前密码不正确。');

  await current.fill(people.field.password);
  await button(page, t('account.changePassword.submit')).click();
  await expect(page).toHaveURL('/more');
  await expect(signInAs({ ...people.field, password })).resolves.toMatchObject({
    id: people.field.id,
  });
});

test('a sign-in that the server has ended leads to Sign-in, which says so', async ({
  page,
  people,
  t,
}) => {
  await signIn(page, people.field);
  await people.field.post('/me/password', {
    currentPassword: people.field.password,
    newPassword: randomPassword(),
  });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(page, t('account.signIn.ended'))).toBeVisible();
});

test('language and appearance apply at once, outlast a reload and reach the account', async ({
  page,
  people,
  t,
}) => {
  await signIn(page, people.field, '/more');
  await page.getByRole('radio', { name: t('more.theme.dark') }).press('Space');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await expect.poll(() => people.field.get('/me')).toMatchObject({ locale: 'en', theme: 'dark' });

  await page.reload();
  await expect(page.getByRole('radio', { name: en('more.theme.dark') })).toBeChecked();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(9, 9, 11)');
});

test('the system appearance is followed as it changes', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading')).toHaveCSS('color', 'rgb(20, 24, 33)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('heading')).toHaveCSS('color', 'rgb(244, 244, 245)');
});
