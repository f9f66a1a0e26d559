import { HARD_PROPERTIES } from '../../properties/names.js';
import { shown, signIn, testLooks } from '../support/index.js';
import { choose, holderOf, openPicker, search } from './fixtures.js';

testLooks('the property picker', async ({ page, installation, locale, t, inspect }) => {
  const holder = await holderOf(HARD_PROPERTIES, { installation, locale });
  await signIn(page, holder);
  await choose(page, 'TWINB');
  await inspect('picker-header');

  await openPicker(page);
  await inspect('picker', page.getByTestId('property-name'));
  await search(page, 'sq');
  await inspect('picker-search', page.getByTestId('property-match'));
  await search(page, '不存在');
  await inspect('picker-no-match', shown(page, t('properties.noMatch')));

  await search(page, '');
  await installation.admin.patch(`/admin/users/${holder.id}`, { propertyIds: [] });
  await inspect('picker-empty', shown(page.getByRole('dialog'), t('properties.none')));
});
