import { act, orderIn, uploadPhoto } from '../support/index.js';
import { banner, comeBackAndSubmit, completeInBasement, goToBasement } from './support/drafts.js';
import {
  button,
  expect,
  expectAccessible,
  openTab,
  readyForOffline,
  shown,
  signIn,
  submitSignIn,
  test,
} from './support/index.js';
import {
  expectStored,
  fillInOrder,
  orderField,
  raiseOnScreen,
  saveOrder,
  shownPart,
} from './support/orders.js';

const toast = (page) => page.getByTestId('toast');
const descriptionsOn = async ({ get }) =>
  (await get('/orders')).items.map(({ description }) => description).reverse();

async function raiseEach(page, t, descriptions) {
  for (const description of descriptions) await raiseOnScreen(page, t, { description });
}

const expectPhotoLoaded = (page) =>
  expect
    .poll(() =>
      shownPart(page, 'photo')
        .first()
        .locator('img')
        .evaluate((img) => img.naturalWidth),
    )
    .toBeGreaterThan(0);

test('acceptance 1: an order raised offline shows as local, and the banner counts 1', async ({
  page,
  people,
  t,
}) => {
  await goToBasement(page, people.field);
  await page.reload();
  await raiseOnScreen(page, t, { type: 'cleaning', description: '车库积水', photos: 1 });
  await expect(toast(page)).toContainText(t('drafts.notice.savedBody'));
  await page.reload();

  await expect(banner(page)).toContainText(t('drafts.count', { count: 1 }));
  await expect(shownPart(page, 'sync-pill')).toContainText(t('vocabulary.syncState.local'));
  await shown(page, '车库积水').click();
  await expectPhotoLoaded(page);
  expect(await descriptionsOn(people.field)).toEqual([]);
});

test('acceptance 2: Submit all syncs three drafts, and the banner goes', async ({
  page,
  people,
  t,
}) => {
  await goToBasement(page, people.field);
  await raiseEach(page, t, ['第一处', '第二处', '第三处']);
  await page.reload();
  await expect(banner(page)).toContainText(t('drafts.count', { count: 3 }));

  await comeBackAndSubmit(page, t);

  await expect(toast(page)).toContainText(t('drafts.notice.synced', { count: 3 }));
  await expect(banner(page)).toHaveCount(0);
  await expect(shownPart(page, 'sync-pill')).toHaveCount(0);
  expect(await descriptionsOn(people.field)).toEqual(['第一处', '第二处', '第三处']);
});

test('acceptance 3: of two drafts the invalid one shows its message, and can be corrected', async ({
  page,
  people,
  server,
  t,
}) => {
  server.refuseOrder({ description: '被拒绝的' });
  await goToBasement(page, people.field);
  await raiseEach(page, t, ['被拒绝的', '正常的']);
  await page.reload();

  await comeBackAndSubmit(page, t);

  await expect(toast(page)).toContainText('1 条已提交，1 条提交失败');
  expect(await descriptionsOn(people.field)).toEqual(['正常的']);
  await expect(shownPart(page, 'sync-pill')).toContainText(t('vocabulary.syncState.error'));
  await page.goto('/drafts');
  await expect(page.getByTestId('draft-card')).toContainText(
    '填写的内容不完整或有误。 问题描述：内容格式不正确。',
  );
  await expectAccessible(page);

  await button(page, t('drafts.correct')).click();
  await orderField(page, t, 'description').fill('改好的');
  await saveOrder(page);
  await expect(shown(page, t('drafts.empty.title'))).toBeVisible();
  expect(await descriptionsOn(people.field)).toEqual(['正常的', '改好的']);
});

test('a whole job done offline stays on To-do, unsent, until Submit all', async ({
  page,
  office,
  people,
  t,
}) => {
  const photo = await uploadPhoto(office.admin, office.property.id);
  const order = await orderIn(office, 'assigned', { assignee: people.field, photoIds: [photo.id] });
  const photoKept = page.waitForResponse(`**/photos/${photo.id}`);
  await signIn(page, people.field);
  await (await photoKept).finished();
  await readyForOffline(page);
  await page.context().setOffline(true);

  await completeInBasement(page, t, order);
  await expect(shown(page, '已完工，未提交')).toBeVisible();
  await expect(banner(page)).toContainText(t('drafts.count', { count: 1 }));
  await shown(page, order.description).click();
  await expectPhotoLoaded(page);
  await page.goBack();

  await comeBackAndSubmit(page, t);
  await expectStored(office.admin, order, { status: 'completed', result: '已疏通' });
  await expect(shown(page, order.description)).toHaveCount(0);
});

