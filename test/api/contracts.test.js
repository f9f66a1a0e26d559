import { randomUUID } from 'node:crypto';

import { decisionRefusal } from '@lanetend/rules';
import { describe, expect, test } from 'vitest';

import {
  contractFor,
  decideContract,
  enterContract,
  outcomeOf,
  uploadFile,
} from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin, property } = office;
const manager = await office.addPerson('manager');
const colleague = await office.addPerson('manager');
const clerk = await office.addPerson('admin');
const worker = await office.addPerson(['field', 'dispatcher', 'steward', 'quality']);

const enter = (fields) => enterContract(clerk, manager, fields);
const reread = ({ id }) => manager.get(`/contracts/${id}`);

async function managerOfNewProperty() {
  return office.addPerson('manager', { propertyIds: [(await office.addProperty()).id] });
}

describe('entering a contract', () => {
  test('keeps its parties, period, attachments and an amount beyond 32 bits', async () => {
    const contract = await enter({
      amountCents: 987_654_321_012,
      attachments: [{ title: '合同正文.pdf' }],
    });

    expect(contract).toMatchObject({
      ...contractFor(manager, { amountCents: 987_654_321_012 }),
      status: 'pending',
      comment: null,
      creatorName: clerk.name,
      approverName: manager.name,
      attachments: [{ title: '合同正文.pdf', mime: 'application/pdf' }],
    });
    expect(await reread(contract)).toEqual(contract);
  });

  test.each([
    ['endDate', '2027-02-28'],
    ['startDate', '2027-02-30'],
    ['amountCents', 0],
    ['amountCents', 2 ** 53],
    ['title', ' '],
  ])('is refused when %s is %j', async (name, value) => {
    const { status, body } = await clerk.call('POST', '/contracts', {
      body: contractFor(manager, { [name]: value }),
    });
    expect([status, Object.keys(body.fields)]).toEqual([400, [name]]);
  });

  test('needs an active manager of the property as its approver', async () => {
    const retired = await office.addPerson('manager');
    await admin.patch(`/admin/users/${retired.id}`, { active: false });

    for (const { id } of [
      worker,
      clerk,
      retired,
      await managerOfNewProperty(),
      { id: randomUUID() },
    ]) {
      expect(await outcomeOf(enter({ approverId: id }))).toBe('bad_approver');
    }
  });

  test('is for admins and managers', async () => {
    expect(await outcomeOf(enterContract(colleague, manager))).toBe('ok');
    expect(await outcomeOf(enterContract(worker, manager))).toBe('forbidden');
  });

  test('tells its approver, and nobody else', async () => {
    const { id } = await enter();
    const toldOfIt = async (person) =>
      (await person.get('/messages')).items.filter(({ contractId }) => contractId === id);

    expect(await toldOfIt(manager)).toHaveLength(1);
    expect(await toldOfIt(colleague)).toEqual([]);
  });

  test('again with the same id, after a lost reply, makes one contract and one message', async () => {
    const approver = await office.addPerson('manager');
    const fields = { id: randomUUID(), fileIds: [(await uploadFile(clerk, property.id)).id] };
    const first = await enterContract(clerk, approver, fields);

    expect(await enterContract(clerk, approver, fields)).toEqual(first);
    expect((await manager.get('/contracts', { approverId: approver.id })).items).toHaveLength(1);
    expect((await approver.get('/messages')).items).toHaveLength(1);
  });
});

test('only managers see contracts, not even the admin who entered one', async () => {
  const { id } = await enter();
  for (const path of ['/contracts', `/contracts/${id}`]) {
    const outcomes = [colleague, clerk, worker].map((person) => outcomeOf(person.get(path)));
    expect(await Promise.all(outcomes)).toEqual(['ok', 'forbidden', 'forbidden']);
  }
});

