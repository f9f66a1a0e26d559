import { HOUR, LIMITS, MINUTE } from '@lanetend/rules';
import { readSheet } from 'read-excel-file/node';
import { beforeEach, expect, test } from 'vitest';

import { act, orderIn, raiseOrder } from '../support/index.js';
import { copyOrder } from '../support/order-copies.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
let manager;

beforeEach(async () => {
  const { id } = await office.addProperty({ name: '云栖花园' });
  manager = await office.addPerson('manager', { propertyIds: [id] });
});

/** Each row as an object, by its columns' headings. */
async function exported(query, locale = 'en') {
  const headers = { 'Accept-Language': locale };
  const reply = await manager.call('GET', '/orders/export', { query, headers });
  expect(reply.headers.get('Content-Type')).toContain('spreadsheetml.sheet');
  const [headings, ...rows] = await readSheet(reply.body);
  return rows.map((row) => Object.fromEntries(headings.map((name, index) => [name, row[index]])));
}

test('an export has words in the caller’s language, the site’s dates, and money as numbers', async () => {
  const order = await orderIn(office, 'completed', {
    creator: manager,
    type: 'customer',
    amountCents: 123450,
    customerUnit: '3-12',
    customerPhone: '013800138000',
    dueAt: '2020-01-01T22:00:00.000Z',
  });

  const [row] = await exported({}, 'zh');
  expect(row).toMatchObject({
    工单号: order.number,
    项目: '云栖花园',
    工单类型: '客户工单',
    状态: '已完工',
    房号: '3-12',
    联系电话: '013800138000',
    '金额（元）': 1234.5,
    收款状态: '待收款',
    处理时限: new Date('2020-01-02T06:00:00Z'),
    是否超时: '是',
    关单时间: null,
  });
  expect(row.完工时间 - Date.parse(order.completedAt)).toBeCloseTo(8 * HOUR, -1);

  const [english] = await exported();
  expect(english).toMatchObject({ Type: 'Customer order', Payment: 'Unpaid', Result: 'Done' });
  expect(Object.keys(english)).toHaveLength(Object.keys(row).length);
});

test('field failure 19: users’ text comes back as that text, and never as a formula', async () => {
  const texts = [
    '=1+1',
    '=HYPERLINK("#A1","点这里")',
    '+86',
    '-1',
    '@SUM(A1)',
    '007',
    '1e5',
    '𠮷先生家漏水\n第二行 🚰',
    '</t><f>1</f> &amp; $& ]]>',
    'constructor',
    '__proto__',
  ];
  for (const description of texts) await raiseOrder(manager, { description });
  const descriptions = (await exported({}, 'zh')).map((row) => row.问题描述);
  expect(descriptions.sort()).toEqual(texts.sort());
});

test('an export holds the rows of the list with the same filters, and none from elsewhere', async () => {
  await raiseOrder(office.admin);
  await raiseOrder(manager, { type: 'security', location: 'East gate' });
  await orderIn(office, 'closed', { creator: manager });
  await orderIn(office, 'cancelled', { creator: manager });
  const begun = await orderIn(office, 'in_progress', { creator: manager });
  await act(office.admin, begun, 'hold', { note: 'Nobody home' });

  const queries = [
    {},
    { status: 'closed,cancelled' },
    { q: 'ＥＡＳＴ' },
    { onHold: true },
    { to: '2020-01-01' },
  ];
  const counts = [];
  for (const query of queries) {
    const { items } = await manager.get('/orders', query);
    const rows = await exported(query);
    expect(rows.map((row) => row['Order number'])).toEqual(items.map(({ number }) => number));
    counts.push(rows.length);
  }
  expect(counts).toEqual([4, 2, 1, 1, 0]);
});

test('long exports asked for together each have every order, latest first', async () => {
  const order = await raiseOrder(manager);
  await copyOrder(server, order, { count: 450, every: MINUTE });
  const copies = Array.from({ length: 450 }, (_, index) => `${order.number}-${index + 1}`);
  for (const rows of await Promise.all([exported(), exported()])) {
    expect(rows.map((row) => row['Order number'])).toEqual([order.number, ...copies]);
  }
});

test('more than 50,000 rows are refused, with the way out', async () => {
  await copyOrder(server, await raiseOrder(manager), { count: LIMITS.exportRows, every: MINUTE });
  expect(await manager.call('GET', '/orders/export')).toMatchObject({
    status: 422,
    body: {
      code: 'too_many_rows',
      message: 'There are more than 50,000 rows. Narrow the filters.',
    },
  });
});
