import { DAY, HOUR, isOpen } from '@lanetend/rules';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { canRaiseAnew, raiseAnew } from '../../mobile/src/offline/raiseAnew.js';
import { officeForThisFile } from '../api/test-office.js';
import { act, makePhoto, orderBody, orderIn, signInAs, uploadPhoto } from '../support/index.js';
import { MemoryPhone } from './MemoryPhone.js';
import { answer, deliver, noAnswer, refusal, useNetwork } from './network.js';

const { server, office } = await officeForThisFile();
const { admin } = office;

let propertyId, worker, phone, app;

beforeEach(async () => {
  useNetwork();
  propertyId = (await office.addProperty()).id;
  worker = await office.addPerson('field', { propertyIds: [propertyId] });
  phone = new MemoryPhone();
  app = await phone.start(worker);
  await app.refresher.refresh();
});

afterEach(() => {
  vi.useRealTimers();
  server.stopRefusing();
});

const takePhoto = async () => app.photos.adopt(await makePhoto());
const draft = (fields) => app.orders.raise(orderBody(propertyId, fields));
const draftWithPhoto = async (fields) => draft({ photoIds: [await takePhoto()], ...fields });
const queue = (orderId, action, fields) =>
  app.orders.act(app.view.order(orderId), { action, ...fields });
const restart = async (person = worker) => (app = await phone.start(person));
const outcomes = async () => [...(await app.submit()).outcomes.values()];
const states = () => app.outbox.all().map(({ state }) => state);
const onServer = async () => (await admin.get('/orders', { propertyId })).items.reverse();
const isTo = (request, path) => request.url.endsWith(path);

async function assignedOrder(fields) {
  const order = await orderIn(office, 'assigned', { propertyId, assignee: worker, ...fields });
  await app.refresher.refresh();
  return order;
}

async function completeOffline(order) {
  await queue(order.id, 'accept');
  await queue(order.id, 'start');
  const photoIds = [await takePhoto()];
  await queue(order.id, 'complete', { note: '已更换阀门', photoIds });
  return photoIds;
}

