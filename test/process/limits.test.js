import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { PassThrough, Readable } from 'node:stream';
import { json, text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { LIMITS, MINUTE } from '@lanetend/rules';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { lastingStorage, startStandIn } from '../standin/index.js';
import { freePort } from '../support/free-port.js';
import {
  formOf,
  makePhoto,
  openOffice,
  orderIn,
  outcomeOf,
  raiseOrder,
  signInAs,
  startServer,
  uploadPhoto,
} from '../support/index.js';
import { copyOrder } from '../support/order-copies.js';
import { dataFolderForThisFile } from './data-folder.js';

const HEAP_MB = 512;
const MEGABYTE = Buffer.alloc(1024 * 1024, ' ');
const MORE_THAN_THE_HEAP = Array(HEAP_MB + 100).fill(MEGABYTE);
const FORM = 'multipart/form-data; boundary=x';
const FILE_PART = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const env = { PORT: String(await freePort()), LANETEND_DATA_DIR: await dataFolderForThisFile() };
const filler = await startStandIn({ env, storage: lastingStorage });
const { admin, property } = await openOffice(filler);
const model = await orderIn({ admin }, 'closed');
await copyOrder(filler, model, { count: LIMITS.exportRows - 1, every: MINUTE });
await filler.stop();

const server = await startServer({ ...env, NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` });
afterAll(() => server.stop());

/** The reply to a POST whose body, if any, is sent piece by piece. */
async function replyTo(path, headers, pieces, readBody = json) {
  const request = http.request(`${server.url}/api${path}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${admin.token}`, ...headers },
  });
  onTestFinished(() => request.on('error', () => {}).destroy());
  request.flushHeaders();
  if (pieces) Readable.from(pieces).pipe(request);
  const [response] = await once(request, 'response');
  return readBody(response);
}

const tooLarge = (limit) => ({ code: 'too_large', message: expect.stringContaining(limit) });

describe.each([
  ['/orders', '256 KB', 'application/json'],
  ['/photos', '10 MB', FORM],
  ['/files', '30 MB', FORM],
])('POST %s refuses more than %s', (path, limit, type) => {
  test('before any of it is sent, if its length is announced', async () => {
    const headers = { 'Content-Type': type, 'Content-Length': 2 ** 33 };
    expect(await replyTo(path, headers)).toEqual(tooLarge(limit));
  });

  test('without keeping it, if not', async () => {
    const pieces = [FILE_PART, ...MORE_THAN_THE_HEAP];
    expect(await replyTo(path, { 'Content-Type': type }, pieces)).toEqual(tooLarge(limit));
  });

  test('before the end of a body without a Content-Length', async () => {
    const unendedBody = new PassThrough();
    unendedBody.write(FILE_PART);
    unendedBody.write(Buffer.alloc(31 * MEGABYTE.length, ' '));
    expect(await replyTo(path, { 'Content-Type': type }, unendedBody)).toEqual(tooLarge(limit));
  });
});

test('an oversized bank notification gets fail before the end of its body', async () => {
  const unendedBody = new PassThrough();
  unendedBody.write(Buffer.alloc(LIMITS.bankMessageBytes + 1, ' '));
  const headers = { 'Content-Type': 'application/json' };
  expect(await replyTo('/payments/notify', headers, unendedBody, text)).toBe('fail');
});

test('JSON without a Content-Length may be as large as the limit', async () => {
  const body = Buffer.alloc(LIMITS.jsonBytes, ' ');
  body.write(JSON.stringify({ account: admin.account, password: admin.password }));
  const reply = await replyTo('/auth/login', { 'Content-Type': 'application/json' }, [body]);
  expect(reply.user.id).toBe(admin.id);
});

test('JSON is measured as it unpacks', async () => {
  const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
  const pieces = Array(MORE_THAN_THE_HEAP.length).fill(gzipSync(MEGABYTE));
  expect(await replyTo('/orders', headers, pieces)).toEqual(tooLarge('256 KB'));
});

test('a photo may have 64 megapixels and no more', async () => {
  const upload = async (height) =>
    uploadPhoto(admin, property.id, { file: await makePhoto({ width: 8000, height }) });
  expect(await outcomeOf(upload(8000))).toBe('ok');
  await expect(upload(8001)).rejects.toMatchObject({ body: tooLarge('64 MP') });
});

test('a small request that stands for a vast list is invalid', async () => {
  expect(await outcomeOf(raiseOrder(admin, { photoIds: Array(120_000).fill(0) }))).toBe('invalid');
  const form = formOf({ propertyId: property.id, 'title[4000000000]': 'x', file: MEGABYTE });
  expect(await outcomeOf(admin.post('/files', form))).toBe('invalid');
});

test('a page has at most 200 orders', async () => {
  expect((await admin.get('/orders', { limit: 200 })).items).toHaveLength(200);
  expect(await outcomeOf(admin.get('/orders', { limit: 201 }))).toBe('invalid');
});

test('an export may have 50,000 rows and no more', async () => {
  await raiseOrder(admin, { type: 'security' });
  expect(await outcomeOf(admin.get('/orders/export'))).toBe('too_many_rows');
  expect(await admin.get('/orders/export', { type: 'cleaning' })).toBeInstanceOf(Buffer);
});

test('of many guesses sent at once, only ten are answered', async () => {
  const guess = () => outcomeOf(signInAs({ ...admin, password: randomUUID() }));
  const outcomes = await Promise.all(Array.from({ length: 30 }, guess));
  expect(outcomes.filter((code) => code !== 'too_many')).toEqual(Array(10).fill('bad_credentials'));
});
