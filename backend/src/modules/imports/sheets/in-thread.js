import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { Refusal } from '@lanetend/rules';

const THREAD = new URL('./sheet.thread.js', import.meta.url);

/** A workbook with one cell far from the rest is small, yet reads as millions of empty ones. */
const resourceLimits = { maxOldGenerationSizeMb: 256 };

/** Runs a job of sheet.thread.js, so that the server goes on answering and outlives any file. */
export async function inThread(job, input, signal) {
  const thread = new Worker(THREAD, { workerData: { job, input }, resourceLimits });
  thread.once('exit', () => thread.emit('error', new Error(`${job} ended with no answer`)));
  try {
    const [{ result, refusal }] = await once(thread, 'message', { signal });
    if (refusal) throw new Refusal(refusal.code, refusal);
    return result;
  } catch (error) {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal('sheet_too_large') : error;
  } finally {
    // An error that comes after the caller has given up must not go unheard, which is fatal.
    await thread.on('error', () => {}).terminate();
  }
}
