import { randomUUID } from 'node:crypto';
import { setImmediate as letSocketsRun } from 'node:timers/promises';

import { beforeEach, expect, test } from 'vitest';

import { MessagesRepository } from '#backend/modules/push/repositories/messages.repository.js';
import { StreamsService } from '#backend/modules/push/services/streams.service.js';

import { act, listenAs, raiseOrder, registerDevice, signInAs } from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin } = office;
const elsewhere = await office.addProperty();
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
let reader;

beforeEach(async () => {
  reader = await office.addPerson('dispatcher');
});

const statusOf = async (...listening) => (await listenAs(...listening)).response.statusCode;
const bodiesOf = ({ messages }) => messages.map(({ body }) => body);
const hearing = (body) => (stream) => bodiesOf(stream).includes(body);
const numbered = (count, text) => Array.from({ length: count }, (_, index) => `${text} ${index}`);

/** Writes a message to the reader for each of `bodies`. */
function write(...bodies) {
  const shared = { userId: reader.id, propertyId: office.property.id, kind: 'contract' };
  const rows = bodies.map((body) => ({ ...shared, facts: { body } }));
  return server.app.get(MessagesRepository).add(rows, server.clock.instant());
}

test('a stream carries my messages and my properties’ changes, and nothing else', async () => {
  const stream = await listenAs(reader);
  expect(stream.device).toMatchObject({ userId: reader.id, active: true });
  expect(stream.response.headers['content-type']).toMatch(/^text\/event-stream/);

  await raiseOrder(admin, { propertyId: elsewhere.id });
  const own = await raiseOrder(reader);
  const order = await raiseOrder(admin, { description: 'One\n\nevent: changed\r\ndata: 漏水' });
  const message = await stream.messageAbout(order);

  expect(stream.messages).toEqual((await reader.get('/messages')).items);
  expect(stream.eventIds).toEqual([message.id]);
  expect(stream.changes).toEqual(
    [own, order].map(({ propertyId, revision }) => ({ propertyId, revision })),
  );
});

test('the longest texts still fit a notice', async () => {
  const longest = (length) => '\u0001'.repeat(length);
  const worker = await office.addPerson('field', { name: longest(50) });
  const dispatcher = await office.addPerson('dispatcher', { name: longest(50) });
  const order = await raiseOrder(admin, { location: longest(100), description: longest(500) });
  const stream = await listenAs(worker);
  await act(dispatcher, order, 'dispatch', { assigneeId: worker.id, note: longest(500) });
  expect((await stream.messageAbout(order)).kind).toBe('dispatch');
});

test('an open stream follows a change of language', async () => {
  const stream = await listenAs(reader);
  await reader.patch('/me', { locale: 'zh' });
  expect((await stream.messageAbout(await raiseOrder(admin))).title).toContain('新工单');
});

test('a quiet stream has a heartbeat', async () => {
  const stream = await listenAs(reader);
  server.app.get(StreamsService).beat();
  await stream.until(({ heartbeats }) => heartbeats > 1);
  expect(stream.eventIds).toEqual([]);
});

test('acceptance 12: after sign-out the device receives nothing, and the user’s other phone does', async () => {
  const otherPhone = await signInAs(reader);
  const [stream, otherStream] = [await listenAs(reader), await listenAs(otherPhone)];
  await reader.post('/auth/logout');

  await otherStream.messageAbout(await raiseOrder(admin));
  await stream.ended;
  expect([stream.messages, stream.changes]).toEqual([[], []]);
  expect(await statusOf(reader, stream)).toBe(401);
  expect(await statusOf(otherPhone, stream)).toBe(404);
});

const change = (patch) => () => admin.patch(`/admin/users/${reader.id}`, patch);

