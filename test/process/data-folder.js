import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, onTestFinished } from 'vitest';

import { runLanetend, startServer } from '../support/index.js';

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

/** Runs a command that must succeed, and returns what it printed. */
export async function lanetend(args, env) {
  const { code, output } = await runLanetend(args, env).ended;
  expect(code, output).toBe(0);
  return output;
}

/** Runs a command that must fail, with `words` and no stack trace. */
export async function expectRefusal(args, env, words) {
  const { code, output } = await runLanetend(args, env).ended;
  expect(output.trim().split('\n').at(-1)).toContain(words);
  expect(output).not.toMatch(/^\s+at /m);
  expect(code).toBe(1);
  return output;
}
