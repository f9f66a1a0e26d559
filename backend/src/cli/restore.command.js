import path from 'node:path';

import { Command } from 'commander';

import { readSettings } from '../shared/config/settings.js';
import { showProgress } from './run-operation.js';

async function restoreBackup(name) {
  const settings = readSettings(process.env);
  const file = path.resolve(name);
  const { restore } = await import('./backup/restore.js');
  const { tally, createdAt } = await restore(settings, file, { progress: showProgress });
  console.log(`Restored ${tally}, as they were at ${createdAt}. Everyone must sign in again.`);
  console.log('Move your earlier archives aside: a scheduled backup will refuse to replace them.');
}

export const restoreCommand = new Command('restore')
  .description('load a backup into a new data folder, and into DATABASE_URL if that is set')
  .argument('<file>', 'the archive to read')
  .action(restoreBackup);
