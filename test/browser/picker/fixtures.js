import { test as base } from '../support/index.js';

/** A dispatcher who has all of `properties`. Codes are unique, so a server's tests share them. */
export async function holderOf(properties, { installation, locale }) {
  const { items } = await installation.admin.get('/properties');
  const made = new Map(items.map((property) => [property.code, property]));
  const propertyIds = [];
  for (const fields of properties) {
    propertyIds.push((made.get(fields.code) ?? (await installation.addProperty(fields))).id);
  }
  return installation.addPerson('dispatcher', { propertyIds, locale: locale.slice(0, 2) });
}

export const testWith = (properties) =>
  base.extend({
    holder: async ({ installation, locale }, use) =>
      use(await holderOf(properties, { installation, locale })),
  });

/**
 * For tests that scroll the whole list. Under CPU load, Chromium 156 stalls in about 1 of 300 such
 * runs: its raster tasks never start, and the page blocks in LayerTreeHost::WaitForCommitCompletion.
 */
export const SCROLL_TEST_OPTIONS = { retries: 1 };

export const rowOf = (page, code) =>
  page.getByTestId('property-row').filter({ hasText: `${code} ·` });

export const openPicker = (page) => page.getByTestId('property-switch').click();

export const search = (page, query) => page.getByTestId('property-search').fill(query);

export async function choose(page, code) {
  await openPicker(page);
  await search(page, code);
  await rowOf(page, code).click();
}
