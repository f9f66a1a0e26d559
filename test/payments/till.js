import { afterEach } from 'vitest';

import { createLogger } from '#backend/shared/logger.js';

import { officeForThisFile } from '../api/test-office.js';
import { callerOf, chargeOrder, paymentsOn, unpaidOrder } from '../support/index.js';

/** An office with a bank and a steward, for one test file. Await it at the file's top level. */
export async function tillForThisFile(standInOptions) {
  const log = [];
  const logger = createLogger({ write: (line) => log.push(line) });
  const { server, office } = await officeForThisFile({ logger, ...standInOptions });
  const { bank } = server;
  const steward = await office.addPerson('steward');
  afterEach(() => bank?.interfere());

  return {
    server,
    office,
    bank,
    steward,
    log,

    /** A new unpaid order with a live code. */
    async showCode(fields) {
      const order = await unpaidOrder(office, fields);
      const payment = await chargeOrder(steward, order);
      return { order, payment, code: payment.qrContent };
    },

    poll: ({ id }) => steward.get(`/payments/${id}`),

    /** An order's `paymentStatus`, and the payments on its timeline. It never asks the bank. */
    async booksOf({ id }) {
      const order = await steward.get(`/orders/${id}`);
      return { status: order.paymentStatus, payments: paymentsOn(order) };
    },

    /** The calls that the bank has had about a trade: `native`, `query` and `close`. */
    callsAbout: (code) =>
      bank.requests
        .filter((request) => code.endsWith(request.out_trade_no))
        .map(({ service }) => service.split('.').at(-1)),

    async notify(body, type = 'text/xml') {
      const request = { body, headers: { 'Content-Type': type } };
      const reply = await callerOf(server.url).call('POST', '/payments/notify', request);
      return `${reply.status} ${reply.body}`;
    },
  };
}

export const UNTOUCHED = { status: 'unpaid', payments: [] };
export const PAID_ONCE = { status: 'paid', payments: [{ amountCents: 5000, needsReview: false }] };

/** An interference that gives `reply` for one service, and answers the others properly. */
export const onlyFor = (service, reply) => (request, answer) =>
  request.service.endsWith(service) ? reply(request, answer) : answer();
