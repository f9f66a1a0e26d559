import { IMPORT_KINDS, LIMITS, LOCALES } from '@lanetend/rules';
import readExcelFile, { readSheet } from 'read-excel-file/node';
import { describe, expect, test, vi } from 'vitest';

import { PasswordHasher } from '#backend/shared/password-hasher.js';

import { HARD_NAMES } from '../properties/names.js';
import {
  csvOf,
  formOf,
  importSheet,
  listenAs,
  manyRows,
  orderIn,
  outcomeOf,
  signInAs,
  workbookOf,
} from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin, property, url } = office;

const accountsLike = async (q) => (await admin.get('/admin/users', { q })).items;
const problemsOf = (request) => request.catch(({ body }) => body.problems.map(Object.values));
const counts = (added, updated, unchanged) => ({ added, updated, unchanged });
const staff = (lines, fields) =>
  importSheet(admin, 'staff', `account,name,phone,roles,properties\n${lines}`, fields);

describe('properties', () => {
  test('arrive whole, belong to their importer, and are updated by code', async () => {
    const rows = [['code', 'name'], ...Object.entries(HARD_NAMES)];
    expect(await importSheet(admin, 'properties', rows)).toMatchObject(counts(12, 0, 0));
    const own = async () =>
      Object.fromEntries(
        (await admin.get('/properties')).items.map(({ code, name }) => [code, name]),
      );
    expect(await own()).toMatchObject(HARD_NAMES);

    expect(await importSheet(admin, 'properties', rows.with(1, ['twina', '新名']))).toMatchObject(
      counts(0, 1, 11),
    );
    expect(await own()).toMatchObject({ ...HARD_NAMES, TWINA: '新名' });
  });

  test('are all refused for one bad row, in the caller’s language', async () => {
    const file = Buffer.from('项目清单\n\n项目编码,项目名称\nOK1,好\n\nA-1,\nok1,重复');
    const { status, body } = await admin.call('POST', '/admin/import/properties', {
      body: formOf({ file }),
      headers: { 'Accept-Language': 'zh' },
    });
    expect([status, body.code, body.problemCount]).toEqual([422, 'sheet_problems', 3]);
    expect(body.problems).toEqual([
      { row: 6, column: '项目编码', value: 'A-1', message: '请使用 1 至 12 位字母或数字。' },
      { row: 6, column: '项目名称', value: null, message: '此项为必填。' },
      { row: 7, column: '项目编码', value: 'ok1', message: '与第 4 行重复。' },
    ]);
    expect((await admin.get('/admin/properties')).items.map(({ code }) => code)).not.toContain(
      'OK1',
    );
  });

  test('that are more than one account can hold are assigned to nobody', async () => {
    const other = await office.addPerson('admin');
    const added = LIMITS.propertiesPerUser;
    expect(await importSheet(other, 'properties', manyRows('properties', added))).toMatchObject({
      added,
    });
    expect((await other.get('/me')).propertyIds).toEqual([property.id]);
  });

  test('with very many problems list the first and count the rest', async () => {
    const { body } = await importSheet(
      admin,
      'properties',
      `code,name\n${'?,x\n'.repeat(500)}`,
    ).catch((error) => error);
    expect([body.problems.length, body.problemCount]).toEqual([LIMITS.importProblems, 500]);
  });
});

