import { act, orderIn, raiseOrder } from '../../support/index.js';
import { expect, openTab, shown, signIn, test } from '../support/index.js';
import { choose, openPicker, rowOf } from './fixtures.js';

const caption = (page) => page.getByTestId('property-switch');

test('the list is all properties, then recent choices, then the rest in order', async ({
  page,
  office,
  t,
}) => {
  const added = {};
  for (const name of ['望湖10期', '重庆大厦', '望湖2期', '紫荆苑', '安澜里', '梅溪居']) {
    added[name] = await office.addProperty({ name });
  }
  await signIn(page, office.admin);
  await choose(page, added['梅溪居'].code);
  await choose(page, added['紫荆苑'].code);
  await openPicker(page);

  await expect(page.getByRole('radio').first()).toContainText(t('vocabulary.allProperties'));
  await expect(page.getByTestId('property-name')).toHaveText([
    '紫荆苑',
    '梅溪居',
    '安澜里',
    '重庆大厦',
    '望湖2期',
    '望湖10期',
    office.property.name,
  ]);
});

test('each row counts its open orders, and follows them while the picker is open', async ({
  page,
  office,
  t,
}) => {
  const other = await office.addProperty();
  await orderIn(office, 'completed');
  await orderIn(office, 'closed');
  const pending = await orderIn(office, 'pending');
  await signIn(page, office.admin);
  await openPicker(page);

  await expect(rowOf(page, office.property.code)).toContainText(t('properties.open', { count: 2 }));
  await expect(rowOf(page, other.code)).toContainText(t('properties.noneOpen'));
  await act(office.admin, pending, 'cancel', { note: '重复报修' });
  await expect(page.getByTestId('property-all')).toContainText(t('properties.open', { count: 1 }));
});

test('the choice filters the tabs and outlasts a restart, and rows name the property only under all', async ({
  page,
  office,
}) => {
  const other = await office.addProperty();
  await raiseOrder(office.admin, { description: '大堂积水' });
  await raiseOrder(office.admin, { description: '路灯不亮', propertyId: other.id });
  await signIn(page, office.admin);
  await expect(shown(page, '大堂积水')).toBeVisible();
  await expect(shown(page, other.name)).toBeVisible();

  await choose(page, other.code);
  await page.reload();
  for (const tab of ['Todo', 'Orders']) {
    await openTab(page, tab);
    await expect(page.getByRole('button', { name: '路灯不亮' }).first()).toBeVisible();
    await expect(shown(page, '大堂积水')).toHaveCount(0);
    await expect(page.getByRole('button').filter({ hasText: other.name })).toHaveCount(1);
  }
});

test('a user with one property has it chosen', async ({ page, office }) => {
  await signIn(page, office.admin);
  await expect(caption(page)).toContainText(office.property.name);
  await openPicker(page);
  await expect(page.getByRole('radio')).toBeChecked();
});

test('when the chosen property is taken away, the app says so and falls back', async ({
  page,
  office,
  t,
}) => {
  const [lost, kept] = [await office.addProperty(), await office.addProperty()];
  const person = await office.addPerson('dispatcher', { propertyIds: office.admin.propertyIds });
  await raiseOrder(office.admin, { description: '路灯不亮', propertyId: lost.id });
  await signIn(page, person);
  await choose(page, lost.code);
  await expect(shown(page, '路灯不亮')).toBeVisible();

  await office.admin.patch(`/admin/users/${person.id}`, {
    propertyIds: [office.property.id, kept.id],
  });
  await expect(page.getByTestId('toast')).toContainText(t('properties.taken', lost));
  await expect(caption(page)).toContainText(t('vocabulary.allProperties'));
  await expect(shown(page, '路灯不亮')).toHaveCount(0);
  await openPicker(page);
  await expect(page.getByTestId('property-name')).toHaveText([office.property.name, kept.name]);
});
