/// <reference types="vite-plugin-pwa/vanillajs" />
import noop from 'lodash/noop';
import { registerSW } from 'virtual:pwa-register';
import { HOUR } from '../domain/time/durations';
import { onReconnect } from '../src/common/api/connection';
import { useRelease } from '../src/common/offline/release';

/** The first screen loads before the rest of the app is fetched for use offline. */
const HEAD_START_MS = 2_000;

function keepLooking(registration: ServiceWorkerRegistration | undefined): void {
  const look = (): void => void registration?.update().catch(noop);
  setInterval(look, HOUR);
  onReconnect(look);
  document.addEventListener('visibilitychange', () => document.hidden || look());
}

/** Keeps the app on the device. A new release reloads an untouched page, and otherwise asks. */
export function followReleases(): void {
  let inUse = false;
  for (const event of ['pointerdown', 'keydown', 'input']) {
    addEventListener(event, () => (inUse = true), { capture: true });
  }
  const whenAllowed = (act: () => void): void => {
    const install = (): void => {
      inUse = false;
      act();
    };
    if (inUse) useRelease.setState({ install });
    else install();
  };

  setTimeout(() => {
    const activate = registerSW({
      onRegisteredSW: (_address, registration) => keepLooking(registration),
      onNeedReload: noop,
      onNeedRefresh() {
        // Any tab can let the new release in, which removes the scripts of the old one from all.
        navigator.serviceWorker.oncontrollerchange = () => whenAllowed(() => location.reload());
        whenAllowed(() => void activate());
      },
    });
  }, HEAD_START_MS);
}
