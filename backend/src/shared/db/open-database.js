import { prepareDataFolder } from '../files/data-folder.js';
import { Database } from './database.js';
import { openEmbedded } from './embedded.driver.js';
import { openPostgres } from './postgres.driver.js';

/** The database that the settings name, migrated unless `options` says `migrate: false`. */
export async function openDatabase({ dataDir, databaseUrl }, options) {
  await prepareDataFolder(dataDir);
  return new Database(
    await (databaseUrl ? openPostgres(databaseUrl, options) : openEmbedded(dataDir, options)),
  );
}
