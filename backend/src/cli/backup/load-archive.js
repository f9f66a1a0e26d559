import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { drizzle } from 'drizzle-orm/pg-proxy';
import { migrate } from 'drizzle-orm/pg-proxy/migrator';

import { isFileKey } from '../../shared/files/file-keys.js';
import { unpack } from './archive.js';
import { beginNewHistory } from './new-history.js';
import { listTables, loadRows, tableNameOf, withBareTables } from './rows.js';
import { Tally } from './tally.js';

/** A copy of the migrations that stops after the first `count`. */
async function firstMigrations({ migrationsFolder: all }, count, scratch) {
  const migrationsFolder = path.join(scratch, 'first-migrations');
  await cp(all, migrationsFolder, { recursive: true });
  const journalFile = path.join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(journalFile, JSON.stringify({ entries: entries.slice(0, count) }));
  return { migrationsFolder };
}

/**
 * Builds the tables as they were when the backup was made, fills them, and then upgrades them like
 * any other database. All of it happens in the caller's transaction.
 */
export async function loadArchive(connection, { file, manifest, migrations, files, progress }) {
  const orm = drizzle((text, values) => connection.query(text, values), { casing: 'snake_case' });
  async function runAll(statements) {
    for (const statement of statements) await connection.query(statement);
  }

  const { length } = manifest.migrations;
  await migrate(orm, runAll, await firstMigrations(migrations, length, files.root));
  const tables = new Map((await listTables(connection)).map((table) => [table.name, table]));
  const tally = new Tally(progress);

  await withBareTables(connection, async () => {
    for await (const entry of unpack(file)) {
      if (tableNameOf(entry)) {
        tally.add({ rows: await loadRows(connection, tables.get(tableNameOf(entry)), entry) });
      } else if (isFileKey(entry.name)) {
        await files.add(entry);
        tally.add({ files: 1 });
      }
    }
    await files.finish();
    progress('Building the indexes…');
  });
  for (const { name, value } of manifest.sequences) {
    await connection.query('select setval($1::text::regclass, $2)', [name, value]);
  }

  await migrate(orm, runAll, migrations);
  await beginNewHistory(orm, Date.now() - Date.parse(manifest.createdAt));
  await runAll((await listTables(connection)).map(({ quoted }) => `analyze ${quoted}`));
  return tally;
}
