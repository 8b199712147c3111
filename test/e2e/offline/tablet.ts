import type { Page } from '@playwright/test';
import { Wifi } from '../../support/Wifi';
import { test as base, expect } from '../support/fixtures';

interface Signal {
  lose: () => Promise<void>;
  regain: () => Promise<void>;
}

async function withWifi({}, use: (wifi: Wifi) => Promise<void>) {
  const wifi = await new Wifi().start();
  await use(wifi);
  wifi.stop();
}

/** `page` is a tablet that installs the app, and whose network the test controls. */
export const test = base.extend<{ wifi: Wifi; otherWifi: Wifi; signal: Signal }>({
  serviceWorkers: 'allow',
  wifi: withWifi,
  otherWifi: withWifi,
  proxy: ({ wifi }, use) => use({ server: wifi.address }),
  signal: ({ wifi, context }, use) =>
    use({
      async lose() {
        wifi.set('down');
        await context.setOffline(true);
      },
      async regain() {
        wifi.set('up');
        await context.setOffline(false);
      },
    }),
});

export { expect };

export const banner = (page: Page) =>
  page.getByRole('status', { name: 'Connection', includeHidden: true });

/** Everything in AsyncStorage, after writing `changes` to it. */
export function storage(page: Page, changes: Record<string, string> = {}) {
  return page.evaluate(async entries => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('cropmark'));
    const store = database.transaction('entries', 'readwrite').objectStore('entries');
    for (const [key, value] of Object.entries(entries)) store.put(value, key);
    const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
    await new Promise(resolve => (store.transaction.oncomplete = resolve));
    database.close();
    return Object.fromEntries<string>(keys.map((key, index) => [String(key), values[index]]));
  }, changes);
}

export const storedText = async (page: Page) => Object.entries(await storage(page)).join('\n');

/** Waits until the app is installed, and its copy mentions each of these. */
export async function readyForOffline(page: Page, ...mentions: string[]) {
  const wanted = ['/catalog/', '/spend/', '/orders/', '/openLocations/', ...mentions];
  const missing = async () => {
    const stored = await storedText(page);
    return wanted.filter(mention => !stored.includes(mention));
  };
  await expect.poll(missing).toEqual([]);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
