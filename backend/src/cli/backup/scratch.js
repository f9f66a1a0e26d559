import { rmSync } from 'node:fs';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const WHOLLY = { recursive: true, force: true, maxRetries: 3 };

/** Clears a path for `work`, and again when that ends, fails or is interrupted. */
export async function withScratch(target, work) {
  const clear = () => rmSync(target, WHOLLY);
  function clearAndStop(signal) {
    clear();
    // Other scratch paths have listeners too. Once the last has gone, the signal ends the process.
    if (process.listenerCount(signal) === 0) process.kill(process.pid, signal);
  }

  clear();
  process.once('exit', clear);
  for (const signal of SIGNALS) process.once(signal, clearAndStop);
  try {
    return await work(target);
  } finally {
    clear();
    process.off('exit', clear);
    for (const signal of SIGNALS) process.off(signal, clearAndStop);
  }
}
