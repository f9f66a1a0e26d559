/** Calls `handler` with each storage key that another tab changes. Returns the way to stop. */
export function onOtherTabWrite(handler) {
  const listener = ({ key }) => key && handler(key);
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export function restartOnOtherTabWrite(watchedKey) {
  onOtherTabWrite((key) => key === watchedKey && window.location.reload());
}