test.each([
  ['it is unregistered', ({ id }) => reader.delete(`/devices/${id}`), 404],
  ['someone else registers the phone', (device) => registerDevice(admin, device.pushClientId), 404],
  ['the account is deactivated', change({ active: false }), 401],
  ['the password is reset', change({ password: randomUUID() }), 401],
  ['the user’s properties change', change({ propertyIds: [elsewhere.id] }), 200],
])('a device’s stream ends when %s', async (_, end, statusAfter) => {
  const stream = await listenAs(reader);
  await end(stream.device);
  await raiseOrder(admin);
  await stream.ended;
  expect([stream.messages, stream.changes]).toEqual([[], []]);
  expect(await statusOf(reader, stream)).toBe(statusAfter);
});

test('of an installation’s simultaneous registrations, one stays active', async () => {
  const pushClientId = randomUUID();
  const devices = await Promise.all([1, 2, 3].map(() => registerDevice(reader, pushClientId)));
  await server.runJobs('clear inactive devices');
  const statuses = await Promise.all(devices.map((device) => statusOf(reader, { device })));
  expect(statuses.sort()).toEqual([200, 404, 404]);
});

test('a replay gives each missed message once and in order, while new ones keep coming', async () => {
  await write('heard', 'heard last');
  const device = await registerDevice(reader);
  const [missed, fresh] = [numbered(450, 'missed'), numbered(30, 'fresh')];
  await write(...missed);

  const opening = listenAs(reader, { device, lastEventId: device.lastMessageId });
  for (const body of [...fresh, 'end']) await write(body).then(letSocketsRun);
  const stream = await opening;
  await stream.until(hearing('end'));
  expect(bodiesOf(stream)).toEqual([...missed, ...fresh, 'end']);
});

test('a device that has never had a message, or whose last is gone, is given what is unread', async () => {
  const device = await registerDevice(reader);
  await write('read elsewhere', 'unread');
  await reader.post('/messages/read', { upToId: (await reader.get('/messages')).items[1].id });

  for (const lastEventId of [device.lastMessageId, randomUUID()]) {
    const stream = await listenAs(reader, { device, lastEventId });
    await stream.until(hearing('unread'));
    expect(bodiesOf(stream)).toEqual(['unread']);
  }
  expect(await statusOf(reader, { device, lastEventId: 'nonsense' })).toBe(400);
});

test('a reader that stops reading is cut off, and a replay gives it the rest', async () => {
  const stream = await listenAs(reader);
  stream.response.pause();
  // More than the system's socket buffers hold.
  const bodies = numbered(2500, 'x'.repeat(7000));
  for (let index = 0; index < bodies.length; index += 10) {
    await write(...bodies.slice(index, index + 10)).then(letSocketsRun);
  }
  stream.response.resume();
  await stream.ended;
  expect(stream.messages.length).toBeLessThan(bodies.length);

  const again = await listenAs(reader, { ...stream, lastEventId: stream.eventIds.at(-1) });
  await again.until(({ messages }) => messages.at(-1)?.body === bodies.at(-1));
  expect(stream.messages.length + again.messages.length).toBe(bodies.length);
});

// The embedded database runs one transaction at a time, and cannot lose its own connection.
test.runIf(onPostgres)('a message that commits after a later one is still replayed', async () => {
  const stream = await listenAs(reader);
  let commit;
  let slow;
  await new Promise((written) => {
    slow = server.database.transaction(async () => {
      await write('written first');
      await new Promise((resolve) => written((commit = resolve)));
    });
  });
  await write('committed first');
  await stream.until(hearing('committed first'));
  stream.close();
  commit();
  await slow;

  const again = await listenAs(reader, { ...stream, lastEventId: stream.eventIds.at(-1) });
  await write('end');
  await again.until(hearing('end'));
  expect(bodiesOf(again)).toEqual(['written first', 'end']);
});

test.runIf(onPostgres)('streams end when the server may have missed a notice', async () => {
  const stream = await listenAs(reader);
  await server.database.driver.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`);
  await stream.ended;
  expect(await statusOf(reader, stream)).toBe(200);
});
