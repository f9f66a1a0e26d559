import { writeFile } from 'node:fs/promises';

import { LIMITS } from '@lanetend/rules';

import { addEquipment, makePdf, makePhoto } from '../support/index.js';
import {
  button,
  expect,
  openChooser,
  pickFiles,
  shown,
  signIn,
  test,
  textbox,
} from './support/index.js';

const rowsOf = (page) => page.getByTestId('equipment-row').filter({ visible: true });

test('acceptance 11: picking property A lists only its equipment', async ({ page, office, t }) => {
  const [a, b] = [office.property, await office.addProperty({ name: '江畔名邸' })];
  await addEquipment(office.admin, a.id, { name: '1号消防泵' });
  await addEquipment(office.admin, b.id, { name: '2号客梯' });
  await signIn(page, await office.addPerson('field', { propertyIds: [a.id, b.id] }), '/more');

  await button(page, t('equipment.title')).click();
  await expect(rowsOf(page)).toContainText(['1号消防泵', '2号客梯']);
  await expect(button(page, t('equipment.add'))).toBeHidden();

  await page.getByTestId('equipment-property').click();
  await page.getByTestId('property-row').filter({ hasText: a.name }).click();
  await expect(rowsOf(page)).toHaveText([/1号消防泵/]);
});

test('a search narrows the list, and says when nothing matches or nothing answers', async ({
  page,
  context,
  office,
  t,
}) => {
  await addEquipment(office.admin, office.property.id, { name: '消防泵', model: 'XBD6/30' });
  await addEquipment(office.admin, office.property.id, { name: '客梯', model: 'LEHY-III' });
  await signIn(page, office.admin, '/equipment');
  const search = page.getByRole('searchbox', { name: t('equipment.search') });

  await search.fill(' ｘｂｄ ');
  await expect(rowsOf(page)).toHaveText([/消防泵/]);
  await search.fill('锅炉');
  await expect(shown(page, t('equipment.noMatch'))).toBeVisible();

  await context.setOffline(true);
  await search.fill('客梯');
  await expect(shown(page, t('common.offlineLine'))).toBeVisible();
  await context.setOffline(false);
  await expect(rowsOf(page)).toHaveText([/客梯/]);
});

test('an admin adds equipment with its documents, then replaces one', async ({
  page,
  office,
  t,
}) => {
  await signIn(page, office.admin, '/equipment');
  await button(page, t('equipment.add')).click();
  await textbox(page, t('equipment.name')).fill('生活水泵');
  await pickFiles(page, t('documents.add'), {
    '水泵说明书.pdf': await makePdf(),
    '铭牌.jpg': await makePhoto(),
  });
  await button(page, t('common.save')).click();

  await rowsOf(page)
    .filter({ hasText: t('equipment.documentCount', { count: 2 }) })
    .click();
  await expect(page.getByTestId('file-row')).toHaveText([/水泵说明书\.pdf/, /铭牌\.jpg/]);

  await button(page, t('equipment.edit')).click();
  await textbox(page, t('equipment.model')).fill('CDL 12-8');
  await button(page, t('documents.remove', { title: '水泵说明书.pdf' })).click();
  await pickFiles(page, t('documents.add'), { '新版说明书.pdf': await makePdf() });
  await button(page, t('common.save')).click();

  await expect(page.getByTestId('file-row')).toHaveText([/铭牌\.jpg/, /新版说明书\.pdf/]);
  await expect(shown(page, 'CDL 12-8')).toBeVisible();
});

test('a file that is too large or no document is named, and the rest of the form is kept', async ({
  page,
  office,
  t,
}) => {
  const uploads = [];
  page.on(
    'response',
    (reply) => reply.url().endsWith('/api/files') && uploads.push(reply.status()),
  );
  await signIn(page, office.admin, '/equipment');
  await button(page, t('equipment.add')).click();
  await textbox(page, t('equipment.name')).fill('道闸');
  await pickFiles(page, t('documents.add'), {
    '说明书.pdf': await makePdf(),
    '清单.pdf': Buffer.from('名称,数量'),
  });
  // From the disk, since handing the browser this many bytes takes seconds.
  const large = test.info().outputPath('Drawings.pdf');
  await writeFile(large, Buffer.alloc(LIMITS.fileBytes + 1));
  await (await openChooser(page, t('documents.add'))).setFiles(large);
  await expect(
    shown(page, t('documents.tooLarge', { title: 'Drawings.pdf', limit: '30 MB' })),
  ).toBeVisible();

  await button(page, t('common.save')).click();
  await expect(shown(page, '“清单.pdf”：请使用 PDF 文件')).toBeVisible();
  await button(page, t('documents.remove', { title: '清单.pdf' })).click();
  await button(page, t('common.save')).click();

  await expect(rowsOf(page)).toHaveText([/道闸.*1 份资料/]);
  expect(uploads).toEqual([201, 400]);
});

test('saving again after a lost reply adds the equipment once', async ({
  page,
  context,
  office,
  t,
}) => {
  await signIn(page, office.admin, '/equipment');
  await button(page, t('equipment.add')).click();
  await textbox(page, t('equipment.name')).fill('排烟风机');
  await pickFiles(page, t('documents.add'), { '说明书.pdf': await makePdf() });

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await context.route('**/api/admin/equipment', loseReply, { times: 1 });
  await button(page, t('common.save')).click();
  await expect(page.getByTestId('form-problem')).toContainText(t('common.failure.unreachable'));
  await button(page, t('common.save')).click();

  await expect(page).toHaveURL('/equipment');
  expect((await office.admin.get('/equipment')).items).toMatchObject([{ documentCount: 1 }]);
});
