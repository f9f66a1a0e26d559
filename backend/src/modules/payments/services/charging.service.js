import { setTimeout as pause } from 'node:timers/promises';

import { PERIODS, Refusal, SECOND, toInstant } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { requireDuty } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { WriteReceipts } from '../../../shared/receipts/write-receipts.js';
import { Clock } from '../../../shared/time/clock.js';
import { OrderTimelineService } from '../../orders/services/order-timeline.service.js';
import { OrdersService } from '../../orders/services/orders.service.js';
import { BankFailure, BankRefusal } from '../bank/bank-failure.js';
import { BankGateway } from '../bank/bank-gateway.js';
import { randomToken } from '../bank/bank-line.js';
import { PaymentsRepository } from '../repositories/payments.repository.js';
import { hasPassed, nextCheckAfter } from './check-schedule.js';
import { TradeChecksService } from './trade-checks.service.js';

const EARLIER_CODES = 3;
const TIME_FOR_EARLIER_CODES = 4 * SECOND;
/** A trade that has no code by then was cut off by a crash, and is closed. */
const TIME_TO_GET_CODE = TIME_FOR_EARLIER_CODES + PERIODS.bankCall + SECOND;
const BETWEEN_LOOKS = SECOND / 10;

const cameToSomething = (payment) => payment.qrContent !== null || payment.status === 'paid';

/** Gets a code from the bank. The trade is saved first, so none can be open there unknown to us. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  WriteReceipts,
  BankGateway,
  OrdersService,
  OrderTimelineService,
  TradeChecksService,
  PaymentsRepository,
)
export class ChargingService {
  constructor(database, clock, receipts, bank, orders, timeline, checks, payments) {
    this.database = database;
    this.clock = clock;
    this.receipts = receipts;
    this.bank = bank;
    this.orders = orders;
    this.timeline = timeline;
    this.checks = checks;
    this.payments = payments;
  }

  async charge(actor, input, origin) {
    const { repeated, begun } = await this.database.transaction(() => this.#begin(actor, input));
    if (repeated) return this.#outcomeOf(repeated);

    // Closing an earlier code may bring to light that it was paid.
    const earlier = await this.payments.openBeside(begun, EARLIER_CODES);
    await this.checks.checkWithin(TIME_FOR_EARLIER_CODES, earlier);
    const order = await this.orders.read(actor, input.orderId);
    if (order.paymentStatus !== 'unpaid') {
      await this.payments.change(begun.tradeNo, { nextCheckAt: null });
      throw new Refusal('wrong_status');
    }

    const qrContent = await this.bank
      .create(begun, { orderNumber: order.number, origin })
      .catch((error) => this.#abandon(begun, error));
    return this.#keepCode(begun, qrContent);
  }

  async #begin(actor, input) {
    const order = await this.timeline.lock(actor, input.orderId);
    const isRepeat = await this.receipts.isRepeat(actor, 'payment', input);
    const last = isRepeat ? await this.payments.find(actor, input.id) : null;
    if (last && (cameToSomething(last) || this.#awaitsCode(last))) return { repeated: last };

    requireDuty(actor, 'charge');
    if (order.paymentStatus !== 'unpaid') throw new Refusal('wrong_status');
    if (!this.bank.isConfigured) throw new Refusal('bank_not_configured');

    const now = this.clock.now();
    const closeAt = toInstant(now + TIME_TO_GET_CODE);
    await this.payments.withdraw(order.id, toInstant(now));
    const begun = await this.payments.add({
      ...input,
      tradeNo: randomToken(),
      attempt: (last?.attempt ?? 0) + 1,
      propertyId: order.propertyId,
      creatorId: actor.id,
      amountCents: order.amountCents,
      createdAt: toInstant(now),
      expiresAt: toInstant(now + PERIODS.paymentCode),
      closeAt,
      nextCheckAt: closeAt,
    });
    return { begun };
  }

  #awaitsCode({ status, qrContent, closeAt }) {
    return status === 'pending' && qrContent === null && !hasPassed(closeAt, this.clock.now());
  }

  /** A repeat shares the outcome of the first request, which any process may still be serving. */
  async #outcomeOf(payment) {
    if (cameToSomething(payment)) return payment;
    if (!this.#awaitsCode(payment)) throw new Refusal('bank_unavailable');
    await pause(BETWEEN_LOOKS);
    return this.#outcomeOf(await this.payments.findTrade(payment.tradeNo));
  }

  /** Unless the bank signed its refusal, the trade may exist: it stays pending, to be closed. */
  async #abandon({ tradeNo }, cause) {
    if (!(cause instanceof BankFailure)) throw cause;
    const now = this.clock.instant();
    await this.payments.changeIfPending(
      tradeNo,
      cause instanceof BankRefusal
        ? { status: 'failed', nextCheckAt: null }
        : { closeAt: now, nextCheckAt: now },
    );
    throw Object.assign(new Refusal('bank_unavailable'), { cause });
  }

  async #keepCode({ tradeNo, expiresAt }, qrContent) {
    const nextCheckAt = nextCheckAfter(expiresAt, this.clock.now());
    const opened = { qrContent, isClosed: false, checkedAt: null, nextCheckAt };
    const live = await this.payments.changeIfPending(tradeNo, { ...opened, closeAt: expiresAt });
    if (live) return live;

    // It was withdrawn while the bank made it, too early for the bank to close it.
    const withdrawn = await this.payments.change(tradeNo, opened);
    await this.checks.checkWithin(TIME_FOR_EARLIER_CODES, [withdrawn]);
    return withdrawn;
  }
}
