import { isOpen } from '@lanetend/rules';
import { expect } from 'vitest';

import { changeIds } from './Ledger.js';
import { REFUSED_LOCATION } from './moves.js';

const byId = (a, b) => a.id.localeCompare(b.id);

const firstDescription = ({ events, description }) =>
  events.find(({ changes }) => changes?.description)?.changes.description.from ?? description;

/** An action conflicts exactly when its author had not seen the order as it stood. */
function checkConflict(id, { action, seen }, order, ledger) {
  const changes = changeIds(order);
  if (['comment', 'remind', 'create'].includes(action)) {
    expect(ledger.conflicts.has(id), `${action} met a conflict`).toBe(false);
  } else if (changes.includes(id)) {
    expect(changes.slice(0, changes.indexOf(id)), 'applied on unseen changes').toEqual(seen);
    expect(ledger.conflicts.has(id), 'both applied and called a conflict').toBe(false);
  } else {
    expect(ledger.conflicts.get(id) ?? seen, 'neither applied nor in conflict').not.toEqual(seen);
  }
}

/** Returns what became of the write. */
function checkWrite([id, write], { orders, itemsLeft, ledger }) {
  const order = orders.find((candidate) => candidate.id === write.orderId);
  const events = order?.events.filter((event) => event.id === id) ?? [];
  const item = itemsLeft.get(id);
  if (!write.isSaved && !item && events.length === 0) return 'unsaved';

  if (!order) {
    expect(item, 'a saved write is gone').toBeDefined();
    expect(itemsLeft.get(write.orderId), 'an order was refused without cause').toMatchObject({
      input: { location: REFUSED_LOCATION },
      failure: { code: 'invalid' },
    });
    return 'refused';
  }

  if (item?.state === 'error') {
    // A reminder never conflicts, so it alone can be refused for what happened behind its back.
    expect(write.action, `refused as ${item.failure.code}`).toBe('remind');
    expect(changeIds(order), 'a reminder was refused without cause').not.toEqual(write.seen);
    expect(events, 'both stored and refused').toEqual([]);
    return 'refused';
  }

  checkConflict(id, write, order, ledger);
  const conflicted = ledger.conflicts.has(id);
  expect(item?.state ?? 'gone', 'left on the phone').toBeOneOf(['gone', conflicted && 'conflict']);

  const hadContent = write.texts[0] !== null || write.photoIds?.length > 0;
  expect(events, 'times on the server').toHaveLength(conflicted && !hadContent ? 0 : 1);
  for (const { note, photoIds } of events) {
    expect(write.action === 'create' ? firstDescription(order) : note).toBeOneOf(write.texts);
    expect(photoIds).toEqual(write.photoIds ?? []);
  }
  return conflicted ? 'conflicted' : 'applied';
}

async function checkPhotos(orders, reader, ledger) {
  for (const { id } of orders.flatMap(({ photos }) => photos)) {
    expect((await reader.get(`/photos/${id}`)).equals(ledger.photoBytes.get(id))).toBe(true);
  }
}

/** Holds a finished schedule to the app's promises, and returns what became of each write. */
export async function checkOutcome({ phones, reader, propertyId, ledger }) {
  const listed = (await reader.get('/orders', { propertyId, limit: 200 })).items;
  const orders = await Promise.all(listed.map(({ id }) => reader.get(`/orders/${id}`)));
  const items = phones.flatMap(({ app }) => app.outbox.all());
  const itemsLeft = new Map(items.map((item) => [item.id, item]));

  expect(ledger.refusalCodes).not.toContain('id_reused');
  const strangers = orders
    .flatMap(({ events }) => events)
    .filter(({ id }) => !ledger.writes.has(id));
  expect(strangers, 'events that nobody wrote').toEqual([]);

  const fates = [...ledger.writes].map((write) => checkWrite(write, { orders, itemsLeft, ledger }));
  await checkPhotos(orders, reader, ledger);

  for (const { app } of phones) {
    const held = [...app.replica.orders.values()].filter(isOpen);
    expect(held.sort(byId), 'a caught-up replica').toEqual(orders.filter(isOpen).sort(byId));
  }
  return fates;
}
