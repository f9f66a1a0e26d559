/**
 * Runs `work` one call at a time. Calls made during a run share the single run that follows it, so
 * every caller waits for a run that began after its call.
 */
export function coalesce(work) {
  let latest = Promise.resolve();
  let waiting = null;
  const begin = () => {
    waiting = null;
    return work();
  };
  return () => {
    waiting ??= latest.then(begin, begin);
    latest = waiting;
    return latest;
  };
}
