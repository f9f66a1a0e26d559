import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { DAY, LIMITS } from '@lanetend/rules';
import { parse as parseDisposition } from 'content-disposition';
import { describe, expect, test } from 'vitest';

import {
  addEquipment,
  enterContract,
  fileUploadOf,
  makePdf,
  makePhoto,
  outcomeOf,
  uploadFile,
} from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin, property } = office;
const worker = await office.addPerson(['field', 'dispatcher', 'steward', 'quality']);
const manager = await office.addPerson('manager');
const clerk = await office.addPerson('admin');
const pdf = await makePdf();

const upload = (fields, person = admin) => uploadFile(person, property.id, fields);
const reads = (person, { fileUrl }) => outcomeOf(person.get(fileUrl));
const toEquipment = ({ id }, person = admin) =>
  addEquipment(person, property.id, { fileIds: [id] });
const toContract = ({ id }, person = admin) => enterContract(person, manager, { fileIds: [id] });
const detachFrom = ({ id }) => admin.patch(`/admin/equipment/${id}`, { fileIds: [] });

describe('uploading', async () => {
  test.each([
    ['a PDF', 'application/pdf', pdf],
    [
      'a PDF after a few stray bytes',
      'application/pdf',
      Buffer.concat([Buffer.from('\uFEFF\r\n'), pdf]),
    ],
    ['a JPEG', 'image/jpeg', await makePhoto()],
    ['a PNG', 'image/png', await makePhoto({ format: 'png' })],
    ['a WebP image', 'image/webp', await makePhoto({ format: 'webp' })],
  ])('%s is known by its content, and comes back unchanged', async (_, mime, bytes) => {
    const stored = await upload({ file: new File([bytes], 'page.html', { type: 'text/html' }) });
    const { headers, body } = await admin.call('GET', stored.fileUrl);

    expect(stored).toMatchObject({ mime, size: bytes.length });
    expect(headers.get('Content-Type')).toBe(mime);
    expect(body).toEqual(bytes);
  });

  test.each([
    ['a web page', '<html><p>Manual</p></html>'],
    ['an SVG drawing', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a Word file', 'PK\u0003\u0004word/document.xml'],
    ['an archive that holds a PDF', `PK\u0003\u0004\u0014\0\0\0manual.pdf${pdf}`],
    ['an empty file', ''],
  ])('%s is refused, though it calls itself a PDF', async (_, content) => {
    const file = new File([content], 'manual.pdf', { type: 'application/pdf' });
    const { status, body } = await admin.call('POST', '/files', {
      body: await fileUploadOf(property.id, { file }),
    });
    expect([status, body.fields]).toEqual([
      400,
      { file: 'Use a PDF, or a JPEG, PNG or WebP image.' },
    ]);
  });

  test('a file may be as large as the limit, and no larger', async () => {
    const ofSize = (size) => outcomeOf(upload({ file: Buffer.concat([pdf], size) }));
    expect(await ofSize(LIMITS.fileBytes)).toBe('ok');
    expect(await ofSize(LIMITS.fileBytes + 1)).toBe('too_large');
  });

  test('is for admins and managers', async () => {
    const outcomes = [clerk, manager, worker].map((person) => outcomeOf(upload({}, person)));
    expect(await Promise.all(outcomes)).toEqual(['ok', 'ok', 'forbidden']);
  });

  test.each([
    ['消防泵说明书（第２版）.PDF', '消防泵说明书（第２版）.PDF'],
    ['𠮷祥苑 "A";100%', '𠮷祥苑 "A";100%.pdf'],
    ['XBD6/30\r\nSetup.exe', 'XBD6_30__Setup.exe.pdf'],
  ])('the title %j is kept, and a saved copy is named %j', async (title, fileName) => {
    const stored = await upload({ title });
    const { headers } = await admin.call('GET', stored.fileUrl);

    expect(stored.title).toBe(title);
    expect(parseDisposition(headers.get('Content-Disposition')).parameters.filename).toBe(fileName);
  });
});

describe('who may read a file', () => {
  test('until it is attached, only its uploader, who alone can attach it', async () => {
    const file = await upload({}, manager);

    expect([await reads(manager, file), await reads(admin, file)]).toEqual(['ok', 'forbidden']);
    expect(await outcomeOf(toEquipment(file))).toBe('forbidden');
  });

  test('everyone at the property, for as long as any equipment names it', async () => {
    const file = await upload();
    const [first, second] = [await toEquipment(file), await toEquipment(file, clerk)];

    await detachFrom(first);
    expect(await reads(worker, file)).toBe('ok');
    await detachFrom(second);
    expect(await reads(worker, file)).toBe('forbidden');
  });

  test('on a contract, only managers, and no device keeps a copy', async () => {
    const file = await upload({}, clerk);
    await toContract(file, clerk);
    const { status, headers } = await manager.call('GET', file.fileUrl);

    expect([status, headers.get('Cache-Control')]).toEqual([200, 'no-store']);
    expect([await reads(worker, file), await reads(clerk, file)]).toEqual([
      'forbidden',
      'forbidden',
    ]);
  });

  test('a contract’s attachment cannot be opened to all by attaching it to equipment', async () => {
    const file = await upload();
    await toContract(file);
    const { id } = await addEquipment(admin, property.id);

    expect(await outcomeOf(toEquipment(file))).toBe('forbidden');
    expect(await outcomeOf(admin.patch(`/admin/equipment/${id}`, { fileIds: [file.id] }))).toBe(
      'forbidden',
    );
    expect(await reads(worker, file)).toBe('forbidden');
  });

  test('a file that everyone can read cannot become a contract’s attachment', async () => {
    const file = await upload();
    await toEquipment(file);
    expect(await outcomeOf(toContract(file))).toBe('forbidden');
  });

  test('sent to a contract and to equipment at once, it joins only one', async () => {
    const file = await upload();
    const outcomes = await Promise.all([toContract(file), toEquipment(file)].map(outcomeOf));
    expect(outcomes.sort()).toEqual(['forbidden', 'ok']);
  });
});

test('the viewer’s page may reach, and be framed by, its own server only', async () => {
  const response = await fetch(`${server.url}/viewer/`);
  const policy = response.headers.get('Content-Security-Policy').split(';');

  expect(response.status).toBe(200);
  expect(policy).toEqual(expect.arrayContaining(["default-src 'self'", "frame-ancestors 'self'"]));
});

test('a file that nothing has named for 30 days is removed, from the disk too', async () => {
  const [abandoned, kept, takenOff] = [await upload(), await upload(), await upload()];
  await toEquipment(kept);
  const holder = await toEquipment(takenOff);

  async function afterDays(days) {
    server.clock.advance(days * DAY);
    await server.runJobs();
    const folder = path.join(server.dataDir, 'files');
    const entries = await readdir(folder, { recursive: true, withFileTypes: true });
    return {
      onDisk: entries.filter((entry) => entry.isFile()).length,
      outcomes: await Promise.all([abandoned, kept, takenOff].map((file) => reads(admin, file))),
    };
  }

  expect((await afterDays(20)).outcomes).toEqual(['ok', 'ok', 'ok']);
  await detachFrom(holder);
  const { outcomes, onDisk } = await afterDays(20);
  expect(outcomes).toEqual(['not_found', 'ok', 'ok']);
  expect(await afterDays(20)).toEqual({
    outcomes: ['not_found', 'ok', 'not_found'],
    onDisk: onDisk - 1,
  });
});
