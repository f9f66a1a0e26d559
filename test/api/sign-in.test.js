import { DAY, MINUTE } from '@lanetend/rules';
import { describe, expect, test } from 'vitest';

import { Database } from '#backend/shared/db/database.js';

import { callerOf, outcomeOf, randomPassword, signInAs } from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile({ env: { LANETEND_TRUST_PROXY: 'loopback' } });
const { admin } = office;
const wang = await office.addPerson('field', { account: 'Wang.Lei', phone: '138 0013 8000' });

const attempt = (account, password, headers) =>
  callerOf(server.url).call('POST', '/auth/login', { body: { account, password }, headers });
const isSignedIn = async (person) => (await outcomeOf(person.get('/me'))) === 'ok';
const change = (person, patch) => admin.patch(`/admin/users/${person.id}`, patch);

test('ended sign-ins do not pile up, and live ones stay', async () => {
  const person = await office.addPerson('field');
  const otherPhone = await signInAs(person);
  await otherPhone.post('/devices', { pushClientId: person.id });
  await otherPhone.post('/auth/logout');

  server.clock.advance(DAY);
  await server.runJobs('clear ended sign-ins');
  const { rows } = await server.app
    .get(Database)
    .driver.query('select from sign_ins where user_id = $1', [person.id]);
  expect(rows).toHaveLength(1);
  expect(await outcomeOf(person.get('/me'))).toBe('ok');
});

test.each([
  'wang.lei',
  ' WANG.LEI ',
  '13800138000',
  '138 0013 8000',
  '+86 138-0013-8000',
  '008613800138000',
  '１３８００１３８０００',
  '\u202d138 0013 8000\u202c',
])('%j signs in', async (account) => {
  expect((await signInAs({ ...wang, account })).id).toBe(wang.id);
});

test('the user record holds its documented fields and no others', async () => {
  expect((await attempt(wang.account, wang.password)).body.user).toEqual({
    id: wang.id,
    account: 'Wang.Lei',
    name: wang.name,
    phone: '138 0013 8000',
    roles: ['field'],
    trades: [],
    propertyIds: [office.property.id],
    locale: 'en',
    theme: 'system',
    active: true,
    mustChangePassword: false,
  });
});

test('a wrong password, an unknown account and a deactivated one get the same answer', async () => {
  const leaver = await office.addPerson('field');
  await change(leaver, { active: false });
  const long = await office.addPerson('field', { password: '密'.repeat(24) });

  for (const [account, password] of [
    [wang.account, randomPassword()],
    ['nobody', wang.password],
    [leaver.account, leaver.password],
    [long.account, `${long.password}x`],
  ]) {
    const { status, body } = await attempt(account, password);
    expect([status, body]).toEqual([
      401,
      { code: 'bad_credentials', message: 'The account or password is wrong.' },
    ]);
  }
});

describe('guessing', () => {
  const guess = (account, count) =>
    Promise.all(Array.from({ length: count }, () => attempt(account, randomPassword())));

  test('makes that account wait at that address after 10 wrong passwords', async () => {
    const { account, password } = await office.addPerson('field', { phone: '13900139000' });
    await guess(account.toUpperCase(), 5);
    await guess('139 0013 9000', 4);
    expect((await attempt(account, password)).status).toBe(200);
    await guess(account, 1);

    const { status, headers } = await attempt(account, password);
    expect(status).toBe(429);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await attempt(account, password, { 'X-Forwarded-For': '192.0.2.7' })).status).toBe(200);
    expect((await attempt(wang.account, wang.password)).status).toBe(200);

    server.clock.advance(15 * MINUTE);
    expect((await attempt(account, password)).status).toBe(200);
  });

  test('gets 10 verdicts even when all at once, and for an unknown account too', async () => {
    const statuses = (await guess('ghost', 25)).map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(10).fill(401), ...Array(15).fill(429)]);
  });
});

test('a password that an admin set must be changed before anything else', async () => {
  const person = await office.addPerson('field');
  const password = randomPassword();
  await change(person, { password });
  expect(await isSignedIn(person)).toBe(false);

  const back = await signInAs({ ...person, password });
  expect((await back.get('/me')).mustChangePassword).toBe(true);
  expect(await outcomeOf(back.get('/orders'))).toBe('password_change_required');

  const changeFrom = (currentPassword, newPassword) =>
    outcomeOf(back.post('/me/password', { currentPassword, newPassword }));
  expect(await changeFrom(randomPassword(), randomPassword())).toBe('invalid');
  for (const unfit of [password, 'short', '密'.repeat(25)])
    expect(await changeFrom(password, unfit)).toBe('invalid');
  expect(await changeFrom(password, randomPassword())).toBe('ok');
  expect(await outcomeOf(back.get('/orders'))).toBe('ok');
});

test('language and appearance follow the user to another phone', async () => {
  const person = await office.addPerson('field');
  await person.patch('/me', { locale: 'zh', theme: 'dark', roles: ['admin'] });
  await person.patch('/me', {});
  expect(await signInAs(person)).toMatchObject({ locale: 'zh', theme: 'dark', roles: ['field'] });
});

test('a token that was altered or not signed here is refused', async () => {
  const [header, , signature] = wang.token.split('.');
  const claims = admin.token.split('.')[1];
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const token of [`${header}.${claims}.${signature}`, `${unsigned}.${claims}.`, 'rubbish']) {
    expect(await outcomeOf(callerOf(server.url, token).get('/me'))).toBe('unauthenticated');
  }
});

describe('a sign-in ends', () => {
  async function afterwards(happening) {
    const here = await office.addPerson('field');
    const elsewhere = await signInAs(here);
    await happening(here);
    return { here: await isSignedIn(here), elsewhere: await isSignedIn(elsewhere) };
  }

  test('on sign-out, on that phone only', async () => {
    expect(await afterwards((person) => person.post('/auth/logout'))).toEqual({
      here: false,
      elsewhere: true,
    });
  });

  test('when the password is changed on another phone', async () => {
    const changePassword = (person) =>
      person.post('/me/password', {
        currentPassword: person.password,
        newPassword: randomPassword(),
      });
    expect(await afterwards(changePassword)).toEqual({ here: true, elsewhere: false });
  });

  test('on deactivation, for good', async () => {
    async function leaveAndReturn(person) {
      await change(person, { active: false });
      await change(person, { active: true });
    }
    expect(await afterwards(leaveAndReturn)).toEqual({ here: false, elsewhere: false });
  });

  test('after 30 days without contact', async () => {
    async function useOnePhone(person) {
      server.clock.advance(29 * DAY);
      await Promise.all([person.get('/me'), admin.get('/me')]);
      server.clock.advance(2 * DAY);
    }
    expect(await afterwards(useOnePhone)).toEqual({ here: true, elsewhere: false });
  });
});
