// A new release is fetched whenever the tab comes into view, and runs from the next page load.
async function saveLatestRelease() {
  if (document.hidden || !navigator.onLine) return;
  try {
    const registration = await navigator.serviceWorker.register('/app/worker.js', { scope: '/' });
    await registration.update();
  } catch {
    // The server is away. The saved release keeps running.
  }
}

if (isSecureContext) {
  addEventListener('load', saveLatestRelease);
  addEventListener('online', saveLatestRelease);
  document.addEventListener('visibilitychange', saveLatestRelease);
  // Otherwise a browser that is short of space may evict unsent work.
  navigator.storage.persist();
} else {
  // Browsers give the app its offline storage and locks only on a secure address.
  document.body.textContent =
    'Rovedesk needs HTTPS. Open it at an https:// address, or on localhost.';
}
