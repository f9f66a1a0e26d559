import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addEquipment, outcomeOf, raiseOrder, uploadFile } from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { office } = await officeForThisFile();
const { admin, property } = office;
const worker = await office.addPerson('field');

const namesIn = async (query) =>
  (await admin.get('/equipment', query)).items.map(({ name }) => name);

async function propertyWith(...records) {
  const { id } = await office.addProperty();
  for (const record of records)
    await addEquipment(admin, id, { model: null, location: null, ...record });
  return id;
}

test('acceptance 11: a property’s list holds its own equipment only', async () => {
  const first = await propertyWith({ name: 'Pump of A' });
  await propertyWith({ name: 'Pump of B' });

  expect(await namesIn({ propertyId: first })).toEqual(['Pump of A']);
  expect(await namesIn({ q: 'pump of' })).toEqual(['Pump of A', 'Pump of B']);
});

test('numbers in names are in counting order', async () => {
  const propertyId = await propertyWith(
    { name: '10号电梯' },
    { name: '２号电梯' },
    { name: '1号电梯' },
  );
  expect(await namesIn({ propertyId })).toEqual(['1号电梯', '２号电梯', '10号电梯']);
});

test('a search finds the name, model or location however it is typed, and has no wildcards', async () => {
  const propertyId = await propertyWith(
    { name: '消防泵', model: 'XBD6/30', location: '负二层泵房' },
    { name: 'Fan 100%', model: 'A_1\\B' },
  );
  const found = (q) => namesIn({ propertyId, q });

  for (const q of ['消防', ' ｘｂｄ６ ', '负二层']) expect(await found(q)).toEqual(['消防泵']);
  for (const q of ['%', '_', '\\', 'FAN']) expect(await found(q)).toEqual(['Fan 100%']);
  expect(await found('泵xbd')).toEqual([]);
});

test('paging gives every record once, whatever the names', async () => {
  const name = fc.string({ unit: fc.constantFrom(...'aA019９泵-ﷺ'), minLength: 1, maxLength: 3 });
  const paging = fc.asyncProperty(
    fc.array(name, { minLength: 4, maxLength: 10 }),
    fc.integer({ min: 1, max: 3 }),
    async (names, limit) => {
      const propertyId = await propertyWith(...[...names, names[0]].map((name) => ({ name })));
      const paged = [];
      let cursor;
      do {
        const page = await admin.get('/equipment', { propertyId, limit, cursor });
        paged.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      expect(paged).toHaveLength(names.length + 1);
      expect(paged).toEqual((await admin.get('/equipment', { propertyId })).items);
    },
  );
  await fc.assert(paging, { seed: 6, numRuns: 8 });
});

test('anyone at the property reads its documents, in the order given', async () => {
  const titles = ['说明书.pdf', 'Drawing.pdf', '保修卡.pdf'];
  const { id } = await addEquipment(admin, property.id, {
    documents: titles.map((title) => ({ title })),
  });

  const { documents } = await worker.get(`/equipment/${id}`);
  expect(documents).toMatchObject(
    titles.map((title) => ({ title, equipmentId: id, mime: 'application/pdf' })),
  );
  expect((await worker.get('/equipment')).items).toContainEqual(
    expect.objectContaining({ id, documentCount: 3 }),
  );
});

test('a change touches only the fields that it names, and the search follows it', async () => {
  const pump = await addEquipment(admin, property.id, { documents: [{}] });
  const change = (patch) => admin.patch(`/admin/equipment/${pump.id}`, patch);

  expect(await change({})).toEqual(pump);
  expect(await change({ name: 'Booster', model: ' ' })).toEqual({
    ...pump,
    name: 'Booster',
    model: null,
  });
  expect(await namesIn({ q: 'booster' })).toEqual(['Booster']);

  const other = await uploadFile(admin, property.id);
  expect((await change({ fileIds: [other.id] })).documents).toMatchObject([other]);
  expect((await change({ fileIds: [] })).documents).toEqual([]);
});

test('a change that names an unknown file changes nothing', async () => {
  const pump = await addEquipment(admin, property.id, { documents: [{}] });
  const patch = { name: 'Renamed', fileIds: [randomUUID()] };

  expect(await outcomeOf(admin.patch(`/admin/equipment/${pump.id}`, patch))).toBe('not_found');
  expect(await admin.get(`/equipment/${pump.id}`)).toEqual(pump);
});

test('equipment stays at its property', async () => {
  const { id } = await addEquipment(admin, property.id);
  const body = { propertyId: await propertyWith() };
  const reply = await admin.call('PATCH', `/admin/equipment/${id}`, { body });
  expect(reply.body.fields).toEqual({ propertyId: 'The property cannot be changed once saved.' });
});

test('adding it again with the same id, after a lost reply, adds nothing', async () => {
  const input = { id: randomUUID(), propertyId: await propertyWith(), name: 'Gate' };
  const first = await admin.post('/admin/equipment', input);

  expect(await admin.post('/admin/equipment', input)).toEqual(first);
  expect(await outcomeOf(admin.post('/admin/equipment', { ...input, name: 'Door' }))).toBe(
    'id_reused',
  );
  expect(await namesIn({ propertyId: input.propertyId })).toEqual(['Gate']);
});

test('an order may name equipment of its own property only', async () => {
  const here = await addEquipment(admin, property.id);
  const elsewhere = await addEquipment(admin, await propertyWith());
  const raise = ({ id }) => raiseOrder(worker, { equipmentId: id });

  expect((await raise(here)).equipmentId).toBe(here.id);
  expect(await outcomeOf(raise(elsewhere))).toBe('not_found');
});
