import { enterContract, listenAs, orderIn, raiseOrder } from '../support/index.js';
import { LAUNCH_OPTIONS } from './support/chromium.js';
import {
  button,
  expect,
  expectAccessible,
  openTab,
  shown,
  signIn,
  submitSignIn,
  test,
} from './support/index.js';

// The second name lets a test reach the stand-in as an office's plain HTTP server.
test.use({
  permissions: [],
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: ['--host-resolver-rules=MAP office.test 127.0.0.1', '--no-proxy-server'],
  },
});

const STREAM = /\/api\/devices\/([\w-]+)\/stream$/;

const toastOn = (page) => page.getByTestId('toast');

const connection = (page) =>
  page.waitForResponse((response) => STREAM.test(response.url()) && response.ok());

/** Signs in, and returns the device once it is listening. */
async function signInListening(page, person, address) {
  const [response] = await Promise.all([connection(page), signIn(page, person, address)]);
  return { id: STREAM.exec(response.url())[1] };
}

let openStreams;
let stopWatching;

test.beforeEach(({ server }) => {
  const streams = new Set();
  function note(request, response) {
    if (!STREAM.test(request.url)) return;
    streams.add(response);
    response.once('close', () => streams.delete(response));
  }
  const httpServer = server.app.getHttpServer().prependListener('request', note);
  openStreams = streams;
  stopWatching = () => httpServer.off('request', note);
});

test.afterEach(() => stopWatching());

const assign = (office, assignee, description) =>
  orderIn(office, 'assigned', { assignee, description });

test('a dispatch shows on the assignee’s phone by itself, and its toast opens the order', async ({
  page,
  office,
  people,
}) => {
  await signInListening(page, people.field);
  const order = await assign(office, people.field, '电梯门夹人');

  await toastOn(page)
    .filter({ hasText: `孙宁把工单 ${order.number} 派给了你` })
    .click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
  await page.goBack();
  await expect(page.getByTestId('order-row')).toContainText('电梯门夹人');
});

test('the toast about a contract opens it, and lists that were open are read again', async ({
  page,
  office,
  people,
}) => {
  await signInListening(page, people.manager, '/contracts');
  const { id } = await office.admin.post('/contracts', {
    propertyId: office.property.id,
    title: '电梯维保合同',
    counterparty: '恒安机电',
    amountCents: 12_000_000,
    startDate: '2027-01-01',
    endDate: '2027-12-31',
    approverId: people.manager.id,
  });
  await toastOn(page).click();
  await expect(page).toHaveURL(`/contracts/${id}`);
  await page.goBack();
  await expect(shown(page, '电梯维保合同', { exact: true })).toBeVisible();
});

test('a list is fetched again when a message arrives during its first request', async ({
  page,
  office,
  people,
}) => {
  let releaseResponses;
  const responsesReleased = new Promise((resolve) => (releaseResponses = resolve));
  let heldResponseCount = 0;
  const isListRequest = (url) =>
    url.pathname === '/api/contracts' && url.searchParams.has('propertyId');
  await page.route(isListRequest, async (route) => {
    const response = await route.fetch();
    heldResponseCount += 1;
    await responsesReleased;
    await route.fulfill({ response });
  });
  await signInListening(page, people.manager, '/contracts');
  await expect.poll(() => heldResponseCount).toBeGreaterThan(0);

  const contract = await enterContract(office.admin, people.manager);
  await expect(toastOn(page)).toBeVisible();
  releaseResponses();

  await expect(page.getByTestId('contract-row').filter({ visible: true })).toContainText(
    contract.title,
  );
  await page.unrouteAll({ behavior: 'wait' });
});

test('what was missed while the app was closed is one toast, and is read by opening the list', async ({
  page,
  office,
  people,
  t,
}) => {
  await signInListening(page, people.field);
  await page.goto('about:blank');
  await expect.poll(() => openStreams.size).toBe(0);
  const orders = [];
  for (const job of ['换灯泡', '通下水道', '修门禁'])
    orders.push(await assign(office, people.field, job));

  await page.goto('/more');
  await expect(toastOn(page)).toContainText(t('messages.many', { count: 3 }));
  const link = page.getByRole('button', { name: new RegExp(`^${t('messages.title')}`) });
  await expect(link).toContainText('3');
  await Promise.all([page.waitForResponse('**/messages/read'), link.click()]);

  const rows = page.getByTestId('message');
  await expect(rows.filter({ hasText: t('messages.new') })).toHaveCount(3);
  await expectAccessible(page);
  await button(page, t('common.back')).click();
  await expect(link).not.toContainText('3');

  await link.click();
  await rows.filter({ hasText: '通下水道', hasNotText: t('messages.new') }).click();
  await expect(page).toHaveURL(`/orders/${orders[1].id}`);
});

