import { existsSync } from 'node:fs';
import { cp, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import fc from 'fast-check';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { isIntact, pack } from '#backend/cli/backup/archive.js';
import { manifestEntry, readManifest } from '#backend/cli/backup/manifest.js';
import { restore } from '#backend/cli/backup/restore.js';
import { MIGRATIONS } from '#backend/shared/db/database.js';
import { openEmbedded } from '#backend/shared/db/embedded.driver.js';
import { takeLock } from '#backend/shared/files/data-folder.js';

import { canRaiseAnew, raiseAnew } from '../../mobile/src/offline/raiseAnew.js';
import { MemoryPhone } from '../offline/MemoryPhone.js';
import { useNetwork } from '../offline/network.js';
import { freePort } from '../support/free-port.js';
import { furnishOffice } from '../support/furnished-office.js';
import {
  act,
  listenAs,
  makePhoto,
  orderBody,
  orderIn,
  outcomeOf,
  raiseOrder,
  signInAs,
  startServer,
} from '../support/index.js';
import { backUpUnderLoad, expectRestored } from './backup-under-load.js';
import {
  dataFolderForThisFile,
  expectRefusal,
  lanetend,
  serverForThisTest,
} from './data-folder.js';

const base = await dataFolderForThisFile();
const PORT = await freePort();
const beside = (name) => `${base} ${name}`;
const folder = (name) => ({ PORT, LANETEND_DATA_DIR: beside(name) });
const archive = beside('backup.tar');
const serialOf = ({ number }) => Number(number.split('-')[1]);

const phone = new MemoryPhone();
let office, asBackedUp, kept, lost, lostCursor, lostMessage;

beforeAll(async () => {
  useNetwork();
  const server = await startServer(folder('original'));
  try {
    office = await furnishOffice(server);
    const { admin, worker, property } = office;
    kept = await orderIn(office, 'assigned', { assignee: worker });
    asBackedUp = await office.readAll(admin);
    await lanetend(['backup', path.relative('.', archive)], folder('original'));

    await act(worker, kept, 'accept');
    lost = await orderIn(office, 'in_progress', { assignee: worker, description: '水管爆裂' });
    lostCursor = (await admin.get('/orders/changes', { propertyId: property.id })).cursor;
    [lostMessage] = (await worker.get('/messages')).items;
    await (await phone.start(worker)).refresher.refresh();
  } finally {
    await server.stop();
  }
});

describe('a restored server', () => {
  let printed;

  beforeAll(async () => {
    printed = await lanetend(['restore', archive], folder('restored'));
    const server = await startServer(folder('restored'));
    return () => server.stop();
  });

  test('warns that its backups will not replace the earlier archives', () => {
    expect(printed).toContain('Move your earlier archives aside');
  });

  test('has every record, photo and file, and none of the sign-ins', async () => {
    expect(await outcomeOf(office.admin.get('/me'))).toBe('unauthenticated');
    expect(await office.readAll(await signInAs(office.admin))).toEqual(asBackedUp);
  });

  test('gives out no number or revision again, and its messages reach an old listener', async () => {
    const [admin, worker] = await Promise.all([office.admin, office.worker].map(signInAs));
    const feed = { propertyId: office.property.id, cursor: lostCursor };
    expect(await outcomeOf(admin.get('/orders/changes', feed))).toBe('cursor_expired');

    const order = await orderIn({ admin }, 'assigned', { assignee: worker });
    expect(serialOf(order)).toBeGreaterThan(serialOf(lost) + 1000);
    expect(order.revision).toBeGreaterThan(lost.revision + 1000);
    const stream = await listenAs(worker, { lastEventId: lostMessage.id });
    await stream.messageAbout(order).finally(stream.close);
  });

  test('lets a phone fetch afresh, keep its drafts, and raise a lost order anew', async () => {
    const photoIds = [await phone.app.photos.adopt(await makePhoto())];
    const completion = { action: 'complete', note: '已更换阀门', photoIds };
    await phone.app.orders.act(phone.app.view.order(lost.id), completion);
    const draft = await phone.app.orders.raise(orderBody(office.property.id));
    await phone.app.submit();
    expect(phone.app.outbox.all()).toHaveLength(2);

    const worker = await signInAs(office.worker);
    const app = await phone.start(worker);
    await app.refresher.refresh();
    expect(app.view.order(kept.id).status).toBe('assigned');
    await app.submit();
    expect(await outcomeOf(worker.get(`/orders/${draft.id}`))).toBe('ok');

    const [stranded] = app.view.lists().drafts;
    expect(canRaiseAnew(app, stranded)).toBe(true);
    const [{ id }] = await raiseAnew(app, stranded);
    await app.submit();
    expect(app.outbox.all()).toEqual([]);
    expect(await worker.get(`/orders/${id}`)).toMatchObject({
      description: '水管爆裂',
      events: [{ action: 'create' }, { note: '已更换阀门', photoIds }],
    });
    expect(await worker.get(`/photos/${photoIds[0]}`)).toBeInstanceOf(Buffer);
  });
});

describe('backup', () => {
  test('taken during writes restores with every order’s photos', async () => {
    const backup = await backUpUnderLoad(folder('busy'), beside('busy.tar'));
    await expectRestored(folder('busy again'), backup);
  });

  test('works with the server stopped, replaces its last archive, and leaves only that', async () => {
    const file = beside('nightly/backup.tar');
    await cp(archive, file);
    await lanetend(['backup', file], folder('original'));

    expect(await isIntact(file)).toBe(true);
    expect((await stat(file)).mode & 0o777).toBe(0o600);
    expect((await readManifest(file)).createdAt).not.toBe((await readManifest(archive)).createdAt);
    expect(await readdir(path.dirname(file))).toEqual(['backup.tar']);
    expect(await readdir(beside('original'))).not.toContain('backup.partial');
  });

  test('refuses what would lose a file or cannot work, and the server goes on', async () => {
    await serverForThisTest(folder('original'));
    const refused = (file, words) => expectRefusal(['backup', file], folder('original'), words);
    await writeFile(beside('notes.txt'), 'Keep me');
    await refused(beside('notes.txt'), 'not an earlier backup of this data');
    expect(await readFile(beside('notes.txt'), 'utf8')).toBe('Keep me');
    await refused(beside('absent/backup.tar'), 'Cannot write to the folder');

    await expectRefusal(['backup', archive], folder('restored'), 'not an earlier backup');
    await expectRefusal(['backup', archive], folder('absent'), 'No Lanetend data');
    onTestFinished(takeLock(beside('original/backup.lock')));
    await refused(beside('second.tar'), 'Another backup');
    expect(await outcomeOf(raiseOrder(office.admin))).toBe('ok');
  });
});

describe('restore', () => {
  const file = beside('altered.tar');

  async function expectRefusalOf(bytes, words) {
    await writeFile(file, bytes);
    await expectRefusal(['restore', file], folder('untouched'), words);
    expect(existsSync(beside('untouched'))).toBe(false);
  }

  test('refuses a folder that holds data', () =>
    expectRefusal(['restore', archive], folder('original'), 'already holds data'));

  test('refuses a file that is cut short, foreign or absent', async () => {
    await expectRefusalOf((await readFile(archive)).subarray(0, 8192), 'is damaged, cut short');
    await expectRefusalOf('', 'not a Lanetend backup');
    await expectRefusal(['restore', beside('absent.tar')], folder('untouched'), 'Cannot read');
  });

  test('notices any changed bit, and any cut', async () => {
    const bytes = await readFile(archive);
    const isNoticed = async (place, bit) => {
      const flipped = bytes.with(place, bytes[place] ^ (1 << bit));
      for (const damaged of [flipped, bytes.subarray(0, place)]) {
        await writeFile(file, damaged);
        expect(await isIntact(file)).toBe(false);
      }
    };
    await fc.assert(fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(7), isNoticed), { seed: 1 });
  });

  test('refuses a backup from a newer release', async () => {
    const manifest = { ...(await readManifest(archive)), release: '99.0.0' };
    for (const newer of [{ format: 99 }, { migrations: [...manifest.migrations, Date.now()] }]) {
      await expectRefusalOf(pack([manifestEntry({ ...manifest, ...newer })]), 'Lanetend 99.0.0');
    }
  });
});

