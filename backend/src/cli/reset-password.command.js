import { Command } from 'commander';

import { readSettings } from '../shared/config/settings.js';
import { requireInstallation } from '../shared/files/data-folder.js';
import { runOperation } from './run-operation.js';

async function resetPassword(account) {
  const settings = readSettings(process.env);
  requireInstallation(settings);
  const user = await runOperation(settings, 'reset password', { account });
  console.log(`${user.name} is signed out everywhere, and must choose a new password at sign-in.`);
  console.log(`One-time password for ${user.account}: ${user.password}`);
}

export const resetPasswordCommand = new Command('reset-password')
  .description('give an account a one-time password')
  .argument('<account>', 'account name or phone number')
  .action(resetPassword);
