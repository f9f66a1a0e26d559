import { setImmediate as letRequestsRun } from 'node:timers/promises';

import { hasAudience, HOUR, PERIODS, recipientsOf } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../../../shared/time/clock.js';
import { TimedJobs } from '../../../shared/time/timed-jobs.js';
import { StaffService } from '../../accounts/services/staff.service.js';
import { OrderEventRecorded } from '../../orders/services/orders.listeners.js';
import { MessagesRepository } from '../repositories/messages.repository.js';
import { contractMessage, orderMessage } from './message-wording.js';

const CLEARED_AT_ONCE = 1000;

/** Writes messages in the caller's transaction, so they are sent if and when it commits. */
@Injectable()
@Dependencies(Clock, TimedJobs, StaffService, OrderEventRecorded, MessagesRepository)
export class MessagesService {
  constructor(clock, jobs, staff, eventRecorded, messages) {
    this.clock = clock;
    this.jobs = jobs;
    this.staff = staff;
    this.eventRecorded = eventRecorded;
    this.messages = messages;
  }

  onModuleInit() {
    this.eventRecorded.listen((recorded) => this.#tellOfEvent(recorded));
    this.jobs.add({ name: 'clear old messages', every: HOUR, run: () => this.#clearOld() });
  }

  /** Says that a contract, which `actor` has entered, awaits approval. */
  async tellApprover(contract, actor) {
    if (contract.approverId === actor.id) return;
    await this.messages.add([contractMessage(contract)], this.clock.instant());
  }

  async #tellOfEvent({ order, before, event }) {
    const { action, actorId, receivedAt } = event;
    if (!hasAudience(action)) return;
    if (action === 'remind' && (await this.#wasJustReminded(order))) return;

    const staff = await this.staff.rosterOf(order.propertyId);
    const rows = recipientsOf(action, { order, before, actorId, staff }).map((userId) =>
      orderMessage(userId, action, order, event),
    );
    await this.messages.add(rows, receivedAt);
  }

  #wasJustReminded(order) {
    return this.messages.hasReminderSince(order, this.clock.instant(-PERIODS.betweenReminders));
  }

  async #clearOld() {
    const limit = this.clock.instant(-PERIODS.keptMessage);
    while ((await this.messages.removeOldest(CLEARED_AT_ONCE, limit)) > 0) await letRequestsRun();
  }
}
