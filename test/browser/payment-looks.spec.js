import { PERIODS } from '@lanetend/rules';

import { unpaidOrder } from '../support/index.js';
import { button, shown, testLooks } from './support/index.js';
import { expectLiveCode, expectOutcome, openPayment } from './support/payments.js';

const WORDS = {
  'zh-CN': {
    location: '12栋2单元1802室厨房',
    description: '厨房水槽下方角阀锈蚀漏水，橱柜底板已泡胀，需更换角阀和两根进水软管',
  },
  'en-GB': {
    location: 'Block 12, stair 2, flat 1802, kitchen',
    description: 'The valve under the kitchen sink has rusted through. Replace it and both hoses.',
  },
};

testLooks(
  'the largest amount can be read and scanned, and paid on the bank’s page',
  async ({ page, context, server, office, people: { steward }, t, inspect, locale }) => {
    async function inspectOutcome(stage, words) {
      await expectOutcome(page, stage, words);
      await inspect(`payment-${stage}`);
    }

    const order = await unpaidOrder(office, { ...WORDS[locale], amountCents: 9_999_999 });
    server.bank.interfere(() => null);
    await openPayment(page, steward, order);
    await inspectOutcome('noCode');

    server.bank.interfere();
    await button(page, t('common.retry')).click();
    const first = await expectLiveCode(page, steward, order);
    await inspect('payment-live');
    await context.setOffline(true);
    await inspect('payment-offline', shown(page, t('payments.outOfTouch')));
    await expectLiveCode(page, steward, order);
    await context.setOffline(false);
    await server.failPayment(first.id);
    await inspectOutcome('failed');

    await button(page, t('payments.regenerate')).click();
    const { qrContent } = await expectLiveCode(page, steward, order);
    server.clock.advance(PERIODS.paymentCode);
    await inspectOutcome('expired');

    const wallet = await context.newPage();
    await wallet.goto(first.qrContent);
    await button(wallet, 'Pay').click();
    await inspectOutcome('paid', '¥99,999.99');
    await server.bank.pay(qrContent);
    await inspectOutcome('review');
  },
);
