import { addEquipment, addTask, recordResult, tasksOf } from '../support/index.js';
import {
  button,
  expect,
  expectAccessible,
  openTab,
  readyForOffline,
  shown,
  signIn,
  test,
  textbox,
} from './support/index.js';
import { itemCards, recordOnScreen, runAddress, shootItem } from './support/inspections.js';
import { latestOrder, radio, shownPart } from './support/orders.js';

const LEAK = { abnormalType: 'leak', note: '阀门滴水' };

const finish = (page, t) => button(page, t('inspections.run.finish')).click();

async function expectBlockedAt(page, t, index) {
  await finish(page, t);
  await expect(itemCards(page).nth(index).getByTestId('item-problem')).toBeInViewport();
  await expect(itemCards(page).nth(index)).toHaveCSS('border-color', 'rgb(220, 38, 38)');
}

/** Records five items but the second, whose form is refused for having no photo. */
async function runWithoutSecondPhoto(page, t) {
  await recordOnScreen(page, t, 0, LEAK);
  await page.getByTestId('result-save').click();
  await expect(itemCards(page).nth(1).getByRole('alert')).toHaveText('请至少添加一张照片。');
  await itemCards(page).nth(2).click();
  for (const index of [2, 3, 4]) await recordOnScreen(page, t, index);
  await itemCards(page).nth(4).getByRole('button').first().click();
}

test('acceptance 4: Finish is blocked, and goes to the item that has no photo', async ({
  page,
  office,
  people,
  t,
}) => {
  await addTask(office.admin, people.field);
  await signIn(page, people.field, '/inspection');
  await shownPart(page, 'task-row').click();
  await expect(button(page, t('photos.take'))).toBeVisible();
  await expect(button(page, t('photos.choose'))).toHaveCount(0);

  await runWithoutSecondPhoto(page, t);
  await expectBlockedAt(page, t, 1);
  await expectAccessible(page);
  expect(await tasksOf(people.field)).toMatchObject([{ status: 'in_progress' }]);

  await recordOnScreen(page, t, 1);
  await finish(page, t);
  await expect(shownPart(page, 'task-row')).toContainText(t('inspections.status.done'));
  await expect.poll(() => tasksOf(people.field)).toMatchObject([{ status: 'done' }]);
});

test('acceptance 4: a whole run works offline, outlives a reload and goes with Submit all', async ({
  page,
  context,
  office,
  people,
  t,
}) => {
  await addTask(office.admin, people.field);
  await signIn(page, people.field, '/inspection');
  await expect(shownPart(page, 'refreshed-line')).toBeVisible();
  await readyForOffline(page);
  await context.setOffline(true);
  await shownPart(page, 'task-row').click();

  await runWithoutSecondPhoto(page, t);
  await button(page, t('inspections.run.raiseOrder')).click();
  await expectBlockedAt(page, t, 1);
  await textbox(page, t('inspections.form.note')).fill('闭门器正常');
  await shootItem(page, t);

  await page.reload();
  await expect(textbox(page, t('inspections.form.note'))).toHaveValue('闭门器正常');
  await expect(shownPart(page, 'photo')).toHaveCount(5);
  await page.getByTestId('result-save').click();
  await expect(page.getByTestId('result-form')).toHaveCount(0);
  await finish(page, t);
  await openTab(page, 'Inspection');
  await expect(shownPart(page, 'task-row')).toContainText(t('vocabulary.syncState.local'));
  expect(await tasksOf(people.field)).toMatchObject([{ status: 'due' }]);

  await context.setOffline(false);
  await button(page, t('drafts.submitAll')).click();
  await expect(shownPart(page, 'drafts-banner')).toHaveCount(0);
  const order = await latestOrder(people.field);
  const [{ status, results }] = await tasksOf(people.field);
  expect([status, results.length]).toEqual(['done', 5]);
  expect(results[0]).toMatchObject({
    ...LEAK,
    linkedOrderId: order.id,
    photoId: order.photos[0].id,
  });
});

