import { SECOND } from '@lanetend/rules';

import { createApp, stopApp } from '../app.js';
import { OperatorError } from '../shared/config/operator-error.js';
import { isFromNewerRelease, migrationHistory } from '../shared/db/migration-history.js';
import { openDatabase } from '../shared/db/open-database.js';
import { createLogger } from '../shared/logger.js';

const TIME_TO_FINISH_REQUESTS = 3 * SECOND;

/** Opens the installation for `work`, and closes it afterwards. The app does not listen yet. */
export async function withApp({ settings, logDestination }, work) {
  const database = await openDatabase(settings);
  if (isFromNewerRelease(await migrationHistory(database.driver))) {
    await database.close();
    throw new OperatorError(
      'This data was last used by a newer release. Install that one, or restore an earlier backup.',
    );
  }

  const app = await createApp({ settings, database, logger: createLogger(logDestination) });
  try {
    await app.init();
    return await work(app);
  } finally {
    await stopApp(app, TIME_TO_FINISH_REQUESTS);
  }
}
