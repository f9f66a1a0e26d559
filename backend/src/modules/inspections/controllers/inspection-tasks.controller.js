import { finishInput, resultInput } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Post, Query } from '@nestjs/common';

import { Actor, PathId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { listOf } from '../../../shared/http/paging.js';
import { propertyQuery } from '../../../shared/http/query-fields.js';
import { statisticsQuery, statisticsReply, taskReply } from '../dto/inspections.dto.js';
import { StatisticsService } from '../services/statistics.service.js';
import { TasksService } from '../services/tasks.service.js';

@Controller('inspection')
@Dependencies(TasksService, StatisticsService)
export class InspectionTasksController {
  constructor(tasks, statistics) {
    this.tasks = tasks;
    this.statistics = statistics;
  }

  @Get('tasks')
  @Documented('List your tasks that are due today or overdue, latest first', listOf(taskReply))
  @Bind(Actor(), Query({ schema: propertyQuery }))
  list(actor, query) {
    return this.tasks.list(actor, query);
  }

  @Post('results')
  @Documented('Record or replace an item’s result; safe to repeat', taskReply)
  @Bind(Actor(), Body({ schema: resultInput }))
  record(actor, input) {
    return this.tasks.record(actor, input);
  }

  @Post('tasks/:id/finish')
  @Documented('Finish a task whose items all have results; safe to repeat', taskReply)
  @Bind(Actor(), PathId(), Body({ schema: finishInput }))
  finish(actor, id, input) {
    return this.tasks.finish(actor, id, input);
  }

  @Get('stats')
  @Documented('Count a property’s tasks, and count and list its abnormal results', statisticsReply)
  @Bind(Actor(), Query({ schema: statisticsQuery }))
  readStatistics(actor, query) {
    return this.statistics.read(actor, query);
  }
}
