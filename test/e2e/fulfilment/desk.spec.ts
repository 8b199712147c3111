import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { submitOrderCall } from '../../../domain/orders/contracts';
import { DAY } from '../../../domain/time/durations';
import { placeCampaign } from '../../support/campaign';
import type { Company } from '../../support/company';
import { callOverHttp, idTokenOf } from '../../support/overHttp';
import { pdfText } from '../../support/pdfReader';
import { addCard } from '../../support/personalised';
import { expect, test } from '../support/fixtures';
import {
  button,
  chip,
  dialog,
  field,
  orderDetail,
  orderStatus,
  photograph,
  receivedMail,
  screen,
  signIn,
  tab,
} from '../support/steps';
import {
  confirmImport,
  importTracking,
  previewTracking,
  slipSearch,
  startProduction,
} from './steps';

const tick = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true }).click();
const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const close = (page: Page) =>
  dialog(page).getByRole('button', { name: 'Close', exact: true }).click();

/** The text of each page of the PDF that pressing this hands over. */
async function pdfFrom(pressed: Locator): Promise<string[]> {
  const downloading = pressed.page().waitForEvent('download', { timeout: 90_000 });
  await pressed.click();
  const pages = await pdfText(await readFile(await (await downloading).path()));
  return pages.map(text => text.replace(/\s+/g, ' '));
}

async function printPaper(page: Page, name: string) {
  const pages = await pdfFrom(button(page, name));
  await close(page);
  return pages;
}

/** As a scanner does: it types wherever the focus is. */
async function scan(page: Page, number: string) {
  await expect(slipSearch(page)).toBeFocused();
  await page.keyboard.type(`${number}\n`);
}

/** One order and copies of it. The emulator would queue the app's calls behind 50 submits' triggers. */
async function addApprovedOrders(company: Company, count: number) {
  const { org, rep, poster } = company;
  const order = await company.order((await company.submit(rep, [[poster, 1]])).orderId);
  const [destination] = await company.all(`orders/${order.id}/destinations`);
  const batch = company.context.db.batch();
  for (let copy = 1; copy < count; copy++) {
    const id = `copy${copy}`;
    batch.set(org.orders.doc(id), { ...order, id, number: String(Number(order.number) + copy) });
    batch.set(org.destinationsOf(id).doc(destination.id), { ...destination, orderId: id });
  }
  batch.update(org.items.doc(poster.id), {
    stockOnHand: poster.stockOnHand - count,
    reserved: count,
  });
  await batch.commit();
}

