import type { Item } from '../../../domain/catalog/item';
import { dayOf } from '../../../domain/time/calendar';
import { DAY, HOUR, MINUTE } from '../../../domain/time/durations';
import type { Company } from '../../support/company';
import { addPicture } from '../../support/addPicture';
import {
  addToCart,
  button,
  chip,
  dialog,
  field,
  orderDetail,
  orderStatus,
  photograph,
  screen,
  signIn,
  submitCart,
  tab,
} from '../support/steps';
import { banner, expect, readyForOffline, storedText, test } from './tablet';

async function changeItem(company: Company, { id }: Item, change: Partial<Item>) {
  const updatedAt = Date.now();
  const batch = company.context.db.batch();
  batch.update(company.org.items.doc(id), { ...change, updatedAt });
  if (change.active === false || change.visibleToRoles) {
    batch.set(company.org.collection<any>('withdrawals').doc(id), { id, updatedAt });
  }
  await batch.commit();
}

async function serverCart(company: Company) {
  const lines = await company.all(`users/${company.rep.id}/cart`);
  return lines.flatMap(line => (line.removed ? [] : `${line.itemName} × ${line.qty}`)).sort();
}

test.describe('with no signal', { tag: '@offline' }, () => {
  test('acceptance 11: offline, Orders shows the cached orders and Submit is disabled', async ({
    page,
    company,
    signal,
    wifi,
  }) => {
    const { rep, poster } = company;
    const imageUrls = [await addPicture(company, 'item', '#e8833a')];
    await company.addItem({ name: 'Window banner with eyelets, large', sku: 'WB-7', imageUrls });
    await company.addLocation({ name: 'Mill Lane', storeCode: '0050', departmentId: 'north' });
    await company.org.ref.update({ logoUrl: await addPicture(company, 'logo', '#14594a') });
    company.now = Date.now() - 10 * DAY;
    const shipped = await company.submit(rep, [[poster, 2]]);
    await company.advance(shipped.orderId, 'shipped');
    company.now = null;
    await company.submit(rep, [[poster, 30]]);

    // Only Home is opened, and the ID token has expired by the next start.
    await signIn(page, rep);
    await readyForOffline(
      page,
      `/shipments/["${shipped.orderId}"]`,
      'data:image/webp',
      '/invoice/',
    );
    await signal.lose();
    await page.clock.setSystemTime(Date.now() + 3 * HOUR + MINUTE);
    await page.reload();

    await expect(banner(page)).toHaveText(/Offline\s*Last updated 3 hours ago/);
    await expect(page.getByRole('img', { name: 'Fernhill Stores logo' })).toBeAttached();
    await expect(screen(page)).toContainText('$300.00 awaiting approval');
    await photograph(page, 'offline-home');

    await tab(page, 'Catalog').click();
    await photograph(page, 'offline-catalog');
    await page.getByLabel('Search name or SKU').fill('windw');
    await expect(button(screen(page), 'Spring poster')).toBeHidden();
    const thumbnail = button(screen(page), 'Window banner').locator('img');
    await expect(thumbnail).toHaveJSProperty('naturalWidth', 300);

    await page.goto('/invoices?status=unpaid');
    await expect(page.getByRole('region', { name: 'Invoice detail' })).toContainText('2 × $10.00');
    await photograph(page, 'offline-invoices');
    await chip(page, 'Paid').click();
    await expect(screen(page)).toContainText('No matches');

    const listed = screen(page).getByRole('button', { name: /^Order 100\d/ });
    await page.goto(`/orders?from=${dayOf(Date.now() - 2 * DAY, 'America/New_York')}`);
    await expect(listed).toHaveText([/1002/]);
    await page.goto('/orders');
    await expect(listed).toHaveText([/1002/, /1001/]);
    await expect(button(page, 'Cancel order')).toBeDisabled();
    await photograph(page, 'offline-orders');
    await chip(page, 'Shipped').click();
    await expect(listed).toHaveText([/1001/]);
    const { latestTracking } = await company.order(shipped.orderId);
    await expect(orderDetail(page)).toContainText(latestTracking!.trackingNumber);
    await expect(orderDetail(page)).toContainText('Submitted');

    await button(page, 'Reorder').click();
    await field(page, 'Quantity of Spring poster').fill('4');
    await button(dialog(page), 'Ship to').click();
    await dialog(page).getByLabel('Search').fill('mill');
    await dialog(page).getByText('Mill Lane').click();
    const submit = button(page, 'Submit · $40.00');
    await expect(submit).toBeDisabled();
    await expect(submit).toHaveCSS('background-color', 'rgb(20, 89, 74)');
    await expect(dialog(page)).toContainText('This needs a connection');
    await photograph(page, 'offline-cart');

    await signal.regain();
    await expect(submit).toBeEnabled();
    await expect.poll(() => serverCart(company)).toEqual(['Spring poster × 4']);
    expect(wifi.calls.filter(path => path.endsWith('submitOrder'))).toEqual([]);
  });

  test('Wi-Fi that leads nowhere disables Approve, until it leads somewhere', async ({
    page,
    company,
    wifi,
  }) => {
    await company.submit(company.rep, [[company.poster, 30]]);
    await signIn(page, company.manager, '/approvals');
    await readyForOffline(page, '/timeline/');

    wifi.set('leadsNowhere');
    await page.reload();
    await expect(orderDetail(page)).toContainText('$300.00');
    await expect(banner(page)).toContainText('Offline');
    expect(await page.evaluate(() => navigator.onLine)).toBe(true);
    await expect(button(page, 'Approve')).toBeDisabled();
    await expect(button(page, 'Reject')).toBeDisabled();
    await expect(orderDetail(page)).toContainText('This needs a connection');

    await company.submit(company.rep, [[company.poster, 20]]);
    wifi.set('up');
    await expect(button(page, 'Approve')).toBeEnabled();
    await expect(tab(page, 'Approvals')).toHaveAccessibleName('Approvals, 2');
  });

  test('reconnecting merges the cart with another device’s and points out what changed', async ({
    page,
    device,
    otherWifi,
    company,
    signal,
  }) => {
    const [flyer, sign, wobbler] = await Promise.all(
      ['Club flyer', 'Door sign', 'Shelf wobbler', 'Table tent'].map(name =>
        company.addItem({ name, sku: name }),
      ),
    );
    const wanted = [company.poster, flyer, sign].map(item => [item, 5] as [Item, number]);
    for (const line of (await company.cartInput(company.rep, wanted)).lines) {
      const entry = { ...line, addedAt: Date.now(), removed: false };
      await company.org.cartOf(company.rep.id).doc(line.id).set(entry);
    }
    const [phone] = await Promise.all([
      device(company.rep, '/', { proxy: { server: otherWifi.address }, serviceWorkers: 'block' }),
      signIn(page, company.rep),
    ]);
    await expect(tab(page, 'Cart')).toHaveAccessibleName('Cart, 3');
    await readyForOffline(page);

    await signal.lose();
    await addToCart(page, 'Shelf wobbler', 7);
    await tab(page, 'Cart').click();
    await field(page, 'Quantity of Club flyer').fill('9');
    await button(page, 'Remove Door sign').click();
    await expect.poll(() => storedText(page)).toContain('"removed":true');
    await page.reload();
    await expect(field(page, 'Quantity of Club flyer')).toHaveValue('9');

    await addToCart(phone, 'Table tent', 2);
    await tab(phone, 'Cart').click();
    await button(phone, 'Remove Club flyer').click();
    await field(phone, 'Quantity of Door sign').fill('6');
    await expect
      .poll(() => serverCart(company))
      .toEqual(['Door sign × 6', 'Spring poster × 5', 'Table tent × 2']);
    await changeItem(company, company.poster, { unitPrice: 120_000, stockOnHand: 3 });
    await changeItem(company, wobbler, { active: false });
    await changeItem(company, sign, { visibleToRoles: ['admin'] });
    await changeItem(company, flyer, { visibleToRoles: ['orderer'] });

    await signal.regain();
    await expect(page.getByText('2 items in your cart changed')).toBeAttached();
    await expect
      .poll(() => serverCart(company))
      .toEqual(['Shelf wobbler × 7', 'Spring poster × 5', 'Table tent × 2']);
    for (const each of [page, phone]) await expect(button(dialog(each), 'Remove')).toHaveCount(3);
    await expect(dialog(page)).toContainText('Price changed from $10.00 to $12.00');
    await expect(dialog(page)).toContainText('Only 3');
    await expect(dialog(page)).toContainText('No longer available');
    await expect(dialog(page)).toContainText('Club flyer was ordered or removed on another device');
    await photograph(page, 'reconnected-cart');

    // A slow transaction lands while the app is closed, behind changes that it has already seen.
    await page.goto('about:blank');
    await company.addItem({
      name: 'Late leaflet',
      sku: 'LL-1',
      updatedAt: flyer.updatedAt + 1_000,
    });
    await page.goto('/catalog');
    for (const name of ['Late leaflet', 'Club flyer', 'Spring poster', 'Table tent']) {
      await expect(button(page, name)).toBeVisible();
    }
    await expect(screen(page).getByRole('button', { name: /in stock/ })).toHaveCount(4);
  });

  test('two tabs that edit the cart each keep their edits', async ({ page, company, signal }) => {
    await Promise.all(
      ['Club flyer', 'Door sign'].map(name => company.addItem({ name, sku: name })),
    );
    await signIn(page, company.rep);
    await addToCart(page, 'Spring poster', 5);
    await expect.poll(() => serverCart(company)).toEqual(['Spring poster × 5']);
    await readyForOffline(page);
    await signal.lose();
    const other = await page.context().newPage();
    await other.goto('/');
    await expect(tab(other, 'Cart')).toHaveAccessibleName('Cart, 1');

    await addToCart(other, 'Club flyer', 3);
    await tab(other, 'Cart').click();
    await button(other, 'Remove Spring poster').click();
    await expect.poll(() => storedText(other)).toContain('"removed":true');
    await other.close();
    await addToCart(page, 'Door sign', 4);
    await tab(page, 'Cart').click();
    await field(page, 'Quantity of Spring poster').fill('9');
    await expect.poll(() => storedText(page)).toContain('"qty":9');

    await page.reload();
    await expect(field(page, 'Quantity of Club flyer')).toHaveValue('3');
    await expect(button(dialog(page), 'Remove')).toHaveCount(2);
    await signal.regain();
    await expect.poll(() => serverCart(company)).toEqual(['Club flyer × 3', 'Door sign × 4']);
    await expect.poll(() => storedText(page)).not.toContain('cart/edits/');
  });

  test('a submit whose reply is lost shows its one order after a restart', async ({
    page,
    company,
    wifi,
  }) => {
    await signIn(page, company.rep);
    await addToCart(page, 'Spring poster', 8);
    await readyForOffline(page);
    wifi.dropsReplyTo = /submitOrder$/;
    await submitCart(page);
    await expect(banner(page)).toContainText('Offline');

    await page.goto('/');
    await expect(tab(page, 'Home')).toBeVisible();
    wifi.set('up');
    await expect(orderStatus(page)).toHaveText('Approved');
    await expect(tab(page, 'Cart')).toHaveAccessibleName('Cart');
    expect(await company.all('orders')).toHaveLength(1);
    expect(wifi.calls.filter(path => path.endsWith('submitOrder'))).toHaveLength(1);

    await page.goto('/cart');
    await expect(dialog(page)).toContainText('Your cart is empty');
  });
});
