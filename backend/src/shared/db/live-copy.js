import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { unlessMissing } from '../errors.js';

const LOG = 'pg_wal';

async function copyTree(source, target, wanted, signal) {
  await mkdir(target, { recursive: true });
  for (const entry of await readdir(source, { withFileTypes: true })) {
    signal.throwIfAborted();
    if (!wanted(entry.name)) continue;
    const [from, to] = [source, target].map((folder) => path.join(folder, entry.name));
    await unlessMissing(
      entry.isDirectory() ? copyTree(from, to, wanted, signal) : copyFile(from, to),
    );
  }
}

/**
 * Copies the embedded database's folder while it is being written, by PostgreSQL's low-level backup
 * API. Opening the copy replays the log, which makes it consistent. A checkpoint meanwhile would
 * recycle that log, so the caller holds them off.
 */
export async function copyLiveDatabase(driver, { source, target, signal }) {
  const select = async (text) => (await driver.query(`select ${text}`)).rows[0];
  const { first } = await select("pg_walfile_name(pg_backup_start('lanetend', true)) as first");
  let end;
  try {
    await copyTree(source, target, (name) => name !== LOG, signal);
  } finally {
    end = await select('pg_walfile_name(lsn) as last, labelfile from pg_backup_stop(false)');
  }

  const isNeeded = (name) => name >= first && name <= end.last;
  await copyTree(path.join(source, LOG), path.join(target, LOG), isNeeded, signal);
  await writeFile(path.join(target, 'backup_label'), end.labelfile);
}