describe('staff', () => {
  test('get a one-time password once, which the workbook holds as text', async () => {
    const lines = '007,=1+1,13800138001,field,WC';
    const { passwords, passwordWorkbook } = await staff(lines);
    const [{ password }] = passwords;
    expect((await readSheet(Buffer.from(passwordWorkbook, 'base64')))[1]).toEqual([
      '=1+1',
      '007',
      '13800138001',
      password,
    ]);

    expect(await staff(lines)).toMatchObject({
      ...counts(0, 0, 1),
      passwords: [],
      passwordWorkbook: null,
    });
    expect(await outcomeOf(signInAs({ url, account: '007', password: 'a wrong guess' }))).toBe(
      'bad_credentials',
    );
    expect(await signInAs({ url, account: '138 0013 8001', password })).toMatchObject({
      mustChangePassword: true,
      propertyIds: [property.id],
    });
  });

  test('keep what has no column or an empty cell, and lose what has a dash', async () => {
    const { id, account } = await office.addPerson('field', {
      phone: '13800138002',
      trades: ['cleaning'],
    });
    await admin.patch(`/admin/users/${id}`, { active: false });
    await staff(`${account.toUpperCase()},Renamed,,field,Willow Court`);
    expect(await admin.get(`/admin/users/${id}`)).toMatchObject({
      account,
      name: 'Renamed',
      phone: '13800138002',
      trades: ['cleaning'],
      active: false,
      mustChangePassword: false,
    });

    await staff(`${account},Renamed,-,field,Willow Court`);
    expect(await admin.get(`/admin/users/${id}`)).toMatchObject({ phone: null });
  });

  test.each(['02024001', '2024-001'])(
    'never overwrite another account that reads as the same phone number as %s',
    async (account) => {
      await staff('2024001,First,,field,WC');
      expect(await problemsOf(staff(`${account},Second,,manager,WC`))).toEqual([
        [2, 'account', account, 'The account 2024001 already signs in with this.'],
      ]);
      expect(await accountsLike('2024001')).toMatchObject([{ name: 'First', roles: ['field'] }]);
    },
  );

  test('who lose the field role give up their orders, and phones learn of it', async () => {
    const [away, present] = [await office.addPerson('field'), await office.addPerson('field')];
    const order = await orderIn(office, 'assigned', { assignee: away });
    await away.post('/auth/logout');
    const stream = await listenAs(present);
    const { staffRevision } = await admin.get('/properties');

    await staff(`${away.account},A,,steward,WC\n${present.account},B,,steward,WC`);
    expect(await admin.get(`/orders/${order.id}`)).toMatchObject({ status: 'pending' });
    expect((await admin.get('/properties')).staffRevision).toBeGreaterThan(staffRevision);
    await stream.ended;
    expect((await present.get('/me')).roles).toEqual(['steward']);
  });

  test('can be given new passwords, unless they have chosen their own', async () => {
    const settled = await office.addPerson('field');
    const lines = `lost,Lost,,field,WC\n${settled.account},Settled,,field,WC`;
    const early = await signInAs({ url, ...(await staff(lines)).passwords[0] });

    const { passwords } = await staff(lines, { renewPasswords: 'true' });
    expect(passwords).toMatchObject([{ account: 'lost' }]);
    const tries = [
      early.get('/me'),
      signInAs(early),
      signInAs({ url, ...passwords[0] }),
      signInAs(settled),
    ];
    expect(await Promise.all(tries.map(outcomeOf))).toEqual([
      'unauthenticated',
      'bad_credentials',
      'ok',
      'ok',
    ]);
  });

  test('have every problem named at once', async () => {
    await staff('holder,Holder,13800138003,field,WC');
    await importSheet(admin, 'properties', 'code,name\nT1,Twin\nT2,Twin');
    const lines = [
      'fine1,Fine,13800138004,field,WC',
      'bad1,B,+86 138 0013 8003,boss,XX',
      '13800138004,B,1.38001E+10,field,Twin',
      'bad3,B,12,,',
      'founder,Founder,,manager,WC',
      'bad5,B,,field,steward,WC',
    ];
    const saying = (words) => expect.stringContaining(words);
    expect(await problemsOf(staff(lines.join('\n')))).toEqual([
      [3, 'roles', 'boss', saying('“boss” is not one of: Dispatcher, Field staff')],
      [3, 'properties', 'XX', saying('No property has')],
      [3, 'phone', '+86 138 0013 8003', saying('The account holder')],
      [4, 'phone', '1.38001E+10', saying('dropped digits')],
      [4, 'properties', 'Twin', saying('Use the code')],
      [4, 'account', '13800138004', 'This repeats row 2.'],
      [5, 'phone', '12', saying('not a valid phone')],
      [5, 'roles', null, saying('If cells are merged')],
      [5, 'properties', null, saying('This is required.')],
      [6, 'roles', null, saying('must keep the Administrator role')],
      [7, 'F', null, saying('no heading')],
    ]);
    expect(await accountsLike('fine1')).toEqual([]);
  });

  test('show progress while the server works on, and are not saved over a newer change', async () => {
    const hasher = server.app.get(PasswordHasher);
    const hash = await hasher.hashRandom('made once');
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const spy = vi
      .spyOn(hasher, 'hashRandom')
      .mockImplementation(async () => (spy.mock.calls.length > 1000 ? held : hash));

    const importing = outcomeOf(importSheet(admin, 'staff', manyRows('staff', 1001, property)));
    await expect
      .poll(() => admin.get('/admin/import/progress'), { timeout: 30_000 })
      .toEqual({ stage: 'passwords', done: 1000, total: 1001 });
    await office.addPerson('field', { account: 'N500' });
    release(hash);

    expect(await importing).toBe('unavailable');
    spy.mockRestore();
    expect(await accountsLike('员工N')).toEqual([]);
  });

  test('can be searched and paged through', async () => {
    await importSheet(admin, 'staff', manyRows('staff', 25, { code: 'WC', from: 7000 }));
    expect(await accountsLike('员工ｎ7003')).toMatchObject([{ account: 'N7003' }]);
    expect(await accountsLike('135 0000 7011')).toMatchObject([{ account: 'N7011' }]);

    const first = await admin.get('/admin/users', { q: 'n70', limit: 20 });
    const second = await admin.get('/admin/users', {
      q: 'n70',
      limit: 20,
      cursor: first.nextCursor,
    });
    expect([first.items.length, second.items.length, second.nextCursor]).toEqual([20, 5, null]);
    expect([...first.items, ...second.items]).toEqual(await accountsLike('n70'));
  });
});

