import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.dirname(import.meta.dirname);

/** Runs a command line with its output shown, and ends this process if it fails. */
export function run(command, { cwd = '.', env } = {}) {
  const { status } = spawnSync(command, {
    cwd: path.join(ROOT, cwd),
    env: { ...process.env, ...env },
    shell: true,
    // Standard output stays clean for `npm pack`, which prints the tarball's name there.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status !== 0) process.exit(status ?? 1);
}

function* filesUnder(relative) {
  const stats = statSync(path.join(ROOT, relative), { throwIfNoEntry: false });
  if (stats?.isDirectory()) {
    for (const name of readdirSync(path.join(ROOT, relative)).sort()) {
      yield* filesUnder(`${relative}/${name}`);
    }
  } else if (stats && !relative.endsWith('.test.js')) {
    yield relative;
  }
}

/** Calls `make` unless the folder `output` was last made from these same `inputs`. */
export async function whenStale({ inputs, output }, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => [...filesUnder(input)])) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  const digest = hash.digest('hex');

  const stamp = path.join(ROOT, output, '.inputs');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, digest);
}
