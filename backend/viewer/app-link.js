/** Tells the app that holds this page, in a WebView or in a frame of the same origin. */
export function tellApp(news) {
  (window.ReactNativeWebView ?? window.parent).postMessage(JSON.stringify(news));
}

/** Why a file cannot be shown. The app has the words for each `reason`. */
export class CannotShow extends Error {
  constructor(reason) {
    super(reason);
    this.reason = reason;
  }
}
