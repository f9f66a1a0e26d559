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

/** jsQR cannot locate a few valid codes at one particular scale, so several are tried. */
const SCAN_SCALES = [1, 1.5, 0.75];

/** What a resident's phone reads from the screen, if it reads only dark on light. */
async function scanQrCode(page) {
  const screenshot = await page.screenshot();
  for (const scale of SCAN_SCALES) {
    const { data, info } = await sharp(screenshot)
      .resize(Math.round(page.viewportSize().width * scale))
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const code = jsQR(data, info.width, info.height, { inversionAttempts: 'dontInvert' });
    if (code?.data) return code.data;
  }
  return undefined;
}

/** Waits until the screen shows the order's live code, and returns its payment. */
export async function expectLiveCode(page, steward, order) {
  await expect(page.getByTestId('payment-code')).toBeVisible();
  const [payment] = (await steward.get('/payments', { orderId: order.id })).items;
  await expect.poll(() => scanQrCode(page)).toBe(payment.qrContent);
  return payment;
}

/** The code has given way to an outcome, such as `paid` or `expired`, with these words. */
export async function expectOutcome(page, stage, words = '') {
  await expect(page.getByTestId(`payment-outcome-${stage}`)).toContainText(words);
  await expect(page.getByTestId('payment-code')).toHaveCount(0);
}
