import { readMigrationFiles } from 'drizzle-orm/migrator';

import { MIGRATIONS } from './database.js';

/** The migrations that a database has been through, oldest first, each by the time it was written. */
export async function migrationHistory(connection) {
  const { rows } = await connection.query(
    'select created_at from drizzle.__drizzle_migrations order by created_at',
  );
  return rows.map((row) => Number(row.created_at));
}

export function isFromNewerRelease(history, migrations = MIGRATIONS) {
  const known = readMigrationFiles(migrations);
  return history.some((time, index) => time !== known[index]?.folderMillis);
}