test('a broken stream reconnects by itself, and catches up with orders and messages', async ({
  page,
  context,
  office,
  people,
}) => {
  await signInListening(page, people.field);
  await context.route(STREAM, (route) => route.abort());
  const refused = page.waitForRequest(STREAM);
  for (const response of openStreams) response.destroy();
  await refused;

  const order = await assign(office, people.field, '车库积水');
  await context.unroute(STREAM);
  await expect(toastOn(page)).toContainText(order.number);
  await expect(page.getByTestId('order-row')).toContainText('车库积水');
});

test('a phone that is not being touched learns of a new property, and of the end of its sign-in', async ({
  page,
  office,
  people,
}) => {
  const { admin, property } = office;
  const second = await office.addProperty();
  await raiseOrder(admin, { propertyId: second.id, description: '二期路灯不亮' });
  await signInListening(page, people.dispatcher);

  const account = `/admin/users/${people.dispatcher.id}`;
  await admin.patch(account, { propertyIds: [property.id, second.id] });
  await expect(page.getByTestId('order-row')).toContainText('二期路灯不亮');
  await admin.patch(account, { active: false });
  await expect(page.getByTestId('sign-in-submit')).toBeVisible();
});

test('tabs share one stream on plain HTTP, and another takes it over when its tab closes', async ({
  page,
  context,
  office,
  people,
}) => {
  const url = office.url.replace('127.0.0.1', 'office.test');
  await signInListening(page, { ...people.field, url });
  const tabs = [page];
  while (tabs.length < 3) {
    const tab = await context.newPage();
    await Promise.all([connection(tab), tab.goto(url)]);
    tabs.push(tab);
  }

  for (const count of [1, 2]) {
    await assign(office, people.field, `第${count}件`);
    for (const tab of tabs) await expect(tab.getByTestId('order-row')).toHaveCount(count);
    await expect.poll(() => openStreams.size).toBe(1);
    await tabs.pop().close();
  }
});

test('acceptance 12: after sign-out, a push to that user does not reach the device', async ({
  page,
  office,
  people,
}) => {
  const device = await signInListening(page, people.field, '/more');
  const calls = [];
  page.on('request', (request) => request.method() !== 'GET' && calls.push(request));
  await page.getByTestId('sign-out').click();
  await expect(page.getByTestId('sign-in-submit')).toBeVisible();
  await expect
    .poll(() => calls.map((call) => `${call.method()} ${new URL(call.url()).pathname}`))
    .toEqual([`DELETE /api/devices/${device.id}`, 'POST /api/auth/logout']);
  await expect.poll(() => openStreams.size).toBe(0);

  const otherPhone = await listenAs(people.field);
  await otherPhone.messageAbout(await assign(office, people.field, '退出后才派的单'));
  expect(await page.content()).not.toContain('退出后才派的单');
  expect((await listenAs(people.field, { device })).response.statusCode).toBe(404);
  otherPhone.close();
});

test('a message leaves the screen with its reader', async ({ page, office, people }) => {
  await signInListening(page, people.field, '/more');
  await assign(office, people.field, '只给王师傅'.repeat(10));
  await expect(page.getByTestId('toast')).toContainText('只给王师傅');
  await page.getByTestId('sign-out').click();
  await page.getByTestId('sign-in-submit').waitFor();
  expect(await page.getByTestId('toast').count()).toBe(0);
});

test('field failure 9: a phone signed out offline shows nothing, to nobody and to its next user', async ({
  page,
  context,
  office,
  people,
}) => {
  await signInListening(page, people.field, '/more');
  await context.setOffline(true);
  await page.getByTestId('sign-out').click();
  await expect(page.getByTestId('sign-in-submit')).toBeVisible();
  await expect.poll(() => openStreams.size).toBe(0);
  await page.evaluate(() => {
    window.everShown = '';
    new MutationObserver(() => (window.everShown += document.body.textContent)).observe(
      document.body,
      {
        subtree: true,
        childList: true,
        characterData: true,
      },
    );
  });

  await assign(office, people.field, '只给王师傅');
  await Promise.all([page.waitForResponse('**/auth/logout'), context.setOffline(false)]);
  const next = await office.addPerson('field');
  await Promise.all([connection(page), submitSignIn(page, next)]);
  await openTab(page, 'Todo');
  await assign(office, people.field, '只给王师傅');
  await assign(office, next, '给接班的人');

  await expect(toastOn(page)).toContainText('给接班的人');
  expect(await page.evaluate(() => window.everShown)).not.toContain('只给王师傅');
});
