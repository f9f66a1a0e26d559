import { setImmediate as letRequestsRun } from 'node:timers/promises';

import { HOUR, recipientsOf, SECOND } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { scopeOf } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { Clock } from '../../../shared/time/clock.js';
import { TimedJobs } from '../../../shared/time/timed-jobs.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { StaffService } from '../../accounts/services/staff.service.js';
import { MessagesRepository } from '../repositories/messages.repository.js';
import { MissedDeadlinesRepository } from '../repositories/missed-deadlines.repository.js';
import { orderMessage } from './message-wording.js';

const ORDERS_AT_ONCE = 100;

/** Tells of each deadline that passes, once. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  TimedJobs,
  PropertiesService,
  StaffService,
  MissedDeadlinesRepository,
  MessagesRepository,
)
export class OverdueService {
  constructor(database, clock, jobs, properties, staff, deadlines, messages) {
    this.database = database;
    this.clock = clock;
    this.jobs = jobs;
    this.properties = properties;
    this.staff = staff;
    this.deadlines = deadlines;
    this.messages = messages;
  }

  onModuleInit() {
    this.jobs.add({
      name: 'tell of overdue orders',
      every: 30 * SECOND,
      run: () => this.#tellAll(),
    });
    this.jobs.add({
      name: 'forget finished deadlines',
      every: HOUR,
      run: () => this.deadlines.removeOfFinished(),
    });
  }

  async #tellAll() {
    const now = this.clock.instant();
    for (const { propertyId } of await this.deadlines.propertiesWithUntold(now)) {
      let told;
      do {
        await letRequestsRun();
        told = await this.database.transaction(() => this.#tellSome(propertyId, now));
      } while (told === ORDERS_AT_ONCE);
    }
  }

  /** Under the property's lock, neither another process nor a completion can come in between. */
  async #tellSome(propertyId, now) {
    const scope = scopeOf(propertyId);
    await this.properties.lock(scope);
    const lateOrders = await this.deadlines.untold(scope, now, ORDERS_AT_ONCE);
    const staff = await this.staff.rosterOf(propertyId);
    const rows = lateOrders.flatMap((order) =>
      recipientsOf('overdue', { order, staff }).map((id) => orderMessage(id, 'overdue', order)),
    );
    await this.deadlines.add(lateOrders);
    await this.messages.add(rows, now);
    return lateOrders.length;
  }
}
