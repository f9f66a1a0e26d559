import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';

import { moveIntoPlace, syncTree } from '../files/durable.js';

/** It takes as much memory again as the whole server, and only a thread's end gives that back. */
async function runInitdb(dataDir) {
  const worker = new Worker(new URL('initdb.worker.js', import.meta.url), {
    workerData: { dataDir },
  });
  const [exitCode] = await once(worker, 'exit');
  // PostgreSQL gave up, and the reason has been printed.
  if (exitCode !== 0) process.exit(exitCode);
}

/** Made aside and then moved, so that an interrupted first start leaves no half-made database. */
export async function createCluster(folder) {
  const draft = `${folder}.partial`;
  await rm(draft, { recursive: true, force: true });
  await runInitdb(draft);
  await syncTree(draft);
  await moveIntoPlace(draft, folder);
}
