import { existsSync } from 'node:fs';
import path from 'node:path';

import { LIMITS } from '@lanetend/rules';
import { expect, test } from 'vitest';

import { openOffice, outcomeOf, signInAs } from '../support/index.js';
import {
  dataFolderForThisFile,
  expectRefusal,
  lanetend,
  serverForThisTest,
} from './data-folder.js';

const LONGER_THAN_A_SOCKET_PATH = '很长的文件夹名称'.repeat(8);
const env = {
  LANETEND_DATA_DIR: path.join(await dataFolderForThisFile(), LONGER_THAN_A_SOCKET_PATH),
};

const newPasswordOf = async (account) =>
  /: (\S+)\n$/.exec(await lanetend(['reset-password', account], env))[1];

test('it lets a locked-out admin in while the server runs', async () => {
  const server = await serverForThisTest(env);
  const { admin, addPerson } = await openOffice(server, { admin: { phone: '13800138000' } });
  for (let guess = 0; guess < LIMITS.wrongGuesses; guess += 1) {
    await outcomeOf(signInAs({ ...admin, password: 'forgotten' }));
  }
  expect(await outcomeOf(signInAs(admin))).toBe('too_many');

  const leaver = await addPerson('field');
  await admin.patch(`/admin/users/${leaver.id}`, { active: false });
  await expectRefusal(['reset-password', leaver.account], env, 'is deactivated');
  await expectRefusal(['reset-password', 'nobody'], env, 'No account has the name');

  const password = await newPasswordOf('138 0013 8000');
  expect(await outcomeOf(admin.get('/me'))).toBe('unauthenticated');
  expect(await outcomeOf(signInAs(admin))).toBe('bad_credentials');
  expect(await signInAs({ ...admin, password })).toMatchObject({ mustChangePassword: true });
  expect(server.output()).not.toContain(password);
});

test('it opens the database itself after the server was killed', async () => {
  const password = await newPasswordOf('founder');
  const { url } = await serverForThisTest(env);
  expect(await outcomeOf(signInAs({ url, account: 'founder', password }))).toBe('ok');
});

test('run on the wrong folder, it says so and makes nothing', async () => {
  const LANETEND_DATA_DIR = `${env.LANETEND_DATA_DIR}2`;
  await expectRefusal(['reset-password', 'founder'], { LANETEND_DATA_DIR }, 'No Lanetend data');
  expect(existsSync(LANETEND_DATA_DIR)).toBe(false);
});
