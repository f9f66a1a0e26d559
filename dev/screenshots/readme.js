// Takes the README's pictures in the demo office, after `npm run build`.
import path from 'node:path';

import { chromium } from 'playwright-core';

import { LAUNCH_OPTIONS, PHONE } from '../../test/browser/support/chromium.js';
import { chooseStep, shownPart } from '../../test/browser/support/orders.js';
import { readyForOffline, shown, signIn } from '../../test/browser/support/pages.js';
import { JOBS } from '../demo/jobs.js';
import { startDemo } from '../demo/start.js';
import { joinPictures } from './sheet.js';

const IMAGES = path.join(import.meta.dirname, '../../docs/images');

async function open(person, address, options) {
  const page = await browser.newPage({ ...PHONE, ...options });
  await signIn(page, person, address);
  await shownPart(page, 'refreshed-line').waitFor();
  await readyForOffline(page);
  return page;
}

async function photograph(page) {
  await page.waitForTimeout(1500);
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  return page.screenshot();
}

async function phones({ technician, steward, manager }) {
  const pictures = [];
  const basement = await open(technician, '/');
  await basement.context().setOffline(true);
  await shown(basement, JOBS.pipe.description).click();
  await chooseStep(basement, 'accept');
  await basement.goBack();
  pictures.push(await photograph(basement));

  const door = await open(steward, '/');
  await shown(door, JOBS.tap.description).click();
  pictures.push(await photograph(door));
  await door.goBack();
  await shownPart(door, 'property-switch').click();
  pictures.push(await photograph(door));

  await manager.patch('/me', { locale: 'en', theme: 'dark' });
  return [...pictures, await photograph(await open(manager, '/orders'))];
}

async function desk({ dispatcher }) {
  const page = await open(dispatcher, '/orders', { viewport: { width: 1440, height: 844 } });
  await shown(page, JOBS.lift.description).click();
  return [await photograph(page)];
}

const demo = await startDemo({});
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  await joinPictures(await phones(demo.people), path.join(IMAGES, 'phones.webp'));
  await joinPictures(await desk(demo.people), path.join(IMAGES, 'desk.webp'));
} finally {
  await browser.close();
  await demo.stop();
}
