import { ABNORMAL_TYPES } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { narrowScope, requireDuty } from '../../../shared/access.js';
import { toPage } from '../../../shared/http/paging.js';
import { StatisticsRepository } from '../repositories/statistics.repository.js';
import { TaskScheduleService } from './task-schedule.service.js';

const byEveryType = (counts) =>
  Object.fromEntries(
    ABNORMAL_TYPES.map((type) => [type, counts.find((row) => row.type === type)?.total ?? 0]),
  );

@Injectable()
@Dependencies(StatisticsRepository, TaskScheduleService)
export class StatisticsService {
  constructor(statistics, schedule) {
    this.statistics = statistics;
    this.schedule = schedule;
  }

  async read(actor, { propertyId, limit, ...filters }) {
    const scope = narrowScope(actor, propertyId);
    requireDuty(actor, 'viewStatistics');
    await this.schedule.catchUp(scope);

    const [taskCounts, findingCounts, findings] = await Promise.all([
      this.statistics.countTasks(scope, filters),
      this.statistics.countFindings(scope, filters),
      this.statistics.latestFindings(scope, filters, limit + 1),
    ]);
    return {
      ...taskCounts,
      abnormalByType: byEveryType(findingCounts),
      ...toPage(findings, limit, ({ dueDate, at, id }) => [dueDate, at, id]),
    };
  }
}