test.describe('the fulfilment desk', { tag: '@fulfilment' }, () => {
  test('50 approved orders are shipped, with slips and tracking, in at most 12 taps', async ({
    page,
    company,
  }) => {
    test.slow();
    await addApprovedOrders(company, 50);
    await signIn(page, company.admin);
    let taps = 0;
    await page.exposeFunction('countTap', () => taps++);
    await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

    await button(screen(page), 'Shipments').click();
    await expect(chip(page, 'To produce: 50')).toBeChecked();
    await tick(page, 'Select all');
    await button(page, 'Start production').click();
    await button(page, 'Start 50 orders').click();
    await expect(dialog(page)).toContainText('50 of 50 went through', { timeout: 90_000 });
    await button(page, 'Done').click();

    await expect(chip(page, 'In production: 50')).toBeChecked();
    const slips = await printPaper(page, 'Packing slips');
    const numbers = slips.map(slip => /Packing slip (\d+)/.exec(slip)![1]);
    await previewTracking(page, [
      'Reference 1,Tracking Number',
      ...numbers.map(number => `${number},1Z999AA1000000${number}`),
    ]);
    await confirmImport(page, 50);

    // Choosing the file in the device's own picker is one more.
    expect(taps + 1).toBe(11);
    const orders = await company.all('orders');
    expect(orders.map(order => [order.status, order.latestTracking])).toEqual(
      orders.map(({ number }) => [
        'shipped',
        { carrier: 'UPS', trackingNumber: `1Z999AA1000000${number}` },
      ]),
    );
    expect(await company.item(company.poster)).toMatchObject({ stockOnHand: 950, reserved: 0 });
    const emailed = async () =>
      (await company.all('emailLogs')).filter(
        log => log.type === 'shipped' && log.status === 'sent',
      );
    await expect.poll(emailed, { timeout: 90_000 }).toHaveLength(50);
  });

  test('a long queue is counted whole and read in parts, and its last order can be reached', async ({
    page,
    company,
  }) => {
    await company.org.items.doc(company.poster.id).update({ stockOnHand: 2_000 });
    company.poster.stockOnHand = 2_000;
    await addApprovedOrders(company, 1_003);
    await company.org.orders
      .doc('copy1001')
      .update({ createdAt: Date.now(), userName: 'Last Comer' });
    await company.org.orders
      .doc('copy1002')
      .update({ createdAt: Date.now(), neededBy: '2020-01-01' });
    await signIn(page, company.admin, '/admin/shipments');
    await expect(chip(page, 'To produce: 1,003')).toContainText('1 late');
    await expect(page.getByRole('checkbox').nth(1)).toHaveAccessibleName('Order 2003');

    await tick(page, 'Select all');
    await expect(screen(page)).toContainText('1,000 selected');
    await slipSearch(page).fill('comer');
    await expect(chip(page, 'To produce: 0+')).toBeVisible();
    await photograph(page, 'long');
    await button(page, 'Show more').click();
    await expect(chip(page, 'To produce: 1')).toBeVisible();
    await expect(button(screen(page), 'Order 2002')).toBeVisible();
  });

  test('Select all on a later visit takes in the orders that came meanwhile', async ({
    page,
    company,
  }) => {
    await addApprovedOrders(company, 53);
    const latecomer = company.org.orders.doc('copy52');
    await latecomer.update({ status: 'pendingApproval' });
    await page.clock.install();
    await signIn(page, company.admin, '/admin/shipments');
    await tick(page, 'Select all');
    await expect(screen(page)).toContainText('52 selected');

    await button(page, 'Back').click();
    await expect(chip(page, 'To produce')).toHaveCount(0);
    await page.clock.fastForward('01:05');
    await latecomer.update({ status: 'approved' });
    await button(screen(page), 'Shipments').click();
    await tick(page, 'Select all');
    await expect(screen(page)).toContainText('53 selected');
  });

  test('queues are sorted and searched, and give papers and imposed print files', async ({
    page,
    company,
  }) => {
    const { rep, poster } = company;
    const card = await addCard(company);
    const banner = await company.addItem({ name: 'Banner', sku: 'BN-1', binLocation: 'A-07' });
    const dayIn = (days: number) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);
    await company.submit(rep, [[banner, 2]], { neededBy: dayIn(40) });
    await company.submit(rep, [
      [banner, 3],
      [poster, 4],
    ]);
    const cards = await company.cartInput(
      rep,
      [[card, 100, { personalisation: { name: 'Maya Okafor' } }]],
      { neededBy: dayIn(2) },
    );
    await callOverHttp(await idTokenOf(rep), submitOrderCall, cards);
    company.now = Date.now() - 9 * DAY;
    await company.submit(rep, [[poster, 1]], { neededBy: dayIn(-3) });
    company.now = null;
    await company.advance((await company.submit(rep, [[banner, 1]])).orderId, 'shipped');

    await signIn(page, company.admin, '/admin');
    await button(screen(page), 'Shipments').click();
    await expect(screen(page)).toContainText(
      /Order 1004.*days late.*Order 1003.*Order 1002.*Order 1001/,
    );
    await slipSearch(page).fill('bn-1');
    await expect(chip(page, 'To produce: 2')).toBeVisible();
    await expect(chip(page, 'In transit: 1')).toBeVisible();
    await button(page, 'Clear').click();
    await expect(chip(page, 'To produce: 4')).toBeVisible();
    await tick(page, 'Select all');
    await tick(page, 'Order 1004');
    await photograph(page, 'desk');

    expect((await printPaper(page, 'Pick list'))[0]).toMatch(
      /A-07 BN-1 Banner 2 for 1001, 3 for 1002 5 PO-100 Spring poster 4 for 1002 4/,
    );
    const tickets = await printPaper(page, 'Job tickets');
    expect(tickets).toHaveLength(3);
    expect(tickets[0]).toMatch(/1003-1 Business card.*Front.*Back.*100 pieces/);

    await button(page, 'Print files').click();
    const oneUp = await pdfFrom(button(dialog(page), 'Download'));
    await chip(page, 'SRA3').click();
    await expect(dialog(page)).toContainText(/\d+ on a sheet/);
    await button(page, 'Impose on SRA3').click();
    await expect(dialog(page)).toContainText('1003-1 Business card on SRA3.pdf');
    await photograph(page, 'press');
    expect(await pdfFrom(button(dialog(page), 'Download').last())).toHaveLength(oneUp.length);
    await close(page);

    await chip(page, 'In transit: 1').click();
    await tick(page, 'Order 1005');
    for (const name of ['Mark delivered', 'Mark 1 order delivered', 'Done'])
      await button(page, name).click();
    await expect(screen(page)).toContainText('Nothing in transit');
    await slipSearch(page).fill('1005');
    await button(page, 'Open order').click();
    await expect(orderStatus(page)).toHaveText('Delivered');
    await button(page, 'Back').click();
    await scan(page, '4040');
    await expect(screen(page)).toContainText('No order has this number');
  });

  test('a scanned order is partly shipped, corrected and closed with a credit', async ({
    page,
    company,
  }) => {
    const { orderId, number } = await company.submit(company.rep, [[company.poster, 8]]);
    await company.advance(orderId, 'inProduction');
    await signIn(page, company.admin, '/admin/shipments');
    await scan(page, number);
    await button(page, 'Add shipment').click();
    await field(page, 'Tracking number').fill('1Z999AA10123456780');
    await expect(field(page, 'Carrier')).toHaveValue('UPS');
    await field(page, 'Spring poster').fill('5');
    await button(dialog(page), 'Add shipment').click();
    await expect(group(page, 'Still to ship')).toContainText('3 × Spring poster');
    await photograph(page, 'partly');
    const [slip] = await pdfFrom(button(group(page, 'Shipment'), 'Packing slip'));
    expect(slip).toContain('Ordered To follow Enclosed Spring poster PO-100 8 3 5');

    await button(page, 'Correct tracking').click();
    await field(page, 'Tracking number').fill('1Z999AA10123456784');
    await button(page, 'Save').click();
    const carriersPage = 'https://www.ups.com/track?tracknum=1Z999AA10123456784';
    // Nothing may leave this machine, so the address is noted instead of opened.
    await page.evaluate('void (window.open = url => void (window.opened = url))');
    await page.getByRole('link', { name: 'UPS · 1Z999AA10123456784' }).click();
    expect(await page.evaluate('window.opened')).toBe(carriersPage);

    await button(page, 'Back').click();
    await expect(chip(page, 'In production: 1')).toBeVisible();
    await chip(page, 'In transit: 1').click();
    await button(screen(page), `Order ${number}`).click();
    await button(page, 'Close the rest').click();
    await button(page, 'Close and credit').click();
    await expect(dialog(page)).toContainText('Say why the rest will not ship');
    await field(page, 'Reason').fill('The last three were damaged');
    await photograph(page, 'close');
    await button(page, 'Close and credit').click();
    await expect(group(page, 'Closed and credited')).toContainText('3 × Spring poster');
    await expect(orderDetail(page)).toContainText('$30.00 of this was credited');
    expect((await receivedMail(company.rep, /corrected tracking/)).text).toContain(carriersPage);
    await button(page, 'Mark delivered').click();
    await expect(orderStatus(page)).toHaveText('Delivered');
  });

  test('a campaign is shipped by slip, by hand and by import', async ({ page, company }) => {
    const { orderId } = await placeCampaign(company, { storeCount: 5 });
    const { number } = await company.advance(orderId, 'approved');
    await signIn(page, company.admin);
    await startProduction(page, number);
    await button(page, 'Paperwork').click();
    const slips = await pdfFrom(button(page, 'Packing slips'));
    expect(slips).toHaveLength(5);
    expect(slips[2]).toContain(`${number}-S3 Ship to 0102 · Store 102`);
    await close(page);
    await close(page);

    await button(page, 'Add shipment').click();
    await page.getByLabel('Search stores').fill('0101');
    await expect(button(page, '0102')).toHaveCount(0);
    await button(page, '0101').click();
    await field(page, 'Tracking number').fill('1Z999AA10000000101');
    await button(dialog(page), 'Add shipment').click();
    await expect(orderDetail(page)).toContainText('4 of 5 stores left to ship');

    await button(page, 'Back').click();
    await button(screen(page), 'Shipments').click();
    await scan(page, `${number}-S3`);
    await expect(group(page, 'Still to ship')).toContainText('0102 · Store 102');
    await photograph(page, 'store');
    await button(page, 'Add shipment').click();
    await field(page, 'Tracking number').fill('1Z999AA10000000102');
    await button(dialog(page), 'Add shipment').click();
    await expect(group(page, 'Shipment')).toContainText('0102 · Store 102');

    const rest = ['0042', '0103', '0104'].map(storeCode => ({
      orderNumber: number,
      storeCode,
      trackingNumber: `1Z999AA1000000${storeCode}`,
    }));
    await importTracking(page, rest);
    await button(page, 'Done').click();
    await scan(page, number);
    await expect(orderDetail(page)).toContainText('0 of 5 stores left to ship · 5 on the way');
    await expect(group(page, 'Shipment')).toHaveCount(3);
    await button(page, 'Find a store').click();
    await button(page, '0101').click();
    await expect(group(page, 'Shipment')).toContainText(['1Z999AA10000000101']);
    await tab(page, 'Home').click();
    await expect(group(page, 'Spring launch').getByRole('link')).toHaveText(
      'UPS · 1Z999AA10000000042',
    );
    await photograph(page, 'home');
  });
});