describe('Submit all', () => {
  test('sends accept, start and complete made offline, across a restart', async () => {
    const order = await assignedOrder();
    const photoIds = await completeOffline(order);
    await restart();
    expect(app.view.order(order.id)).toMatchObject({ status: 'completed', syncState: 'local' });
    expect(app.view.lists().drafts).toHaveLength(1);

    expect(await outcomes()).toEqual(['synced']);

    const stored = await admin.get(`/orders/${order.id}`);
    expect(stored.events.at(-1)).toMatchObject({
      action: 'complete',
      note: '已更换阀门',
      photoIds,
    });
    expect(app.view.order(order.id)).toEqual({ ...stored, syncState: 'synced' });
  });

  test('field failure 1: a lost reply and a second run make one order', async () => {
    await draftWithPhoto();
    useNetwork((request) => deliver(request).then(isTo(request, '/orders') ? noAnswer : null));
    expect(await outcomes()).toEqual(['waiting']);

    useNetwork();
    expect(await outcomes()).toEqual(['synced']);
    expect((await onServer()).map(({ number }) => number)).toEqual([expect.stringMatching(/-1$/)]);
  });

  test('field failure 2: one write saved twice and submitted twice is sent once', async () => {
    const sent = [];
    useNetwork((request) => (sent.push(request.url), deliver(request)));
    const values = orderBody(propertyId);

    await Promise.all([app.orders.raise(values), app.orders.raise(values)]);
    await Promise.all([app.submit(), app.submit()]);
    await app.orders.raise(values);

    expect(sent).toHaveLength(1);
    expect(states()).toEqual([]);
  });

  test('field failure 13: an order waits for its photos, and finished ones go once', async () => {
    const [first, second] = [await takePhoto(), await takePhoto()];
    await draft({ photoIds: [first, second] });
    await draft({ location: 'Gate' });
    const uploads = [];
    const failing = (photoId) => (request) => {
      const id = isTo(request, '/photos') && request.data.get('id');
      if (id === photoId) return noAnswer();
      if (id) uploads.push(id);
      return deliver(request);
    };

    useNetwork(failing(second));
    expect(await outcomes()).toEqual(['waiting', 'synced']);
    expect(await onServer()).toMatchObject([{ location: 'Gate' }]);

    await restart();
    useNetwork(failing(null));
    expect(await outcomes()).toEqual(['synced']);
    expect(uploads).toEqual([first, second]);
  });

  test.each([
    ['field failure 14: a Wi-Fi login page', () => answer(200, '<html>Log in</html>')],
    ['field failure 14: somebody else’s JSON', () => answer(200, { ok: true })],
    ['no answer', noAnswer],
    ['a 503', () => refusal(503, 'unavailable')],
    ['a 429', () => answer(429, 'Slow down')],
  ])('%s leaves everything local', async (_name, carry) => {
    const order = await assignedOrder();
    await draftWithPhoto();
    await queue(order.id, 'accept');
    useNetwork(carry);

    expect(await outcomes()).toEqual(['waiting', 'waiting']);
    await expect(app.refresher.refresh()).rejects.toThrow();

    expect(states()).toEqual(['local', 'local']);
    expect(app.view.lists().orders).toHaveLength(2);
  });

  test('a proxy’s own refusal is an error with its cause, and the rest go on', async () => {
    const { id } = await draftWithPhoto();
    await draft();
    useNetwork((request) => (isTo(request, '/photos') ? answer(413, 'nginx') : deliver(request)));

    expect(await outcomes()).toEqual(['failed', 'synced']);
    expect(app.outbox.get(id).failure).toMatchObject({ kind: 'foreign', status: 413 });
  });

  test.each([
    ['unreadable', (id) => phone.photoFiles.set(id, null)],
    ['gone', (id) => phone.photoFiles.delete(id)],
  ])('a photo that is %s is named as the cause, and can be replaced', async (_name, damage) => {
    const { id, input } = await draftWithPhoto();
    damage(input.photoIds[0]);
    expect(await outcomes()).toEqual(['failed']);
    expect(app.outbox.get(id).failure.code).toBe('photo_unreadable');

    await app.repairs.correctOrder(id, { photoIds: [await takePhoto()] });
    expect(await outcomes()).toEqual(['synced']);
  });

  test.each([
    ['arrives', deliver],
    ['is turned away', () => answer(413, 'nginx')],
  ])('a draft that is discarded while its photo %s has no outcome', async (_name, carry) => {
    const { id } = await draftWithPhoto();
    useNetwork(async (request) => {
      await app.repairs.discard([id]);
      return isTo(request, '/photos') ? carry(request) : deliver(request);
    });

    expect(await outcomes()).toEqual([]);
    expect(await onServer()).toEqual([]);
  });

  test('photos that the server has cleared meanwhile are uploaded again', async () => {
    await draftWithPhoto();
    useNetwork((request) => (isTo(request, '/orders') ? noAnswer() : deliver(request)));
    await app.submit();
    for (const days of [16, 16]) {
      server.advanceClock(days * DAY);
      await Promise.all([admin.get('/me'), worker.get('/me')]);
    }
    await server.runJobs();

    useNetwork();
    expect(await outcomes()).toEqual(['synced']);
    expect((await onServer())[0].photos).toHaveLength(1);
  });
});