test('acceptance 5: Show only abnormal leaves the 2 abnormal items of 5', async ({
  page,
  office,
  people,
  t,
}) => {
  await signIn(page, people.field, runAddress(await addTask(office.admin, people.field)));
  const entries = [{}, LEAK, {}, { abnormalType: 'dirty' }, {}];
  for (const [index, entry] of entries.entries()) await recordOnScreen(page, t, index, entry);

  const toggle = page.getByRole('switch', { name: t('inspections.run.onlyAbnormal') });
  await toggle.click();
  await expect(itemCards(page)).toHaveText([/2\. Fire door/, /4\. Roof tank/]);
  await toggle.click();
  await expect(itemCards(page)).toHaveCount(5);
});

test('field failure 17: one tap makes an order with the photo, and a second opens it', async ({
  page,
  office,
  people,
  t,
}) => {
  const pump = await addEquipment(office.admin, office.property.id, { location: '地下二层泵房' });
  const task = await addTask(office.admin, people.field, {
    items: [{ name: '生活水泵', equipmentId: pump.id }],
  });
  await signIn(page, people.field, runAddress(task));
  await recordOnScreen(page, t, 0, LEAK);
  await expect(shownPart(page, 'sync-pill')).toHaveCount(0);
  await button(page, t('inspections.run.raiseOrder')).dblclick();

  const order = await latestOrder(people.field);
  const [{ results }] = await tasksOf(people.field);
  expect(order).toMatchObject({
    type: 'equipment',
    equipmentId: pump.id,
    location: '地下二层泵房',
    description: '生活水泵 · 渗漏 · 阀门滴水',
    photos: [{ id: results[0].photoId }],
  });
  await button(page, t('inspections.openOrder')).click();
  await expect(shownPart(page, 'order-detail')).toContainText(order.number);
});

test('a change to a result must be saved or given up before Finish', async ({
  page,
  office,
  people,
  t,
}) => {
  const task = await addTask(office.admin, people.field, { items: ['水泵', '水箱'] });
  await recordResult(people.field, task, 0);
  const { results } = await recordResult(people.field, task, 1);
  await signIn(page, people.field, runAddress(task));
  for (const name of [/水泵/, /水箱/]) {
    await page.getByRole('button', { name }).click();
    await radio(page, t('vocabulary.outcome.abnormal')).click();
  }

  await expectBlockedAt(page, t, 0);
  await button(page, t('inspections.form.keepEarlier')).click();
  await expectBlockedAt(page, t, 1);
  await page.getByTestId('result-save').click();
  await expect(shown(page, '请选择一项。')).toBeVisible();
  await radio(page, t('vocabulary.abnormalType.dirty')).click();
  await page.getByTestId('result-save').click();
  await expect(page.getByTestId('result-form')).toHaveCount(0);
  await finish(page, t);

  await expect
    .poll(() => tasksOf(people.field))
    .toMatchObject([
      {
        status: 'done',
        results: [results[0], { abnormalType: 'dirty', photoId: results[1].photoId }],
      },
    ]);
});

test('a task that has gone to someone else says so, and is not opened again', async ({
  page,
  office,
  people,
  t,
}) => {
  const task = await addTask(office.admin, people.field);
  await signIn(page, people.field, runAddress(task));
  await shootItem(page, t);
  await office.admin.patch(`/admin/routes/${task.routeId}`, { assigneeId: office.admin.id });

  await page.goto('/');
  await expect(shown(page, t('inspections.run.gone.title'))).toBeVisible();
  await button(page, t('common.back')).click();
  await expect(page.getByText(t('inspections.run.gone.title'))).toHaveCount(0);
  await page.reload();
  await openTab(page, 'Inspection');
  await expect(shown(page, t('inspections.none.title'))).toBeVisible();
});

test.describe('with the camera refused', () => {
  test.use({ permissions: [] });

  test('the item says why it is needed and how to allow it, and cannot be finished', async ({
    page,
    office,
    people,
    t,
  }) => {
    await signIn(page, people.field, runAddress(await addTask(office.admin, people.field)));
    await button(page, t('photos.take')).click();
    await expect(shown(page, t('photos.denied.why'))).toBeVisible();
    await expect(shown(page, t('photos.denied.inBrowser'))).toBeVisible();

    await page.getByTestId('result-save').click();
    await expectBlockedAt(page, t, 0);
    expect(await tasksOf(people.field)).toMatchObject([{ results: [] }]);
  });
});
