import { randomUUID } from 'node:crypto';

import { act, orderIn, raiseOrder, uploadPhoto } from '../support/index.js';
import { button, expect, shown, signIn, testLooks } from './support/index.js';
import {
  chooseStep,
  fillInOrder,
  saveAction,
  shownPart,
  takePhoto,
  timeline,
} from './support/orders.js';

const LONG_NAME = '云栖澜庭国际滨江生态智慧社区二期东区（含商业裙楼、地下车库及人防工程）A地块';
const LONG_TEXT = `${'地下车库排水泵故障，积水已漫过减速带。'.repeat(22)}${'W'.repeat(82)}`;

const LEAK = {
  type: 'customer',
  priority: 'urgent',
  location: '5栋1单元',
  description: '厨房水槽下方漏水，橱柜已经泡湿',
  customerName: '李女士',
  customerPhone: '138 0013 8000',
  amountCents: 8000,
};

const lengthenName = ({ admin, property }) =>
  admin.patch(`/admin/properties/${property.id}`, { name: LONG_NAME });

const bringToTop = (part) => part.evaluate((element) => element.scrollIntoView());

const firstPhrase = (page) => shownPart(page, 'phrases').getByRole('checkbox').first();

async function ninePhotos({ admin, property }) {
  const uploads = Array.from({ length: 9 }, () => uploadPhoto(admin, property.id));
  return (await Promise.all(uploads)).map(({ id }) => id);
}

testLooks('New order', async ({ page, office, t, inspect }) => {
  await lengthenName(office);
  await raiseOrder(office.admin, { location: LEAK.location, description: LEAK.description });
  await signIn(page, office.admin, '/orders/new');
  await inspect('new-order', shown(page, LONG_NAME));

  await fillInOrder(page, t, {
    type: 'customer',
    location: LEAK.location,
    photos: 2,
    amount: '12,5',
  });
  await page.getByTestId('order-save').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await inspect('new-order-problems');

  await page.reload();
  await inspect('new-order-restored', page.getByTestId('orders-here'));
});

testLooks(
  'an order in hand, and its forms',
  async ({ page, context, office, people, t, inspect }) => {
    await lengthenName(office);
    const order = await orderIn(office, 'in_progress', { creator: people.steward, ...LEAK });
    await signIn(page, office.admin, `/orders/${order.id}`);
    await inspect('order', shown(page, LONG_NAME));
    await shownPart(page, 'more-steps').click();
    await inspect('order-menu', shownPart(page, 'step-cancel'));
    await chooseStep(page, 'cancel');
    await inspect('order-cancel', shown(page.getByTestId('order-recap'), LONG_NAME));
    await page.getByTestId('action-dismiss').click();

    await chooseStep(page, 'edit');
    await shownPart(page, 'action-form').waitFor();
    await act(people.manager, order, 'edit', { changes: { location: '5栋2单元' } });
    await inspect('order-edit-overtaken', page.getByTestId('changed-meanwhile'));
    await button(page, t('common.back')).click();

    await context.setOffline(true);
    await chooseStep(page, 'hold');
    await firstPhrase(page).click();
    await saveAction(page);
    await inspect('order-held-offline', shown(page, t('drafts.onThisPhone')));

    await chooseStep(page, 'complete');
    await takePhoto(page, t);
    await firstPhrase(page).click();
    await inspect('order-complete');
    await button(page, t('photos.take')).click();
    await expect(button(page, t('photos.shutter'))).toBeEnabled();
    await inspect('camera');
  },
);

testLooks(
  'an order with every field as long as it can be',
  async ({ page, office, people, t, inspect }) => {
    const started = await orderIn(office, 'in_progress', {
      description: LONG_TEXT,
      photoIds: await ninePhotos(office),
      amountCents: 9_999_999,
    });
    await act(people.steward, started, 'comment', { note: '业主下午在家' });
    const edited = await act(office.admin, started, 'edit', { changes: { priority: 'urgent' } });
    await act(office.admin, edited, 'complete', {
      note: '已更换水泵',
      photoIds: await ninePhotos(office),
    });

    await signIn(page, office.admin, `/orders/${started.id}`);
    await expect(shownPart(page, 'photo')).toHaveCount(18);
    await inspect('order-fullest');
    await bringToTop(page.getByTestId('order-work'));
    await inspect('order-photos');
    await shownPart(page, 'photo').first().click();
    await inspect('photo-viewer', page.getByTestId('photo-viewer'));
    await button(page, t('common.close')).click();
    await bringToTop(timeline(page).first());
    await inspect('order-timeline');
    await chooseStep(page, 'reprice');
    await inspect('order-reprice', page.getByTestId('action-form'));
  },
);

testLooks('an order or a form that is out of reach', async ({ page, office, t, inspect }) => {
  const closed = await orderIn(office, 'closed');
  await signIn(page, office.admin, `/orders/${randomUUID()}`);
  await inspect('order-not-found', shown(page, t('order.notFound.title')));
  await page.goto(`/orders/${closed.id}/complete`);
  await inspect('order-form-closed', shown(page, t('order.closedForm.notAllowed')));
});
