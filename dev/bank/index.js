import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';

import { Bank } from './Bank.js';
import { walletPages } from './wallet.js';
import { fromXml } from './wire.js';

const GATEWAY_PATH = '/pay/gateway';
const MERCHANT_ID = '007551000001';

/**
 * A bank on a port of its own. It signs with MD5 unless `keys` are RSA keys. Beside what a `Bank` has:
 * - `env`: the settings by which a server reaches it.
 * - `requests`: the fields of every call so far.
 * - `interfere(reply)`: from now on `reply(request, answer)` gives the body, at its leisure. It may
 *   call `answer()` for the proper one, or give null to drop the connection. `interfere()` ends it.
 */
export async function startBank(keys = { key: randomBytes(16).toString('hex') }) {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const bank = new Bank({ url, merchantId: MERCHANT_ID, keys });
  const requests = [];
  let interference;

  app.post(GATEWAY_PATH, express.text({ type: 'text/xml' }), async ({ body }, response) => {
    const request = fromXml(body);
    requests.push(request);
    const answer = () => bank.answer(request);
    const reply = interference ? await interference(request, answer) : answer();
    if (reply === null) response.destroy();
    else response.send(reply);
  });
  app.use(walletPages(bank));

  return Object.assign(bank, {
    requests,
    env: {
      LANETEND_BANK_URL: url + GATEWAY_PATH,
      LANETEND_BANK_MERCHANT_ID: MERCHANT_ID,
      LANETEND_BANK_KEY: keys.key,
    },
    interfere(reply) {
      interference = reply;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}
