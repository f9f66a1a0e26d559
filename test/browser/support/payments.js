import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { chooseStep } from './orders.js';
import { signIn } from './pages.js';

/** Signs a steward in on an order's detail, and taps Charge. */
export async function openPayment(page, steward, order) {
  await signIn(page, steward, `/orders/${order.id}`);
  await chooseStep(page, 'charge');
}

/** What a resident's phone reads from the screen, if it reads only dark on light. */
async function scan(page) {
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(data, info.width, info.height, { inversionAttempts: 'dontInvert' })?.data;
}

/** Waits until the screen shows the order's live code, and returns its payment. */
export async function expectLiveCode(page, steward, order) {
  await expect(page.getByTestId('payment-code')).toBeVisible();
  const [payment] = (await steward.get('/payments', { orderId: order.id })).items;
  await expect.poll(() => scan(page)).toBe(payment.qrContent);
  return payment;
}

/** The code has given way to an outcome, such as `paid` or `expired`, with these words. */
export async function expectOutcome(page, stage, words = '') {
  await expect(page.getByTestId(`payment-outcome-${stage}`)).toContainText(words);
  await expect(page.getByTestId('payment-code')).toHaveCount(0);
}
