import { ORDER_TYPES } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { narrowScope, requireDuty } from '../../../shared/access.js';
import { Clock } from '../../../shared/time/clock.js';
import { ReportRowsRepository } from '../repositories/report-rows.repository.js';
import { completedShare, raisedShare, Tally } from './tally.js';

@Injectable()
@Dependencies(Clock, ReportRowsRepository)
export class OrderReportService {
  constructor(clock, rows) {
    this.clock = clock;
    this.rows = rows;
  }

  async read(actor, { propertyId, from, to }) {
    const scope = narrowScope(actor, propertyId);
    requireDuty(actor, 'viewReport');
    const range = { start: this.clock.startOf(from), end: this.clock.endOf(to) };
    const { whole, byType, byAssignee } = await this.#tallies(scope, range);
    const people = await this.rows.people([...byAssignee.keys()]);

    return {
      ...whole.figures,
      byType: [...byType].map(([type, tally]) => ({ type, ...tally.figures })),
      byAssignee: people
        .map(({ id, name }) => ({
          assigneeId: id,
          assigneeName: name,
          ...byAssignee.get(id).figures,
        }))
        .sort((a, b) => b.completed - a.completed),
    };
  }

  async #tallies(scope, range) {
    const whole = new Tally();
    const byType = new Map(ORDER_TYPES.map((type) => [type, new Tally()]));
    const byAssignee = new Map();

    function count({ type, assigneeId }, share) {
      if (assigneeId && !byAssignee.has(assigneeId)) byAssignee.set(assigneeId, new Tally());
      for (const tally of [whole, byType.get(type), byAssignee.get(assigneeId)]) tally?.add(share);
    }

    const now = this.clock.now();
    for await (const batch of this.rows.raised(scope, range)) {
      for (const order of batch) count(order, raisedShare(order, now));
    }
    for await (const batch of this.rows.completed(scope, range)) {
      for (const order of batch) count(order, completedShare(order));
    }
    return { whole, byType, byAssignee };
  }
}
