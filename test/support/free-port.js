import { once } from 'node:events';
import { createServer } from 'node:net';

/** For a server that must come back at the same address. Any other takes port 0. */
export async function freePort() {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const { port } = holder.address();
  await once(holder.close(), 'close');
  return port;
}
