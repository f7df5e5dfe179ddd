import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// This list replaces Playwright's own, so it repeats those that reach the network or upset a test.
const FEATURES_OFF = [
  // Each window would otherwise spend a second of CPU on an address bar that nobody sees.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI',
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
  'AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync,PaintHolding',
  'DestroyProfileOnBrowserClose,HttpsFirstBalancedModeAutoEnable,HttpsUpgrades',
].join(',');

/** Playwright's launch options for the machine's own Chromium, kept from calling home. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((folder) => NAMES.map((name) => join(folder, name)))
      .find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  const off = ['background-networking', 'component-update', 'sync', 'quic'];
  return {
    executablePath,
    args: [
      ...off.map((name) => `--disable-${name}`),
      '--no-first-run',
      `--disable-features=${FEATURES_OFF}`,
    ],
  };
}
