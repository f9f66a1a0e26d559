import { firstDueDate, MINUTE, shiftDay } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { scopeOf } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { Clock } from '../../../shared/time/clock.js';
import { TimedJobs } from '../../../shared/time/timed-jobs.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { RoutesRepository } from '../repositories/routes.repository.js';
import { TasksRepository } from '../repositories/tasks.repository.js';
import { RouteItemsService } from './route-items.service.js';

/**
 * Makes the routes' tasks, those of days that were missed included. Whatever reads tasks catches up
 * first, so the timed job only spares the day's first reader the wait.
 */
@Injectable()
@Dependencies(
  Database,
  Clock,
  TimedJobs,
  PropertiesService,
  RoutesRepository,
  TasksRepository,
  RouteItemsService,
)
export class TaskScheduleService {
  constructor(database, clock, jobs, properties, routes, tasks, items) {
    this.database = database;
    this.clock = clock;
    this.jobs = jobs;
    this.properties = properties;
    this.routes = routes;
    this.tasks = tasks;
    this.items = items;
  }

  onModuleInit() {
    this.jobs.add({
      name: 'make inspection tasks',
      every: MINUTE,
      run: async () => this.#catchUpEach(await this.routes.allPropertiesBehind(this.clock.today())),
    });
  }

  async catchUp(scope) {
    await this.#catchUpEach(await this.routes.propertiesBehind(scope, this.clock.today()));
  }

  async #catchUpEach(properties) {
    for (const { propertyId } of properties) {
      await this.database.transaction(async () => {
        const scope = scopeOf(propertyId);
        await this.properties.lock(scope);
        const today = this.clock.today();
        for (const route of await this.routes.behind(scope, today)) {
          await this.#makeTasks(route, today);
        }
      });
    }
  }

  async #makeTasks(route, today) {
    const { id: routeId, name: routeName, propertyId, assigneeId } = route;
    const items = await this.items.forTask(route);

    let dueDate = route.nextDueDate;
    while (dueDate <= today) {
      await this.tasks.add({ routeId, routeName, propertyId, assigneeId, items, dueDate });
      dueDate = firstDueDate(route, shiftDay(dueDate, 1));
    }
    await this.routes.change(routeId, { nextDueDate: dueDate });
  }
}
