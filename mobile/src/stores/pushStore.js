import { SECOND } from '@lanetend/rules';
import { v4 } from 'uuid';

import { getI18n } from '../i18n';
import { createPush } from '../lib/push';
import { appShelf } from '../offline/savedSignIn';
import { Shelf } from '../offline/Shelf';
import { coalesce } from '../utils/coalesce';
import { linkOf, lookOf } from '../utils/messages';
import { onChanceOfContact, onReconnection } from './connectionStore';
import { isReadingMessages } from './messageStore';
import { announce } from './noticeStore';
import { hearChange, refreshWork } from './refreshStore';
import { invalidateRequests } from './requests';
import { useSession } from './sessionStore';

/** Messages that follow each other this closely share a toast. */
const BURST_GAP = SECOND;

async function readClientId() {
  const id = (await appShelf.get('pushClientId')) ?? v4();
  await Promise.allSettled([appShelf.set('pushClientId', id)]);
  return id;
}

function onChance(retry) {
  const stoppers = [onChanceOfContact(retry), onReconnection(retry)];
  return () => stoppers.forEach((stop) => stop());
}

const refetchAllRequests = coalesce(() => invalidateRequests());

function noticeOf(burst) {
  const latest = burst.at(-1);
  const { title, body } = latest;
  const subjects = new Set(burst.map((message) => linkOf(message).params.id));
  if (subjects.size === 1) return { tone: lookOf(latest).tone, title, body, link: linkOf(latest) };
  return {
    tone: 'info',
    title: getI18n().t('messages.many', { count: burst.length }),
    body: title,
    link: { screen: 'Messages' },
  };
}

function toastMessages(push) {
  let burst = [];
  let lastAt = -Infinity;
  let toastSoon;
  const stopHearing = push.onMessage((message) => {
    refetchAllRequests();
    if (message.read || isReadingMessages()) return;
    if (performance.now() - lastAt > BURST_GAP) burst = [];
    lastAt = performance.now();
    burst.push(message);
    clearTimeout(toastSoon);
    toastSoon = setTimeout(() => announce(noticeOf(burst)));
  });
  return () => {
    stopHearing();
    clearTimeout(toastSoon);
  };
}

/** A session service: keeps the phone's orders up to the moment, and toasts the user's messages. */
export function listenForPush({ caller, device, scope }) {
  const push = createPush({
    caller,
    readClientId,
    memory: new Shelf(device.storage, scope, 'push'),
    onChance,
    onConnected: refreshWork,
    onChanged: hearChange,
  });
  function registerIfAllowed({ user }) {
    if (user && !user.mustChangePassword) push.register(user.id);
  }
  const stoppers = [toastMessages(push), useSession.subscribe(registerIfAllowed)];
  registerIfAllowed(useSession.getState());

  return () => {
    stoppers.forEach((stop) => stop());
    return push.unregister();
  };
}
