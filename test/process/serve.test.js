import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { connect, createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { callerOf, openOffice, signInAs, uploadPhoto } from '../support/index.js';
import { dataFolderForThisFile, expectRefusal, serverForThisTest } from './data-folder.js';

const env = { LANETEND_DATA_DIR: await dataFolderForThisFile() };

const expectRefusalToStart = (settings, words) =>
  expectRefusal(['serve'], { ...env, ...settings }, words);

test('a first start offers setup, logs no secret, stops cleanly and keeps everything', async () => {
  const first = await serverForThisTest(env);
  expect((await stat(env.LANETEND_DATA_DIR)).mode & 0o777).toBe(0o700);
  expect(first.output()).toContain('Phones cannot reach this server');
  await fetch(`${first.url}/setup?code=${first.setupCode}`);
  const { admin, property } = await openOffice(first);
  const photo = await uploadPhoto(await signInAs(admin), property.id);
  await admin.get('/orders', { q: 'Resident' });

  const { code, output } = await first.stop('SIGTERM');
  expect(code).toBe(0);
  const log = output.split('\n').filter((line) => line.startsWith('{'));
  expect(log.map((line) => JSON.parse(line)).at(-1)).toMatchObject({
    req: { method: 'GET', path: '/api/orders' },
    res: { status: 200, userId: admin.id },
  });
  for (const secret of [first.setupCode, admin.password, admin.token, 'Resident']) {
    expect(log.join()).not.toContain(secret);
  }

  const second = await serverForThisTest(env);
  expect(second.setupCode).toBeUndefined();
  expect(await callerOf(second.url, admin.token).get(photo.remoteUrl)).toBeInstanceOf(Buffer);
});

test('a request that never finishes does not keep the server from stopping', async () => {
  const server = await serverForThisTest(env);
  const { hostname, port } = new URL(server.url);
  const socket = connect(port, hostname).on('error', () => {});
  socket.write('POST /api/auth/login HTTP/1.1\r\nHost: x\r\nExpect: 100-continue\r\n');
  socket.write('Content-Type: application/json\r\nContent-Length: 9\r\n\r\n');
  await once(socket, 'data');
  expect((await server.stop('SIGINT')).code).toBe(0);
});

test('a second server on the same folder refuses, and the first goes on', async () => {
  const server = await serverForThisTest(env);
  await expectRefusalToStart({}, 'already in use by another Lanetend process');
  expect(await callerOf(server.url).get('/health')).toMatchObject({ status: 'ok' });
});

test('a busy port is named', async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => holder.close());
  await once(holder, 'listening');
  const { port } = holder.address();
  await expectRefusalToStart({ PORT: port }, `Port ${port} is already in use`);
});

test('a bad setting is named', () => expectRefusalToStart({ PORT: 'eighty' }, 'PORT must be'));

test('a data folder that cannot be made is named', () =>
  expectRefusalToStart({ LANETEND_DATA_DIR: import.meta.filename }, 'Check LANETEND_DATA_DIR'));
