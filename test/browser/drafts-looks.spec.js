import { act, orderIn } from '../support/index.js';
import { banner, comeBackAndSubmit, completeInBasement, goToBasement } from './support/drafts.js';
import { button, openTab, shown, signIn, testLooks } from './support/index.js';
import { fillInOrder, saveOrder, shownPart } from './support/orders.js';

const REFUSED = '地下二层B区集水坑水位过高，排水泵没有自动启动，积水已漫到车位';

testLooks(
  'drafts, from waiting to failed and in conflict',
  async ({ page, server, office, people, t, inspect }) => {
    const order = await orderIn(office, 'assigned', { assignee: people.field });
    server.refuseOrder({ description: REFUSED });
    await goToBasement(page, people.field, '/');
    await page.goto('/drafts');
    await inspect('drafts-empty', shown(page, t('drafts.empty.title')));

    await page.goto('/orders/new');
    await fillInOrder(page, t, { description: REFUSED, photos: 2 });
    await saveOrder(page);
    await completeInBasement(page, t, order);
    await inspect('drafts-banner', banner(page));
    await page.goto('/drafts');
    await inspect('drafts-waiting', shownPart(page, 'draft-card'));

    await page.goto('/');
    await act(people.dispatcher, order, 'edit', { changes: { location: '5栋大堂' } });
    await comeBackAndSubmit(page, t);
    await inspect('drafts-outcome', page.getByTestId('toast'));
    await page.goto('/drafts');
    await page.getByTestId('draft-card').getByRole('alert').scrollIntoViewIfNeeded();
    await inspect('drafts-failed');
    await button(page, t('drafts.discard')).click();
    await inspect('drafts-discard', page.getByRole('dialog'));
    await button(page, t('common.cancel')).click();
    await button(page, t('drafts.conflict.applyAgain')).scrollIntoViewIfNeeded();
    await inspect('drafts-conflict');

    await page.goto('/');
    await openTab(page, 'More');
    await page.getByTestId('sign-out').click();
    await inspect('drafts-sign-out', page.getByRole('dialog'));
  },
);

testLooks('signing out with a half-filled form', async ({ page, people, t, inspect }) => {
  await signIn(page, people.field, '/orders/new');
  await fillInOrder(page, t);
  await button(page, t('common.back')).click();
  await openTab(page, 'More');
  await page.getByTestId('sign-out').click();
  await inspect('form-sign-out', page.getByRole('dialog'));
});
