import { isOpen, offeredActions, ORDER_ACTIONS } from '@lanetend/rules';

import { makePhoto } from '../../support/index.js';

/** The server turns down every order at this location. */
export const REFUSED_LOCATION = 'Nowhere';

const JPEG = await makePhoto({ width: 8, height: 8 });

/** Actions that move an order on are likelier, so that short schedules reach its end too. */
const LIKELIHOOD = { dispatch: 3, accept: 6, start: 3, complete: 8, close: 4, comment: 2 };

async function takePhotos({ app, dice, ledger }, count) {
  const ids = [];
  while (ids.length < count) {
    const bytes = Buffer.concat([JPEG, Buffer.from(String(dice.below(1e9)))]);
    ids.push(await app.photos.adopt(bytes));
    ledger.photoBytes.set(ids.at(-1), bytes);
  }
  return ids;
}

const someText = (dice) => `文字 ${dice.below(1e9)}`;

function sendAtOnce({ app, isOnline }, items) {
  if (isOnline) return app.submit({ chainIds: new Set(items.map(({ chainId }) => chainId)) });
}

async function raise(turn) {
  const { app, dice, propertyId } = turn;
  const item = await app.orders.raise({
    propertyId,
    type: 'cleaning',
    location: dice.oneIn(8) ? REFUSED_LOCATION : 'Lobby',
    description: someText(dice),
    priority: 'normal',
    isPaid: false,
    photoIds: await takePhotos(turn, dice.pick([0, 0, 1, 2])),
  });
  await sendAtOnce(turn, [item]);
}

async function act(turn) {
  const { app, dice } = turn;
  const order = dice.pick(app.view.lists().orders.filter(isOpen).sort(turn.inOrderRaised));
  if (!order) return;

  const offered = offeredActions(order, app.user)
    .filter(({ action, blockedBy }) => !blockedBy && !ORDER_ACTIONS[action].onlineOnly)
    .map(({ action }) => [action, LIKELIHOOD[action] ?? 1]);
  const action = dice.weighted(Object.fromEntries(offered));
  const needs = ORDER_ACTIONS[action].needs ?? {};
  const changes = {
    edit: { location: someText(dice) },
    reprice: { amountCents: order.amountCents + 100 },
  };

  const item = await app.orders.act(order, {
    action,
    note: needs.note || action in changes || action === 'comment' ? someText(dice) : null,
    photoIds: await takePhotos(turn, needs.photoIds || dice.oneIn(10) ? 1 : 0),
    assigneeId: dice.pick(turn.staffIds.filter((id) => id !== order.assigneeId)),
    changes: changes[action],
  });
  await sendAtOnce(turn, [item]);
}

async function correct(turn) {
  const { app, dice, ledger } = turn;
  const isUntouched = ({ id }) => app.view.order(id).events.length === 1;
  const item = dice.pick(app.outbox.all().filter((it) => it.kind === 'order' && isUntouched(it)));
  if (!item) return;

  const write = ledger.writes.get(item.id);
  const description = someText(dice);
  write.texts.push(description);
  const items = await app.repairs.correctOrder(item.id, { description, location: 'Lobby' });
  // Either it was changed in place, or an edit went behind it and its own text stands.
  write.texts = [items[0].id === item.id ? description : item.input.description];
  await sendAtOnce(turn, items);
}

async function applyAgain(turn) {
  const { repairs, view } = turn.app;
  const drafts = view.lists().drafts.toSorted(turn.inOrderRaised);
  const draft = drafts.find(({ id }) => repairs.canApplyAgain(id));
  if (draft) await sendAtOnce(turn, await repairs.applyAgain(draft.id));
}

/** A refresh may fail, but only as a request does. */
const refresh = ({ app }) =>
  app.refresher.refresh().catch((error) => error.kind ?? Promise.reject(error));

const submitAll = ({ app }) => app.submit();

/** What a user can do on their turn. */
export const MOVES = { raise, act, correct, applyAgain, refresh, submitAll };
