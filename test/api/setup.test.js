import { MINUTE } from '@lanetend/rules';
import { expect, onTestFinished, test } from 'vitest';

import { PropertiesService } from '#backend/modules/accounts/services/properties.service.js';

import { startStandIn } from '../standin/index.js';
import { callerOf, openOffice, outcomeOf, raiseOrder } from '../support/index.js';

async function newServer() {
  const server = await startStandIn();
  onTestFinished(server.stop);
  return server;
}

test('the setup code works once, is not spent by a refusal, and gives every role', async () => {
  const server = await newServer();
  expect(await outcomeOf(openOffice(server, { admin: { phone: 'ask at the desk' } }))).toBe(
    'invalid',
  );

  const attempts = ['A', 'B'].map((code) =>
    openOffice(server, { admin: { account: code }, property: { code } }),
  );
  expect((await Promise.all(attempts.map(outcomeOf))).sort()).toEqual(['bad_setup_code', 'ok']);

  const { admin, property } = await Promise.any(attempts);
  expect(admin.roles).toHaveLength(6);
  expect((await admin.get('/admin/properties')).items).toEqual([property]);
});

test('the first account joins a property that was imported before it', async () => {
  const server = await newServer();
  const imported = await server.app.get(PropertiesService).add({ name: 'Imported', code: 'YQ' });
  const { admin, property } = await openOffice(server, { property: { code: 'yq' } });
  expect(property).toEqual(imported);
  expect((await admin.get('/admin/properties')).items).toEqual([imported]);
});

test('the setup code cannot be guessed at', async () => {
  const server = await newServer();
  for (let guess = 0; guess < 10; guess += 1) {
    expect(await outcomeOf(openOffice({ ...server, setupCode: `guess${guess}` }))).toBe(
      'bad_setup_code',
    );
  }
  expect(await outcomeOf(openOffice(server))).toBe('too_many');
  server.clock.advance(15 * MINUTE);
  expect(await outcomeOf(openOffice(server))).toBe('ok');
});

test('the stand-in refuses a chosen order when its control route says so', async () => {
  const server = await newServer();
  const { admin } = await openOffice(server);
  await callerOf(server.url).post('/standin/refuseOrder', [{ location: 'Roof' }]);
  expect(await outcomeOf(raiseOrder(admin, { location: 'Roof' }))).toBe('invalid');
  expect(await outcomeOf(raiseOrder(admin))).toBe('ok');
  server.stopRefusing();
  expect(await outcomeOf(raiseOrder(admin, { location: 'Roof' }))).toBe('ok');
});
