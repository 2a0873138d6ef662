/** Lets the web app open with no connection. A phone has the app installed, and no service workers. */
export const keepAppForOffline = (): void => {
  // Browsers offer them only on HTTPS and loopback.
  if (!__DEV__ && 'serviceWorker' in navigator) {
    navigator.serviceWorker.register('/app/service-worker.js').catch(() => undefined);
  }
};
