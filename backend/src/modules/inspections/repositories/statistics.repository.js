import { Injectable } from '@nestjs/common';
import { and, between, count, desc, eq, sql } from 'drizzle-orm';

import { firstRow, Repository } from '../../../shared/db/repository.js';
import {
  inspectionResults as results,
  inspectionTasks as tasks,
  isFinding,
} from '../schemas/inspections.schema.js';
import { LISTED_FINDING } from './result-columns.js';

const { dueDate, at, id } = results;

const matching = ({ from, to, abnormalType }) =>
  and(
    isFinding(results),
    between(dueDate, from, to),
    abnormalType && eq(results.abnormalType, abnormalType),
  );

@Injectable()
export class StatisticsRepository extends Repository {
  countTasks(scope, { from, to }) {
    const counts = {
      tasksDue: count(),
      tasksDone: count(tasks.finishedAt),
      tasksDoneLate: sql`count(*) filter (where ${tasks.finishedLate})`.mapWith(Number),
    };
    return firstRow(this.select(scope, tasks, counts).where(between(tasks.dueDate, from, to)));
  }

  countFindings(scope, filters) {
    return this.select(scope, results, { type: results.abnormalType, total: count() })
      .where(matching(filters))
      .groupBy(results.abnormalType);
  }

  latestFindings(scope, { cursor, ...filters }, limit) {
    return this.select(scope, results, LISTED_FINDING)
      .where(and(matching(filters), cursor && sql`(${dueDate}, ${at}, ${id}) < ${cursor}`))
      .orderBy(desc(dueDate), desc(at), desc(id))
      .limit(limit);
  }
}
