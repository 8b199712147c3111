import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import moment from 'moment-timezone';
import type { Page } from '@playwright/test';
import { addDays, dayOf } from '../../../domain/time/calendar';
import { DAY } from '../../../domain/time/durations';
import { expect, test } from '../support/fixtures';
import {
  button,
  chip,
  dialog,
  orderDetail,
  photograph,
  screen,
  signIn,
  tab,
} from '../support/steps';

const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });
const card = (page: Page, name: string) =>
  page.getByRole('radio', { name: new RegExp(`^${name} `) });
const daysAgo = (days: number) => dayOf(Date.now() - days * DAY, 'America/New_York');

async function exported(page: Page) {
  await button(screen(page), 'Export').click();
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await button(dialog(page), 'CSV').click();
  return readFile(await (await download).path(), 'utf8');
}

test.describe('reports', { tag: '@reports' }, () => {
  test('an order approved in a second browser appears without a reload', async ({
    page,
    device,
    company,
  }) => {
    await company.submit(company.brand, [[company.poster, 30]]);
    await signIn(page, company.admin);
    await tab(page, 'Reports').click();
    await expect(page.getByText('No orders in these dates')).toBeVisible();

    await company.addDepartment({ id: 'south', name: 'South region' }, [company.manager]);
    const ana = await company.addPerson('ana', 'Ana Ruiz', 'orderer', { departmentId: 'south' });
    const { orderId, number } = await company.submit(ana, [[company.poster, 12]]);
    const manager = await device(company.manager, `/approvals/${orderId}`);
    await button(orderDetail(manager), 'Approve').click();

    await expect(card(page, 'Spend')).toContainText('$120.00');
    await expect(card(page, 'Units')).toContainText('12');
    await expect(region(page, 'By department')).toContainText('South region$120.00');
    await expect(
      page.getByRole('table', { name: 'Spend by day' }).getByRole('cell', { name: '$120.00' }),
    ).toBeAttached();

    for (const [by, name] of [
      ['By item', 'Spring poster'],
      ['By department', 'South region'],
      ['By location', '0042'],
    ]) {
      await button(region(page, by), name).click();
      await expect(button(region(page, 'Orders'), 'Order')).toHaveText([
        new RegExp(`Order ${number}`),
      ]);
      await button(page, 'Back').click();
    }
    await company.advance(orderId, 'cancelled');
    await expect(page.getByText('No orders in these dates')).toBeVisible();
  });

  test('usage compares ranges, shows values on touch, opens orders and exports', async ({
    device,
    company,
  }) => {
    const flyer = await company.addItem({ name: 'Club flyer', sku: 'FL-1', unitPrice: 5_000 });
    for (const [days, item, qty] of [
      [40, company.poster, 8],
      [10, company.poster, 7],
      [2, flyer, 60],
    ] as const) {
      company.now = moment.tz('America/New_York').subtract(days, 'days').valueOf();
      await company.submit(company.rep, [[item, qty]]);
    }
    const page = await device(company.admin, '/reports?from=nonsense', {
      hasTouch: true,
      timezoneId: 'Asia/Tokyo',
    });
    await expect(card(page, 'Spend')).toContainText('$100.00Up 25% from $80.00');
    const { violations } = await new AxeBuilder({ page })
      .include('main')
      .withTags(['wcag2a', 'wcag2aa'])
      .analyze();
    expect(violations).toEqual([]);

    const chart = button(page, 'Choose a bar');
    await chart.tap({ position: { x: (await chart.boundingBox())!.width - 5, y: 100 } });
    for (let daysAgo = 0; daysAgo < 10; daysAgo++) await button(page, 'Earlier').tap();
    await expect(screen(page).getByRole('status')).toContainText('$70.00');
    await photograph(page, 'usage-touched');
    await button(page, 'See orders').tap();
    await button(region(page, 'Orders'), 'Order 1002').click();
    await expect(orderDetail(page)).toContainText('Spring poster');
    await page.goBack();
    await page.goBack();

    await card(page, 'Units').click();
    await expect(page.getByRole('heading', { name: 'Units by day' })).toBeVisible();
    expect(await exported(page)).toContain('Item,Spring poster,70.00,1,7,80.00,1,8');
    await button(page, 'See all by item').click();
    await expect(region(page, 'Usage by item').getByRole('button')).toHaveText([
      /^Club flyer\$30.00New/,
      /^Spring poster\$70.00Down 13%/,
    ]);
    expect(await exported(page)).toContain('Club flyer,30.00,1,60,0.00,0,0');
    await button(page, 'Back').click();

    await button(page, 'Dates').click();
    await chip(dialog(page), 'Last 12 months').click();
    await expect(page.getByRole('heading', { name: 'Units by month' })).toBeVisible();
    await expect(card(page, 'Spend')).toContainText('$180.00');
    await button(page, 'Dates').click();
    await dialog(page).getByLabel('From').fill(daysAgo(45));
    await dialog(page).getByLabel('To', { exact: true }).fill(daysAgo(50));
    await expect(dialog(page)).toContainText('This is before the first day');
    await dialog(page).getByLabel('To', { exact: true }).fill(daysAgo(5));
    await button(page, 'Show these dates').click();
    await expect(card(page, 'Spend')).toContainText('$150.00');
    await page.reload();
    await expect(card(page, 'Spend')).toContainText('$150.00');
  });

  test('tracking, budgets, stock and activity follow orders as they move', async ({
    page,
    company,
  }) => {
    const banner = await company.addItem({
      name: 'Roll-up banner',
      sku: 'BA-1',
      stockOnHand: 12,
      reorderPoint: 5,
    });
    await company.addItem({ name: 'Old sticker', sku: 'ST-1' });
    company.now = Date.now() - 6 * DAY;
    const late = await company.submit(company.rep, [[banner, 8]], {
      neededBy: addDays(daysAgo(0), -2),
    });
    company.now = null;
    await company.submit(company.rep, [[company.poster, 5]]);
    const waiting = await company.submit(company.rep, [[company.poster, 20]]);

    await signIn(page, company.admin, '/reports?view=tracking');
    const lateRow = button(screen(page), `Order ${late.number}`);
    await expect(region(page, 'Orders')).toContainText('North region3 orders · 1 late');
    await expect(lateRow).toHaveAccessibleName(/Status: Approved.*days late.*Approved 6/);
    await company.advance(late.orderId, 'shipped');
    await expect(lateRow).toHaveAccessibleName(/Status: Shipped/);
    await expect(page.getByRole('link', { name: /UPS.+1Z999AA10123451001/ })).toBeVisible();
    for (const [group, heading] of [
      ['By location', '0042 · Harbour Street'],
      ['By department', 'North region'],
    ]) {
      await chip(page, group).click();
      for (const [shown, count] of [
        ['Late now', '1 order'],
        ['Open now', '3 orders'],
        ['Shipments', '1 shipment'],
        ['Orders', '3 orders'],
      ]) {
        await chip(page, shown).click();
        await expect(screen(page)).toContainText(heading + count);
      }
    }
    expect(await exported(page)).toContain('Shipped,80.00,0.00,UPS,1Z999AA10123451001,,6,0,0');

    await chip(page, 'Budgets').click();
    const north = button(region(page, 'Budgets'), 'North region');
    await expect(north).toHaveAccessibleName(/Awaiting approval: \$200.00/);
    await company.advance(waiting.orderId, 'rejected');
    await expect(north).toHaveAccessibleName(/Awaiting approval: \$0.00/);
    const remaining = (await north.getAttribute('aria-label'))!.match(/Remaining: (\S+)/)![1];
    expect(await exported(page)).toContain(`,0.00,${remaining.slice(1)},`);

    await chip(page, 'Stock').click();
    const items = region(page, 'Stock').getByRole('button');
    await card(page, 'Running out').click();
    await expect(items).toHaveAccessibleName(
      /^Roll-up banner.*Free: 4 · Low stock.*Value: \$40.00.*Cover: 0.5 weeks/,
    );
    expect(await exported(page)).toContain('BA-1,Roll-up banner,4,0,40.00,8,0.5');
    await card(page, 'Nobody orders').click();
    await expect(items).toHaveText([/Old sticker/]);
    await company.addItem({ name: 'Rep badge', sku: 'RB-1', visibleToRoles: ['orderer'] });
    await expect(button(screen(page), 'Rep badge')).toBeVisible();

    await chip(page, 'Activity').click();
    await expect(button(screen(page), `Order ${waiting.number} · Rejected`)).toBeVisible();
    await company.advance(late.orderId, 'delivered');
    await expect(button(screen(page), `Order ${late.number} · Delivered`)).toBeVisible();
    await chip(page, 'Alerts').click();
    await expect(region(page, 'Activity')).toContainText('Roll-up banner · Stock is low');
    await expect(region(page, 'Activity')).not.toContainText('Rejected');
    expect(await exported(page)).toContain('Roll-up banner,Stock is low,4 free');

    await tab(page, 'Home').click();
    await expect(screen(page).getByText(remaining, { exact: true })).toBeVisible();
  });
});
