import { startPostgres } from './throwaway-postgres.js';

/** One server for the whole run, on which each stand-in makes a database of its own. */
export default async function setup() {
  const postgres = await startPostgres({ fsync: 'off', max_connections: 300 });
  process.env.TEST_DATABASE_URL = postgres.url;
  return () => postgres.stop();
}
