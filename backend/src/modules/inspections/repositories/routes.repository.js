import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, lte, sql } from 'drizzle-orm';

import { firstRow, GIVEN_SCOPE, Repository } from '../../../shared/db/repository.js';
import { users } from '../../accounts/schemas/accounts.schema.js';
import { inspectionRoutes as routes } from '../schemas/inspections.schema.js';

const { name, roles, propertyIds, active } = users;
const ROUTE_WITH_ASSIGNEE = {
  ...getTableColumns(routes),
  assignee: { name, roles, propertyIds, active },
};

const owesTask = (today) => lte(routes.nextDueDate, today);

@Injectable()
export class RoutesRepository extends Repository {
  #propertiesBehind = this.select(GIVEN_SCOPE, routes, { propertyId: routes.propertyId })
    .where(owesTask(sql.placeholder('today')))
    .groupBy(routes.propertyId)
    .prepare('inspection_properties_behind');

  list(scope) {
    return this.#withAssignee(scope).orderBy(routes.name, routes.id);
  }

  find(scope, id) {
    return firstRow(this.#withAssignee(scope).where(eq(routes.id, id)));
  }

  /** The routes that have a task still to be made for today or an earlier day. */
  behind(scope, today) {
    return this.select(scope, routes).where(owesTask(today));
  }

  propertiesBehind(scope, today) {
    return this.#propertiesBehind.execute({ propertyIds: scope.propertyIds, today });
  }

  allPropertiesBehind(today) {
    return this.unscoped
      .selectDistinct({ propertyId: routes.propertyId })
      .from(routes)
      .where(owesTask(today));
  }

  add(route) {
    return firstRow(this.insert(routes).values(route).returning({ id: routes.id }));
  }

  async change(id, fields) {
    await this.update(routes).set(fields).where(eq(routes.id, id));
  }

  #withAssignee(scope) {
    return this.select(scope, routes, ROUTE_WITH_ASSIGNEE).innerJoin(
      users,
      eq(users.id, routes.assigneeId),
    );
  }
}
