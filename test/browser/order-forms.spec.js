import sharp from 'sharp';

import { act, makePhoto, orderIn } from '../support/index.js';
import { button, expect, openTab, shown, signIn, test, textbox } from './support/index.js';
import {
  choosePhotos,
  chooseStep,
  expectStatus,
  expectStored,
  fillInOrder,
  latestOrder,
  orderField,
  radio,
  saveAction,
  saveOrder,
  shownPart,
  takePhoto,
  timeline,
} from './support/orders.js';

const NEW = '/orders/new';

const actionsOf = ({ events }) => events.map(({ action }) => action);

for (const delay of [0, 40]) {
  test(`field failure 2: a double tap ${delay * 2} ms apart on Save, Accept or Complete makes one write`, async ({
    page,
    office: { admin },
    t,
  }) => {
    await signIn(page, admin, NEW);
    await fillInOrder(page, t, { assignee: admin });
    await page.getByTestId('order-save').dblclick({ delay });
    const order = await expectStored(admin, await latestOrder(admin), { status: 'assigned' });

    await page.goto(`/orders/${order.id}`);
    await shownPart(page, 'step-accept').dblclick({ delay });
    await expectStatus(page, t, 'in_progress');
    await chooseStep(page, 'complete');
    await takePhoto(page, t);
    await textbox(page, '处理结果').fill('已拖干');
    await page.getByTestId('action-save').dblclick({ delay });

    // Close takes the button's place under the finger, and must not take the second tap.
    await expectStatus(page, t, 'completed');
    await expect(shownPart(page, 'step-close')).toBeEnabled();
    expect(actionsOf(await latestOrder(admin))).toEqual([
      'create',
      'dispatch',
      'accept',
      'complete',
    ]);
  });
}

test('field failure 3: New order comes back after a kill with its text and photos, and only once', async ({
  page,
  office,
  t,
}) => {
  await signIn(page, office.admin, NEW);
  await fillInOrder(page, t, {
    type: 'security',
    description: '写到一半',
    photos: 2,
    amount: '12,5',
  });
  await button(page, '拍照').click();
  await expect(button(page, '拍摄')).toBeEnabled();

  await page.goto('/');
  await expect(shown(page, t('drafts.restored.message'))).toBeVisible();
  await expect(radio(page, '安保')).toBeChecked();
  await expect(orderField(page, t, 'description')).toHaveValue('写到一半');
  await expect(orderField(page, t, 'amountCents')).toHaveValue('12,5');
  await orderField(page, t, 'amountCents').fill('12.5');
  await saveOrder(page);
  expect((await latestOrder(office.admin)).events[0].photoIds).toHaveLength(2);

  await page.goto(NEW);
  await expect(orderField(page, t, 'description')).toHaveValue('');
  await expect(shown(page, t('drafts.restored.message'))).toHaveCount(0);
});

test('a form that is left keeps its text until it is cleared', async ({ page, office, t }) => {
  await signIn(page, office.admin);
  await openTab(page, 'Orders');
  const open = () => button(page, '新建工单').first().click();
  await open();
  await fillInOrder(page, t, { description: '写到一半', photos: 1 });
  await button(page, '返回').click();

  await open();
  await expect(orderField(page, t, 'description')).toHaveValue('写到一半');
  await button(page, t('drafts.restored.clear')).click();
  await expect(shownPart(page, 'photo')).toHaveCount(0);
  await page.reload();
  await expect(orderField(page, t, 'description')).toHaveValue('');
});

test('field failure 3: a result survives a kill, and is kept as a comment if the order was reassigned meanwhile', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'in_progress', { assignee: people.field });
  await signIn(page, people.field, `/orders/${order.id}`);
  await chooseStep(page, 'complete');
  await textbox(page, '处理结果').fill('已拖干');
  await takePhoto(page, t);

  await act(office.admin, order, 'dispatch', { assigneeId: office.admin.id });
  await page.reload();
  await expect(page.getByTestId('changed-meanwhile')).toContainText('派单给孙宁');
  await page.reload();
  await expect(textbox(page, '处理结果')).toHaveValue('已拖干');
  await saveAction(page);

  await expect
    .poll(async () => (await latestOrder(office.admin)).events.at(-1))
    .toMatchObject({
      action: 'comment',
      attemptedAction: 'complete',
      note: '已拖干',
      photoIds: [expect.any(String)],
    });
  await page.goto(`/orders/${order.id}`);
  await expectStatus(page, t, 'assigned');
  await expect(timeline(page).first()).toHaveText(/“完工”因工单已被他人修改而没有生效.*已拖干/);
});

test('an edit that is taken up again keeps what somebody else changed meanwhile', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'pending');
  await signIn(page, people.dispatcher, `/orders/${order.id}`);
  await chooseStep(page, 'edit');
  await orderField(page, t, 'description').fill('积水已漫到电梯井');

  await act(people.manager, order, 'edit', { changes: { location: '4栋大堂' } });
  await page.reload();
  await button(page, t('order.meanwhile.catchUp')).click();
  await expect(orderField(page, t, 'location')).toHaveValue('4栋大堂');
  await saveAction(page);
  await expectStored(office.admin, order, { location: '4栋大堂', description: '积水已漫到电梯井' });
});

