import { Refusal, SECOND } from '@lanetend/rules';
import pg from 'pg';

import { OperatorError } from '../config/operator-error.js';
import { causeChain } from '../errors.js';
import { migrateThrough } from './database.js';
import { keepListening } from './postgres-listener.js';
import { runTransaction } from './transaction.js';

// A reply promises that its commit is on disk, whatever the database's own default is.
const SESSION_SETUP = "set synchronous_commit = on; set timezone = 'UTC'; set datestyle = 'ISO'";

/** SQL states of a broken connection, a server that is stopping or starting, and a full one. */
const OUT_OF_REACH = /^(08|57P|53300)/;

/** A lost connection also fails its next query, and that is where it is handled. */
const ignore = () => {};

function explain(error) {
  if (error instanceof pg.DatabaseError && !OUT_OF_REACH.test(error.code)) throw error;
  throw Object.assign(new Refusal('unavailable'), { cause: error });
}

const queryOn =
  (client) =>
  (...request) =>
    client.query(...request).catch(explain);

async function inTransaction(pool, work) {
  const client = await pool.connect().catch(explain);
  let broken = false;
  try {
    return await runTransaction(queryOn(client), work, () => (broken = true));
  } finally {
    client.release(broken);
  }
}

/** Processes that start together take turns. Dropping the connection frees the lock. */
async function migrateInTurn(pool) {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('lanetend migrations'))");
    await migrateThrough(client);
  } finally {
    client.release(true);
  }
}

/** A driver on a PostgreSQL server. While that is away, queries are refused as `unavailable`. */
export async function openPostgres(connectionString, { migrate = true } = {}) {
  const connection = {
    connectionString,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND,
  };
  const pool = new pg.Pool({
    ...connection,
    onConnect: (client) => client.on('error', ignore).query(SESSION_SETUP),
  }).on('error', ignore);

  try {
    await (migrate ? migrateInTurn(pool) : pool.query('select'));
  } catch (error) {
    await pool.end();
    const { message, code } = causeChain(error).at(-1);
    throw new OperatorError(`Cannot use the database of DATABASE_URL: ${message || code}.`);
  }

  return {
    needsUpkeep: false,
    query: queryOn(pool),
    transaction: (work) => inTransaction(pool, work),
    listen: (channel, handlers) => keepListening(connection, channel, handlers),
    close: () => pool.end(),
  };
}
