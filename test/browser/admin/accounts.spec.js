import { orderIn, outcomeOf, randomPassword, signInAs } from '../../support/index.js';
import { button, expect, shown, signIn, test, textbox } from '../support/index.js';
import { shownPart } from '../support/orders.js';
import { checkbox, goBack, rowWith, save, searchBox } from './steps.js';

const accountField = (page, t, name) => textbox(page, t(`admin.accounts.${name}`));
const openAccount = (page, admin, { id }) => signIn(page, admin, `/admin/accounts/edit?id=${id}`);

test('only an admin finds Administration', async ({ page, people, t }) => {
  await signIn(page, people.manager, '/admin/accounts');
  await page.getByTestId('tab-More').click();
  await expect(page.getByTestId('sign-out')).toBeVisible();
  await expect(shown(page, t('admin.title'))).toHaveCount(0);
});

test('an account is added, once its name is free', async ({ page, office, t }) => {
  const { admin, property, url } = office;
  const [account, password] = [`wu${property.code}`, randomPassword()];
  await signIn(page, admin, '/more');
  await button(page, t('admin.title')).click();
  await page.getByTestId('admin-accounts').click();
  await button(page, t('admin.accounts.add')).click();

  await accountField(page, t, 'name').fill('吴桂芳');
  await accountField(page, t, 'account').fill(admin.account.toUpperCase());
  await accountField(page, t, 'password').fill(password);
  await checkbox(page, t('vocabulary.role.field')).click();
  await checkbox(page, t('vocabulary.trade.cleaning')).click();
  await page.getByTestId('account-properties').click();
  await page.getByTestId('property-search').fill('WC');
  await rowWith(page, 'property-row', 'Willow Court').click();
  await page.getByTestId('property-done').click();
  await save(page, t);
  await expect(page.getByRole('alert')).toHaveText('已被使用，请换一个。');

  await accountField(page, t, 'account').fill(account);
  await save(page, t);
  await searchBox(page).fill(account);
  await expect(shownPart(page, 'account-row')).toHaveText([/吴桂芳待改密码/]);
  const added = await signInAs({ url, account, password });
  expect(added).toMatchObject({ roles: ['field'], trades: ['cleaning'], mustChangePassword: true });
  expect(added.propertyIds).toHaveLength(2);
  expect(added.propertyIds).toContain(property.id);
});

test('a change leaves standing what another admin changed meanwhile', async ({
  page,
  office: { admin },
  people: { field },
  t,
}) => {
  await openAccount(page, admin, field);
  await accountField(page, t, 'name').fill('王建军');
  await admin.patch(`/admin/users/${field.id}`, { roles: ['field', 'steward'] });
  await save(page, t);
  await expect
    .poll(() => admin.get(`/admin/users/${field.id}`))
    .toMatchObject({ name: '王建军', roles: ['field', 'steward'] });
});

test('a password is reset', async ({ page, office, people: { field }, t }) => {
  const password = randomPassword();
  const label = t('admin.accounts.reset.label');
  await openAccount(page, office.admin, field);
  await button(page, label).click();
  await button(page.getByRole('dialog'), label).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await accountField(page, t, 'password').fill(password);
  await button(page.getByRole('dialog'), label).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await outcomeOf(field.get('/me'))).toBe('unauthenticated');
  expect(await signInAs({ ...field, password })).toMatchObject({ mustChangePassword: true });
});

test('a leaver’s orders return to the pool, and they can come back', async ({
  page,
  office,
  people: { field },
  t,
}) => {
  const order = await orderIn(office, 'assigned', { assignee: field });
  async function confirm(deed) {
    const label = t(`admin.accounts.${deed}.label`);
    await button(page, label).click();
    await button(page.getByRole('dialog'), label).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await openAccount(page, office.admin, field);

  await confirm('deactivate');
  await expect(shown(page, t('admin.accounts.inactiveLine'))).toBeVisible();
  expect(await office.admin.get(`/orders/${order.id}`)).toMatchObject({ status: 'pending' });
  expect(await outcomeOf(signInAs(field))).toBe('bad_credentials');

  await confirm('reactivate');
  expect(await outcomeOf(signInAs(field))).toBe('ok');
});

test('with no connection the lists say so, and a form keeps its text', async ({
  page,
  context,
  office: { admin },
  t,
}) => {
  await signIn(page, admin, '/admin');
  await context.setOffline(true);
  await expect(shown(page, t('admin.offline'))).toBeVisible();
  for (const list of ['properties', 'routes', 'accounts']) {
    await page.getByTestId(`admin-${list}`).click();
    await expect(shown(page, t('common.offlineTitle'))).toBeVisible();
    await goBack(page, t);
  }

  await context.setOffline(false);
  await page.getByTestId('admin-accounts').click();
  await searchBox(page).fill(admin.account);
  await shown(page, admin.account, { exact: true }).click();
  await accountField(page, t, 'name').fill('孙凝');
  await context.setOffline(true);
  await save(page, t);
  await expect(page.getByRole('alert')).toContainText(t('common.failure.unreachable'));
  await goBack(page, t);
  await button(page, t('common.unsaved.stay')).click();

  await context.setOffline(false);
  await save(page, t);
  await expect(rowWith(page, 'account-row', '孙凝')).toBeVisible();
});
