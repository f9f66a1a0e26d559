import { Dependencies } from '@nestjs/common';
import { and, getTableColumns, inArray, sql } from 'drizzle-orm';

import { Database } from './database.js';
import { anyOf } from './sql.js';

/** The scope of a prepared statement, which is then executed with `propertyIds`. */
export const GIVEN_SCOPE = { propertyIds: sql.placeholder('propertyIds') };

/** The first row of a query, if any. */
export const firstRow = async (query) => (await query)[0];

/**
 * The base of every repository. A read either goes through `select`, which takes a scope, or says
 * `unscoped` in so many words. All queries join the caller's transaction by themselves.
 */
@Dependencies(Database)
export class Repository {
  constructor(database) {
    /** Drizzle itself: for tables that belong to no property, and for the server's own jobs. */
    this.unscoped = database.orm;
  }

  /** The rows of `table` in the scope's properties. Chain joins, `where` and the rest as usual. */
  select(scope, table, columns = getTableColumns(table)) {
    const inScope = anyOf(table.propertyId ?? table.id, scope.propertyIds);
    // A later `.where()` would replace an earlier one, but it cannot undo a join. The planner
    // drops the empty row and keeps the condition.
    return this.unscoped
      .select(columns)
      .from(table)
      .innerJoin(sql`(select) as scope`, inScope);
  }

  insert(table) {
    return this.unscoped.insert(table);
  }

  update(table) {
    return this.unscoped.update(table);
  }

  delete(table) {
    return this.unscoped.delete(table);
  }

  /** Deletes up to `count` of the rows that meet a condition, and returns them. */
  deleteSome(table, condition, count) {
    const some = this.unscoped.select({ id: table.id }).from(table).where(condition).limit(count);
    // Stated again, so that a row which is being changed at this moment is judged as changed.
    return this.delete(table)
      .where(and(inArray(table.id, some), condition))
      .returning();
  }
}
