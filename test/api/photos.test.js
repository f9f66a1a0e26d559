import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { DAY, LIMITS } from '@lanetend/rules';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { act, makePhoto, outcomeOf, raiseOrder, uploadPhoto } from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin, property } = office;
const annex = await office.addProperty();
const worker = await office.addPerson('field');

const upload = (fields) => uploadPhoto(admin, property.id, fields);

async function countFiles() {
  const entries = await readdir(server.dataDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

test.each(['jpeg', 'png', 'webp'])(
  'a %s is known by its content and comes back unchanged',
  async (format) => {
    const file = await makePhoto({ format });
    const photo = await upload({ file });
    expect(photo).toMatchObject({
      ownerType: null,
      ownerId: null,
      remoteUrl: `/photos/${photo.id}`,
    });

    const { headers, body } = await worker.call('GET', photo.remoteUrl);
    expect(body).toEqual(file);
    expect(headers.get('Content-Type')).toBe(`image/${format}`);
    expect(headers.get('Cache-Control')).toContain('private');
  },
);

test('field failure 6: the thumbnail of a photo rotated by EXIF is small, upright and bare', async () => {
  const { remoteUrl } = await upload({
    file: await makePhoto({ width: 1600, height: 1200, orientation: 6 }),
  });
  const { width, height, exif } = await sharp(await admin.get(`${remoteUrl}/thumbnail`)).metadata();
  expect([width, height, exif]).toEqual([300, 400, undefined]);
});

test.each([
  ['text', Buffer.from('not a picture')],
  ['an empty file', Buffer.alloc(0)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', await makePhoto({ format: 'gif' })],
  ['half a JPEG', (await makePhoto({ width: 900, height: 900 })).subarray(0, 2000)],
  ['no file', undefined],
])('%s is refused, naming the field', async (_kind, file) => {
  await expect(upload({ file })).rejects.toMatchObject({
    status: 400,
    body: { fields: { file: expect.any(String) } },
  });
});

test('a photo may have 10 MB and 64 megapixels, and no more', async () => {
  const padded = async (size) =>
    outcomeOf(upload({ file: Buffer.concat([await makePhoto()], size) }));
  expect(await padded(LIMITS.photoBytes)).toBe('ok');
  expect(await padded(LIMITS.photoBytes + 1)).toBe('too_large');
  expect(await padded(3 * LIMITS.photoBytes)).toBe('too_large');
  expect(await outcomeOf(upload({ file: await makePhoto({ width: 8001, height: 8000 }) }))).toBe(
    'too_large',
  );
});

describe('an upload with a known id', () => {
  test('succeeds for the same user and bytes, and is stored once', async () => {
    const fields = { id: randomUUID(), file: await makePhoto() };
    const before = await countFiles();
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => upload(fields)));
    expect(repeats).toEqual([first, first]);

    expect(await outcomeOf(uploadPhoto(worker, property.id, fields))).toBe('id_reused');
    expect(await outcomeOf(upload({ id: fields.id }))).toBe('id_reused');
    expect(await admin.get(first.remoteUrl)).toEqual(fields.file);
    expect(await countFiles()).toBe(before + 2);
  });

  test('moves the photo to another property, until a record has named it', async () => {
    const fields = { id: randomUUID(), file: await makePhoto() };
    await uploadPhoto(admin, annex.id, fields);
    expect(await outcomeOf(raiseOrder(admin, { photoIds: [fields.id] }))).toBe('photo_missing');

    await upload(fields);
    expect(await outcomeOf(raiseOrder(admin, { photoIds: [fields.id] }))).toBe('ok');
    expect(await outcomeOf(uploadPhoto(admin, annex.id, fields))).toBe('id_reused');
  });
});

test('a photo is its uploader’s to name, again and again, and its owner is the first record', async () => {
  const photoIds = [(await upload()).id];
  const first = await raiseOrder(admin, { photoIds });
  const second = await act(admin, await raiseOrder(admin, { photoIds }), 'comment', { photoIds });
  expect(second.photos).toMatchObject([{ ownerType: 'order', ownerId: first.id }]);
  expect(await outcomeOf(raiseOrder(worker, { photoIds }))).toBe('photo_missing');
});

test('rework may name the photos of its source order', async () => {
  const photoIds = [(await upload()).id];
  const source = await raiseOrder(admin, { photoIds });
  const rework = await raiseOrder(worker, { photoIds, sourceOrderId: source.id });
  expect(rework).toMatchObject({ sourceOrderId: source.id, photos: source.photos });
});

test('a photo that nothing has named after 30 days is removed, with its files', async () => {
  const [named, unnamed] = [await upload(), await upload()];
  await raiseOrder(admin, { photoIds: [named.id] });
  await outcomeOf(raiseOrder(admin, { photoIds: [unnamed.id, randomUUID()] }));

  async function outcomesAfter(days) {
    server.clock.advance(days * DAY);
    await server.runJobs();
    return Promise.all([named, unnamed].map(({ remoteUrl }) => outcomeOf(admin.get(remoteUrl))));
  }
  expect(await outcomesAfter(29)).toEqual(['ok', 'ok']);
  expect(await outcomesAfter(2)).toEqual(['ok', 'not_found']);

  const { rows } = await server.database.orm.execute('select id from photos');
  expect(await countFiles()).toBe(2 * rows.length);
});
