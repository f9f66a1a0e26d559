import { existsSync } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LIMITS } from '@lanetend/rules';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { openOffice, runLanetend, signInAs } from '../support/index.js';
import { dataFolderForThisFile, serverForThisTest } from './data-folder.js';

const env = { LANETEND_DATA_DIR: await dataFolderForThisFile() };
const beside = (name) => path.join(env.LANETEND_DATA_DIR, '../..', name);
const lanetend = (...args) => runLanetend(args, env).ended;
const ending = (code, words) => ({ code, output: expect.stringContaining(words) });

async function importText(kind, text, ...options) {
  await writeFile(beside('表格.csv'), text);
  return lanetend('import', kind, beside('表格.csv'), ...options);
}

test('it imports with no server, and through one that runs', async () => {
  expect(await importText('properties', 'code,name\nYQ,云栖')).toEqual(ending(0, '1 added'));
  const server = await serverForThisTest(env);
  const { admin, url } = await openOffice(server);
  expect((await admin.get('/properties')).items).toMatchObject([{ code: 'WC' }]);

  const staff = (lines, ...options) =>
    importText('staff', `账号,姓名,角色,项目\n${lines}`, ...options);
  const saved = beside('passwords.xlsx');
  expect(await staff('wang,王,管家,YQ\nli,李,管家,XX', '--passwords', saved)).toEqual(
    ending(1, 'Row 3, column 项目 (“XX”): No property'),
  );
  expect((await admin.get('/admin/users')).items).toHaveLength(1);
  expect(existsSync(saved)).toBe(false);

  const [, printed] = /^wang\t(\w+)\t"'=王"$/m.exec((await staff('wang,=王,管家,YQ')).output);
  expect(await signInAs({ url, account: 'wang', password: printed })).toMatchObject({
    roles: ['steward'],
  });
  expect(server.output()).not.toContain(printed);

  const { output } = await staff('li,李,管家,YQ', '--passwords', saved);
  const [, [, account, , password]] = await readSheet(saved);
  expect(await signInAs({ url, account, password })).toMatchObject({ name: '李' });
  expect(output).not.toContain(password);
  expect((await stat(saved)).mode & 0o077).toBe(0);

  expect(await staff('zhao,赵,管家,YQ', '--passwords', saved)).toEqual(ending(1, 'already exists'));
  expect((await admin.get('/admin/users')).items).toHaveLength(3);
});

test('a missing or oversized file is refused by name', async () => {
  expect(await lanetend('import', 'staff', beside('absent.csv'))).toEqual(ending(1, 'absent.csv'));
  expect(await importText('staff', Buffer.alloc(LIMITS.importBytes + 1))).toEqual(
    ending(1, 'is over 10 MB'),
  );
});

test('it saves a template', async () => {
  await lanetend('template', 'properties', beside('template.xlsx'), '--language', 'en');
  expect(await readSheet(beside('template.xlsx'))).toEqual([['Code', 'Name']]);
});
