import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { appendFile, chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { freePort } from '../support/free-port.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function searchPath() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = versions.sort((a, b) => b - a).map((each) => `${DEBIAN_VERSIONS}/${each}/bin`);
  return [...folders, process.env.PATH].join(path.delimiter);
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

/**
 * A new PostgreSQL server from the system's own programs, on a free port. `settings` are lines of
 * postgresql.conf, as an object. `pause` and `resume` restart it, and `stop` also deletes it.
 */
export async function startPostgres(settings) {
  const folder = await mkdtemp(path.join(tmpdir(), 'lanetend-postgres-'));
  const { uid, gid } = owner();
  await chown(folder, uid, gid);
  const options = { uid, gid, cwd: folder, env: { PATH: searchPath(), PGDATA: 'data' } };
  const run = (program, ...args) => promisify(execFile)(program, args, options);

  const password = randomUUID();
  await writeFile(path.join(folder, 'password'), password);
  await chown(path.join(folder, 'password'), uid, gid);
  await run(
    'initdb',
    ...['--username=lanetend', '--pwfile=password', '--auth=password'],
    ...['--encoding=UTF8', '--no-locale', '--no-sync'],
  );

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  const lines = Object.entries(all).map(([name, value]) => `${name} = '${value}'\n`);
  await appendFile(path.join(folder, 'data/postgresql.conf'), lines.join(''));

  const resume = () => run('pg_ctl', 'start', '--wait', '--log=log');
  const pause = (mode = 'fast') => run('pg_ctl', 'stop', '--wait', `--mode=${mode}`);
  await resume();

  return {
    url: `postgres://lanetend:${password}@127.0.0.1:${port}/postgres`,
    pause,
    resume,
    async stop() {
      if (existsSync(path.join(folder, 'data/postmaster.pid'))) await pause('immediate');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
