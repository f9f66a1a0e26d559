import { create } from 'zustand';

import { subjectIdOf } from '../offline/outboxItem';
import { isOnline, onReconnection } from './connectionStore';
import { announce } from './noticeStore';
import { refreshWork } from './refreshStore';
import { rememberedStore } from './rememberedStore';
import { invalidateRequests } from './requests';
import { currentWorkspace } from './sessionStore';
import { runNotice, savedNotice, sentAtOnceNotice } from './submitNotices';

/** After this long the user is told that a write is so far only on the phone. */
const QUICK_ANSWER = 1500;

const IDLE = {
  /** How far a run that the user asked for has come, in per cent; null when there is none. */
  percent: null,
  /** The ids of the drafts that were just saved and are on their way. They need no banner. */
  goingAtOnce: [],
  /** The connection has returned since the last run. */
  reconnected: false,
};

export const useSubmission = create(() => IDLE);

export const useSubmitSettings = rememberedStore('submit', { onReconnection: false });

/** The runs that the user has asked for, by chain id; Submit all is under null. */
const runs = new Map();

async function run(workspace, chainId) {
  const show = (state) => workspace === currentWorkspace() && useSubmission.setState(state);
  show(({ percent }) => ({ percent: percent ?? 0, reconnected: false }));
  try {
    const chainIds = chainId && new Set([chainId]);
    const onProgress = (share) => show({ percent: Math.round(share * 100) });
    const result = await workspace.submit({ chainIds, onProgress });
    if (workspace === currentWorkspace() && result.outcomes.size > 0) announce(runNotice(result));
    invalidateRequests();
    refreshWork();
    return result;
  } finally {
    runs.delete(chainId);
    if (runs.size === 0) show({ percent: null });
  }
}

/** A second call for the same drafts joins the first. One for others follows it. */
function runOnce(chainId) {
  if (!runs.has(chainId)) runs.set(chainId, run(currentWorkspace(), chainId));
  return runs.get(chainId);
}

export const submitAll = () => runOnce(null);

export const submitDraft = ({ chainId }) => runOnce(chainId);

function markGoing(draftIds, going) {
  useSubmission.setState(({ goingAtOnce }) => ({
    goingAtOnce: going
      ? [...goingAtOnce, ...draftIds]
      : goingAtOnce.filter((id) => !draftIds.has(id)),
  }));
}

/** Sends items that were just saved, if the phone is online, and says what became of them. */
export async function sendAtOnce(items) {
  if (items.length === 0) return;
  if (!isOnline()) return announce(savedNotice());

  const workspace = currentWorkspace();
  const draftIds = new Set(items.map(subjectIdOf));
  const conclude = (notice) => {
    markGoing(draftIds, false);
    if (notice && workspace === currentWorkspace()) announce(notice);
  };
  markGoing(draftIds, true);
  const slow = setTimeout(() => conclude(savedNotice()), QUICK_ANSWER);
  const result = await workspace.submit({ chainIds: new Set(items.map((item) => item.chainId)) });
  clearTimeout(slow);
  conclude(sentAtOnceNotice(result, workspace.outbox));
  invalidateRequests();
}

/** A session service: notes each reconnection, and submits then if the user has asked for that. */
export function watchReconnection() {
  const submitIfAsked = () => useSubmitSettings.getState().onReconnection && submitAll();
  useSubmission.setState(IDLE);
  if (isOnline()) submitIfAsked();
  return onReconnection(() => {
    useSubmission.setState({ reconnected: true });
    invalidateRequests();
    submitIfAsked();
  });
}
