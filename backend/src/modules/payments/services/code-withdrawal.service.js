import { Dependencies, Injectable } from '@nestjs/common';

import { Notices } from '../../../shared/db/notices.js';
import { Clock } from '../../../shared/time/clock.js';
import { OrderEventRecorded } from '../../orders/services/orders.listeners.js';
import { PaymentsRepository } from '../repositories/payments.repository.js';
import { TradeChecksService } from './trade-checks.service.js';

const CODE_WITHDRAWN = 'code-withdrawn';

const outdatesCode = ({ event, before, order }) =>
  before?.paymentStatus === 'unpaid' &&
  (event.action === 'reprice' || order.paymentStatus !== 'unpaid');

/** Ends an order's live code when its charge changes or is paid in any other way. */
@Injectable()
@Dependencies(Clock, Notices, OrderEventRecorded, TradeChecksService, PaymentsRepository)
export class CodeWithdrawalService {
  constructor(clock, notices, eventRecorded, checks, payments) {
    this.clock = clock;
    this.notices = notices;
    this.eventRecorded = eventRecorded;
    this.checks = checks;
    this.payments = payments;
  }

  onModuleInit() {
    this.eventRecorded.listen((change) => outdatesCode(change) && this.#withdraw(change.order));
    // A notice arrives after the commit, so no transaction waits for the bank.
    this.notices.subscribe(CODE_WITHDRAWN, (payment) => this.checks.check(payment));
  }

  async #withdraw(order) {
    const withdrawn = await this.payments.withdraw(order.id, this.clock.instant());
    if (!withdrawn) return;
    const { tradeNo, closeAt } = withdrawn;
    await this.notices.publish(CODE_WITHDRAWN, { tradeNo, closeAt });
  }
}
