import { VERSION } from '../../shared/config/package.js';
import { migrationHistory } from '../../shared/db/migration-history.js';
import { unpack } from './archive.js';

/** Raise it when the archive's layout changes, and go on reading every earlier one. */
export const FORMAT = 1;

const NAME = 'lanetend-backup.json';

/** An archive's first entry. */
export const manifestEntry = (manifest) => ({
  name: NAME,
  bytes: Buffer.from(JSON.stringify(manifest, null, 2)),
});

export async function describeDatabase(connection) {
  const installation = await connection.query('select epoch from installation');
  const sequences = await connection.query(
    `select quote_ident(sequencename) as name, last_value::text as value
    from pg_sequences where schemaname = 'public' and last_value is not null`,
  );
  return {
    format: FORMAT,
    release: VERSION,
    createdAt: new Date().toISOString(),
    epoch: installation.rows[0].epoch,
    migrations: await migrationHistory(connection),
    sequences: sequences.rows,
  };
}

export async function readManifest(file) {
  for await (const { name, bytes } of unpack(file)) return name === NAME ? JSON.parse(bytes) : null;
  return null;
}
