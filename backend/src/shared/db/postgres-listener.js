import { SECOND } from '@lanetend/rules';
import pg from 'pg';

/**
 * LISTENs on a connection of its own, and makes another whenever that is lost. `onGap` is called
 * at the loss and again once listening has resumed. Returns the function that stops it.
 */
export async function keepListening(connection, channel, { onNotice, onGap }) {
  let client;
  let retry;
  let stopped = false;

  async function connect() {
    client = new pg.Client(connection);
    // An error is followed by `end`.
    client.on('error', () => {}).on('notification', ({ payload }) => onNotice(payload));
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    client.once('end', () => {
      onGap();
      reconnectSoon();
    });
  }

  function reconnectSoon() {
    if (stopped) return;
    client.end();
    retry = setTimeout(() => connect().then(onGap, reconnectSoon), SECOND / 2);
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}
