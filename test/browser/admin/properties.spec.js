import { button, expect, openTab, signIn, test, textbox } from '../support/index.js';
import { shownPart } from '../support/orders.js';
import { goBack, rowWith, save, searchBox } from './steps.js';

test('a property is added and renamed, and can then be picked', async ({ page, office, t }) => {
  const taken = office.property.code;
  const name = textbox(page, t('admin.properties.name'));
  const code = textbox(page, t('account.setup.propertyCode'));
  await signIn(page, office.admin, '/admin/properties');

  await button(page, t('admin.properties.add')).click();
  await name.fill('滨江花园');
  await code.fill(taken.toLowerCase());
  await save(page, t);
  await expect(page.getByRole('alert')).toHaveText('已被使用，请换一个。');
  await code.fill(`ＢＪ${taken}`);
  await save(page, t);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await searchBox(page).fill(`bj${taken}`);
  await expect(shownPart(page, 'admin-property-row')).toHaveText([`滨江花园BJ${taken}`]);
  await shownPart(page, 'admin-property-row').click();
  await name.fill('滨江花园北区');
  await save(page, t);
  await expect(rowWith(page, 'admin-property-row', '滨江花园北区')).toBeVisible();

  await goBack(page, t);
  await openTab(page, 'Todo');
  await page.getByTestId('property-switch').click();
  await expect(rowWith(page, 'property-row', '滨江花园北区')).toBeVisible();
});