describe('a later release', () => {
  async function restoreWithMigration(name, statement) {
    const migrationsFolder = beside(`${name} migrations`);
    await cp(MIGRATIONS.migrationsFolder, migrationsFolder, { recursive: true });
    const journalFile = path.join(migrationsFolder, 'meta/_journal.json');
    const { entries } = JSON.parse(await readFile(journalFile));
    entries.push({ tag: 'later', when: entries.at(-1).when + 1 });
    await writeFile(journalFile, JSON.stringify({ entries }));
    await writeFile(path.join(migrationsFolder, 'later.sql'), statement);
    const options = { progress() {}, migrations: { migrationsFolder } };
    return restore({ dataDir: beside(name) }, archive, options);
  }

  test('restores this one’s backup, after which this one refuses the folder', async () => {
    await restoreWithMigration('later', 'alter table orders drop column location');
    const driver = await openEmbedded(beside('later'), { migrate: false });
    const { rows } = await driver
      .query('select * from orders where id = $1', [kept.id])
      .finally(() => driver.close());
    expect(rows).toMatchObject([{ number: kept.number, description: kept.description }]);
    expect(rows[0]).not.toHaveProperty('location');

    await expectRefusal(['serve'], folder('later'), 'newer release');
  });

  test('leaves nothing behind if the last step fails', async () => {
    await expect(restoreWithMigration('failed', 'select 1 / 0')).rejects.toThrow('division');
    expect(await readdir(beside('failed'))).toEqual(['lock']);
  });
});