test('the list is paged, latest first, and filtered by status', async () => {
  const approver = await managerOfNewProperty();
  const entered = [];
  for (const title of ['A', 'B', 'C']) {
    entered.push(await enterContract(admin, approver, { title }));
    server.clock.advance(1000);
  }
  await decideContract(approver, entered[0], 'approve');
  await decideContract(approver, entered[2], 'reject', 'Too dear');
  const titles = async (query) =>
    (await approver.get('/contracts', query)).items.map(({ title }) => title);
  const { nextCursor } = await approver.get('/contracts', { limit: 2 });

  expect(await titles({ limit: 2 })).toEqual(['C', 'B']);
  expect(await titles({ cursor: nextCursor })).toEqual(['A']);
  expect(await titles({ status: 'pending' })).toEqual(['B']);
  expect(await titles({ status: 'approved,rejected' })).toEqual(['C', 'A']);
});

describe('deciding a contract', () => {
  test('acceptance 10: a rejection needs a comment of 5 characters, spaces around it aside', async () => {
    const contract = await enter();
    for (const comment of [undefined, '', '     ', '\u3000报价太高  ', '👎👎👎']) {
      expect(await outcomeOf(decideContract(manager, contract, 'reject', comment))).toBe('invalid');
    }
    expect(await reread(contract)).toEqual(contract);

    const rejected = await decideContract(manager, contract, 'reject', ' 报价太高了 ');
    expect(rejected).toMatchObject({
      status: 'rejected',
      comment: '报价太高了',
      decidedAt: expect.any(String),
    });
  });

  test('is for its approver alone', async () => {
    const contract = await enter();
    for (const person of [colleague, clerk, worker, admin]) {
      expect(await outcomeOf(decideContract(person, contract, 'approve'))).toBe('forbidden');
    }
    expect((await decideContract(manager, contract, 'approve')).status).toBe('approved');
  });

  test('is closed to an approver who is no longer a manager', async () => {
    const demoted = await office.addPerson('manager');
    const contract = await enterContract(clerk, demoted);
    await admin.patch(`/admin/users/${demoted.id}`, { roles: ['field'] });

    expect(await outcomeOf(decideContract(demoted, contract, 'approve'))).toBe('forbidden');
  });

  test.each([{ active: false }, { roles: ['field'] }, { propertyIds: [] }])(
    'falls to any manager of the property once its approver has %j',
    async (patch) => {
      const leaver = await office.addPerson('manager');
      const contract = await enterContract(clerk, leaver);
      expect(decisionRefusal(colleague, await reread(contract))).toBe('forbidden');

      await admin.patch(`/admin/users/${leaver.id}`, patch);
      expect(decisionRefusal(colleague, await reread(contract))).toBe(null);
      expect(await outcomeOf(decideContract(clerk, contract, 'approve'))).toBe('forbidden');
      expect(await decideContract(colleague, contract, 'approve')).toMatchObject({
        status: 'approved',
        approverId: colleague.id,
        approverName: colleague.name,
        needsApprover: false,
      });
      expect(await outcomeOf(decideContract(manager, contract, 'approve'))).toBe('forbidden');
    },
  );

  test.each(['approve', 'reject'])('is final after “%s”', async (first) => {
    const decided = await decideContract(manager, await enter(), first, 'As discussed');
    for (const second of ['approve', 'reject']) {
      expect(await outcomeOf(decideContract(manager, decided, second, 'On reflection'))).toBe(
        'already_decided',
      );
    }
    expect(await reread(decided)).toEqual(decided);
  });

  test('in two ways at once lets one of them stand', async () => {
    const contract = await enter();
    const [approval, rejection] = await Promise.all(
      ['approve', 'reject'].map((way) =>
        outcomeOf(decideContract(manager, contract, way, 'As discussed')),
      ),
    );

    expect([approval, rejection].sort()).toEqual(['already_decided', 'ok']);
    expect((await reread(contract)).status).toBe(approval === 'ok' ? 'approved' : 'rejected');
  });
});
