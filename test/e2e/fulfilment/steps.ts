import { expect, type Page } from '@playwright/test';
import { button, dialog, orderStatus, screen } from '../support/steps';

export const slipSearch = (page: Page) => screen(page).getByLabel('Search, or scan a slip');

/** As a signed-in admin, from any screen. */
export async function startProduction(page: Page, orderNumber: string) {
  await page.goto(`/admin/shipments/${orderNumber}`);
  await button(page, 'Start production').click();
  await button(dialog(page), 'Start production').click();
  await expect(orderStatus(page)).toHaveText('In production');
}

/** From the Shipments screen, as far as the preview. */
export async function previewTracking(page: Page, lines: string[]) {
  await button(page, 'Import tracking').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await chooser).setFiles({ name: 'carrier.csv', mimeType: 'text/csv', buffer });
  await expect(screen(page)).toContainText('Preview of carrier.csv');
}

export async function confirmImport(page: Page, rowCount: number) {
  await button(page, `Import ${rowCount} ${rowCount === 1 ? 'row' : 'rows'}`).click();
  await expect(screen(page).getByText('Import finished')).toBeVisible({ timeout: 90_000 });
  await expect(screen(page)).toContainText(`${rowCount} created`);
}

/** As a signed-in admin, from any screen. Each row ships all that is left for its store, by UPS. */
export async function importTracking(
  page: Page,
  rows: { orderNumber: string; storeCode: string; trackingNumber: string }[],
) {
  await page.goto('/admin/shipments');
  await previewTracking(page, [
    'Order,Store code,Carrier,Tracking number',
    ...rows.map(row => `${row.orderNumber},${row.storeCode},UPS,${row.trackingNumber}`),
  ]);
  await confirmImport(page, rows.length);
}
