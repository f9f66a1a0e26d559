import { eq, sql } from 'drizzle-orm';
import { makePgArray } from 'drizzle-orm/pg-core';

/** A list, or a placeholder for one, as a single parameter however long it is. */
export const arrayParam = (values) => sql.param(values, { mapToDriverValue: makePgArray });

/** One value is compared with `=`, because only then does an index yield its rows in order. */
export const anyOf = (column, values) =>
  values.length === 1 ? eq(column, values[0]) : sql`${column} = any(${arrayParam(values)})`;

/** Whether a column holds a text, in which no character is a wildcard. */
export const containsText = (column, text) => sql`strpos(${column}, ${text}) > 0`;

/** A placeholder for each column, named `prefix` and its key. */
export const placeholdersFor = (columns, prefix = '') =>
  Object.fromEntries(Object.keys(columns).map((key) => [key, sql.placeholder(prefix + key)]));

/** Each column under the name of its key, so that the driver's rows need no mapping. */
export const aliasColumns = (columns) =>
  Object.fromEntries(Object.entries(columns).map(([key, column]) => [key, sql`${column}`.as(key)]));

const asJson = (column) =>
  column.getSQLType().startsWith('timestamp')
    ? sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;

/** A record's child rows as a list of objects, so that one statement reads both. */
export function childRows(table, columns, { where, orderBy }) {
  const pairs = Object.entries(columns).map(([key, column]) =>
    sql`${key}, ${asJson(column)}`.inlineParams(),
  );
  const row = sql`json_build_object(${sql.join(pairs, sql`, `)})`;
  return sql`(select coalesce(json_agg(${row} order by ${orderBy}), '[]') from ${table} where ${where})`;
}
