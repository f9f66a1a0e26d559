import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import express from 'express';
import { afterAll, expect, test } from 'vitest';

import { compressReplies, securityHeaders } from '#backend/shared/http/middleware.js';
import { serveWebApp } from '#backend/shared/http/web-app.js';

const BUNDLE = `index-${'0a'.repeat(16)}.js`;

const folder = await mkdtemp(path.join(tmpdir(), 'lanetend-web-'));
for (const name of ['index.html', 'service-worker.js', BUNDLE]) {
  await writeFile(path.join(folder, name), name);
  await writeFile(path.join(folder, `${name}.br`), brotliCompressSync(name));
  await writeFile(path.join(folder, `${name}.gz`), gzipSync(name));
}

const server = express()
  .use(securityHeaders(), compressReplies(), serveWebApp(folder))
  .get('/api/long', (request, response) => response.type(request.query.type).send('x'.repeat(9000)))
  .listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => {
  server.close();
  return rm(folder, { recursive: true });
});

const get = (target, encodings = 'gzip, br') =>
  fetch(`http://127.0.0.1:${server.address().port}${target}`, {
    headers: { 'Accept-Encoding': encodings },
  });

test.each([
  ['/', 'index.html', 'no-cache'],
  ['/setup?code=abc', 'index.html', 'no-cache'],
  ['/orders/123/', 'index.html', 'no-cache'],
  ['/documents', 'index.html', 'no-cache'],
  ['/service-worker.js', 'service-worker.js', 'no-cache'],
  [`/${BUNDLE}`, BUNDLE, 'immutable'],
])('%s gets %s, marked %s', async (target, content, caching) => {
  for (const [accepted, used] of [
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const response = await get(target, accepted);
    expect(await response.text()).toBe(content);
    expect(response.headers.get('Content-Encoding')).toBe(used);
    expect(response.headers.get('Cache-Control')).toContain(caching);
  }
});

test('the app’s page does not stand in for the API', async () => {
  expect((await get('/api/nowhere')).status).toBe(404);
});

test('the security policy lets the app run on plain HTTP and show its own photos', async () => {
  const policy = (await get('/')).headers.get('Content-Security-Policy');
  expect(policy).toMatch(/img-src [^;]*blob:/);
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test('replies are compressed, but not event streams', async () => {
  const encodingOf = async (type) =>
    (await get(`/api/long?type=${type}`, 'gzip')).headers.get('Content-Encoding');
  expect(await encodingOf('application/json')).toBe('gzip');
  expect(await encodingOf('text/event-stream')).toBeNull();
});