describe('the outbox', () => {
  test('field failures 7 and 8: outlives its sign-in, for its own user alone', async () => {
    for (let count = 0; count < 20; count += 1) await draft();
    await worker.post('/auth/logout');
    expect((await app.submit()).stoppedBy.code).toBe('unauthenticated');

    await restart(await office.addPerson('field', { propertyIds: [propertyId] }));
    expect(app.view.lists()).toMatchObject({ drafts: [], orders: [] });
    expect(await outcomes()).toEqual([]);
    await app.erase();

    await restart(await signInAs(worker));
    expect(await outcomes()).toEqual(Array(20).fill('synced'));
  });

  test('field failure 11: keeps creation order whatever the clock does', async () => {
    const times = ['2099-01-01', '1980-01-01', '2001-01-01', '1980-01-01'];
    for (const [index, now] of times.entries()) {
      vi.useFakeTimers({ toFake: ['Date'], now: new Date(now) });
      await draft({ location: `Floor ${index}` });
      await restart();
      vi.useRealTimers();
    }
    await app.submit();

    const orders = await onServer();
    expect(orders.map(({ location }) => location)).toEqual(times.map((_, at) => `Floor ${at}`));
    for (const { createdAt, receivedAt, dueAt } of orders) {
      expect(Date.parse(receivedAt) - Date.parse(createdAt)).toBeLessThan(HOUR);
      expect(createdAt <= receivedAt).toBe(true);
      expect(Date.parse(dueAt) - Date.parse(receivedAt)).toBe(DAY);
    }
  });

  test('field failure 15: says when a full phone could not save, and shows nothing', async () => {
    phone.isFull = true;
    await expect(draft()).rejects.toMatchObject({ kind: 'local', code: 'storage' });
    expect(app.view.lists().orders).toEqual([]);
  });

  test.each([
    ['damaged', (text) => text.slice(0, -9)],
    ['of a later format', (text) => text.replace('"format":1', '"format":2')],
  ])('field failure 15: reports and keeps an entry that is %s', async (_name, spoil) => {
    const bad = await draftWithPhoto();
    await draft();
    const key = [...phone.storage.keys()].find((name) => name.endsWith(bad.id));
    const text = spoil(phone.storage.get(key));
    phone.storage.set(key, text);

    await restart();
    expect(await outcomes()).toEqual(['synced']);

    expect(app.outbox.unreadable).toEqual([text]);
    expect(phone.storage.get(key)).toBe(text);
    expect([...phone.photoFiles.keys()]).toEqual(bad.input.photoIds);
  });

  test('a form that a kill kept from being cleared does not come back', async () => {
    const values = orderBody(propertyId);
    await app.forms.set('new order', { id: values.id, values });
    phone.writesLeft = 2;
    app.orders.raise(values);
    await vi.waitUntil(() => phone.isDead);

    await restart();
    expect(states()).toEqual(['local']);
    expect(app.forms.entries()).toEqual([]);
  });
});

describe('a conflict', () => {
  test('field failure 10: a reassignment stands, and the result is kept once', async () => {
    const order = await assignedOrder();
    const photoIds = await completeOffline(order);
    await act(admin, order, 'dispatch', { assigneeId: admin.id });

    expect(await outcomes()).toEqual(['conflict']);
    expect(await outcomes()).toEqual([]);

    const stored = await admin.get(`/orders/${order.id}`);
    expect(stored).toMatchObject({ status: 'assigned', assigneeId: admin.id });
    expect(stored.events.filter(({ action }) => action === 'comment')).toMatchObject([
      { note: '已更换阀门', photoIds, attemptedAction: 'complete' },
    ]);
    expect(app.outbox.all()[0].unseenEvents).toMatchObject([{ assigneeName: admin.name }]);
    expect(app.repairs.canApplyAgain(order.id)).toBe(false);
  });

  test('with an edit can be applied again, with the same photos', async () => {
    const order = await assignedOrder();
    const photoIds = await completeOffline(order);
    await act(admin, order, 'edit', { changes: { priority: 'urgent' } });
    await app.submit();
    await restart();

    await app.repairs.applyAgain(order.id);
    expect(await outcomes()).toEqual(['synced']);

    const stored = await admin.get(`/orders/${order.id}`);
    expect(stored).toMatchObject({ status: 'completed', priority: 'urgent' });
    expect(stored.events.at(-1).photoIds).toEqual(photoIds);
    expect(states()).toEqual([]);
  });

  test('leaves a draft that names the order as it is now', async () => {
    const order = await assignedOrder({ location: '3栋' });
    await queue(order.id, 'accept');
    const changes = { location: '5栋', description: '水管爆裂' };
    await act(admin, order, 'edit', { changes });
    await app.submit();

    expect(app.view.lists().drafts).toMatchObject([{ syncState: 'conflict', subject: changes }]);
  });

  test('with a cancellation keeps the order on the phone until it is dismissed', async () => {
    const order = await assignedOrder();
    await completeOffline(order);
    await act(admin, order, 'cancel', { note: 'Reported twice' });
    await app.refresher.refresh();
    await app.submit();
    expect(app.view.order(order.id)).toMatchObject({ status: 'cancelled', syncState: 'conflict' });

    await app.repairs.discard(app.outbox.all().map(({ id }) => id));
    expect(app.view.lists().drafts).toEqual([]);
  });
});

