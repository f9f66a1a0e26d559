import { Column, fillPlaceholders, is, noopDecoder } from 'drizzle-orm';
import pg from 'pg';

/** As with Drizzle, a timestamp reaches its column's decoder as text. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, String);

function createRowMapper(fields) {
  const keys = Object.keys(fields);
  const decoders = Object.values(fields).map((field) => (is(field, Column) ? field : noopDecoder));
  const emptyRow = Object.fromEntries(keys.map((key) => [key, null]));

  return (values) => {
    const row = { ...emptyRow };
    values.forEach((value, index) => {
      if (value !== null) row[keys[index]] = decoders[index].mapFromDriverValue(value);
    });
    return row;
  };
}

/**
 * `query.prepare(name)` for a select of many rows with dozens of columns. Drizzle looks up the
 * decoder again for every value, and adds a row's keys one by one, which makes V8 store the row as
 * a hash table. `fields` is the query's selection: columns, or SQL that needs no decoder.
 */
export function prepareWideSelect(orm, query, fields, name) {
  const { sql: text, params } = query.toSQL();
  const statement = { name, text, types, rowMode: 'array' };
  const mapRow = createRowMapper(fields);
  return {
    async execute(values = {}) {
      const { rows } = await orm.$client.query(statement, fillPlaceholders(params, values));
      return rows.map(mapRow);
    },
  };
}
