import { canHoldOrders, firstDueDate, parseInput, Refusal, routeInput } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, narrowScope, requireDuty, scopeOf } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { Clock } from '../../../shared/time/clock.js';
import { AccountsService } from '../../accounts/services/accounts.service.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { RoutesRepository } from '../repositories/routes.repository.js';
import { TasksRepository } from '../repositories/tasks.repository.js';
import { RouteItemsService } from './route-items.service.js';
import { TaskScheduleService } from './task-schedule.service.js';

const toReply = ({ assignee, ...route }) => ({
  ...route,
  itemIds: route.items.map(({ id }) => id),
  assigneeName: assignee.name,
  needsAssignee: !canHoldOrders(assignee, route.propertyId),
});

/**
 * A change holds from the route's next task. Even today's stays as it is, because a phone with no
 * signal may be half way through it. Only a new assignee takes over the unfinished tasks.
 */
@Injectable()
@Dependencies(
  Database,
  Clock,
  AccountsService,
  PropertiesService,
  RoutesRepository,
  TasksRepository,
  RouteItemsService,
  TaskScheduleService,
)
export class RoutesService {
  constructor(database, clock, accounts, properties, routes, tasks, items, schedule) {
    this.database = database;
    this.clock = clock;
    this.accounts = accounts;
    this.properties = properties;
    this.routes = routes;
    this.tasks = tasks;
    this.items = items;
    this.schedule = schedule;
  }

  async list(actor, { propertyId }) {
    const scope = narrowScope(actor, propertyId);
    requireDuty(actor, 'administer');
    return { items: (await this.routes.list(scope)).map(toReply) };
  }

  async read(actor, id) {
    const route = toReply(found(await this.routes.find(actor, id)));
    requireDuty(actor, 'administer');
    return { ...route, items: await this.items.withEquipmentNames(route) };
  }

  add(actor, { active = true, ...input }) {
    const scope = narrowScope(actor, input.propertyId);
    requireDuty(actor, 'administer');
    return this.database.transaction(async () => {
      await this.properties.lock(scope);
      const route = { ...input, active, items: await this.items.forRoute(input) };
      await this.#checkAssignee(route);
      const { id } = await this.routes.add(this.#scheduled(route));
      return this.#readCaughtUp(scope, id);
    });
  }

  async change(actor, id, patch) {
    const { propertyId } = found(await this.routes.find(actor, id));
    narrowScope(actor, patch.propertyId);
    requireDuty(actor, 'administer');

    const scope = scopeOf(propertyId);
    return this.database.transaction(async () => {
      await this.properties.lock(scope);
      // The days up to now belong to the route as it was.
      const before = await this.#readCaughtUp(scope, id);
      const active = patch.active ?? before.active;
      const route = parseInput(routeInput, { ...before, ...patch, active });
      if (route.propertyId !== propertyId) throw Refusal.ofField('propertyId', 'property_fixed');
      const items = patch.items ? await this.items.forRoute(route) : before.items;

      const changesHands = route.assigneeId !== before.assigneeId;
      if (changesHands || (active && !before.active)) await this.#checkAssignee(route);
      if (changesHands) await this.tasks.handOverUnfinished(id, route.assigneeId);

      await this.routes.change(id, this.#scheduled({ ...route, items }));
      return this.#readCaughtUp(scope, id);
    });
  }

  /** Counts from today, so the days on which a route was inactive get no tasks. */
  #scheduled(route) {
    return {
      ...route,
      weekday: route.frequency === 'weekly' ? route.weekday : null,
      nextDueDate: firstDueDate(route, this.clock.today()),
    };
  }

  async #checkAssignee({ assigneeId, propertyId }) {
    const assignee = await this.accounts.find(assigneeId);
    if (!assignee || !canHoldOrders(assignee, propertyId)) throw new Refusal('bad_assignee');
  }

  async #readCaughtUp(scope, id) {
    await this.schedule.catchUp(scope);
    return toReply(await this.routes.find(scope, id));
  }
}
