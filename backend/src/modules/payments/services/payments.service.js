import { SECOND } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, requireDuty } from '../../../shared/access.js';
import { Clock } from '../../../shared/time/clock.js';
import { OrdersService } from '../../orders/services/orders.service.js';
import { paymentReply } from '../dto/payments.dto.js';
import { PaymentsRepository } from '../repositories/payments.repository.js';
import { ChargingService } from './charging.service.js';
import { hasPassed } from './check-schedule.js';
import { TradeChecksService } from './trade-checks.service.js';

/** A slow bank must not hold a poll up until the next one is due. */
const POLL_PATIENCE = 2 * SECOND;

/** Payments as a phone sees them. */
@Injectable()
@Dependencies(Clock, OrdersService, ChargingService, TradeChecksService, PaymentsRepository)
export class PaymentsService {
  constructor(clock, orders, charging, checks, payments) {
    this.clock = clock;
    this.orders = orders;
    this.charging = charging;
    this.checks = checks;
    this.payments = payments;
  }

  async create(actor, input, origin) {
    return this.#shown(await this.charging.charge(actor, input, origin));
  }

  async poll(actor, id) {
    const payment = found(await this.payments.find(actor, id));
    requireDuty(actor, 'viewPayments');
    if (payment.status === 'paid') return this.#shown(payment);

    await this.checks.checkWithin(POLL_PATIENCE, [payment]);
    return this.#shown(await this.payments.findTrade(payment.tradeNo));
  }

  async live(actor, orderId) {
    await this.orders.read(actor, orderId);
    requireDuty(actor, 'viewPayments');
    const serverTime = this.clock.instant();
    const payments = await this.payments.live(actor, orderId, serverTime);
    return { items: payments.map((payment) => this.#shown(payment)), serverTime };
  }

  /** A code expires on time, however long the bank takes to close it. */
  #shown(payment) {
    const isLate = payment.status === 'pending' && hasPassed(payment.expiresAt, this.clock.now());
    return paymentReply.parse({ ...payment, status: isLate ? 'expired' : payment.status });
  }
}
