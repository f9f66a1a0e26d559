import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { FileStore } from '#backend/shared/files/file-store.js';

import {
  actionBody,
  callerOf,
  orderBody,
  outcomeOf,
  photoUploadOf,
  raiseOrder,
  uploadPhoto,
} from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin, property } = office;
const stranger = callerOf(server.url);
const order = await raiseOrder(admin, { amountCents: 5000 });

const postRaw = (caller, path, body, type = 'application/json') =>
  caller.call('POST', path, { body, headers: { 'Content-Type': type } });

function expectInvalid({ status, body }, fields) {
  expect([status, body.code, Object.keys(body.fields).sort()]).toEqual([400, 'invalid', fields]);
}

test.each([
  ['a NUL character', { description: 'a\0b' }, ['description']],
  ['half an emoji', { location: '\ud83d' }, ['location']],
  ['only spaces', { location: ' \u3000 ' }, ['location']],
  ['501 characters', { description: '𠮷'.repeat(501) }, ['description']],
  ['a malformed id', { id: '42' }, ['id']],
  ['an unknown type', { type: 'plumbing' }, ['type']],
  ['no customer', { type: 'customer' }, ['customerName', 'customerUnit']],
  ['a charge with no amount', { isPaid: true }, ['amountCents']],
  ['an amount of nothing', { isPaid: true, amountCents: 0 }, ['amountCents']],
  ['an amount over the ceiling', { isPaid: true, amountCents: 10_000_000 }, ['amountCents']],
  ['half a cent', { isPaid: true, amountCents: 1.5 }, ['amountCents']],
  ['ten photos', { photoIds: Array.from({ length: 10 }, () => randomUUID()) }, ['photoIds']],
  ['a day that does not exist', { dueAt: '2031-02-30T00:00:00Z' }, ['dueAt']],
  ['a time before 1970', { createdAt: '1969-12-31T23:59:59Z' }, ['createdAt']],
  [
    'values of the wrong kind',
    { location: ['a'], description: 7, photoIds: 'x' },
    ['description', 'location', 'photoIds'],
  ],
])('an order with %s is refused, naming the field', async (_fault, fields, names) => {
  expectInvalid(
    await admin.call('POST', '/orders', { body: { ...orderBody(property.id), ...fields } }),
    names,
  );
});

test('500 characters are 500 code points', async () => {
  const description = '𠮷'.repeat(500);
  expect(await raiseOrder(admin, { description })).toMatchObject({ description });
});

test.each([
  ['release', {}, ['action']],
  ['payment', {}, ['action']],
  ['constructor', {}, ['action']],
  ['complete', {}, ['note', 'photoIds']],
  ['cancel', { note: ' ' }, ['note']],
  ['comment', {}, ['note']],
  ['dispatch', {}, ['assigneeId']],
  ['edit', { changes: {} }, ['changes']],
  ['reprice', { changes: { amountCents: null } }, ['changes.amountCents']],
  ['accept', { baseUpdatedAt: null }, ['baseUpdatedAt']],
])('the action %s with %j is refused, naming the field', async (action, fields, names) => {
  const body = actionBody(order, action, fields);
  expectInvalid(await admin.call('POST', `/orders/${order.id}/events`, { body }), names);
});

test.each([
  [{ cursor: 'rubbish' }, 'cursor'],
  [{ cursor: Buffer.from('["soon","x"]').toString('base64url') }, 'cursor'],
  [{ limit: 201 }, 'limit'],
  [{ limit: 'all' }, 'limit'],
  [{ status: 'pending,lost' }, 'status'],
  [{ assigneeId: 'me' }, 'assigneeId'],
  [{ q: 'a\0' }, 'q'],
  [{ from: '2030-01-02', to: '2030-01-01' }, 'to'],
])('the query %j is refused, naming the field', async (query, name) => {
  expectInvalid(await admin.call('GET', '/orders', { query }), [name]);
});

test.each([
  ['/orders/42', 'id'],
  ['/photos/%00', 'id'],
  ['/orders/%FF', 'request'],
  ['/orders?q=a&q=b', 'q'],
  ['/orders/changes', 'propertyId'],
  ['/admin/import/residents/template', 'kind'],
])('GET %s is refused, naming its %s', async (path, name) => {
  expectInvalid(await admin.call('GET', path), [name]);
});

test.each([
  ['picture', Buffer.from('a second file')],
  ['takenAt', 'x'.repeat(5000)],
])('a form that cannot be read past its %s is refused, naming it', async (name, value) => {
  const body = await photoUploadOf(property.id, { [name]: value });
  expectInvalid(await admin.call('POST', '/photos', { body }), [name]);
});

test.each([
  ['broken JSON', '{"id":'],
  ['a bare value', 'null'],
  ['a list', '[]'],
  ['nothing', ''],
  ['JSON nested very deep', `${'['.repeat(100_000)}${']'.repeat(100_000)}`],
  ['another media type', 'id=1', 'text/plain'],
  ['an unknown character set', '{}', 'application/json; charset=koi9'],
  [
    'a form that breaks off',
    '--x\r\nContent-Disposition: form-da',
    'multipart/form-data; boundary=x',
  ],
])('a body of %s is invalid, once the sign-in has been checked', async (_kind, body, type) => {
  for (const path of ['/orders', `/orders/${order.id}/events`, '/photos', '/admin/users']) {
    expect((await postRaw(admin, path, body, type)).body.code).toBe('invalid');
    expect((await postRaw(stranger, path, body, type)).body.code).toBe('unauthenticated');
  }
});

test('oversized JSON is refused before anything else', async () => {
  const reply = await postRaw(
    stranger,
    '/orders',
    JSON.stringify({ note: 'x'.repeat(256 * 1024) }),
  );
  expect(reply).toMatchObject({
    status: 413,
    body: { code: 'too_large', message: expect.stringContaining('256 KB') },
  });
});

test('an unknown path of the API is not found', async () => {
  expect(await outcomeOf(admin.get('/nowhere'))).toBe('not_found');
});

test.each([
  ['zh-CN,zh;q=0.9,en;q=0.8', '最多 100 个字。'],
  ['en-GB', 'Use at most 100 characters.'],
  ['fr', '最多 100 个字。'],
])('a reader of %s is told “%s”', async (language, message) => {
  const { body } = await admin.call('POST', '/orders', {
    body: orderBody(property.id, { location: 'x'.repeat(101) }),
    headers: { 'Accept-Language': language },
  });
  expect(body.fields).toEqual({ location: message });
});

test('a photo that has gone from the disk is the server’s fault, not an unknown record', async () => {
  const { remoteUrl } = await uploadPhoto(admin, property.id);
  vi.spyOn(server.app.get(FileStore), 'pathOf').mockReturnValueOnce(`${server.dataDir}/gone`);
  expect(await outcomeOf(admin.get(remoteUrl))).toBe('internal');
});

test('a full disk is named as the cause', async () => {
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(server.app.get(FileStore), 'store').mockRejectedValue(full);
  await expect(uploadPhoto(admin, property.id)).rejects.toMatchObject({
    status: 503,
    code: 'disk_full',
  });
});
