import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, onTestFinished } from 'vitest';

import { startServer } from '../support/index.js';

/** The path of a data folder that does not exist yet. Await it at a test file's top level. */
export async function dataFolderForThisFile() {
  const parent = await mkdtemp(path.join(tmpdir(), 'lanetend-process-'));
  afterAll(() => rm(parent, { recursive: true, force: true }));
  return path.join(parent, '.hidden', '邻勤 data');
}

export async function serverForThisTest(env) {
  const server = await startServer(env);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}
