import { addTask, enterContract, orderIn } from '../support/index.js';
import { busyMorning } from './support/busyMorning.js';
import { button, shown, signIn, testLooks } from './support/index.js';

const LONG_NAME = '云栖澜庭国际滨江生态智慧社区二期东区（含商业裙楼、地下车库及人防工程）A地块';

testLooks('To-do before there is any work', async ({ page, office, t, inspect }) => {
  await page.route('**/api/properties', () => {});
  await signIn(page, office.admin);
  await inspect('todo-loading');

  await page.route('**/api/properties', (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await inspect('todo-failed', button(page, t('common.retry')));

  await page.unrouteAll();
  await page.reload();
  await inspect('todo-empty', shown(page, t('todo.nothing')));
});

testLooks('To-do in the field', async ({ page, context, server, office, people, t, inspect }) => {
  await busyMorning(server, office, people);
  await addTask(office.admin, people.field);
  await signIn(page, people.field);
  await inspect('todo-field', page.getByTestId('refreshed-line'));

  await context.setOffline(true);
  await button(page, t('vocabulary.action.accept')).click();
  await inspect('todo-offline', page.getByTestId('drafts-banner'));
});

testLooks('To-do in the office', async ({ page, server, office, people, inspect }) => {
  await busyMorning(server, office, people);
  await enterContract(people.manager, office.admin);
  await office.admin.patch(`/admin/properties/${office.property.id}`, { name: LONG_NAME });
  await orderIn(office, 'pending', { propertyId: (await office.addProperty()).id });
  await signIn(page, office.admin);
  await inspect('todo-all-properties', page.getByTestId('refreshed-line'));

  await page.getByTestId('property-switch').click();
  await page.getByTestId('property-name').filter({ hasText: LONG_NAME }).click();
  await inspect('todo-one-property', page.getByTestId('todo-elsewhere'));
});
