import { generateKeyPairSync } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { startBank } from '../../dev/bank/index.js';
import { callerOf, chargeOrder, openOffice, paymentsOn, unpaidOrder } from '../support/index.js';
import { dataFolderForThisFile, serverForThisTest } from './data-folder.js';

const dataDir = await dataFolderForThisFile();
const EVENTUALLY = { timeout: 60_000, interval: 250 };

async function keyFile(name, text) {
  const file = path.join(dataDir, '..', name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, text);
  return file;
}

/** The merchant's key is PEM and the bank's is bare Base64, as banks hand them out. */
async function rsaBank() {
  const [ours, theirs] = [1, 2].map(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));
  const bank = await startBank({ privateKey: theirs.privateKey, publicKey: ours.publicKey });
  onTestFinished(bank.stop);

  const pem = ours.privateKey.export({ type: 'pkcs8', format: 'pem' });
  const base64 = theirs.publicKey.export({ type: 'spki', format: 'der' }).toString('base64');
  const env = {
    ...bank.env,
    LANETEND_DATA_DIR: dataDir,
    LANETEND_BANK_PRIVATE_KEY_FILE: await keyFile('merchant.pem', pem),
    LANETEND_BANK_PUBLIC_KEY_FILE: await keyFile('bank.txt', base64),
  };
  return { bank, env };
}

test('with RSA keys, a kill -9 between create and confirm loses no money and no trade', async () => {
  const { bank, env } = await rsaBank();
  const first = await serverForThisTest(env);
  const office = await openOffice(first);
  const [order, interrupted] = [await unpaidOrder(office), await unpaidOrder(office)];
  const payment = await chargeOrder(office.admin, order);

  bank.interfere(({ service }, answer) => {
    const reply = answer();
    return service.endsWith('native') ? first.stop('SIGKILL').then(() => null) : reply;
  });
  await expect(chargeOrder(office.admin, interrupted)).rejects.toThrow('fetch failed');
  await first.stop('SIGKILL');
  const orphan = [...bank.trades.values()].at(-1);
  bank.interfere();
  await bank.pay(payment.qrContent, { notify: false });

  const second = await serverForThisTest(env);
  const admin = callerOf(second.url, office.admin.token);
  await expect
    .poll(async () => paymentsOn(await admin.get(`/orders/${order.id}`)), EVENTUALLY)
    .toMatchObject([{ id: payment.id, needsReview: false }]);
  await expect.poll(() => orphan.state, EVENTUALLY).toBe('CLOSED');

  const { qrContent } = await chargeOrder(admin, interrupted);
  expect(await bank.pay(qrContent)).toBe('success');
  expect(await second.stop()).toMatchObject({ code: 0 });
});
