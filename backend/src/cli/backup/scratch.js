import { rmSync } from 'node:fs';
import { rm } from 'node:fs/promises';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const WHOLLY = { recursive: true, force: true, maxRetries: 3 };

/** Clears a path for `work`, and again when that ends, fails or is interrupted. */
export async function withScratch(target, work) {
  function clearAndStop(signal) {
    rmSync(target, WHOLLY);
    // Other scratch paths have listeners too. Once the last has gone, the signal ends the process.
    if (process.listenerCount(signal) === 0) process.kill(process.pid, signal);
  }

  await rm(target, WHOLLY);
  for (const signal of SIGNALS) process.once(signal, clearAndStop);
  try {
    return await work(target);
  } finally {
    await rm(target, WHOLLY);
    for (const signal of SIGNALS) process.off(signal, clearAndStop);
  }
}
