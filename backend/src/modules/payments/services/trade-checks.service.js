import { setTimeout as pause } from 'node:timers/promises';

import { PERIODS, SECOND, toInstant } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { LOGGER } from '../../../shared/logger.js';
import { Clock } from '../../../shared/time/clock.js';
import { TimedJobs } from '../../../shared/time/timed-jobs.js';
import { BankFailure, BankRefusal, logLevelOf } from '../bank/bank-failure.js';
import { BankGateway } from '../bank/bank-gateway.js';
import { PaymentsRepository } from '../repositories/payments.repository.js';
import { hasFailed, hasPassed, isLastWord, nextCheckAfter } from './check-schedule.js';
import { SettlementService } from './settlement.service.js';

const CHECKS_AT_ONCE = 20;

/** Asks the bank about trades until its answer is final, and closes those whose time is up. */
@Injectable()
@Dependencies(Clock, LOGGER, TimedJobs, BankGateway, SettlementService, PaymentsRepository)
export class TradeChecksService {
  #running = new Set();

  constructor(clock, logger, jobs, bank, settlement, payments) {
    this.clock = clock;
    this.logger = logger;
    this.jobs = jobs;
    this.bank = bank;
    this.settlement = settlement;
    this.payments = payments;
  }

  onModuleInit() {
    if (!this.bank.isConfigured) return;
    this.jobs.add({ name: 'payments', every: SECOND, run: () => this.#checkDue() });
  }

  async onModuleDestroy() {
    this.bank.hangUp();
    await Promise.all(this.#running);
  }

  /** Does nothing if the bank was asked a moment ago. It never rejects: the next check tries again. */
  async check({ tradeNo, closeAt }) {
    if (!this.bank.isConfigured) return;
    const run = this.#checkInTurn({ tradeNo, closeAt }).catch((error) => this.#log(error, tradeNo));
    this.#running.add(run);
    await run;
    this.#running.delete(run);
  }

  /** For a request, which waits `patience` milliseconds at most. The checks go on without it. */
  checkWithin(patience, payments) {
    const checks = Promise.all(payments.map((payment) => this.check(payment)));
    return Promise.race([checks, pause(patience, null, { ref: false })]);
  }

  async #checkDue() {
    const due = await this.payments.dueForCheck(this.clock.instant(), CHECKS_AT_ONCE);
    await Promise.all(due.map((payment) => this.check(payment)));
  }

  async #checkInTurn({ tradeNo, closeAt }) {
    const now = this.clock.now();
    const payment = await this.payments.takeTurn(tradeNo, {
      now: toInstant(now),
      restedSince: toInstant(now - PERIODS.betweenBankQueries),
      nextCheckAt: nextCheckAfter(closeAt, now),
    });
    if (!payment) return;

    const state = await this.#ask(tradeNo);
    const isOver = hasPassed(payment.closeAt, now) || hasFailed(state);
    if (state && isLastWord(state, payment, now)) {
      await this.payments.change(tradeNo, { nextCheckAt: null });
    } else if (isOver && state !== 'paid') {
      if (state) await this.payments.change(tradeNo, { vagueAnswers: payment.vagueAnswers + 1 });
      if (!payment.isClosed && payment.status !== 'paid') await this.#close(tradeNo);
    }
  }

  /** The state that the bank reports, once settled; `refused`; or null with no signed answer to go by. */
  async #ask(tradeNo) {
    try {
      const report = await this.bank.query(tradeNo);
      await this.settlement.settle(report);
      return report.state;
    } catch (error) {
      if (!(error instanceof BankFailure)) throw error;
      this.#log(error, tradeNo);
      return error instanceof BankRefusal ? 'refused' : null;
    }
  }

  async #close(tradeNo) {
    try {
      await this.bank.close(tradeNo);
      await this.payments.change(tradeNo, { isClosed: true });
    } finally {
      await this.payments.changeIfPending(tradeNo, { status: 'expired' });
    }
  }

  #log(error, tradeNo) {
    this.logger[logLevelOf(error)](
      { error, tradeNo },
      'A payment could not be checked with the bank',
    );
  }
}
