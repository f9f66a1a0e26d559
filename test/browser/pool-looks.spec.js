import { orderIn } from '../support/index.js';
import { busyMorning } from './support/busyMorning.js';
import { button, expect, shown, signIn, testLooks } from './support/index.js';
import { orderRows, rowOf, tapRow } from './support/orderRows.js';

const spillingRows = (page) =>
  orderRows(page).evaluateAll((rows) =>
    rows.filter((row) => row.scrollWidth > row.clientWidth).map((row) => row.textContent),
  );

testLooks('the pool on a busy morning', async ({ page, server, office, people, t, inspect }) => {
  const { late } = await busyMorning(server, office, people);
  await signIn(page, office.admin, '/orders');
  await inspect('pool', page.getByTestId('refreshed-line'));
  expect(await spillingRows(page)).toEqual([]);

  await button(page, t('pool.workload.title')).click();
  await inspect('workload', page.getByTestId('workload-card'));
  await button(page, t('common.back')).click();

  await page.getByTestId('pool-filters').click();
  await page.getByRole('checkbox', { name: t('pool.filter.raisedByMe') }).click();
  await inspect('pool-filters');
  await button(page, t('common.close')).click();

  await page.getByTestId('pool-select').click();
  await tapRow(page, late);
  await inspect('pool-selection');
  await page.getByTestId('selection-dispatch').click();
  await inspect('staff-picker', page.getByTestId('staff-row'));
  await button(page, t('pool.dispatch.adjust')).click();
  await inspect('staff-picker-urgency');
  await button(page, t('common.close')).click();

  await button(page, t('pool.select.end')).click();
  await tapRow(page, late);
  await inspect('pool-open-order', page.getByTestId('order-problem'));
});

testLooks('the pool with nothing to show', async ({ page, context, office, t, inspect }) => {
  await office.admin.patch(`/admin/users/${office.admin.id}`, { roles: ['admin', 'dispatcher'] });
  await signIn(page, office.admin, '/orders');
  await inspect('pool-empty', shown(page, t('pool.empty.title')));

  await button(page, t('pool.workload.title')).click();
  await inspect('workload-empty', shown(page, t('pool.staff.none')));
  await button(page, t('common.back')).click();

  await page.getByTestId('pool-search').fill('门禁');
  await inspect('pool-no-match', shown(page, t('pool.empty.noOpenMatch')));
  await context.setOffline(true);
  await button(page, t('pool.empty.searchEnded')).click();
  await inspect('pool-ended-offline', shown(page, t('common.offlineTitle')));
});

testLooks('closing several orders', async ({ page, office, t, inspect }) => {
  const done = await orderIn(office, 'completed');
  const unpaid = await orderIn(office, 'completed', { amountCents: 5000 });
  await office.addProperty();
  await signIn(page, office.admin, '/orders');
  await page.getByTestId('pool-select').click();
  for (const order of [done, unpaid]) await tapRow(page, order);
  await page.getByTestId('selection-close').click();
  await inspect('pool-close');

  await button(page, t('pool.select.closeConfirm', { count: 1 })).click();
  await expect(rowOf(page, done)).toBeHidden();
  await inspect('pool-outcome', page.getByTestId('batch-outcome'));
  await button(page, t('pool.outcome.details')).click();
  await inspect('pool-outcome-details', page.getByTestId('order-outcome'));
});
