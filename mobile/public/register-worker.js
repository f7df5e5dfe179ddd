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

addEventListener('load', saveLatestRelease);
addEventListener('online', saveLatestRelease);
document.addEventListener('visibilitychange', saveLatestRelease);
