import { test as base } from '../support/index.js';

/** Tests whose `holder` has all of `properties`. Codes are unique, so a server's tests share them. */
export const testWith = (properties) =>
  base.extend({
    async holder({ installation, locale }, use) {
      const { items } = await installation.admin.get('/properties');
      const made = new Map(items.map((property) => [property.code, property]));
      const propertyIds = [];
      for (const fields of properties) {
        propertyIds.push((made.get(fields.code) ?? (await installation.addProperty(fields))).id);
      }
      await use(
        await installation.addPerson('dispatcher', { propertyIds, locale: locale.slice(0, 2) }),
      );
    },
  });

export const rowOf = (page, code) =>
  page.getByTestId('property-row').filter({ hasText: `${code} ·` });

export const openPicker = (page) => page.getByTestId('property-switch').click();

export async function choose(page, code) {
  await openPicker(page);
  await page.getByTestId('property-search').fill(code);
  await rowOf(page, code).click();
}
