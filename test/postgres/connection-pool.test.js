import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { dataFolderForThisFile, serverForThisTest } from '../process/data-folder.js';
import { openOffice, outcomeOf, raiseOrder } from '../support/index.js';
import { onPostgres } from './installation.js';

const dataDir = await dataFolderForThisFile();
const RAISE_COUNT = 2 * pg.defaults.max;

test('new orders that wait for a locked property do not exhaust the connection pool', async () => {
  const env = await onPostgres(dataDir);
  const { admin } = await openOffice(await serverForThisTest(env));
  const lockHolder = new pg.Client(env.DATABASE_URL);
  onTestFinished(() => lockHolder.end());
  await lockHolder.connect();
  await lockHolder.query('begin; select from properties for no key update');

  const raises = [];
  while (raises.length < RAISE_COUNT) {
    raises.push(outcomeOf(raiseOrder(admin)));
    expect(await admin.get('/orders')).toMatchObject({ items: [] });
  }
  await lockHolder.query('commit');

  expect(await Promise.all(raises)).toEqual(Array(RAISE_COUNT).fill('ok'));
});
