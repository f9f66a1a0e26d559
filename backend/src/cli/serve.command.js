import { Command } from 'commander';

import { readSettings } from '../shared/config/settings.js';

export const serveCommand = new Command('serve')
  .description('serve the API and the app')
  .action(async () => {
    const settings = readSettings(process.env);
    // Loading the server takes a second, which a command that only talks to one need not spend.
    const { serve } = await import('./serve.js');
    await serve(settings);
  });
