import { expect } from '@playwright/test';

import { chooseStep, completeOnScreen, shownPart } from './orders.js';
import { button, readyForOffline, shown, signIn } from './pages.js';

export const banner = (page) => shownPart(page, 'drafts-banner');

/** Signs in, lets the phone load, and takes the network away. */
export async function goToBasement(page, person, address = '/orders') {
  await signIn(page, person, address);
  await expect(shownPart(page, 'refreshed-line')).toBeVisible();
  await readyForOffline(page);
  await page.context().setOffline(true);
}

/** Accepts, starts and completes an assigned order, and starts the app afresh on To-do. */
export async function completeInBasement(page, t, order) {
  await page.goto(`/orders/${order.id}`);
  await chooseStep(page, 'accept');
  await chooseStep(page, 'start');
  await completeOnScreen(page, t, { note: '已疏通' });
  await expect(shown(page, t('drafts.onThisPhone'))).toBeVisible();
  await page.goto('/');
}

export async function comeBackAndSubmit(page, t) {
  await expect(banner(page)).toContainText(t('drafts.status.offline'));
  await page.context().setOffline(false);
  await expect(banner(page)).toContainText(t('drafts.status.reconnected'));
  await button(banner(page), t('drafts.submitAll')).click();
}
