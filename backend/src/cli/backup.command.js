import path from 'node:path';

import { Command } from 'commander';

import { readSettings } from '../shared/config/settings.js';
import { requireInstallation } from '../shared/files/data-folder.js';
import { showProgress } from './run-operation.js';

async function writeBackup(name) {
  const settings = readSettings(process.env);
  const file = path.resolve(name);
  requireInstallation(settings);
  const { backUp } = await import('./backup/back-up.js');
  console.log(`Saved ${await backUp(settings, file, showProgress)} in ${file}`);
}

export const backupCommand = new Command('backup')
  .description('save all records, photos and files in one archive, even while the server runs')
  .argument('<file>', 'the archive to write')
  .action(writeBackup);
