import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { packagePath } from '#backend/shared/config/package.js';
import { Database } from '#backend/shared/db/database.js';
import { startEmbedded } from '#backend/shared/db/embedded.driver.js';
import { openPostgres } from '#backend/shared/db/postgres.driver.js';

const BLANK_CLUSTER = packagePath('node_modules/.cache/lanetend/blank-cluster.tar');

/** Making a cluster takes seconds and loading one does not, so it is made once per install. */
async function blankCluster() {
  if (!existsSync(BLANK_CLUSTER)) {
    const pglite = await PGlite.create();
    const archive = await pglite.dumpDataDir('none');
    await pglite.close();

    const draft = `${BLANK_CLUSTER}.${randomUUID()}`;
    await mkdir(path.dirname(draft), { recursive: true });
    await writeFile(draft, archive.stream());
    await rename(draft, BLANK_CLUSTER);
  }
  return new Blob([await readFile(BLANK_CLUSTER)]);
}

async function runOn(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on a PostgreSQL server. */
export async function createPostgresDatabase(serverUrl) {
  const name = `lanetend_${randomUUID().replaceAll('-', '')}`;
  await runOn(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, discard: () => runOn(serverUrl, `drop database ${name} with (force)`) };
}

/** In memory, or on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function openThrowawayDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) {
    return { database: new Database(await startEmbedded({ loadDataDir: await blankCluster() })) };
  }
  const { url, discard } = await createPostgresDatabase(serverUrl);
  return { database: new Database(await openPostgres(url)), discard };
}
