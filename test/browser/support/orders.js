import { expect } from '@playwright/test';

import { button, textbox } from './pages.js';

// `t` is the fixture of that name: the app's strings in the page's language.

export const shownPart = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });

export const orderField = (page, t, name) => textbox(page, t(`vocabulary.orderField.${name}`));

/** The entries of the open order's timeline, the latest first. */
export const timeline = (page) => shownPart(page, 'order-timeline').getByRole('listitem');

export const expectStatus = (page, t, status) =>
  expect(shownPart(page, 'order-detail').getByTestId('order-status')).toHaveText(
    t(`vocabulary.status.${status}`),
  );

/** Adds a photo to the open form with the camera. */
export async function takePhoto(page, t) {
  await button(page, t('photos.take')).click();
  const before = await shownPart(page, 'remove-photo').count();
  await button(page, t('photos.shutter')).click();
  await expect(shownPart(page, 'remove-photo')).toHaveCount(before + 1);
}

/** Picks images, given as Buffers, from the gallery. */
export async function choosePhotos(page, t, buffers) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, t('photos.choose')).click();
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await chooser).setFiles(files);
}

/**
 * Fills in the open New order form. `property` and `assignee` are records, `photos` is a count,
 * `amount` is what is typed, and the rest are an order's fields.
 */
export async function fillInOrder(
  page,
  t,
  { property, type = 'cleaning', priority, photos = 0, amount, assignee, ...texts } = {},
) {
  const form = shownPart(page, 'order-form');
  if (property) {
    await form.getByRole('button', { name: `${t('vocabulary.property')}: ` }).click();
    await shownPart(page, 'property-name').getByText(property.name, { exact: true }).click();
  }
  await radio(form, t(`vocabulary.trade.${type}`)).click();
  for (const [name, text] of Object.entries({
    location: '3栋大堂',
    description: '电梯口地面有积水',
    ...texts,
  })) {
    await orderField(form, t, name).fill(text);
  }
  for (let taken = 0; taken < photos; taken += 1) await takePhoto(page, t);
  if (priority) await radio(form, t(`vocabulary.priority.${priority}`)).click();
  if (assignee) {
    await form.getByTestId('assignee-field').click();
    await chooseStaff(page, assignee);
  }
  if (amount) {
    await form.getByRole('switch').click();
    await orderField(form, t, 'amountCents').fill(amount);
  }
}

export async function saveOrder(page) {
  await page.getByTestId('order-save').click();
  await expect(page.getByTestId('order-form')).toHaveCount(0);
}

/** From a screen that has the New order button, and back to it. */
export async function raiseOnScreen(page, t, fields) {
  await button(page, t('vocabulary.action.create')).first().click();
  await fillInOrder(page, t, fields);
  await saveOrder(page);
}

export const chooseStaff = (page, { name }) =>
  shownPart(page, 'staff-row').filter({ hasText: name }).click();

/** Chooses a step on the open order, such as `accept` or `reassign`, from its bar or its menu. */
export async function chooseStep(page, name) {
  const step = shownPart(page, `step-${name}`);
  await expect(step.or(shownPart(page, 'more-steps')).first()).toBeVisible();
  if (!(await step.isVisible())) await shownPart(page, 'more-steps').click();
  await step.click();
}

export async function saveAction(page) {
  await page.getByTestId('action-save').click();
  await expect(page.getByTestId('action-form')).toHaveCount(0);
}

/** Takes an action whose form is a note and photos, on the open order. */
export async function actOnScreen(page, t, action, { note, photos = 0 }) {
  await chooseStep(page, action);
  await textbox(page, t(`order.form.${action}.note`)).fill(note);
  for (let taken = 0; taken < photos; taken += 1) await takePhoto(page, t);
  await saveAction(page);
}

export const completeOnScreen = (page, t, { note = '已处理', photos = 1 } = {}) =>
  actOnScreen(page, t, 'complete', { note, photos });

/** Waits until the server's copy of an order has these fields, and returns it. */
export async function expectStored(person, { id }, fields) {
  await expect.poll(() => person.get(`/orders/${id}`)).toMatchObject(fields);
  return person.get(`/orders/${id}`);
}

/** Waits until the server holds this many orders for the person, and returns the latest. */
export async function latestOrder(person, count = 1) {
  const list = async () => (await person.get('/orders')).items;
  await expect.poll(list).toHaveLength(count);
  return person.get(`/orders/${(await list())[0].id}`);
}
