import { addEquipment, addRoute } from '../../support/index.js';
import {
  button,
  expectAccessible,
  saveScreenshot,
  setTextSize,
  signIn,
  test,
} from '../support/index.js';
import { shownPart } from '../support/orders.js';
import { goBack, holdImport, importOnScreen, rowWith, searchBox } from './steps.js';

const LOOKS = [
  { locale: 'zh-CN', colorScheme: 'light', width: 390, textSize: 100 },
  { locale: 'en-GB', colorScheme: 'dark', width: 320, textSize: 200 },
  { locale: 'en-GB', colorScheme: 'light', width: 1280, textSize: 100 },
];

const LONG_PROPERTY = '滨江国际金融中心暨云栖澜庭住宅区二期（北区及地下车库）';

for (const { locale, colorScheme, width, textSize } of LOOKS) {
  test.describe(`in ${locale}, ${colorScheme}, ${width} wide, at ${textSize}% text`, () => {
    test.use({ locale, colorScheme, viewport: { width, height: 844 } });
    test.beforeEach(({ page }) => setTextSize(page, textSize));

    /** Looks at the page once it shows the part with `testId`, or else a panel. */
    async function inspect(page, name, testId) {
      await (testId ? shownPart(page, testId) : page.getByRole('dialog')).first().waitFor();
      await expectAccessible(page);
      await saveScreenshot(page, `admin-${name}-${locale}-${width}`);
    }

    async function inspectPanel(page, t, name, opener) {
      await opener.click();
      await inspect(page, name);
      await button(page, t('common.close')).click();
    }

    test('properties and accounts are accessible', async ({ page, office, t }) => {
      const { id, code } = await office.addProperty({ name: LONG_PROPERTY });
      const { account } = await office.addPerson(['field', 'steward'], {
        name: '阿依古丽·买买提艾力',
        account: `ayiguli.${code}`,
        trades: ['cleaning', 'landscaping'],
        propertyIds: [id],
      });
      await signIn(page, office.admin, '/admin');
      await inspect(page, 'menu', 'admin-import');

      await page.getByTestId('admin-properties').click();
      await inspect(page, 'properties', 'admin-property-row');
      await searchBox(page).fill(code);
      await inspectPanel(page, t, 'property', rowWith(page, 'admin-property-row', code));
      await goBack(page, t);

      await page.getByTestId('admin-accounts').click();
      await inspect(page, 'accounts', 'account-row');
      await searchBox(page).fill(account);
      await rowWith(page, 'account-row', account).click();
      await inspect(page, 'account', 'account-properties');
      for (const deed of ['reset', 'deactivate']) {
        await inspectPanel(page, t, deed, button(page, t(`admin.accounts.${deed}.label`)));
      }
      await saveScreenshot(page, `admin-account-end-${locale}-${width}`);
    });

    test('routes are accessible', async ({ page, office: { admin, addProperty }, t }) => {
      const { id: propertyId } = await addProperty({ name: LONG_PROPERTY });
      const pump = await addEquipment(admin, propertyId, { name: '地下二层1号消火栓加压泵' });
      await addRoute(admin, admin, { active: false });
      await addRoute(admin, admin, {
        propertyId,
        name: '地下车库及设备用房消防巡检',
        items: [{ name: '消防泵压力', equipmentId: pump.id }, '防火门', 'Emergency lighting'],
      });
      await signIn(page, admin, '/admin/routes');
      await inspect(page, 'routes', 'route-row');

      await rowWith(page, 'route-row', LONG_PROPERTY).click();
      await inspect(page, 'route', 'route-assignee');
      await inspectPanel(page, t, 'route-assignee', page.getByTestId('route-assignee'));
      await inspectPanel(page, t, 'route-equipment', page.getByTestId('item-equipment').first());
      await page.getByTestId('item-equipment').nth(1).scrollIntoViewIfNeeded();
      await saveScreenshot(page, `admin-route-items-${locale}-${width}`);
    });

    test('the import is accessible', async ({ page, office: { admin, property }, t }) => {
      const staff = (role, code) => [
        ['账号', '姓名', '角色', '项目', '入职日期'],
        [`wu.${property.code}`, '吴桂芳', role, property.code, ''],
        [`zheng.${property.code}`, '郑秀英', '管家', code, ''],
      ];
      await signIn(page, admin, '/admin/import?kind=staff');
      await inspect(page, 'import', 'sheet-guide');

      const release = await holdImport(page);
      await importOnScreen(page, t, staff('保洁员', '滨江公馆'));
      await inspect(page, 'import-progress', 'import-progress');
      release();
      await inspect(page, 'import-problems', 'import-problem');

      await importOnScreen(page, t, staff('一线员工', property.code));
      await inspect(page, 'import-result', 'import-result');
    });
  });
}