describe('correcting a new order', () => {
  test('that was refused changes it in place, and frees what waited behind it', async () => {
    server.refuseOrder({ description: 'Bad' });
    const { id } = await draft({ description: 'Bad' });
    await queue(id, 'comment', { note: 'Behind it' });
    await app.submit();
    expect(states()).toEqual(['error', 'local']);

    await app.repairs.correctOrder(id, { description: 'Good' });
    await app.submit();

    const { description, events } = await admin.get(`/orders/${id}`);
    expect([description, ...events.map(({ action }) => action)]).toEqual([
      'Good',
      'create',
      'comment',
    ]);
  });

  test('that may have arrived queues an edit behind it', async () => {
    const { id } = await draft({ description: 'First' });
    useNetwork((request) => deliver(request).then(noAnswer));
    await app.submit();

    await app.repairs.correctOrder(id, { description: 'Second' });
    useNetwork();
    expect(await outcomes()).toEqual(['synced']);

    const { events } = await admin.get(`/orders/${id}`);
    expect(events.at(-1).changes).toEqual({ description: { from: 'First', to: 'Second' } });
  });

  test('into another property takes its photos along', async () => {
    const other = await office.addProperty();
    await admin.patch(`/admin/users/${worker.id}`, { propertyIds: [propertyId, other.id] });
    server.refuseOrder({ propertyId });
    const { id } = await draftWithPhoto();
    await app.submit();

    await app.repairs.correctOrder(id, { propertyId: other.id });

    expect(await outcomes()).toEqual(['synced']);
    expect(await admin.get(`/orders/${id}`)).toMatchObject({ propertyId: other.id, photos: [{}] });
  });
});

test('work on an order that the server no longer knows becomes a new order', async () => {
  const order = await assignedOrder({ description: '水管爆裂' });
  const photoIds = await completeOffline(order);
  useNetwork((request) =>
    request.url.includes(order.id) ? refusal(404, 'not_found') : deliver(request),
  );
  await app.submit();
  const [stranded] = app.view.lists().drafts;
  expect(canRaiseAnew(app, stranded)).toBe(true);

  const [{ id }] = await raiseAnew(app, stranded);

  expect(await outcomes()).toEqual(['synced']);
  expect(await admin.get(`/orders/${id}`)).toMatchObject({
    description: '水管爆裂',
    events: [{ action: 'create' }, { note: '已更换阀门', photoIds }],
  });
});

describe('the replica', () => {
  const heldIds = () =>
    app.view
      .lists()
      .orders.filter(isOpen)
      .map(({ id }) => id);

  test('field failure 16: opens with no connection, with the photos of the user’s orders', async () => {
    const order = await orderIn(office, 'in_progress', { propertyId, assignee: worker });
    const { id } = await uploadPhoto(admin, propertyId);
    await act(admin, order, 'comment', { photoIds: [id] });
    await app.refresher.refresh();
    await app.photoKeeper.fetchOwn();

    useNetwork(noAnswer);
    await restart();

    expect(heldIds()).toEqual([order.id]);
    expect(await app.photos.has(id)).toBe(true);
  });

  test('is fetched again when one of its files is damaged', async () => {
    const order = await assignedOrder();
    const name = [...phone.replicaFiles.keys()].find((file) => file.startsWith('orders'));
    phone.replicaFiles.set(name, '{"format":1,"cont');

    await restart();
    await app.refresher.refresh();

    expect(heldIds()).toEqual([order.id]);
  });

  test('lets go of a property that is taken away, but not of its drafts', async () => {
    await assignedOrder();
    const { id } = await draft();
    await admin.patch(`/admin/users/${worker.id}`, { propertyIds: [office.property.id] });

    await app.refresher.refresh();
    await restart();

    expect(heldIds()).toEqual([id]);
    expect([...phone.replicaFiles.values()].join()).not.toContain(propertyId);
  });

  test('leaves a draft with its own edit when it lets go of the order', async () => {
    const { id } = await draft({ location: '3栋' });
    await app.submit();
    await queue(id, 'edit', { changes: { location: '5栋' } });
    app.replica.forget(() => true);

    expect(app.view.lists().drafts).toMatchObject([{ subject: { location: '5栋' } }]);
  });

  test('lets go of an order and its photos once it is closed', async () => {
    const order = await assignedOrder();
    await completeOffline(order);
    await app.submit();
    await act(admin, await admin.get(`/orders/${order.id}`), 'close');

    await app.refresher.refresh();
    await restart();

    expect(app.view.lists().orders).toEqual([]);
    expect([...phone.photoFiles.keys(), ...phone.storage.keys()]).toEqual([]);
  });
});
