import { readFile } from 'node:fs/promises';

import { csvOf } from '../../support/index.js';
import { button, pickFiles } from '../support/index.js';
import { shownPart } from '../support/orders.js';

export const checkbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });

export const searchBox = (page) => page.getByRole('searchbox').filter({ visible: true });

export const rowWith = (page, testId, text) => shownPart(page, testId).filter({ hasText: text });

export const save = (page, t) => button(page, t('common.save')).click();

export const goBack = (page, t) => button(page, t('common.back')).click();

/** Chooses the row that starts with `name` in the open panel. */
export const chooseInPanel = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

/** `sheet` is a file's bytes, or its rows. */
export const importOnScreen = (page, t, sheet, name = '名单.csv') =>
  pickFiles(page, t('admin.import.pick'), { [name]: Array.isArray(sheet) ? csvOf(sheet) : sheet });

/** The `name` and `bytes` of the file that the button `label` saves. */
export async function downloadWith(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** Keeps an import's reply from the page until the returned function is called. */
export async function holdImport(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page
    .context()
    .route(
      /\/api\/admin\/import\/(?!progress)/,
      async (route) => released.then(() => route.continue()),
      { times: 1 },
    );
  return release;
}
