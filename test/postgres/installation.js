import { createPostgresDatabase } from '../standin/throwaway-database.js';

/** The settings of a new installation, in an empty database of the server at `serverUrl`. */
export const onPostgres = async (dataDir, serverUrl = process.env.TEST_DATABASE_URL) => ({
  LANETEND_DATA_DIR: dataDir,
  DATABASE_URL: (await createPostgresDatabase(serverUrl)).url,
});
