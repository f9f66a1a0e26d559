/** Has the browser ask before it closes or reloads the page, whenever `wouldLoseWork()`. */
export function askBeforeClosing(wouldLoseWork) {
  addEventListener('beforeunload', (event) => wouldLoseWork() && event.preventDefault());
}
