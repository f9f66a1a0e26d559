import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { describe, expect, test } from 'vitest';

import { callerOf, signInAs } from '../support/index.js';
import { documentedRoutes } from './documented-routes.js';
import { officeForThisFile } from './test-office.js';

// Each file in routes/ exports `probes(world)`. It fills the `foreign` property as `insider`, with
// `secret` in every text, and returns a list of probes for each of its module's routes. A probe is
// a well-formed request `{ id, query, body, status }` by which `outsider`, who has every role but
// only in `own`, reaches for those records. `id` fills the path, or `params` where it has other
// names. `status` is 404 unless given. `wholeInstallation` marks a reply that may name them.

const PUBLIC_ROUTES = ['GET /health', 'POST /setup', 'POST /auth/login', 'POST /payments/notify'];
const STAFF_ROLES = ['dispatcher', 'field', 'steward', 'quality', 'manager'];

const { server, office } = await officeForThisFile();
const secret = `secret${randomUUID().slice(0, 8)}`;
const foreign = await office.addProperty({ name: secret });
const everyRole = [...STAFF_ROLES, 'admin'];
const insider = await office.addPerson(everyRole, { name: secret, propertyIds: [foreign.id] });
const notAdmin = await office.addPerson(STAFF_ROLES, {
  propertyIds: [foreign.id, office.property.id],
});
const outsider = await office.addPerson(everyRole);
const world = { server, office, secret, foreign, insider, own: office.property, outsider };

const probesByRoute = {};
for (const file of await readdir(new URL('routes', import.meta.url))) {
  const { probes } = await import(/* @vite-ignore */ `${import.meta.dirname}/routes/${file}`);
  for (const [route, list] of Object.entries(await probes(world))) {
    (probesByRoute[route] ??= []).push(...list);
  }
}

const routes = await documentedRoutes(server);

function send(caller, route, { id, params = { id }, ...request } = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/\{(\w+)\}/g, (_, name) => params[name] ?? randomUUID());
  return caller.call(method, path, request);
}

test('every probe is for a route that exists', () => {
  expect(routes.map(([route]) => route)).toEqual(
    expect.arrayContaining(Object.keys(probesByRoute)),
  );
});

describe.each(routes)('%s', (route, operation) => {
  const isPublic = PUBLIC_ROUTES.includes(route);

  test('is documented', () => {
    expect(operation.summary).toBeTruthy();
    expect(operation.responses).toHaveProperty('2XX');
    expect(operation.security).toEqual(isPublic ? [{}] : undefined);
  });
  if (isPublic) return;

  test('needs a sign-in', async () => {
    const { status, body } = await send(callerOf(server.url), route);
    expect([status, body.code]).toEqual([401, 'unauthenticated']);
  });

  test('gives nothing of a foreign property', async () => {
    expect(probesByRoute[route]?.length, 'Add a probe in test/api/routes/').toBeTruthy();
    for (const { status = 404, wholeInstallation, ...request } of probesByRoute[route]) {
      const reply = await send(await signInAs(outsider), route, request);
      const text = Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body);
      expect(reply.status, text).toBe(status);
      if (!wholeInstallation)
        expect(text).not.toMatch(new RegExp(`${secret}|${foreign.id}|${insider.id}`));
    }
  });

  if (route.includes(' /admin/')) {
    test('is for admins only', async () => {
      const { body } = await send(notAdmin, route, probesByRoute[route][0]);
      expect(body.code).toBe('forbidden');
    });
  }
});
