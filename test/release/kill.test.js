import { test } from 'vitest';

import { dataFolderForThisFile } from '../process/data-folder.js';
import { expectKept, killUnderLoad } from '../process/kill-rounds.js';

const env = { LANETEND_DATA_DIR: await dataFolderForThisFile() };

test('30 rounds of kill -9 under load lose no acknowledged write', async () => {
  const { admin, acknowledged } = await killUnderLoad(env, 30);
  await expectKept(admin, acknowledged);
});
