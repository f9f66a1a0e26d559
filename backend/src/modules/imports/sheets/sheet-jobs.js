import { fork } from 'node:child_process';

import { Refusal } from '@lanetend/rules';

import { formatOf } from './formats.js';

const JOBS = {
  readRecords: () => import('./read-records.js'),
  writePasswords: () => import('./workbooks.js'),
  writeTemplate: () => import('./workbooks.js'),
};

/** Work of this size is over sooner than a process starts, and too soon to hold up others. */
const SMALL = { bytes: 64 * 1024, rows: 500 };

const HEAP_LIMIT = '--max-old-space-size=256';
/** How a process that has run out of memory ends where there are no signals. */
const ABORTED = 134;

export const runHere = async (job, input) => (await JOBS[job]())[job](input);

/** A thread would not do: one that runs out of memory can end the whole server. */
const runApart = (job, input, signal) =>
  new Promise((resolve, reject) => {
    const options = { execArgv: [HEAP_LIMIT], serialization: 'advanced', stdio: 'ignore', signal };
    fork(new URL('./sheet.process.js', import.meta.url), options)
      .on('error', (error) => reject(signal.reason ?? error))
      .on('message', ({ result, refusal, error }) => {
        if (result) resolve(result);
        else reject(error ?? new Refusal(refusal.code, refusal));
      })
      .on('close', (code, endedBy) => {
        if (endedBy || code === ABORTED) reject(new Refusal('sheet_too_large'));
        else reject(new Error(`${job} ended with ${code} and no answer`));
      })
      .send({ job, input });
  });

const run = (isSmall, ...task) => (isSmall ? runHere : runApart)(...task);

/** No workbook counts as small: one cell far from the rest reads as millions of empty ones. */
export function readRecords(input, signal) {
  const isSmall = formatOf(input.bytes) !== 'xlsx' && input.bytes.length <= SMALL.bytes;
  return run(isSmall, 'readRecords', input, signal);
}

export const writePasswords = (input, signal) =>
  run(input.passwords.length <= SMALL.rows, 'writePasswords', input, signal);

export const writeTemplate = (input) => runHere('writeTemplate', input);
