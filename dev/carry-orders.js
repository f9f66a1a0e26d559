// Carries each row of a CSV from report to close over HTTP, on a throwaway `lanetend serve`.
//   node dev/carry-orders.js [--stay] FILE...
// With --stay the server keeps running afterwards, so that the orders can be seen in the app.
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { foldText, ORDER_TYPES } from '@lanetend/rules';
import Papa from 'papaparse';

import { act, completeOrder, openOffice, raiseOrder, startServer } from '../test/support/index.js';

async function descriptionsIn(file) {
  const { data, meta } = Papa.parse(await readFile(file, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: foldText,
  });
  if (!meta.fields.includes('description')) throw new Error(`${file} has no description column.`);
  return data.map(({ description }, index) => ({
    description,
    place: `${file}, entry ${index + 1}`,
  }));
}

async function carry({ steward, dispatcher, field, manager }, description, index) {
  const type = ORDER_TYPES[index % ORDER_TYPES.length];
  let order = await raiseOrder(steward, { type, description });
  order = await act(dispatcher, order, 'dispatch', { assigneeId: field.id });
  order = await act(field, order, 'accept');
  order = await completeOrder(field, order);
  await act(manager, order, 'close');

  const stored = await manager.get(`/orders/${order.id}`);
  if (stored.status !== 'closed') throw new Error(`It ended as ${stored.status}.`);
  if (stored.description !== description.trim()) throw new Error('Its text has changed.');
}

const { values, positionals: files } = parseArgs({
  allowPositionals: true,
  options: { stay: { type: 'boolean' } },
});
const rows = (await Promise.all(files.map(descriptionsIn))).flat();

const dataDir = await mkdtemp(path.join(tmpdir(), 'lanetend-carry-'));
const server = await startServer({ LANETEND_DATA_DIR: dataDir });
try {
  const office = await openOffice(server);
  const people = {};
  for (const role of ['steward', 'dispatcher', 'field', 'manager']) {
    people[role] = await office.addPerson(role);
  }

  const startedAt = performance.now();
  let closed = 0;
  for (const [index, { description, place }] of rows.entries()) {
    await carry(people, description, index).then(
      () => (closed += 1),
      (error) => console.error(`${place}: ${error.message}`),
    );
  }
  const seconds = ((performance.now() - startedAt) / 1000).toFixed(1);
  console.log(`${closed} of ${rows.length} closed with their text unchanged, in ${seconds} s.`);
  if (closed < rows.length) process.exitCode = 1;

  if (values.stay) {
    const { account, password } = people.manager;
    console.log(`See them at ${server.url} as ${account}, password ${password}. Ctrl+C ends it.`);
    await once(process, 'SIGINT');
  }
} finally {
  await server.stop();
  await rm(dataDir, { recursive: true });
}
