// Photographs every screen in every look, and joins each screen's pictures into one sheet.
//   npm run screenshots [-- SPEC...]
// LOOKS=zh-dark-320,en-light-large takes only those looks.
import { spawnSync } from 'node:child_process';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { SCREENSHOTS } from '../../test/browser/support/pages.js';
import { joinPictures } from './sheet.js';

await rm(SCREENSHOTS, { recursive: true, force: true });
const { status } = spawnSync(
  'npx',
  ['playwright', 'test', '--grep=@looks', ...process.argv.slice(2)],
  {
    env: { LOOKS: 'all', ...process.env },
    stdio: 'inherit',
  },
);

for (const entry of await readdir(SCREENSHOTS, { withFileTypes: true })) {
  if (!entry.isDirectory()) continue;
  const folder = path.join(SCREENSHOTS, entry.name);
  const pictures = (await readdir(folder)).map((name) => path.join(folder, name));
  await joinPictures(pictures, `${folder}.png`);
}
console.log(`The sheets are in ${SCREENSHOTS}`);
process.exitCode = status;
