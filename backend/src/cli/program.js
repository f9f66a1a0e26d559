import { Command } from 'commander';

import { OperatorError } from '../shared/config/operator-error.js';
import { VERSION } from '../shared/config/package.js';
import { isDiskFull } from '../shared/errors.js';
import { backupCommand } from './backup.command.js';
import { importCommand, templateCommand } from './import.command.js';
import { resetPasswordCommand } from './reset-password.command.js';
import { restoreCommand } from './restore.command.js';
import { serveCommand } from './serve.command.js';

// prettier-ignore
const COMMANDS = [
  serveCommand,
  backupCommand,
  restoreCommand,
  importCommand,
  templateCommand,
  resetPasswordCommand,
];

export async function runCommandLine(argv) {
  const program = new Command('lanetend')
    .description('Work orders and inspections for property-management teams')
    .version(VERSION);
  for (const command of COMMANDS) program.addCommand(command);

  try {
    await program.parseAsync(argv);
  } catch (error) {
    if (error instanceof OperatorError) program.error(error.message);
    if (isDiskFull(error)) program.error('The disk is full. Free some space and try again.');
    throw error;
  }
}
