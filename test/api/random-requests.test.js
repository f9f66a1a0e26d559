import { DAY, ORDER_STATUSES, PERIODS } from '@lanetend/rules';
import { afterAll, expect, test } from 'vitest';

import { Dice } from '../offline/simulation/Dice.js';
import { startStandIn } from '../standin/index.js';
import { furnishOffice } from '../support/furnished-office.js';
import {
  addTask,
  chargeOrder,
  makePdf,
  makePhoto,
  orderIn,
  registerDevice,
  signInAs,
  unpaidOrder,
} from '../support/index.js';
import { documentedRoutes } from './documented-routes.js';
import { realValues } from './random/real-values.js';
import { RequestMaker } from './random/RequestMaker.js';

// For a longer hunt: SEED=7 REQUESTS=500 npx vitest run test/api/random-requests.test.js
const { SEED = 1, REQUESTS = 40 } = process.env;

const server = await startStandIn();
afterAll(() => server.stop());

const office = await furnishOffice(server);
const { admin } = office;
for (const status of ORDER_STATUSES) await orderIn(office, status);
await chargeOrder(admin, await unpaidOrder(office));
await addTask(admin, admin);
await registerDevice(admin);

const files = [
  ...(await Promise.all(['jpeg', 'png', 'webp'].map((format) => makePhoto({ format })))),
  Buffer.from(await makePdf()),
  Buffer.from('code,name\nELM,Elm Yard\n'),
];

test.each(await documentedRoutes(server))(
  '%s survives random requests',
  async (route, operation) => {
    const [method, pattern] = route.split(' ');
    const dice = new Dice(`${SEED} ${route}`);
    const caller = await signInAs(admin);
    const statuses = [];
    let cursor;

    for (let sent = 0; sent < REQUESTS; sent += 1) {
      const real = await realValues({ server, office, dice }, route);
      const maker = new RequestMaker({ dice, real, files, cursor });
      const { path, ...request } = maker.make(pattern, operation);
      const { status, body } = await caller.call(method, path, request);

      expect(status, JSON.stringify({ path, ...request })).toBeLessThan(500);
      if (status === 429) server.clock.advance(PERIODS.guessWindow);
      cursor = body?.nextCursor ?? body?.cursor ?? cursor;
      statuses.push(status);
    }
    expect(
      statuses.filter((status) => status !== 400),
      'None got past validation',
    ).not.toEqual([]);
  },
);

test('the timed jobs and the export cope with all that was stored', async () => {
  server.clock.advance(8 * DAY);
  await server.runJobs();
  expect(await admin.get('/orders/export')).toBeInstanceOf(Buffer);
});
