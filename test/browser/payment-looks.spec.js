import { PERIODS } from '@lanetend/rules';

import { unpaidOrder } from '../support/index.js';
import { button, expectAccessible, saveScreenshot, setTextSize, test } from './support/index.js';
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

const LOOKS = [
  { locale: 'zh-CN', colorScheme: 'light', width: 390, textSize: 100 },
  { locale: 'en-GB', colorScheme: 'dark', width: 320, textSize: 100 },
  { locale: 'zh-CN', colorScheme: 'dark', width: 320, textSize: 200 },
  { locale: 'en-GB', colorScheme: 'light', width: 320, textSize: 200 },
];

for (const { locale, colorScheme, width, textSize } of LOOKS) {
  test.describe(`${locale}, ${colorScheme}, ${width} wide, text at ${textSize}%`, () => {
    test.use({ locale, colorScheme, viewport: { width, height: 844 } });

    test('the largest amount can be read and scanned, and paid on the bank’s page', async ({
      page,
      context,
      server,
      office,
      people: { steward },
    }) => {
      async function look(stage) {
        await saveScreenshot(page, `payment-${stage}-${locale}-${textSize}`);
        await expectAccessible(page);
      }

      const order = await unpaidOrder(office, { ...WORDS[locale], amountCents: 9_999_999 });
      await setTextSize(page, textSize);
      await openPayment(page, steward, order);
      const { qrContent } = await expectLiveCode(page, steward, order);
      await look('live');

      server.clock.advance(PERIODS.paymentCode);
      await expectOutcome(page, 'expired');
      await look('expired');

      const wallet = await context.newPage();
      await wallet.goto(qrContent);
      await button(wallet, 'Pay').click();
      await expectOutcome(page, 'paid', '¥99,999.99');
      await wallet.close();
      await look('paid');
    });
  });
}
