import { expect } from 'vitest';

import { freePort } from '../support/free-port.js';
import { openOffice } from '../support/index.js';
import { WriteLoad } from '../support/write-load.js';
import { serverForThisTest } from './data-folder.js';

/** Each of a `WriteLoad`'s acknowledged writes is on the server, photo and all. */
export async function expectKept(person, acknowledged) {
  for (const { order, bytes } of acknowledged) {
    const { number, events } = await person.get(`/orders/${order.id}`);
    expect([number, events.slice(0, order.events.length)]).toEqual([order.number, order.events]);
    expect(bytes.equals(await person.get(order.photos[0].remoteUrl))).toBe(true);
  }
  expect(new Set(acknowledged.map(({ order }) => order.number)).size).toBe(acknowledged.length);
}

/** Sets up a server, and `rounds` times kills it in the midst of writes and starts it again. */
export async function killUnderLoad(settings, rounds) {
  const env = { ...settings, PORT: await freePort() };
  let server = await serverForThisTest(env);
  const { admin } = await openOffice(server);
  const load = new WriteLoad(admin);

  for (let round = 0; round < rounds; round += 1) {
    load.start();
    await load.untilMore(10 + round);
    await server.stop('SIGKILL');
    expect((await load.stop()).filter(({ status }) => status)).toEqual([]);
    server = await serverForThisTest(env);
  }
  return { admin, acknowledged: load.acknowledged };
}
