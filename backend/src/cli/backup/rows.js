import { promisify } from 'node:util';
import zlib from 'node:zlib';

// Rows travel as `rows/TABLE/N.json.gz`: a list of rows in PostgreSQL's own text form, which keeps
// every type exactly. Tables come from the catalogue, so a new one cannot be forgotten.

const ENTRY_NAME = /^rows\/([^/]+)\/\d+\.json\.gz$/;
const ROWS_AT_ONCE = 500;
const CHARACTERS_PER_ENTRY = 1_000_000;

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

export async function listTables(connection) {
  const { rows } = await connection.query(
    `select relname::text as name, format('public.%I', relname) as quoted,
      (select string_agg(quote_ident(attname), ', ') from pg_attribute
        where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns
    from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace order by relname`,
  );
  return rows;
}

async function* batchesOf(connection, table) {
  await connection.query(
    `declare backup no scroll cursor for select row(stored.*)::text as text from ${table.quoted} stored`,
  );
  let [batch, characters, more] = [[], 0, true];
  while (more) {
    const { rows } = await connection.query(`fetch ${ROWS_AT_ONCE} from backup`);
    more = rows.length === ROWS_AT_ONCE;
    for (const { text } of rows) {
      batch.push(text);
      characters += text.length;
      if (characters < CHARACTERS_PER_ENTRY) continue;
      yield batch;
      [batch, characters] = [[], 0];
    }
  }
  if (batch.length > 0) yield batch;
  await connection.query('close backup');
}

/** Every row, as entries that also say how many `rows` they hold. Call it in a transaction. */
export async function* rowEntries(connection) {
  for (const table of await listTables(connection)) {
    let number = 0;
    for await (const batch of batchesOf(connection, table)) {
      number += 1;
      yield {
        name: `rows/${table.name}/${number}.json.gz`,
        bytes: await gzip(JSON.stringify(batch), { level: zlib.constants.Z_BEST_SPEED }),
        rows: batch.length,
      };
    }
  }
}

/** The name of the table whose rows an entry holds, if it holds any. */
export const tableNameOf = (entry) => ENTRY_NAME.exec(entry.name)?.[1];

/** Returns how many rows it stored. */
export async function loadRows(connection, { quoted, columns }, entry) {
  const { rows } = await connection.query(
    `with loaded as (
      insert into ${quoted} (${columns}) overriding system value
      select ${columns} from unnest(array(select json_array_elements_text($1::text::json)::${quoted}))
      returning true)
    select count(*)::int from loaded`,
    [(await gunzip(entry.bytes)).toString()],
  );
  return rows[0].count;
}

/**
 * Runs `load` without foreign keys, so that tables may come in any order, and without indexes, which
 * are quicker to build than to keep up. Putting them back checks every row.
 */
export async function withBareTables(connection, load) {
  const { rows: parts } = await connection.query(
    `select 1 as step, format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
    union all
    select 2, format('drop index %s', oid::regclass), pg_get_indexdef(oid)
    from pg_class where relkind = 'i' and relnamespace = 'public'::regnamespace
      and oid not in (select conindid from pg_constraint where contype <> 'f')
    order by step`,
  );
  for (const { remove } of parts) await connection.query(remove);
  await load();
  for (const { add } of parts.toReversed()) await connection.query(add);
}
