import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';

import { firstRow, GIVEN_SCOPE, Repository } from '../../../shared/db/repository.js';
import { childRows } from '../../../shared/db/sql.js';
import {
  inspectionResults as results,
  inspectionTasks as tasks,
  isStanding,
} from '../schemas/inspections.schema.js';
import { RESULT_IN_TASK } from './result-columns.js';

const WHOLE_TASK = {
  ...getTableColumns(tasks),
  results: childRows(results, RESULT_IN_TASK, {
    where: and(eq(results.taskId, tasks.id), isStanding(results)),
    orderBy: results.at,
  }),
};

const isUnfinished = isNull(tasks.finishedAt);

@Injectable()
export class TasksRepository extends Repository {
  #find = this.select(GIVEN_SCOPE, tasks, WHOLE_TASK)
    .where(eq(tasks.id, sql.placeholder('id')))
    .prepare('inspection_tasks_find');

  #current = this.select(GIVEN_SCOPE, tasks, WHOLE_TASK)
    .where(
      and(
        eq(tasks.assigneeId, sql.placeholder('assigneeId')),
        or(isUnfinished, eq(tasks.dueDate, sql.placeholder('today'))),
      ),
    )
    .orderBy(desc(tasks.dueDate), tasks.routeName, tasks.id)
    .limit(sql.placeholder('count'))
    .prepare('inspection_tasks_current');

  find({ propertyIds }, id) {
    return firstRow(this.#find.execute({ propertyIds, id }));
  }

  /** The latest `count` of an assignee's tasks that are today's or unfinished. */
  current({ propertyIds }, { assigneeId, today, count }) {
    return this.#current.execute({ propertyIds, assigneeId, today, count });
  }

  /** Does nothing if the route already has a task on that day. */
  async add(task) {
    await this.insert(tasks).values(task).onConflictDoNothing();
  }

  async finish(id, { finishedAt, finishedLate }) {
    await this.update(tasks).set({ finishedAt, finishedLate }).where(eq(tasks.id, id));
  }

  async handOverUnfinished(routeId, assigneeId) {
    await this.update(tasks)
      .set({ assigneeId })
      .where(and(eq(tasks.routeId, routeId), isUnfinished));
  }
}
