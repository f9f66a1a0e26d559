import { expect } from '@playwright/test';

import { radio, shownPart } from './orders.js';
import { button, textbox } from './pages.js';

export const runAddress = (task) => `/inspection/tasks/${task.id}`;

export const itemCards = (page) => shownPart(page, 'inspection-item');

/** Takes the open item's photo with the camera. */
export async function shootItem(page, t) {
  await button(page, t('photos.take')).click();
  await button(page, t('photos.shutter')).click();
  await expect(button(page, t('photos.retake'))).toBeVisible();
}

/** Records the open item, which is at `index`: abnormal if an `abnormalType` is given. */
export async function recordOnScreen(page, t, index, { abnormalType, note } = {}) {
  const form = itemCards(page).nth(index).getByTestId('result-form');
  await expect(form).toBeVisible();
  if (abnormalType) {
    await radio(form, t('vocabulary.outcome.abnormal')).click();
    await radio(form, t(`vocabulary.abnormalType.${abnormalType}`)).click();
  }
  await shootItem(page, t);
  if (note) await textbox(form, t('inspections.form.note')).fill(note);
  await form.getByTestId('result-save').click();
  await expect(form).toHaveCount(0);
}
