import { SECOND } from '@lanetend/rules';

const ROLL_CALL_EVERY = 10 * SECOND;

/**
 * Keeps `run({ signal, onEvent })` going in just one of the tabs that give this `name`, and passes
 * its events to them all: a browser has only six connections to a server. The tab that last came to
 * the front takes over, since one in the background may be frozen. A Web Lock would stay with the
 * frozen tab, and needs HTTPS. Returns the way to stop.
 */
export function runInOneTab({ name, run, onEvent }) {
  const channel = new BroadcastChannel(name);
  /** The highest claim wins. Its random fraction settles two made at the same moment. */
  let highestClaim = 0;
  let turn = null;
  let holderAnswered = true;

  function takeOver() {
    if (turn) return;
    highestClaim = Math.max(Date.now(), Math.ceil(highestClaim)) + Math.random();
    channel.postMessage({ claim: highestClaim });
    turn = new AbortController();
    run({
      signal: turn.signal,
      onEvent(event) {
        channel.postMessage({ event });
        onEvent(event);
      },
    });
  }

  function stepDown() {
    turn?.abort();
    turn = null;
  }

  function leave() {
    if (turn) channel.postMessage({ isVacant: true });
    stepDown();
  }

  /** Finds out a holder that has crashed. */
  function callRoll() {
    if (turn) return;
    if (!holderAnswered) return takeOver();
    holderAnswered = false;
    channel.postMessage({ isRollCall: true });
  }

  channel.onmessage = ({ data: { event, claim, isVacant, isRollCall } }) => {
    if (event) onEvent(event);
    if (isVacant) takeOver();
    if (isRollCall && turn) channel.postMessage({ claim: highestClaim });
    if (claim >= highestClaim) {
      highestClaim = claim;
      holderAnswered = true;
      stepDown();
    }
  };

  const listening = new AbortController();
  const { signal } = listening;
  const takeOverIfShown = () => document.hidden || takeOver();
  document.addEventListener('visibilitychange', takeOverIfShown, { signal });
  window.addEventListener('pagehide', leave, { signal });
  const rollCalls = setInterval(callRoll, ROLL_CALL_EVERY);
  takeOver();

  return () => {
    listening.abort();
    clearInterval(rollCalls);
    stepDown();
    channel.close();
  };
}
