import { expect, test } from 'vitest';

import { reachAdvice } from '#backend/cli/reach-advice.js';
import { readSettings } from '#backend/shared/config/settings.js';
import { Clock } from '#backend/shared/time/clock.js';

test('with no settings the server is private, and believes no proxy', () => {
  expect(readSettings({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    timeZone: 'Asia/Shanghai',
    trustProxy: false,
    bank: null,
  });
});

test.each([
  ['PORT', '70000', 'PORT must be a number'],
  ['DATABASE_URL', 'mysql://localhost/lanetend', 'DATABASE_URL must look like'],
  ['LANETEND_TIME_ZONE', 'Beijing', 'LANETEND_TIME_ZONE must be a time zone'],
  ['LANETEND_PUBLIC_URL', 'office.example', 'LANETEND_PUBLIC_URL must be an address'],
  ['LANETEND_TRUST_PROXY', 'true', 'LANETEND_TRUST_PROXY must list addresses'],
  ['LANETEND_BANK_MERCHANT_ID', '1', 'The bank needs LANETEND_BANK_URL'],
  ['LANETEND_BANK_PRIVATE_KEY_FILE', 'absent.pem', 'must name a readable file'],
])('%s=%s is refused', (name, value, message) => {
  expect(() => readSettings({ [name]: value })).toThrow(message);
});

const BEHIND_HTTPS = { LANETEND_PUBLIC_URL: 'https://office.example' };

test.each([
  ['127.0.0.1', {}, 'Set HOST=0.0.0.0'],
  ['::1', {}, 'Phones cannot reach this server'],
  ['0.0.0.0', {}, 'Without HTTPS'],
  ['127.0.0.1', BEHIND_HTTPS, 'LANETEND_TRUST_PROXY'],
  ['127.0.0.1', { ...BEHIND_HTTPS, LANETEND_TRUST_PROXY: 'loopback' }, 'sign in at https://office'],
])('listening on %s with %o, start-up says "%s"', (address, env, words) => {
  expect(reachAdvice(readSettings(env), { address, port: 3000 })).toContain(words);
});

test('the site’s day follows its time zone when the clocks change', () => {
  const clock = new Clock(readSettings({ LANETEND_TIME_ZONE: 'America/New_York' }));
  expect(clock.startOf('2026-03-08')).toBe('2026-03-08T05:00:00.000Z');
  expect(clock.endOf('2026-03-08')).toBe('2026-03-09T03:59:59.999Z');
  expect(clock.dayOf(Date.parse('2026-03-09T03:59:59.999Z'))).toBe('2026-03-08');
  expect(clock.endOf('9999-12-31')).toBe('9999-12-31T23:59:59.999Z');
});
