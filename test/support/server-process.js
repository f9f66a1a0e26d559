import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const COMMAND = path.join(import.meta.dirname, '../../backend/bin/lanetend.js');
const KEPT_CHARACTERS = 200_000;

/** Runs the real `lanetend` with `env` as its only settings. `ended` gives `{ code, output }`. */
export function runLanetend(args, env) {
  const child = spawn(process.execPath, [COMMAND, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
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

/** Starts `lanetend serve` and waits until it listens. `env` must name LANETEND_DATA_DIR. */
export async function startServer(env) {
  const { child, ended, output } = runLanetend(['serve'], env);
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
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
