import { isIPv4 } from 'node:net';

import { HOUR, toInstant } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { Settings } from '../../../shared/config/settings.js';
import { BankFailure } from './bank-failure.js';
import { BankLine } from './bank-line.js';
import { reportOfNotification, reportOfQuery } from './trade-reports.js';

export const NOTIFY_PATH = '/api/payments/notify';

/** `yyyyMMddHHmmss` in UTC+8, whatever the site's zone. */
const bankTime = (instant) =>
  toInstant(Date.parse(instant) + 8 * HOUR)
    .replace(/\D/g, '')
    .slice(0, 14);

/** The protocol has no room for an IPv6 address. */
function asIPv4(address = '') {
  const unmapped = address.replace(/^::ffff:/, '');
  return isIPv4(unmapped) ? unmapped : '127.0.0.1';
}

/** The bank's SwiftPass-style gateway, version 2.0. */
@Injectable()
@Dependencies(Settings)
export class BankGateway {
  #line;

  constructor({ bank, publicUrl }) {
    this.#line = bank && new BankLine(bank);
    this.publicUrl = publicUrl;
  }

  get isConfigured() {
    return Boolean(this.#line);
  }

  /** Opens a trade and returns the text of its QR code. `origin` has the request's addresses. */
  async create(payment, { orderNumber, origin }) {
    // The bank demands an address even of a server that it cannot reach.
    const server = this.publicUrl ?? `http://${asIPv4(origin.serverIp)}:${origin.serverPort}`;
    const reply = await this.#line.call('unified.trade.native', {
      out_trade_no: payment.tradeNo,
      body: `物业服务费 ${orderNumber}`,
      total_fee: String(payment.amountCents),
      mch_create_ip: asIPv4(origin.phoneIp),
      notify_url: server + NOTIFY_PATH,
      time_start: bankTime(payment.createdAt),
      time_expire: bankTime(payment.expiresAt),
    });
    if (!reply.code_url) throw new BankFailure('The reply holds no code.');
    return reply.code_url;
  }

  async query(tradeNo) {
    const reply = await this.#line.call('unified.trade.query', { out_trade_no: tradeNo });
    return reportOfQuery(reply, tradeNo);
  }

  async close(tradeNo) {
    await this.#line.call('unified.trade.close', { out_trade_no: tradeNo });
  }

  readNotification(bytes) {
    if (!this.isConfigured) throw new BankFailure('No bank is set up.');
    return reportOfNotification(this.#line.open(bytes));
  }

  hangUp() {
    this.#line?.hangUp();
  }
}
