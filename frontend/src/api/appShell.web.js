/** Browsers offer service workers only over TLS and on localhost. */
export function keepAppShell() {
  navigator.serviceWorker?.register('/app/service-worker.js');
}
