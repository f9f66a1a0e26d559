import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApp, stopApp } from '#backend/app.js';
import { SetupService } from '#backend/modules/accounts/services/setup.service.js';
import { readSettings } from '#backend/shared/config/settings.js';
import { openDatabase } from '#backend/shared/db/open-database.js';
import { createLogger } from '#backend/shared/logger.js';
import { PasswordHasher } from '#backend/shared/password-hasher.js';
import { Clock } from '#backend/shared/time/clock.js';
import { TimedJobs } from '#backend/shared/time/timed-jobs.js';

import { startBank } from '../../dev/bank/index.js';
import { controlRoutes } from './control-routes.js';
import { MovableClock } from './movable-clock.js';
import { OrderRefuser } from './order-refuser.js';
import { paymentControls } from './payment-controls.js';
import { openThrowawayDatabase } from './throwaway-database.js';

class QuickHasher extends PasswordHasher {
  cost = 4;
}

const errorsOnly = () => createLogger(process.stderr).child({}, { level: 'error' });

async function throwawayStorage(env) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'lanetend-standin-'));
  const settings = readSettings({ ...env, LANETEND_DATA_DIR: dataDir });
  const { database, discard } = await openThrowawayDatabase();
  async function clear() {
    await discard?.();
    await rm(dataDir, { recursive: true, force: true, maxRetries: 3 });
  }
  return { settings, database, clear };
}

/** The folder and database that `env` names, which `lanetend serve` can then take over. */
export async function lastingStorage(env) {
  const settings = readSettings(env);
  return { settings, database: await openDatabase(settings) };
}

/**
 * The real server on a throwaway database and folder. Timed jobs run only when asked.
 * - `env`: settings, as in the environment.
 * - `overrides`: Nest providers that replace shared ones.
 * - `controls`: more functions to offer as methods and as control routes.
 * - `hasBank`: whether it is set up for the bank stand-in, which is its `bank`.
 * - `storage`: `lastingStorage`, to keep what it stores.
 */
export async function startStandIn({
  env,
  overrides = [],
  controls,
  hasBank = true,
  logger = errorsOnly(),
  storage = throwawayStorage,
} = {}) {
  const bank = hasBank ? await startBank() : null;
  const { settings, database, clear } = await storage({ PORT: '0', ...env, ...bank?.env });
  const clock = new MovableClock(settings);
  const refuser = new OrderRefuser();

  const app = await createApp({
    settings,
    database,
    logger,
    overrides: [
      { provide: Clock, useValue: clock },
      { provide: PasswordHasher, useClass: QuickHasher },
      ...overrides,
    ],
  });
  const allControls = {
    advanceClock: (milliseconds) => clock.advance(milliseconds),
    runJobs: (...names) => app.get(TimedJobs).runNow(...names),
    refuseOrder: (fields) => refuser.refuse(fields),
    stopRefusing: () => refuser.stop(),
    ...paymentControls(bank, database),
    ...controls,
  };
  app.useGlobalInterceptors(refuser);
  app.use('/api/standin', controlRoutes(allControls));
  await app.listen(settings.port, settings.host);

  return {
    url: await app.getUrl(),
    setupCode: await app.get(SetupService).unusedCode(),
    app,
    bank,
    clock,
    database,
    dataDir: settings.dataDir,
    ...allControls,
    async stop() {
      await stopApp(app, 50);
      await bank?.stop();
      await clear?.();
    },
  };
}
