import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { addRoute, enterContract, outcomeOf, uploadFile } from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { office } = await officeForThisFile();
const { admin, property } = office;
const steward = await office.addPerson('steward');

describe('an optional field sent as null counts as left out', () => {
  test('in an account and its preferences', async () => {
    const nulls = { trades: null, active: null };
    const person = await office.addPerson('field', nulls);
    expect(person).toMatchObject({ trades: [], active: true });

    await admin.patch(`/admin/users/${person.id}`, { trades: ['cleaning'] });
    await admin.patch(`/admin/users/${person.id}`, nulls);
    await person.patch('/me', { locale: null, theme: 'dark' });
    expect(await person.patch('/me', { locale: null, theme: null })).toMatchObject({
      trades: ['cleaning'],
      locale: 'en',
      theme: 'dark',
    });
  });

  test('in a route', async () => {
    const route = await addRoute(admin, admin, { active: null, weekday: null });
    expect(route.active).toBe(true);
    expect(await admin.patch(`/admin/routes/${route.id}`, { active: null })).toEqual(route);
  });

  test('in equipment', async () => {
    const body = { id: null, propertyId: property.id, name: 'Pump', fileIds: null };
    const path = `/admin/equipment/${(await admin.post('/admin/equipment', body)).id}`;
    await admin.patch(path, { fileIds: [(await uploadFile(admin, property.id)).id] });
    expect((await admin.patch(path, { fileIds: null })).documents).toHaveLength(1);
  });

  test('in a contract', async () => {
    expect((await enterContract(admin, admin, { id: null, fileIds: null })).attachments).toEqual(
      [],
    );
  });
});

test('an unknown record is reported before an unfit assignee or approver', async () => {
  const unfit = { assigneeId: steward.id, items: [{ name: 'Pump', equipmentId: randomUUID() }] };
  const { id } = await addRoute(admin, admin);
  const attempts = [
    addRoute(admin, admin, unfit),
    admin.patch(`/admin/routes/${id}`, unfit),
    enterContract(admin, steward, { fileIds: [randomUUID()] }),
  ];
  expect(await Promise.all(attempts.map(outcomeOf))).toEqual(attempts.map(() => 'not_found'));
});
