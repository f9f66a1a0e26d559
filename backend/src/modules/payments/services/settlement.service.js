import { Dependencies, Injectable } from '@nestjs/common';

import { scopeOf } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { LOGGER } from '../../../shared/logger.js';
import { Clock } from '../../../shared/time/clock.js';
import { OrderTimelineService } from '../../orders/services/order-timeline.service.js';
import { BankFailure, logLevelOf } from '../bank/bank-failure.js';
import { BankGateway } from '../bank/bank-gateway.js';
import { PaymentsRepository } from '../repositories/payments.repository.js';
import { SECOND_LOOK } from './check-schedule.js';

const UNPAID_ENDS = { closed: 'expired', failed: 'failed', reversed: 'failed' };
const REVERSAL = { isReversed: true, needsReview: true };

function verifyAmount(payment, { state, totalFee }) {
  const claimsMoney = state === 'paid' || (state === 'refunded' && totalFee);
  if (claimsMoney && totalFee !== String(payment.amountCents)) {
    throw new BankFailure(
      `Trade ${payment.tradeNo} is for ${payment.amountCents} fen, but the bank says ${totalFee}.`,
    );
  }
}

/** What a report adds to what is known of the money, as changes to the payment; or null. */
function newsOfMoney(payment, { state, totalFee, bankRef }, order) {
  if (payment.status === 'paid') {
    const isTakenBack = state === 'refunded' || state === 'reversed';
    return isTakenBack && !payment.isReversed ? REVERSAL : null;
  }
  if (state === 'paid') {
    const isOwed = order.paymentStatus === 'unpaid' && order.amountCents === payment.amountCents;
    return { status: 'paid', bankRef, needsReview: payment.needsReview || !isOwed };
  }
  if (state !== 'refunded') return null;
  if (totalFee) return { status: 'paid', bankRef, ...REVERSAL };
  return payment.isReversed ? null : REVERSAL;
}

/** The one way in which the bank's word, notified or asked for, reaches a payment and its order. */
@Injectable()
@Dependencies(Database, Clock, LOGGER, BankGateway, OrderTimelineService, PaymentsRepository)
export class SettlementService {
  constructor(database, clock, logger, bank, timeline, payments) {
    this.database = database;
    this.clock = clock;
    this.logger = logger;
    this.bank = bank;
    this.timeline = timeline;
    this.payments = payments;
  }

  /** Whether the notification is genuine, and what it says has been committed. */
  async acceptNotification(bytes) {
    try {
      await this.settle(this.bank.readNotification(bytes));
      return true;
    } catch (error) {
      this.logger[logLevelOf(error)]({ error }, 'A payment notification was not accepted');
      return false;
    }
  }

  /** Safe to repeat. A report that does not match our record is thrown out as a `BankFailure`. */
  async settle(report) {
    const { tradeNo, state } = report;
    const known = await this.payments.findTrade(tradeNo);
    if (!known) throw new BankFailure(`Trade ${tradeNo} is not one of ours.`);
    verifyAmount(known, report);
    if (state === 'unpaid' || state === 'paying') return;

    await this.database.transaction(async () => {
      const order = await this.timeline.lock(scopeOf(known.propertyId), known.orderId);
      const news = newsOfMoney(await this.payments.findTrade(tradeNo), report, order);
      if (news) await this.#record(order, tradeNo, news);
      else if (UNPAID_ENDS[state]) await this.#end(tradeNo, UNPAID_ENDS[state]);
    });
  }

  async #record(order, tradeNo, news) {
    const { id, amountCents, bankRef, needsReview, isReversed } = await this.payments.change(
      tradeNo,
      { ...news, nextCheckAt: this.clock.instant(SECOND_LOOK) },
    );
    const payment = { id, amountCents, bankRef, needsReview, isReversed };
    await this.timeline.record(order, { action: 'payment', payment });
  }

  #end(tradeNo, status) {
    return this.payments.changeIfPending(tradeNo, { status, closeAt: this.clock.instant() });
  }
}
