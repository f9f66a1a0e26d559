import {
  button,
  expect,
  openTab,
  readyForOffline,
  signIn,
  submitSignIn,
  test,
  textbox,
} from './support/index.js';

test('each screen has an address and a title, Back retraces them, and a reload stays put', async ({
  page,
  people,
  t,
}) => {
  await signIn(page, people.field);
  await openTab(page, 'Orders');
  await expect(page).toHaveURL('/orders');
  await openTab(page, 'More');
  await button(page, t('account.changePassword.title')).click();
  await expect(page).toHaveURL('/password');
  await expect(page).toHaveTitle('修改密码 · 邻勤');

  await page.goBack();
  await expect(page.getByTestId('profile')).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('profile')).toBeHidden();
  await page.reload();
  await expect(page.getByTestId('tab-Orders')).toHaveAttribute('aria-selected', 'true');
});

test('a link opens after the sign-in that it waited for, with the tabs under it', async ({
  page,
  people,
  t,
}) => {
  await signIn(page, people.field, '/password');
  await expect(page).toHaveURL('/password');
  await button(page, t('common.back')).click();
  await expect(page.getByRole('tab')).toHaveCount(4);
});

test('an address that leads nowhere opens To-do', async ({ page, people }) => {
  await signIn(page, people.field, '/no/such/page');
  await expect(page).toHaveURL('/');
});

test('whoever signs in next starts at To-do', async ({ page, people }) => {
  await signIn(page, people.field, '/more');
  await page.getByTestId('sign-out').click();
  await submitSignIn(page, people.steward);
  await expect(page.getByTestId('tab-Todo')).toHaveAttribute('aria-selected', 'true');
});

test('leaving a form with typed text asks first, from the header and from the browser', async ({
  page,
  people,
  t,
}) => {
  const typed = textbox(page, t('account.changePassword.next'));
  await signIn(page, people.field, '/more');
  await button(page, t('account.changePassword.title')).click();
  await typed.fill('half typed');

  await page.goBack();
  await button(page, t('common.unsaved.stay')).click();
  await expect(typed).toHaveValue('half typed');
  await expect(page).toHaveURL('/password');

  await button(page, t('common.back')).click();
  await button(page, t('common.unsaved.discard')).click();
  await expect(page.getByTestId('profile')).toBeVisible();
  await expect(page).toHaveURL('/more');
});

test('any address opens with no connection once the app has been loaded', async ({
  page,
  context,
  people,
}) => {
  await signIn(page, people.field);
  await readyForOffline(page);
  await context.setOffline(true);
  await page.goto('/more');
  await expect(page.getByTestId('profile')).toContainText(people.field.name);
});

test('a covered screen is hidden but keeps its layout, so that a list keeps its place', async ({
  page,
  people,
  t,
}) => {
  const profile = page.getByTestId('profile');
  const heightOfProfile = () => profile.evaluate((card) => card.offsetHeight);
  await signIn(page, people.field, '/more');
  const height = await heightOfProfile();

  await button(page, t('account.changePassword.title')).click();
  await expect(profile).toBeHidden();
  expect(await heightOfProfile()).toBe(height);
});

test('a control of a covered screen cannot take the focus', async ({ page, people, t }) => {
  await signIn(page, people.field, '/more');
  await button(page, t('account.changePassword.title')).click();
  await expect(page).toHaveURL('/password');

  await page.getByTestId('tab-Todo').focus();

  await expect(page.getByTestId('tab-Todo')).not.toBeFocused();
});
