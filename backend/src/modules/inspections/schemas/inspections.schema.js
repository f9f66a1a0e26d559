import { ABNORMAL_TYPES, OUTCOMES, ROUTE_FREQUENCIES } from '@lanetend/rules';
import { isNull, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, jsonValue } from '../../../shared/db/columns.js';
import { propertyRef, userRef } from '../../accounts/schemas/accounts.schema.js';

export const routeFrequency = pgEnum('route_frequency', ROUTE_FREQUENCIES);
export const itemOutcome = pgEnum('item_outcome', OUTCOMES);
export const abnormalType = pgEnum('abnormal_type', ABNORMAL_TYPES);

export const inspectionRoutes = pgTable(
  'inspection_routes',
  {
    id: uuid().primaryKey().defaultRandom(),
    propertyId: propertyRef(),
    name: text().notNull(),
    frequency: routeFrequency().notNull(),
    weekday: integer(),
    assigneeId: userRef().notNull(),
    items: jsonValue().notNull(),
    active: boolean().notNull(),
    /** The day of the first task that is still to be made. Null while the route is inactive. */
    nextDueDate: date(),
  },
  (table) => [
    index('inspection_routes_by_property').on(table.propertyId),
    index('inspection_routes_by_next_task').on(table.nextDueDate),
  ],
);

export const inspectionTasks = pgTable(
  'inspection_tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    propertyId: propertyRef(),
    routeId: uuid()
      .notNull()
      .references(() => inspectionRoutes.id),
    /** The route's name and items as they were when the task was made. */
    routeName: text().notNull(),
    items: jsonValue().notNull(),
    assigneeId: userRef().notNull(),
    dueDate: date().notNull(),
    finishedAt: instant(),
    finishedLate: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('inspection_tasks_by_route').on(table.routeId, table.dueDate),
    index('inspection_tasks_by_day').on(table.propertyId, table.dueDate),
    index('inspection_tasks_by_assignee').on(table.assigneeId, table.dueDate),
    index('inspection_tasks_unfinished').on(table.assigneeId).where(isNull(table.finishedAt)),
  ],
);

export const isStanding = (table) => sql`not ${table.replaced}`;

/** Spelled out and not passed as a parameter, because only then can a partial index serve it. */
export const isFinding = (table) => sql`${isStanding(table)} and ${table.outcome} = 'abnormal'`;

export const inspectionResults = pgTable(
  'inspection_results',
  {
    id: uuid().primaryKey(),
    propertyId: propertyRef(),
    taskId: uuid()
      .notNull()
      .references(() => inspectionTasks.id),
    itemId: uuid().notNull(),
    /** These three never change in the task, and spare the statistics a join. */
    dueDate: date().notNull(),
    routeName: text().notNull(),
    itemName: text().notNull(),
    outcome: itemOutcome().notNull(),
    abnormalType: abnormalType(),
    note: text(),
    photoId: uuid().notNull(),
    actorId: userRef().notNull(),
    actorName: text().notNull(),
    at: instant().notNull(),
    linkedOrderId: uuid(),
    /** A replaced result is kept, because an order may name it. */
    replaced: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('inspection_results_standing')
      .on(table.taskId, table.itemId)
      .where(isStanding(table)),
    index('inspection_results_findings')
      .on(table.propertyId, table.dueDate, table.at, table.id)
      .where(isFinding(table)),
  ],
);
