import { and, eq, isNotNull } from 'drizzle-orm';

import { payments } from '#backend/modules/payments/schemas/payments.schema.js';

/** Have the bank pay or fail a payment, after its expiry too. `{ notify: false }` keeps it quiet. */
export function paymentControls(bank, database) {
  async function codeOf(id) {
    const [payment] = await database.orm
      .select()
      .from(payments)
      .where(and(eq(payments.id, id), isNotNull(payments.qrContent)));
    return payment.qrContent;
  }

  return {
    confirmPayment: async (id, options) => bank.pay(await codeOf(id), options),
    failPayment: async (id, options) => bank.fail(await codeOf(id), options),
  };
}
