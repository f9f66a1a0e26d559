import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@lanetend/rules';

import { OperatorError } from '../shared/config/operator-error.js';
import { DataFolderInUse } from '../shared/files/data-folder.js';
import { askServer } from './operation-socket.js';

/** A server that is starting or stopping holds the folder for a while without answering. */
const PATIENCE = 30 * SECOND;

/** Standard output is kept for the result. */
export const showProgress = (line) => console.error(line);

/** `body` is the refusal as the API would give it, in English. */
export class OperationRefused extends OperatorError {
  constructor(body) {
    const problems = Object.entries(body.fields ?? {}).map((problem) => problem.join(': '));
    super([body.message, ...problems].join('\n'));
    this.body = body;
  }
}

async function runHere(settings, request) {
  const { withApp } = await import('./with-app.js');
  const { Operations } = await import('../shared/operations.js');
  const context = { progress: showProgress, signal: new AbortController().signal };
  return withApp({ settings, logDestination: process.stderr }, (app) =>
    app.get(Operations).outcomeOf(request, context),
  );
}

async function outcomeOf(settings, request) {
  if (settings.databaseUrl) return runHere(settings, request);

  for (const deadline = Date.now() + PATIENCE; ; await sleep(SECOND / 4)) {
    try {
      const answer = await askServer(settings.dataDir, request, showProgress);
      return answer ?? (await runHere(settings, request));
    } catch (error) {
      if (!(error instanceof DataFolderInUse) || Date.now() > deadline) throw error;
    }
  }
}

/**
 * Runs one of `Operations` in the server that holds the embedded database, or else in this process.
 * The working directory may change, so resolve paths first.
 */
export async function runOperation(settings, name, input) {
  const { result, refusal } = await outcomeOf(settings, { name, input });
  if (refusal) throw new OperationRefused(refusal);
  return result;
}
