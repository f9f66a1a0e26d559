import { startStandIn } from '../standin/index.js';
import { orderIn, randomPassword, signInAs } from '../support/index.js';
import { button, expect, openTab, shown, signIn, test, textbox } from './support/index.js';
import { tapRow } from './support/orderRows.js';
import {
  chooseStaff,
  chooseStep,
  completeOnScreen,
  expectStatus,
  expectStored,
  latestOrder,
  raiseOnScreen,
  saveAction,
  shownPart,
  takePhoto,
  timeline,
} from './support/orders.js';
import { countTaps } from './support/taps.js';

async function completeWithoutTyping(page, t) {
  await chooseStep(page, 'complete');
  await takePhoto(page, t);
  await page.getByTestId('phrases').getByRole('checkbox').first().click();
  await saveAction(page);
}

test('from the setup link, an order is raised, dispatched, accepted, completed and closed by different people', async ({
  page,
  phoneOf,
  t,
}) => {
  test.slow();
  const server = await startStandIn();
  try {
    const founder = { url: server.url, account: 'sunning', password: randomPassword() };
    await page.goto(`${server.url}/setup?code=${server.setupCode}`);
    const answers = {
      name: '孙宁',
      account: founder.account,
      propertyName: '云栖澜庭',
      propertyCode: 'YQ',
    };
    for (const [name, text] of Object.entries(answers)) {
      await textbox(page, t(`account.setup.${name}`)).fill(text);
    }
    await textbox(page, t('account.password')).fill(founder.password);
    await button(page, t('account.setup.submit')).click();
    await openTab(page, 'Orders');

    const manager = await signInAs(founder);
    /** Returns the phone of a new colleague, who has signed in and chosen a password. */
    async function hire(role, name) {
      const login = { account: role, password: randomPassword() };
      await manager.post('/admin/users', {
        ...login,
        name,
        roles: [role],
        propertyIds: manager.propertyIds,
      });
      const phone = await phoneOf({ url: server.url, ...login });
      await textbox(phone, t('account.changePassword.current')).fill(login.password);
      await textbox(phone, t('account.changePassword.next')).fill(randomPassword());
      await button(phone, t('account.changePassword.submit')).click();
      await openTab(phone, 'Todo');
      return phone;
    }
    const cleaners = await hire('field', '王建国');
    const description = '消防通道堆着装修垃圾';

    const stewards = await hire('steward', '林晓雯');
    await openTab(stewards, 'Orders');
    await raiseOnScreen(stewards, t, { description, photos: 1 });
    const order = await latestOrder(manager);

    const dispatchers = await hire('dispatcher', '周敏');
    await tapRow(dispatchers, order);
    await chooseStep(dispatchers, 'dispatch');
    await chooseStaff(dispatchers, { name: '王建国' });
    await expectStored(manager, order, { status: 'assigned' });

    await tapRow(cleaners, order);
    await chooseStep(cleaners, 'accept');
    await expectStatus(cleaners, t, 'in_progress');
    await completeOnScreen(cleaners, t, { note: '已清运两车' });
    await expectStored(manager, order, { status: 'completed' });

    await page.goto(`${server.url}/orders/${order.id}`);
    await expectStatus(page, t, 'completed');
    await chooseStep(page, 'close');
    await expectStored(manager, order, { number: 'YQ-1', status: 'closed', result: '已清运两车' });
    await expectStatus(page, t, 'closed');
    await expect(timeline(page)).toHaveText([
      /关单孙宁/,
      /完工王建国.*已清运两车/,
      /接单王建国/,
      /派单给王建国周敏/,
      /新建工单林晓雯/,
    ]);
    for (const stage of ['before', 'after']) {
      await expect(page.getByTestId(`photos-${stage}`).locator('img')).not.toHaveJSProperty(
        'naturalWidth',
        0,
      );
    }
  } finally {
    await server.stop();
  }
});

test('acceptance 7: a completed paid order of 50.00 is listed as unpaid, and Close is disabled', async ({
  page,
  phoneOf,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'in_progress', { assignee: people.field, amountCents: 5000 });
  await signIn(page, people.field, `/orders/${order.id}`);
  await completeOnScreen(page, t);
  await expectStored(office.admin, order, { paymentStatus: 'unpaid' });

  const stewards = await phoneOf(people.steward);
  await expect(stewards.getByRole('heading', { name: '待收款' })).toBeVisible();
  await shown(stewards, '待收款 ¥50.00').click();
  await expect(shownPart(stewards, 'step-charge')).toBeEnabled();
  await shownPart(stewards, 'more-steps').click();
  await expect(shownPart(stewards, 'step-close')).toBeDisabled();
  await expect(shownPart(stewards, 'step-close')).toContainText('工单尚未收款，收款后才能关单。');
});

test('completing an order with a photo takes at most 6 taps from To-do, and no typing', async ({
  page,
  office,
  people,
  t,
}) => {
  const order = await orderIn(office, 'in_progress', { assignee: people.field });
  await signIn(page, people.field);
  const taps = await countTaps(page, t);

  await tapRow(page, order);
  await completeWithoutTyping(page, t);

  await expectStored(office.admin, order, { status: 'completed', result: '已清扫干净' });
  expect(await taps()).toBe(5);
});

test('raising with a photo, dispatching and completing take at most 18 taps in all', async ({
  phoneOf,
  office,
  people,
  t,
}) => {
  const description = '垃圾桶满溢';
  const tallies = [];
  async function pickUp(person) {
    const phone = await phoneOf(person);
    tallies.push(await countTaps(phone, t));
    return phone;
  }

  const stewards = await pickUp(people.steward);
  await openTab(stewards, 'Orders');
  await raiseOnScreen(stewards, t, { description, photos: 1 });
  const order = await latestOrder(office.admin);

  const dispatchers = await pickUp(people.dispatcher);
  await tapRow(dispatchers, order);
  await chooseStep(dispatchers, 'dispatch');
  await chooseStaff(dispatchers, people.field);
  await expectStored(office.admin, order, { status: 'assigned' });

  const cleaners = await pickUp(people.field);
  await tapRow(cleaners, order);
  await chooseStep(cleaners, 'accept');
  await expectStatus(cleaners, t, 'in_progress');
  await completeWithoutTyping(cleaners, t);

  await expectStored(office.admin, order, { status: 'completed' });
  expect(await Promise.all(tallies.map((taps) => taps()))).toEqual([5, 3, 6]);
});
