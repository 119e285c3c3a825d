import { foreground, network } from './signals';

/** Lets the first screen and its data load before the worker fetches every illustration. */
const delayMs = 1500;

async function installLatest(): Promise<void> {
  try {
    const registration = await navigator.serviceWorker.register('/sw.js');
    if (registration.active) await registration.update();
  } catch {
    // The server is out of reach. The next signal tries again.
  }
}

/** Installs the service worker, with which the page loads offline, and each later release. */
export function keepShellOffline(): void {
  // Browsers allow one only over https and on localhost.
  if (!('serviceWorker' in navigator)) return;
  const installSoon = (on: boolean) => {
    if (on) setTimeout(() => void installLatest(), delayMs);
  };
  installSoon(true);
  foreground.subscribe(installSoon);
  network.subscribe(installSoon);
}
