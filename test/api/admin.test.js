import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { act, outcomeOf, raiseOrder, signInAs } from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { office } = await officeForThisFile({ env: { LANETEND_TIME_ZONE: 'Asia/Kolkata' } });
const { admin, property } = office;

const change = (person, patch, by = admin) => by.patch(`/admin/users/${person.id}`, patch);
const takenField = (name) => ({
  status: 422,
  body: { code: 'duplicate', fields: { [name]: expect.any(String) } },
});

describe('properties', () => {
  test('are listed with the site’s time, and a new one is its creator’s at once', async () => {
    const added = await office.addProperty({ name: '园'.repeat(100) });
    const overview = await admin.get('/properties');
    expect(overview.items).toContainEqual({ ...added, revision: 0, openCount: 0 });
    expect(overview).toMatchObject({ utcOffsetMinutes: 330, epoch: expect.any(String) });
  });

  test('have codes that are unique in any case', async () => {
    const { id } = await office.addProperty({ code: 'Oak1' });
    await expect(office.addProperty({ code: 'OAK1' })).rejects.toMatchObject(takenField('code'));
    const patch = (fields) => admin.patch(`/admin/properties/${id}`, fields);
    await expect(patch({ code: property.code })).rejects.toMatchObject(takenField('code'));
    expect(await patch({ code: 'OAK1', name: 'Oaks' })).toMatchObject({
      code: 'OAK1',
      name: 'Oaks',
    });
  });

  test('that are added at one moment all become their creator’s', async () => {
    const added = await Promise.all([1, 2, 3, 4, 5].map(() => office.addProperty()));
    expect((await admin.get('/me')).propertyIds).toEqual(
      expect.arrayContaining(added.map(({ id }) => id)),
    );
  });
});

describe('accounts', () => {
  test('have names and phone numbers that are unique across both', async () => {
    await office.addPerson('field', { account: 'Li', phone: '13700137000' });
    await office.addPerson('field', { account: '13600136000', phone: '13600136000' });
    await office.addPerson('field', { account: '13500135000' });

    for (const fields of [
      { account: 'LI' },
      { phone: '+86 137 0013 7000' },
      { account: '137-0013-7000' },
      { phone: '135 0013 5000' },
    ]) {
      await expect(office.addPerson('field', fields)).rejects.toMatchObject(
        takenField(Object.keys(fields)[0]),
      );
    }
  });

  test('sign in by their new name, and no longer by a number that was removed', async () => {
    const person = await office.addPerson('field', { phone: '13300133000' });
    expect(await change(person, { account: 'renamed', phone: '' })).toMatchObject({
      phone: null,
      name: person.name,
    });
    expect(await outcomeOf(signInAs({ ...person, account: 'renamed' }))).toBe('ok');
    expect(await outcomeOf(signInAs({ ...person, account: '13300133000' }))).toBe(
      'bad_credentials',
    );
  });

  test('cannot name a property or a person that does not exist', async () => {
    expect(await outcomeOf(office.addPerson('field', { propertyIds: [randomUUID()] }))).toBe(
      'not_found',
    );
    expect(await outcomeOf(change({ id: randomUUID() }, { name: 'Nobody' }))).toBe('not_found');
  });

  test('meet a change of roles or properties on their next request', async () => {
    const person = await office.addPerson('field');
    const order = await raiseOrder(admin);
    const dispatch = () => outcomeOf(act(person, order, 'dispatch', { assigneeId: admin.id }));

    expect(await dispatch()).toBe('forbidden');
    await change(person, { roles: ['dispatcher'] });
    expect(await dispatch()).toBe('ok');
    await change(person, { propertyIds: [] });
    expect(await dispatch()).toBe('not_found');
  });
});

describe('the staff list', () => {
  test('holds active colleagues, with only the properties that they share with the reader', async () => {
    const [north, south, west] = await Promise.all(
      [1, 2, 3].map(async () => (await office.addProperty()).id),
    );
    const reader = await office.addPerson('dispatcher', { propertyIds: [north, south] });
    const { id, name } = await office.addPerson('field', {
      propertyIds: [south, west],
      trades: ['cleaning'],
    });
    const entryIn = async (propertyId) =>
      (await reader.get('/staff', { propertyId })).items.find((each) => each.id === id);

    const entry = {
      id,
      name,
      phone: null,
      roles: ['field'],
      trades: ['cleaning'],
      propertyIds: [south],
    };
    expect([await entryIn(), await entryIn(south), await entryIn(north)]).toEqual([
      entry,
      entry,
      undefined,
    ]);
    await change({ id }, { active: false });
    expect(await entryIn()).toBeUndefined();
  });

  test('has a revision that moves with every change to an account, and not with daily use', async () => {
    const revision = async () => (await admin.get('/properties')).staffRevision;
    const seen = [await revision()];
    const person = await office.addPerson('field');
    seen.push(await revision());

    await (await signInAs(person)).patch('/me', { theme: 'dark' });
    expect(await revision()).toBe(seen.at(-1));

    for (const patch of [{ name: 'Zhao' }, { trades: ['security'] }, { active: false }]) {
      await change(person, patch);
      seen.push(await revision());
    }
    expect(new Set(seen).size).toBe(5);
  });
});

test('the last active admin stays, even when two step down at one moment', async () => {
  expect(await outcomeOf(change(admin, { active: false }))).toBe('last_admin');
  const admins = [admin, await office.addPerson('admin')];
  const outcomes = await Promise.all(
    admins.map((each) => outcomeOf(change(each, { roles: ['field'] }, each))),
  );
  expect(outcomes.sort()).toEqual(['last_admin', 'ok']);
});