describe('equipment', () => {
  const equipment = (lines, by = admin) =>
    importSheet(by, 'equipment', `property,name,model,location\n${lines}`);

  test('is known by its name, and by its location where names are shared', async () => {
    expect(await equipment('WC,Pump,A,B2\nWC,Hose,H1,Level 1\nWC,Hose,H1,Level 2')).toMatchObject(
      counts(3, 0, 0),
    );
    expect(
      await equipment('WC,Pump,A,Roof\nWC,Hose,H1,Level 1\nWC,Hose,H2,Level 2\nWC,Hose,H2,Level 3'),
    ).toMatchObject(counts(1, 2, 1));
    expect((await admin.get('/equipment')).items).toHaveLength(4);

    await importSheet(admin, 'equipment', 'property,name,model\nWC,Pump,Z9');
    expect((await admin.get('/equipment', { q: 'roof' })).items).toMatchObject([
      { name: 'Pump', model: 'Z9', location: 'Roof' },
    ]);
  });

  test('is refused twice in one place, and outside the importer’s properties', async () => {
    const { code } = await office.addProperty();
    const other = await office.addPerson('admin');
    expect(await problemsOf(equipment(`WC,Fan,,\nWC,fan,,\n${code},Fan,,`, other))).toEqual([
      [3, 'name', 'fan', 'This repeats row 2.'],
      [4, 'property', code, expect.stringContaining('You do not work at')],
    ]);
  });
});

test.each(IMPORT_KINDS.flatMap((kind) => LOCALES.map((locale) => [kind, locale])))(
  'the %s template in %s imports once it is filled in',
  async (kind, locale) => {
    const { body } = await admin.call('GET', `/admin/import/${kind}/template`, {
      headers: { 'Accept-Language': locale },
    });
    expect(await outcomeOf(importSheet(admin, kind, body))).toBe('sheet_empty');

    const [{ data }, guide] = await readExcelFile(body);
    const [, row] = manyRows(kind, 1, { code: 'WC', from: 9000 + LOCALES.indexOf(locale) });
    expect(
      await importSheet(admin, kind, await workbookOf([...data, row], guide.data)),
    ).toMatchObject({ added: 1, ignoredColumns: [] });
    expect(await importSheet(admin, kind, csvOf([...data, row]))).toMatchObject(counts(0, 0, 1));
  },
);
