import { addEquipment, addRoute } from '../../support/index.js';
import { button, signIn, testLooks } from '../support/index.js';
import { shownPart } from '../support/orders.js';
import { goBack, holdImport, importOnScreen, rowWith, searchBox } from './steps.js';

const LONG_PROPERTY = '滨江国际金融中心暨云栖澜庭住宅区二期（北区及地下车库）';

async function inspectPanel({ page, t, inspect }, scene, opener) {
  await opener.click();
  await inspect(scene, page.getByRole('dialog'));
  await button(page, t('common.close')).click();
}

testLooks('properties and accounts', async ({ page, office, t, inspect }) => {
  const { id, code } = await office.addProperty({ name: LONG_PROPERTY });
  const { account } = await office.addPerson(['field', 'steward'], {
    name: '阿依古丽·买买提艾力',
    account: `ayiguli.${code}`,
    trades: ['cleaning', 'landscaping'],
    propertyIds: [id],
  });
  await signIn(page, office.admin, '/admin');
  await inspect('admin-menu', shownPart(page, 'admin-import'));

  await page.getByTestId('admin-properties').click();
  await inspect('admin-properties', shownPart(page, 'admin-property-row'));
  await searchBox(page).fill(code);
  await inspectPanel(
    { page, t, inspect },
    'admin-property',
    rowWith(page, 'admin-property-row', code),
  );
  await goBack(page, t);

  await page.getByTestId('admin-accounts').click();
  await inspect('admin-accounts', shownPart(page, 'account-row'));
  await searchBox(page).fill(account);
  await rowWith(page, 'account-row', account).click();
  await inspect('admin-account', shownPart(page, 'account-properties'));
  await inspectPanel(
    { page, t, inspect },
    'admin-account-properties',
    page.getByTestId('account-properties'),
  );
  for (const deed of ['reset', 'deactivate']) {
    await inspectPanel(
      { page, t, inspect },
      `admin-${deed}`,
      button(page, t(`admin.accounts.${deed}.label`)),
    );
  }
  await inspect('admin-account-end');
  await page.getByRole('checkbox', { name: t('vocabulary.role.manager') }).click();
  await inspectPanel({ page, t, inspect }, 'form-discard', button(page, t('common.back')));
});

testLooks('inspection routes', async ({ page, office: { admin, addProperty }, t, inspect }) => {
  const { id: propertyId } = await addProperty({ name: LONG_PROPERTY });
  const pump = await addEquipment(admin, propertyId, { name: '地下二层1号消火栓加压泵' });
  await addRoute(admin, admin, { active: false });
  await addRoute(admin, admin, {
    propertyId,
    name: '地下车库及设备用房消防巡检',
    items: [{ name: '消防泵压力', equipmentId: pump.id }, '防火门', 'Emergency lighting'],
  });
  await signIn(page, admin, '/admin/routes');
  await inspect('admin-routes', shownPart(page, 'route-row'));

  await rowWith(page, 'route-row', LONG_PROPERTY).click();
  await inspect('admin-route', shownPart(page, 'route-assignee'));
  await inspectPanel(
    { page, t, inspect },
    'admin-route-assignee',
    page.getByTestId('route-assignee'),
  );
  await inspectPanel(
    { page, t, inspect },
    'admin-route-equipment',
    page.getByTestId('item-equipment').first(),
  );
  await page.getByTestId('item-equipment').nth(1).scrollIntoViewIfNeeded();
  await inspect('admin-route-items');
});

testLooks('the import', async ({ page, office: { admin, property }, t, inspect }) => {
  const staff = (role, code) => [
    ['账号', '姓名', '角色', '项目', '入职日期'],
    [`wu.${property.code}`, '吴桂芳', role, property.code, ''],
    [`zheng.${property.code}`, '郑秀英', '管家', code, ''],
  ];
  await signIn(page, admin, '/admin/import?kind=staff');
  await inspect('admin-import', shownPart(page, 'sheet-guide'));

  const release = await holdImport(page);
  await importOnScreen(page, t, staff('保洁员', '滨江公馆'));
  await inspect('admin-import-progress', shownPart(page, 'import-progress'));
  release();
  await inspect('admin-import-problems', shownPart(page, 'import-problem'));

  await importOnScreen(page, t, staff('一线员工', property.code));
  await inspect('admin-import-result', shownPart(page, 'import-result'));
});
