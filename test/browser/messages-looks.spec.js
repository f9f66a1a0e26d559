import { HARD_NAMES } from '../properties/names.js';
import { act, orderIn } from '../support/index.js';
import { expect, readyForOffline, shown, signIn, testLooks } from './support/index.js';

testLooks('the messages', async ({ page, context, office, t, inspect }) => {
  const { admin } = office;
  const { id: propertyId } = await office.addProperty({ name: HARD_NAMES.TWINB });
  const assignee = await office.addPerson('field', { propertyIds: admin.propertyIds });
  await Promise.all([page.waitForResponse(/\/stream$/), signIn(page, assignee, '/messages')]);
  await inspect('messages-empty', shown(page, t('messages.none')));

  const lamp = await orderIn(office, 'assigned', {
    assignee,
    location: '东门岗亭',
    description: '路灯不亮',
  });
  await act(admin, lamp, 'cancel', { note: '重复报修' });
  await orderIn(office, 'assigned', {
    assignee,
    propertyId,
    priority: 'urgent',
    location: '3号楼2单元地下二层水泵房',
    description: '二号生活水泵运行时异响明显，压力表指针抖动，高区住户反映晚高峰水压不足',
  });
  await inspect('messages', page.getByTestId('message').filter({ hasText: '水泵房' }));
  expect(await page.getByTestId('toast').count(), 'toasts over the open list').toBe(0);

  await readyForOffline(page);
  await context.setOffline(true);
  await page.reload();
  await inspect('messages-offline', shown(page, t('common.offlineTitle')));
});
