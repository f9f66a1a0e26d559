// Does one job with a spreadsheet, and answers with `{ result }` or `{ refusal }`.
import { parentPort, workerData } from 'node:worker_threads';

import { Refusal } from '@lanetend/rules';

const JOBS = {
  readRecords: () => import('./read-records.js'),
  writePasswords: () => import('./workbooks.js'),
  writeTemplate: () => import('./workbooks.js'),
};

const { job, input } = workerData;
try {
  parentPort.postMessage({ result: await (await JOBS[job]())[job](input) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: { code: error.code, values: error.values } });
}