/** Really uses up the browser's quota. Returns what frees it again. */
async function fillStorage(page) {
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 22; size >= 1;) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        size /= 2;
      }
    }
  });
  return () => page.evaluate(() => localStorage.removeItem('filler'));
}

test('field failure 15: on a full phone, New order says that Save failed and keeps the form', async ({
  page,
  office: { admin },
  t,
}) => {
  await signIn(page, admin, NEW);
  await fillInOrder(page, t, { description: '楼道灯不亮', photos: 1, assignee: admin });
  const free = await fillStorage(page);
  await orderField(page, t, 'description').fill('楼道灯不亮，开关也坏了');
  await page.getByTestId('order-save').click();
  await expect(page.getByTestId('form-problem')).toContainText(t('failures.storage'));
  await expect(orderField(page, t, 'description')).toHaveValue('楼道灯不亮，开关也坏了');
  expect((await admin.get('/orders')).items).toEqual([]);

  await free();
  await saveOrder(page);
  await expectStored(admin, await latestOrder(admin), {
    description: '楼道灯不亮，开关也坏了',
    events: [{ photoIds: [expect.any(String)] }, { action: 'dispatch' }],
  });
});

test('field failure 15: on a full phone, Accept and Complete say that they failed and change nothing', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'assigned', { assignee: people.field });
  await signIn(page, people.field, `/orders/${order.id}`);
  await expectStatus(page, t, 'assigned');
  const free = await fillStorage(page);
  await chooseStep(page, 'accept');
  await expect(page.getByTestId('toast')).toContainText(t('failures.storage'));
  await expectStatus(page, t, 'assigned');

  await free();
  await chooseStep(page, 'accept');
  await expect(timeline(page)).toHaveCount(3);
  await expect(shownPart(page, 'sync-pill')).toHaveCount(0);
  await chooseStep(page, 'complete');
  await takePhoto(page, t);
  await fillStorage(page);
  await textbox(page, '处理结果').fill('已拖干');
  await page.getByTestId('action-save').click();
  await expect(page.getByTestId('form-problem')).toContainText(t('failures.storage'));

  await free();
  await saveAction(page);
  const completed = await expectStored(office.admin, order, { result: '已拖干' });
  expect(actionsOf(completed)).toEqual(['create', 'dispatch', 'accept', 'complete']);
});

/** As a phone held upright stores it: on its side, with a red sky, a rotation and a position. */
async function portraitShot() {
  const sky = await makePhoto({ width: 2000, height: 3000, colour: 'red' });
  return sharp(await makePhoto({ width: 4000, height: 3000, colour: 'blue' }))
    .composite([{ input: sky, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 15/1 0/1' } })
    .jpeg()
    .toBuffer();
}

test('field failure 6: a portrait photo arrives upright, shrunk and without its position, and a small one is not enlarged', async ({
  page,
  office: { admin },
  t,
}) => {
  const portrait = await portraitShot();
  expect(await sharp(portrait).metadata()).toMatchObject({ width: 4000, orientation: 6 });
  const expectUpright = (image) =>
    expect
      .poll(() => image.evaluate((img) => img.naturalHeight / img.naturalWidth))
      .toBeCloseTo(4 / 3, 1);
  const thumbnail = shownPart(page, 'photo').first();

  await signIn(page, admin, NEW);
  await fillInOrder(page, t);
  await choosePhotos(page, t, [portrait, await makePhoto({ width: 320, height: 240 })]);
  await expectUpright(thumbnail.locator('img'));
  await saveOrder(page);

  const order = await latestOrder(admin);
  const [large, small] = await Promise.all(
    order.events[0].photoIds.map(async (id) => sharp(await admin.get(`/photos/${id}`))),
  );
  const { width, height, exif, xmp } = await large.metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 1200, height: 1600 });
  const [red, , blue] = await large
    .extract({ left: 1100, top: 100, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - blue).toBeGreaterThan(200);
  expect(await small.metadata()).toMatchObject({ width: 320, height: 240 });

  await page.goto(`/orders/${order.id}`);
  await expectUpright(thumbnail.locator('img'));
  await thumbnail.click();
  await expectUpright(page.getByTestId('photo-viewer').locator('img'));
});

test('Save waits for photos that are still being shrunk, and takes no more than nine', async ({
  page,
  office,
  t,
}) => {
  await signIn(page, office.admin, NEW);
  await fillInOrder(page, t);
  await choosePhotos(page, t, Array(10).fill(await makePhoto({ width: 2000, height: 1500 })));
  await saveOrder(page);
  expect((await latestOrder(office.admin)).events[0].photoIds).toHaveLength(9);
});

test('a file that is no photo is refused without the others, and a photo can be taken out', async ({
  page,
  office,
  t,
}) => {
  await signIn(page, office.admin, NEW);
  await choosePhotos(page, t, [await makePhoto(), Buffer.from('not a photo'), await makePhoto()]);
  await expect(page.getByTestId('toast')).toContainText(t('failures.not_a_photo'));
  await expect(shownPart(page, 'photo')).toHaveCount(2);
  await button(page, '删除照片 1').click();
  await expect(shownPart(page, 'photo')).toHaveCount(1);
});
