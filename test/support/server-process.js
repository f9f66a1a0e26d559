import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const COMMAND = path.join(import.meta.dirname, '../../backend/bin/lanetend.js');
const KEPT_CHARACTERS = 200_000;

/** Collects what a process prints. `ended` gives `{ code, output }`. */
export function follow(child) {
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      if (output.length > 10 * KEPT_CHARACTERS) output = output.slice(-KEPT_CHARACTERS);
    });
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, ended, output: () => output };
}

/** Runs the real `lanetend` with `env` as its only settings, and follows it. */
export const runLanetend = (args, env) =>
  follow(
    spawn(process.execPath, [COMMAND, ...args], {
      env: { PATH: process.env.PATH, PORT: '0', ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    }),
  );

/** Waits until a followed `lanetend serve` listens. */
export async function untilServing({ child, ended, output }) {
  const address = () => /running at (\S+)\n/.exec(output())?.[1];
  while (!address()) {
    const result = await Promise.race([ended, once(child.stdout, 'data')]);
    if ('code' in result) throw new Error(`The server did not start: ${result.output}`);
  }

  return {
    url: address(),
    setupCode: /setup\?code=(\S+)/.exec(output())?.[1],
    pid: child.pid,
    output,
    ended,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** `env` must name LANETEND_DATA_DIR. */
export const startServer = (env) => untilServing(runLanetend(['serve'], env));
