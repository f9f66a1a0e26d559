/** Browsers offer service workers over HTTPS and on localhost only. */
export default function enableOfflineStart() {
  navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
}
