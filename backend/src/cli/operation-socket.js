import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { OperatorError } from '../shared/config/operator-error.js';
import { VERSION } from '../shared/config/package.js';

// Each line is JSON. A request is answered by any number of `{ progress }` and then its outcome.

const NOBODY_LISTENS = ['ENOENT', 'ECONNREFUSED'];

/** A socket's path may be only about 100 bytes long, so both ends work from inside the folder. */
function socketIn(dataDir) {
  process.chdir(dataDir);
  return 'operations.sock';
}

const send = (socket, message) => socket.write(`${JSON.stringify(message)}\n`);

async function answer(socket, operations) {
  const hungUp = new AbortController();
  const { signal } = hungUp;
  socket.once('close', () => hungUp.abort());
  const lines = createInterface({ input: socket }).on('error', () => hungUp.abort());

  const [line] = await once(lines, 'line', { signal });
  const { version, ...request } = JSON.parse(line);
  if (version !== VERSION) {
    const message = `This command is release ${version}, but the server is ${VERSION}. Restart the server first.`;
    return { refusal: { message } };
  }
  return operations.outcomeOf(request, {
    signal,
    progress: (progress) => send(socket, { progress }),
  });
}

/** The caller holds the folder's lock. Returns the function that ends all operations and stops. */
export async function offerOperations(dataDir, operations) {
  const running = new Map();
  const server = createServer((socket) => {
    const answered = answer(socket, operations)
      .then((outcome) => send(socket, outcome))
      .catch(() => socket.destroy())
      .finally(() => socket.end());
    running.set(socket, answered);
    socket.once('close', () => answered.then(() => running.delete(socket)));
  });

  const address = socketIn(dataDir);
  // A server that was killed leaves its socket behind.
  await rm(address, { force: true });
  await once(server.listen(address), 'listening').catch(({ code }) => {
    throw new OperatorError(
      `Cannot make a socket in ${dataDir} (${code}). Set LANETEND_DATA_DIR to a folder on a local disk.`,
    );
  });

  return async () => {
    server.close();
    for (const socket of running.keys()) socket.destroy();
    await Promise.all(running.values());
  };
}

async function connectTo(dataDir) {
  try {
    const socket = connect(socketIn(dataDir));
    await once(socket, 'connect');
    return socket;
  } catch ({ code }) {
    if (NOBODY_LISTENS.includes(code)) return null;
    throw new OperatorError(
      `Cannot open the data folder ${dataDir} (${code}). Check LANETEND_DATA_DIR, and run this as its owner.`,
    );
  }
}

/** The outcome from the server that holds the folder; null if none listens there. */
export async function askServer(dataDir, request, progress) {
  const socket = await connectTo(dataDir);
  if (!socket) return null;
  send(socket, { ...request, version: VERSION });

  return new Promise((resolve, reject) => {
    const cutOff = () =>
      reject(new OperatorError('The server stopped before it answered. Run the command again.'));
    socket.once('close', cutOff);
    createInterface({ input: socket })
      .on('error', cutOff)
      .on('line', (line) => {
        // What follows the last line break is a line that was cut short.
        if (socket.readableEnded) return;
        const message = JSON.parse(line);
        if ('progress' in message) progress(message.progress);
        else resolve(message);
      });
  });
}