test('a conflict says who changed what, and Apply again finishes the job', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'assigned', { assignee: people.field });
  await goToBasement(page, people.field, '/');
  await completeInBasement(page, t, order);
  await act(people.dispatcher, order, 'edit', { changes: { location: '5栋大堂' } });

  await comeBackAndSubmit(page, t);
  await button(page, t('drafts.review')).click();

  const notice = shownPart(page, 'conflict-notice');
  await expect(notice).toContainText(`${people.dispatcher.name}：修改工单 · 位置`);
  await expect(notice).toContainText(t('drafts.conflict.kept'));
  await expectAccessible(page);
  await button(notice, t('drafts.conflict.applyAgain')).click();
  await expectStored(office.admin, order, { status: 'completed', location: '5栋大堂' });
  await expect(shown(page, t('drafts.empty.title'))).toBeVisible();
});

test('one draft can be submitted alone, and another discarded after a question', async ({
  page,
  people,
  t,
}) => {
  await goToBasement(page, people.field);
  await raiseEach(page, t, ['不要的', '要交的']);
  await page.context().setOffline(false);
  await page.goto('/drafts');
  const card = (text) => shownPart(page, 'draft-card').filter({ hasText: text });

  await button(card('要交的'), t('drafts.submit')).click();
  await expect(card('要交的')).toHaveCount(0);
  await button(card('不要的'), t('drafts.discard')).click();
  await expect(page.getByRole('dialog')).toContainText(t('drafts.discardQuestion.unsent'));
  await button(page.getByRole('dialog'), t('drafts.discard')).click();

  await expect(shown(page, t('drafts.empty.title'))).toBeVisible();
  expect(await descriptionsOn(people.field)).toEqual(['要交的']);
});

test('with the switch on, drafts go by themselves when the connection returns', async ({
  page,
  people,
  t,
}) => {
  await goToBasement(page, people.field);
  await raiseEach(page, t, ['自动提交的']);
  await page.goto('/drafts');
  await expect(page.getByRole('switch')).not.toBeChecked();
  await page.getByRole('switch').click();

  await page.context().setOffline(false);

  await expect.poll(() => descriptionsOn(people.field)).toEqual(['自动提交的']);
});

test('field failures 7 and 8: drafts outlive an ended sign-in, unseen by the next user', async ({
  page,
  office,
  people,
  t,
}) => {
  await goToBasement(page, people.field);
  await raiseEach(page, t, ['留在本机的']);
  for (const active of [false, true]) {
    await office.admin.patch(`/admin/users/${people.field.id}`, { active });
  }
  await page.context().setOffline(false);

  await submitSignIn(page, people.steward);
  await expect(shownPart(page, 'refreshed-line')).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
  await openTab(page, 'More');
  await page.getByTestId('sign-out').click();

  await submitSignIn(page, people.field);
  await button(banner(page), t('drafts.submitAll')).click();
  await expect.poll(() => descriptionsOn(people.steward)).toEqual(['留在本机的']);
});

const answer = (page, label) => button(page.getByRole('dialog'), label).click();

test.describe('signing out with a draft', () => {
  test.beforeEach(async ({ page, people, t }) => {
    await goToBasement(page, people.field);
    await raiseEach(page, t, ['还没交的']);
    await page.context().setOffline(false);
    await openTab(page, 'More');
    await page.getByTestId('sign-out').click();
    await expect(page.getByRole('dialog')).toContainText(t('drafts.count', { count: 1 }));
  });

  test('can submit it first', async ({ page, people, t }) => {
    await answer(page, t('drafts.submitAll'));
    await expect(page.getByTestId('sign-in-submit')).toBeVisible();
    expect(await descriptionsOn(people.field)).toEqual(['还没交的']);
  });

  test('can be called off, or can discard it', async ({ page, people, t }) => {
    await answer(page, t('drafts.signOut.stay'));
    await page.getByTestId('sign-out').click();
    await answer(page, t('drafts.signOut.discard'));

    await expect(page.getByTestId('sign-in-submit')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('还没交的');
    expect(await descriptionsOn(people.field)).toEqual([]);
  });
});

test('signing out asks before it clears a half-filled form', async ({ page, people, t }) => {
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn(page, people.field, '/orders/new');
  await fillInOrder(page, t, { description: '写到一半的' });
  await expect.poll(stored).toContain('写到一半的');
  await button(page, t('common.back')).click();
  await openTab(page, 'More');

  await page.getByTestId('sign-out').click();
  await answer(page, t('drafts.signOut.stay'));
  expect(await stored()).toContain('写到一半的');
  await page.getByTestId('sign-out').click();
  await answer(page, t('drafts.signOut.label'));
  await expect(page.getByTestId('sign-in-submit')).toBeVisible();
  expect(await stored()).not.toContain('写到一半的');
});

test('two tabs keep each other’s drafts', async ({ page, context, people, t }) => {
  await goToBasement(page, people.field);
  const other = await context.newPage();
  await other.goto('/orders');
  await raiseEach(other, t, ['另一个标签页的']);
  await raiseEach(page, t, ['这个标签页的']);
  await expect(banner(other)).toContainText(t('drafts.count', { count: 2 }));

  await comeBackAndSubmit(page, t);

  await expect(banner(other)).toHaveCount(0);
  await expect(shown(other, '标签页的')).toHaveCount(2);
  expect(await descriptionsOn(people.field)).toEqual(['另一个标签页的', '这个标签页的']);
});
