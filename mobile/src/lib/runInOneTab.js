/** Starts `run({ signal, onEvent })`, and returns the way to stop it. A phone has no other tabs. */
export function runInOneTab({ run, onEvent }) {
  const turn = new AbortController();
  run({ signal: turn.signal, onEvent });
  return () => turn.abort();
}
