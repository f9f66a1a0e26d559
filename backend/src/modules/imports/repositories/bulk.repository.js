import { setImmediate as letRequestsRun } from 'node:timers/promises';

import { UNFINISHED_STATUSES } from '@lanetend/rules';
import { Injectable } from '@nestjs/common';
import { and, getTableColumns, isNotNull, isNull, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { Repository } from '../../../shared/db/repository.js';
import { properties, signIns, users } from '../../accounts/schemas/accounts.schema.js';
import { toEquipmentRow } from '../../equipment/repositories/equipment-keys.js';
import { equipment } from '../../equipment/schemas/equipment.schema.js';
import { orders, statusIn } from '../../orders/schemas/orders.schema.js';

const ROWS_PER_STATEMENT = 1000;

const commas = (parts) => sql.join(parts, sql`, `);

@Injectable()
export class BulkRepository extends Repository {
  listUsers() {
    const { locale, theme, revision, passwordHash, ...columns } = getTableColumns(users);
    return this.unscoped.select(columns).from(users);
  }

  /** The ids of everyone who is signed in somewhere or holds an order. */
  async engagedUserIds() {
    const signedIn = this.unscoped
      .select({ id: signIns.userId })
      .from(signIns)
      .where(isNull(signIns.endedAt));
    const holding = this.unscoped
      .select({ id: orders.assigneeId })
      .from(orders)
      .where(and(statusIn(orders, UNFINISHED_STATUSES), isNotNull(orders.assigneeId)));
    return new Set((await signedIn.union(holding)).map(({ id }) => id));
  }

  listEquipment(scope) {
    const { sortKey, searchText, ...columns } = getTableColumns(equipment);
    return this.select(scope, equipment, columns).orderBy(equipment.id);
  }

  saveProperties(changes) {
    return this.#save(properties, changes, ({ id, code, name }) => ({ id, code, name }));
  }

  saveUsers(changes, revision) {
    return this.#save(users, changes, (user) => ({ ...user, revision }));
  }

  saveEquipment(changes) {
    return this.#save(equipment, changes, (record) => ({
      id: record.id,
      ...toEquipmentRow(record),
    }));
  }

  async #save(table, { added = [], updated = [] }, toRow) {
    await this.#inBatches(
      table,
      added.map(toRow),
      (columns, given) =>
        sql`insert into ${table} (${commas(columns.map(({ name }) => name))}) select * from ${given}`,
    );
    await this.#inBatches(table, updated.map(toRow), (columns, given) => {
      const settings = columns.map(({ name, key }) => sql`${name} = given.${key}`);
      return sql`update ${table} set ${commas(settings)} from ${given} where ${table.id} = given.id`;
    });
  }

  /** Rows of one shape travel as one JSON parameter, since a parameter for each value is far slower. */
  async #inBatches(table, rows, statementOf) {
    const columns = Object.keys(rows[0] ?? {}).map((key) => ({
      key: sql.identifier(key),
      name: sql.identifier(toSnakeCase(key)),
      type: sql.raw(table[key].getSQLType()),
    }));
    const shape = commas(columns.map(({ key, type }) => sql`${key} ${type}`));

    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      const batch = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT));
      const given = sql`json_to_recordset(${batch}::text::json) as given(${shape})`;
      await this.unscoped.execute(statementOf(columns, given));
      await letRequestsRun();
    }
  }
}
