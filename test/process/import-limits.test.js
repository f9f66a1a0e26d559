import { LIMITS } from '@lanetend/rules';
import { afterAll, expect, test } from 'vitest';

import {
  importSheet,
  manyRows,
  openOffice,
  OVERSIZED_SHEETS,
  startServer,
  workbookOf,
} from '../support/index.js';
import { dataFolderForThisFile } from './data-folder.js';

const server = await startServer({
  LANETEND_DATA_DIR: await dataFolderForThisFile(),
  NODE_OPTIONS: '--max-old-space-size=512',
});
afterAll(() => server.stop());
const { admin, property } = await openOffice(server);

test.each(OVERSIZED_SHEETS)('a 512 MB heap refuses $name', async ({ make, code, words }) => {
  await expect(importSheet(admin, 'properties', await make())).rejects.toMatchObject({
    body: { code, message: expect.stringContaining(words) },
  });
});

test('it then imports a workbook of the most rows allowed, and again without doubling', async () => {
  const workbook = await workbookOf(manyRows('equipment', LIMITS.importRows, property));
  for (const outcome of ['added', 'unchanged']) {
    expect(await importSheet(admin, 'equipment', workbook)).toMatchObject({
      [outcome]: LIMITS.importRows,
    });
  }
});
