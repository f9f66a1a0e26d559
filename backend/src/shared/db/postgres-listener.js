import { SECOND } from '@lanetend/rules';
import pg from 'pg';

export function listenOn(client, channel, onNotice) {
  client.on('notification', ({ payload }) => onNotice(payload));
  return client.query(`listen ${pg.escapeIdentifier(channel)}`);
}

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
    client.on('error', () => {});
    await client.connect();
    await listenOn(client, channel, onNotice);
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
