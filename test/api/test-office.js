import { afterAll } from 'vitest';

import { startStandIn } from '../standin/index.js';
import { openOffice } from '../support/index.js';

/** A stand-in with an office set up, for one test file. Await it at the file's top level. */
export async function officeForThisFile(standInOptions) {
  const server = await startStandIn(standInOptions);
  afterAll(() => server.stop());
  return { server, office: await openOffice(server) };
}
