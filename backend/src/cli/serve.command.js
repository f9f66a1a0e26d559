import { isIPv6 } from 'node:net';

import { SECOND } from '@lanetend/rules';
import { Command } from 'commander';

import { createApp, stopApp } from '../app.js';
import { SetupService } from '../modules/accounts/services/setup.service.js';
import { OperatorError } from '../shared/config/operator-error.js';
import { readSettings } from '../shared/config/settings.js';
import { openDatabase } from '../shared/db/open-database.js';
import { createLogger } from '../shared/logger.js';
import { TimedJobs } from '../shared/time/timed-jobs.js';

const TIME_TO_FINISH_REQUESTS = 3 * SECOND;
const EVERY_INTERFACE = ['0.0.0.0', '::'];

async function listen(app, { host, port }) {
  try {
    await app.listen(port, host);
  } catch (error) {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the program that holds it, or set PORT.`
        : `Cannot listen on ${host} port ${port} (${error.code}). Check HOST and PORT.`,
    );
  }
  const name = EVERY_INTERFACE.includes(host) ? 'localhost' : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${app.getHttpServer().address().port}`;
}

const stopSignal = () =>
  new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));

async function serve() {
  const settings = readSettings(process.env);
  const logger = createLogger();
  const database = await openDatabase(settings);
  const app = await createApp({ settings, database, logger });
  const stopped = stopSignal();

  try {
    await app.init();
    const setupCode = await app.get(SetupService).unusedCode();
    const address = await listen(app, settings);
    app.get(TimedJobs).start();

    if (setupCode) {
      const link = `${settings.publicUrl ?? address}/setup?code=${setupCode}`;
      console.log(`Create the first account with this one-time link: ${link}`);
    }
    console.log(`Lanetend is running at ${address}`);
    await stopped;
  } finally {
    await stopApp(app, TIME_TO_FINISH_REQUESTS);
  }
}

export const serveCommand = new Command('serve')
  .description('serve the API and the app')
  .action(serve);
