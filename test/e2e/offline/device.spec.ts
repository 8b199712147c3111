import type { Page } from '@playwright/test';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { claimsOf } from '../../../domain/users/user';
import { addPicture } from '../../support/addPicture';
import {
  addToCart,
  button,
  field,
  orderStatus,
  photograph,
  screen,
  signIn,
  submitCart,
  submitSignIn,
  tab,
} from '../support/steps';
import { banner, expect, readyForOffline, storage, storedText, test } from './tablet';

test.describe('the tablet', { tag: '@offline' }, () => {
  test('drops the copy of someone who signs out, is demoted or is disabled', async ({
    page,
    company,
    signal,
  }) => {
    const { rep, manager, brand } = company;
    const imageUrls = [await addPicture(company, 'item', '#e8833a')];
    await company.addItem({ name: 'Rep kit', sku: 'K-1', imageUrls, visibleToRoles: ['orderer'] });
    await company.submit(rep, [[company.poster, 2]]);
    await signIn(page, rep);
    await addToCart(page, 'Rep kit', 1);
    await readyForOffline(page, 'data:image/webp');

    await signal.lose();
    await page.reload();
    await tab(page, 'Maya Rep').click();
    await button(page, 'Sign out').click();
    await expect.poll(() => storage(page)).toEqual({});
    await page.reload();
    await expect(field(page, 'Email')).toBeVisible();
    await expect(banner(page)).toHaveText('Offline');

    await signal.regain();
    await submitSignIn(page, manager.email);
    await expect(tab(page, 'Cart')).toHaveAccessibleName('Cart');
    await readyForOffline(page);
    expect(await storedText(page)).not.toMatch(new RegExp(`Maya|Rep kit|data:image|${rep.id}`));

    await company.addItem({ name: 'Manager pack', sku: 'M-1', visibleToRoles: ['approver'] });
    await readyForOffline(page, 'Manager pack');
    const demoted = { ...manager, role: 'orderer' } as const;
    await company.context.auth.setCustomUserClaims(manager.id, claimsOf(demoted));
    await company.org.users.doc(manager.id).set(demoted);
    await readyForOffline(page, 'Rep kit', '/me/', '/organisation/');
    expect(await storedText(page)).not.toContain('Manager pack');

    await company.org.users.doc(manager.id).update({ active: false });
    await expect(page.getByRole('alert')).toHaveText('Account disabled');
    await expect.poll(() => storage(page)).toEqual({});

    // Disabled while the app is closed.
    await submitSignIn(page, brand.email);
    await readyForOffline(page);
    await page.goto('about:blank');
    await company.org.users.doc(brand.id).update({ active: false });
    await company.context.auth.updateUser(brand.id, { disabled: true });
    await page.goto('/');
    await expect(field(page, 'Email')).toBeVisible();
    await expect.poll(() => storage(page)).toEqual({});
  });

  test('works on with a damaged copy, and with a full disk', async ({ page, company, signal }) => {
    await signIn(page, company.rep, '/catalog');
    await readyForOffline(page);
    await signal.lose();
    const catalog = pickBy(await storage(page), (_, key) => key.includes('/catalog/'));
    await storage(
      page,
      mapValues(catalog, text => text.replace('"unitPrice":100000', '"unitPrice":900000')),
    );
    await page.reload();
    await expect(screen(page)).toContainText('Not on this device');
    await signal.regain();
    await expect(button(page, 'Spring poster')).toContainText('$10.00');

    await storage(
      page,
      mapValues(await storage(page), text => text.slice(0, text.length / 2)),
    );
    await page.addInitScript(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (...entry) {
        if (this.name === 'entries') throw new DOMException('Full', 'QuotaExceededError');
        return put.apply(this, entry);
      };
    });
    await page.reload();
    await addToCart(page, 'Spring poster', 8);
    await submitCart(page);
    await expect(orderStatus(page)).toHaveText('Approved');
  });

  test('installs to the home screen, and picks up new releases', async ({
    page,
    context,
    baseURL,
    wifi,
  }) => {
    const release = (name: string) => {
      wifi.rewrites.set('/index.html', html => html.replace('<html', `<html id="${name}"`));
      wifi.rewrites.set('/sw.js', worker =>
        worker.replace(/(index\.html",revision:")/, `$1${name}`),
      );
    };
    const shown = (each: Page) => each.locator('html');

    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    const manifest = await (await context.newCDPSession(page)).send('Page.getAppManifest');
    expect(manifest.errors).toEqual([]);
    const { icons, ...app } = JSON.parse(manifest.data!);
    expect(app).toMatchObject({ name: 'Cropmark', display: 'standalone', start_url: '/' });
    for (const { src } of icons) {
      expect((await fetch(baseURL + src)).headers.get('Content-Type')).toBe('image/png');
    }

    release('second');
    await page.reload();
    await expect(shown(page)).toHaveId('second');

    // Someone who has started typing is asked first.
    await field(page, 'Email').fill('maya@');
    release('third');
    await expect(async () => {
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await expect(page.getByText('A new version is ready')).toBeVisible({ timeout: 1_000 });
    }).toPass({ timeout: 25_000 });
    await expect(field(page, 'Email')).toHaveValue('maya@');
    await photograph(page, 'new-release');
    await button(page, 'Reload').click();
    await expect(shown(page)).toHaveId('third');
  });
});
