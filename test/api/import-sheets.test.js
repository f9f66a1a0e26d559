import { describe, expect, test } from 'vitest';

import { manyProperties, propertiesFromSetting } from '../properties/names.js';
import { csvOf, importSheet, manyRows, workbookOf } from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { office } = await officeForThisFile();
const { admin } = office;
await office.addProperty({ code: 'YQ', name: '云栖一、二期' });

const withMark = (bytes) => Buffer.concat([Buffer.from('\uFEFF'), bytes]);
const titled = (rows) => [['某某物业, 2027'], [], ...rows];
const spaced = (rows) => rows.flatMap((row) => [row, row.map(() => '')]);
const asNumbers = (rows) =>
  rows.map((row) => row.map((cell) => (/^[1-9]\d+$/.test(cell) ? Number(cell) : cell)));

const SAVED_FORMS = {
  'a byte-order mark': (rows) => withMark(csvOf(rows)),
  'semicolons under a title': (rows) => csvOf(titled(rows), { delimiter: ';' }),
  'tabs and old Mac line ends': (rows) => csvOf(rows, { delimiter: '\t', newline: '\r' }),
  'empty rows and every cell quoted': (rows) => csvOf(spaced(rows), { quotes: true }),
  'more columns, in another order': (rows) =>
    csvOf(rows.map((row, index) => [index || '序号', ...row.toReversed(), '备注'])),
  'spaces around cells': (rows) => csvOf(rows.map((row) => row.map((cell) => `\u3000${cell} `))),
  'a workbook with a title and number cells': (rows) => workbookOf(titled(spaced(asNumbers(rows)))),
  'a workbook with a cover sheet': (rows) => workbookOf([['说明']], rows),
};

const PROPERTIES = [
  ['code', 'name'],
  ...(propertiesFromSetting() ?? manyProperties()).map(({ code, name }) => [code, name]),
];
const STAFF = [
  ['账号', '姓名', '手机号', '角色', '工种', '项目'],
  ['1001', '王建国', '13800138000', 'field,steward', 'cleaning,security', 'WC,YQ'],
  ['lin', 'Lin, "Amy"', '', 'manager', '', 'YQ'],
];
const EQUIPMENT = manyRows('equipment', 3, { code: 'YQ' });

describe.each([
  ['properties', PROPERTIES],
  ['staff', STAFF],
  ['equipment', EQUIPMENT],
])('%s', (kind, rows) => {
  const count = rows.length - 1;

  test('the clean sheet imports whole', async () => {
    expect(await importSheet(admin, kind, rows)).toMatchObject({ added: count });
  });

  test.each(Object.keys(SAVED_FORMS))('field failure 20: the same with %s', async (form) => {
    const result = await importSheet(admin, kind, await SAVED_FORMS[form](rows));
    expect(result).toMatchObject({ added: 0, updated: 0, unchanged: count });
  });
});

test.each([
  '1001,王建国,13800138000,一线员工、管家,保洁，保安,WC；YQ',
  '1001.0,王建国,13800138000.0,Steward / Field staff,安保 保洁,yq wc',
  '1 001,王建国,13.800.138.000,一线员工、管家,保洁、保安,WC、YQ',
  '="1001",王建国,\'13800138000,管家，一线员工，,"保洁\n安保",Willow Court、YQ',
  '１００１,王建国,\u202D13800138000\u202C,field|steward,cleaning;security,ＷＣ、ＹＱ',
  'lin,"Lin, ""Amy""",无,项目经理,/,云栖一、二期',
])('field failure 20: the same when typed as %s', async (line) => {
  const headings = '*Account,NAME,手机号码（选填）,Role,工 种,property_codes';
  expect(await importSheet(admin, 'staff', `${headings}\n${line}\n${headings}`)).toMatchObject({
    added: 0,
    updated: 0,
    unchanged: 1,
  });
});

const GBK_NAME = Buffer.from('bba8d4b0', 'hex');
const ONE_ROW = [
  ['code', 'name'],
  ['Z1', 'Elm'],
];

test.each([
  [
    'GBK text',
    () => Buffer.concat([Buffer.from('code,name\nZ1,'), GBK_NAME]),
    'sheet_not_utf8',
    'xlsx or CSV UTF-8',
  ],
  [
    'UTF-16 text',
    () => Buffer.from('code,name\nZ1,Elm', 'utf16le'),
    'sheet_not_utf8',
    'xlsx or CSV UTF-8',
  ],
  ['an xls file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'sheet_unreadable', 'xls'],
  [
    'half a workbook',
    async () => (await workbookOf(ONE_ROW)).subarray(0, 900),
    'sheet_unreadable',
    'damaged',
  ],
  ['an empty file', () => '', 'sheet_no_headings', 'Code, Name'],
  ['headings alone', () => 'code,name', 'sheet_empty', 'no rows'],
  ['a heading used twice', () => 'code,name,name\nZ1,A,B', 'sheet_heading_twice', '“name”'],
  [
    'a sheet of equipment',
    () => 'Property code,Name,Model\nWC,Pump,A',
    'sheet_other_kind',
    'another kind',
  ],
  ['two filled sheets', () => workbookOf(ONE_ROW, ONE_ROW), 'sheet_several', 'Sheet1, Sheet2'],
  ['an open quotation', () => 'code,name\nZ1,"Elm\nZ2,Oak', 'sheet_problems', 'no partner'],
  [
    'a name that became a date',
    () => workbookOf(ONE_ROW.with(1, ['Z1', new Date('2027-03-01')])),
    'sheet_problems',
    'into a date',
  ],
  ['a code that stands for none', () => 'code,name\nNaN,Elm', 'sheet_problems', 'required'],
  ['a control character', () => 'code,name\nZ1,\u001b[1mElm', 'sheet_problems', 'character'],
  ['a formula that failed', () => 'code,name\nZ1,#N/A', 'sheet_problems', 'formula'],
])('%s is refused with its cause', async (_name, makeSheet, code, cause) => {
  const { body } = await importSheet(admin, 'properties', await makeSheet()).catch(
    (error) => error,
  );
  expect(body.code).toBe(code);
  expect(JSON.stringify(body)).toContain(cause);
});
