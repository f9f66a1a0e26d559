import { expect, onTestFinished, test } from 'vitest';

import { openDatabase } from '#backend/shared/db/open-database.js';

import { dataFolderForThisFile } from './data-folder.js';

const dataDir = await dataFolderForThisFile();

test('a new embedded database does not keep the small buffer cache of initdb', async () => {
  const database = await openDatabase({ dataDir });
  onTestFinished(() => database.close());
  const { rows } = await database.orm.execute('show shared_buffers');
  expect(rows).toEqual([{ shared_buffers: '128MB' }]);
});
