// Does one job with a spreadsheet, and answers with `{ result }`, `{ refusal }` or `{ error }`.
import { once } from 'node:events';

import { Refusal } from '@lanetend/rules';

import { runHere } from './sheet-jobs.js';

const [{ job, input }] = await once(process, 'message');
try {
  process.send({ result: await runHere(job, input) });
} catch (error) {
  const { code, values } = error;
  process.send(error instanceof Refusal ? { refusal: { code, values } } : { error });
}
