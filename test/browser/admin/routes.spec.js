import { addEquipment, addRoute, tasksOf } from '../../support/index.js';
import { button, expect, shown, signIn, test, textbox } from '../support/index.js';
import { radio, shownPart } from '../support/orders.js';
import { chooseInPanel, rowWith, save, searchBox } from './steps.js';

const itemField = (page, t, number) => textbox(page, t('admin.routes.item', { number }));

async function chooseAssignee(page, { name }) {
  await page.getByTestId('route-assignee').click();
  await chooseInPanel(page, name);
}

test('a new route’s items reach today’s task in their order', async ({
  page,
  office: { admin, property },
  people: { field },
  t,
}) => {
  const pump = await addEquipment(admin, property.id, { name: '1号消防泵' });
  await signIn(page, admin, '/admin/routes');
  await expect(shown(page, t('admin.routes.none'))).toBeVisible();
  await button(page, t('admin.routes.add')).first().click();
  await save(page, t);
  await expect(page.getByRole('alert')).toHaveCount(3);

  await textbox(page, t('admin.routes.name')).fill('消防巡检');
  await chooseAssignee(page, field);
  for (const [index, name] of ['防火门', '多余的一项', '疏散通道'].entries()) {
    await itemField(page, t, index + 1).fill(name);
    await itemField(page, t, index + 1).press('Enter');
    await expect(itemField(page, t, index + 2)).toBeFocused();
  }
  await page.getByTestId('item-equipment').last().click();
  await searchBox(page).fill('消防');
  await chooseInPanel(page, pump.name);
  await button(page, t('admin.routes.removeItem', { number: 2 })).click();
  await button(page, t('admin.routes.moveUp', { number: 3 })).click();
  await button(page, t('admin.routes.addItem')).click();
  await save(page, t);

  await expect(shownPart(page, 'route-row')).toContainText(
    t('admin.routes.itemCount', { count: 3 }),
  );
  expect((await tasksOf(field))[0].items).toMatchObject([
    { name: '防火门', equipmentId: null },
    { name: pump.name, equipmentId: pump.id },
    { name: '疏散通道', equipmentId: null },
  ]);
});

test('another property clears a new route’s assignee and equipment', async ({
  page,
  office: { admin, property, addProperty },
  people: { field },
  t,
}) => {
  const [pump, other] = [await addEquipment(admin, property.id), await addProperty()];
  async function chooseProperty({ name }) {
    await page.getByRole('button', { name: `${t('vocabulary.property')}: ` }).click();
    await rowWith(page, 'property-row', name).first().click();
  }
  await signIn(page, admin, '/admin/routes/edit');
  await chooseProperty(property);
  await chooseAssignee(page, field);
  await page.getByTestId('item-equipment').click();
  await chooseInPanel(page, pump.name);

  await chooseProperty(other);
  await expect(page.getByTestId('route-assignee')).toContainText(t('common.choose'));
  await expect(page.getByTestId('item-equipment')).toContainText(t('admin.routes.linkEquipment'));
});

test('a route whose assignee has left is flagged, handed over, made weekly and paused', async ({
  page,
  office: { admin },
  people: { field },
  t,
}) => {
  const route = await addRoute(admin, field);
  await admin.patch(`/admin/users/${field.id}`, { active: false });
  const row = shownPart(page, 'route-row');
  await signIn(page, admin, '/admin/routes');
  await expect(row).toContainText(t('admin.routes.needsAssignee'));

  await row.click();
  await expect(shown(page, t('admin.routes.assigneeGone'))).toBeVisible();
  await chooseAssignee(page, admin);
  await radio(page, t('admin.routes.frequencies.weekly')).click();
  await save(page, t);
  await expect(page.getByRole('alert')).toHaveText('请选择一项。');
  await radio(page, t('admin.routes.weekdays.3')).click();
  await save(page, t);
  await expect(row).toContainText('每周三');
  expect(await tasksOf(admin, route)).toHaveLength(1);

  await row.click();
  await page.getByRole('switch').click();
  await save(page, t);
  await expect(row).toContainText(t('admin.routes.paused'));
  expect(await admin.get(`/admin/routes/${route.id}`)).toMatchObject({ itemIds: route.itemIds });
});
