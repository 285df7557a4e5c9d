/** The service worker is made by the export, so the development server has none. */
export function keepAppForOfflineStart(): void {
  if (__DEV__) return;
  // Without a network the registration fails, and the worker from an earlier visit stays.
  navigator.serviceWorker
    .register(`${process.env.EXPO_BASE_URL}/service-worker.js`)
    .catch(() => {});
}
