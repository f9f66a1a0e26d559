import { addEquipment, enterContract, makePdf, makePhoto } from '../support/index.js';
import { button, expect, openFile, shown, signIn, testLooks, viewerOf } from './support/index.js';

const LONG_PROPERTY = '滨江国际金融中心暨云栖澜庭住宅区二期（北区及地下车库）';
const MANUAL = 'XBD型立式消防泵安装使用与维护保养说明书（2026年第2版）.pdf';

const someFiles = async () => [
  {
    title: MANUAL,
    file: await makePdf([
      ['消防泵使用说明书', '一、启动前打开进水阀，排尽泵内空气。', '二、每月手动试运行一次。'],
      ['常见故障'],
    ]),
  },
  { title: 'Nameplate_photo_20261104_093015.jpg', file: await makePhoto() },
  { title: '接线图.pdf', file: Buffer.from('%PDF-1.7\n') },
];

testLooks('the equipment screens and the viewer', async ({ page, office, t, inspect }) => {
  const { admin } = office;
  const { id } = await office.addProperty({ name: LONG_PROPERTY });
  await addEquipment(admin, id, {
    name: '1号消火栓加压泵',
    location: '地下二层消防泵房',
    documents: await someFiles(),
  });
  await addEquipment(admin, office.property.id, {
    name: 'Passenger lift, tower 3',
    model: null,
  });
  const back = () => button(page, t('common.back')).click();

  await signIn(page, admin, '/equipment');
  await inspect('equipment', shown(page, LONG_PROPERTY));
  await page.getByTestId('equipment-row').first().click();
  await inspect('equipment-detail', page.getByTestId('file-row'));

  await openFile(page, MANUAL);
  await expect(button(page, t('documents.zoomIn'))).toBeEnabled();
  await inspect('viewer', viewerOf(page).locator('canvas'));
  await back();
  await openFile(page, '接线图.pdf');
  await inspect('viewer-damaged', shown(page, t('documents.cannotShow')));
  await back();

  await button(page, t('equipment.edit')).click();
  await page.getByTestId('chosen-file').last().scrollIntoViewIfNeeded();
  await inspect('equipment-form', page.getByTestId('chosen-file'));
});

testLooks('the contract screens', async ({ page, context, office, t, inspect }) => {
  const { admin } = office;
  const { id } = await office.addProperty({ name: LONG_PROPERTY });
  await enterContract(admin, await office.addPerson('manager', { name: '赵志远' }));
  await enterContract(admin, admin, {
    propertyId: id,
    title: '2027年度消防设施维护保养及检测服务合同',
    counterparty: '安泰消防工程技术服务有限公司滨江分公司',
    amountCents: 2_500_000_050,
    attachments: [{ title: '合同正文.pdf' }],
  });

  await signIn(page, admin, '/contracts');
  await inspect('contracts', shown(page, LONG_PROPERTY));
  await shown(page, LONG_PROPERTY).click();
  await inspect('contract', page.getByTestId('file-row'));

  for (const decision of ['approve', 'reject']) {
    await button(page, t(`contracts.${decision}.label`)).click();
    await inspect(`contract-${decision}`, page.getByTestId('decision'));
    await button(page, t('common.close')).click();
  }
  await context.setOffline(true);
  await inspect('contract-offline', shown(page, t('contracts.offline')));
  await context.setOffline(false);

  await button(page, t('contracts.approve.label')).click();
  await button(page, t('contracts.approve.confirm')).click();
  await expect(page.getByTestId('contract-status')).toHaveText(t('contracts.status.approved'));
  await inspect('contract-approved');

  await button(page, t('common.back')).click();
  await button(page, t('contracts.enter')).click();
  await button(page, t('contracts.submit')).click();
  await inspect('contract-form', page.getByRole('alert'));
});

testLooks(
  'equipment and contracts, empty and offline',
  async ({ page, context, office, t, inspect }) => {
    await signIn(page, office.admin, '/contracts');
    await inspect('contracts-none', shown(page, t('contracts.noneLine')));
    await page.goto('/equipment');
    await inspect('equipment-none', shown(page, t('equipment.noneForAdmin')));

    await context.setOffline(true);
    await page.getByLabel(t('equipment.search')).fill('泵');
    await inspect('equipment-offline', shown(page, t('common.offlineLine')));
  },
);
