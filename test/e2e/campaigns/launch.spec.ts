import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import { addDays, dayOf } from '../../../domain/time/calendar';
import { flag } from '../../support/pictures';
import { importTracking, startProduction } from '../fulfilment/steps';
import { expect, test } from '../support/fixtures';
import {
  button,
  chip,
  dialog,
  field,
  orderDetail,
  photograph,
  receivedMail,
  screen,
  signIn,
} from '../support/steps';
import { addCondition, countBy, figure, grid, openItem, plan, tick, totals } from './editorSteps';
import {
  BUDGET,
  dollars,
  EXPECTED,
  OPENING_STOCK,
  OVERRIDDEN,
  SETTINGS,
  stockTheCatalog,
  STORES_CSV,
  UNCOUNTED,
  UNPRINTABLE,
} from './launch';

const SLOW = { timeout: 90_000 };
const TOTALS_ROW = [
  ...EXPECTED.pieces.map(qty => qty.toLocaleString('en')),
  dollars(EXPECTED.total),
];

test.use({ companyOptions: { settings: SETTINGS } });

async function importStores(page: Page) {
  await button(screen(page), 'Import').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name: 'stores.csv', mimeType: 'text/csv', buffer: Buffer.from(STORES_CSV) });
  await button(page, 'Import 400 rows').click();
  await expect(screen(page).getByText('Import finished')).toBeVisible(SLOW);
}

async function startDraft(page: Page) {
  await page.goto('/admin/campaigns');
  await button(page, 'New campaign').click();
  await field(page, 'Name').fill('Spring launch');
  await page.getByLabel('In-store date').fill(addDays(dayOf(Date.now(), 'UTC'), 20));
  await button(dialog(page), 'Paying department').click();
  await button(dialog(page), 'Marketing').click();
  await button(dialog(page), 'Create draft').click();

  await expect(plan(page)).toContainText('401 of 401 stores');
  await button(plan(page), 'Departments').click();
  await button(dialog(page), 'Retail').click();
  await expect(plan(page)).toContainText('400 of 401 stores');
  await photograph(page, 'stores');
}

async function setRules(page: Page, names: string[]) {
  await chip(page, 'Items').click();
  await button(plan(page), 'Add items').click();
  for (const name of names) await tick(page, name);
  await button(dialog(page), 'Add 6 items').click();

  await countBy(page, 'Windows');
  await field(page, 'Spares').fill('1');
  await openItem(page, 'Entrance banner');
  await addCondition(page, 'Format', 'Flagship');
  await openItem(page, 'Shelf wobbler');
  await countBy(page, 'Windows');
  await field(page, 'For each').fill('4');
  await openItem(page, 'Table talker');
  await field(page, 'Per store').fill('8');
  await addCondition(page, 'Cafe');

  await openItem(page, 'Offer flyer');
  await field(page, 'Per store').fill('150');
  await expect(totals(page).nth(4)).toHaveText('60,00010,000 short');
  await photograph(page, 'shortfall');
  await field(page, 'Per store').fill('70');

  await expect(plan(page)).toContainText('Headline: Required');
  await openItem(page, 'Store poster');
  await button(plan(page), 'Edit wording').click();
  await field(page, 'Headline').fill('Spring is here');
  await button(dialog(page), 'Use this wording').click();

  await button(grid(page), `Window cling for ${OVERRIDDEN}`).click();
  await field(page, 'Quantity for this store').fill('12');
  await button(dialog(page), 'Set quantity').click();
}

async function settleProblems(page: Page) {
  await expect(screen(page)).toContainText(`2 stores need attention: ${UNCOUNTED}, ${UNPRINTABLE}`);
  await button(page, 'Review and submit').click();
  await expect(dialog(page)).toContainText('Fix or leave out 2 stores');
  await expect(button(dialog(page), 'Submit')).toBeDisabled();
  await button(dialog(page), 'Cancel').click();

  await button(page, 'Show them').click();
  await expect(grid(page)).toContainText('Windows is not filled in');
  await expect(grid(page)).toContainText('Store: Use at most 40 characters');
  await photograph(page, 'problems');
  await button(grid(page), UNCOUNTED).click();
  await button(dialog(page), 'Edit store').click();
  await field(page, 'Windows').fill('2');
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toContainText('Windows: 2');
  await button(dialog(page), 'Close').click();
  await button(page, 'Leave out 1 store').click();
}

async function exportedQuantities(page: Page) {
  await button(screen(page), 'Export').click();
  const download = page.waitForEvent('download', SLOW);
  await button(dialog(page), 'CSV').click();
  const rows = (await readFile(await (await download).path(), 'utf8')).trim().split(/\r?\n/);
  return rows.slice(1).map(row => row.split(',').slice(3, 9).map(Number));
}

async function markInstalled(page: Page) {
  await button(page, 'Mark installed').click();
  const chooser = page.waitForEvent('filechooser');
  await button(dialog(page), 'Add photo').click();
  const buffer = await flag(900, 600).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'window.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(dialog(page), 'Change photo')).toBeVisible();
  await button(dialog(page), 'Mark installed').click();
}

test('a launch for 400 stores, from import to one store’s confirmation @campaigns', async ({
  page,
  device,
  company,
}) => {
  test.slow();
  const items = await stockTheCatalog(company);
  const marketing = { id: 'marketing', name: 'Marketing', budgetAmount: BUDGET };
  await company.addDepartment(marketing, [company.manager]);
  await signIn(page, company.admin, '/admin/locations');
  await test.step('import', () => importStores(page));

  await test.step('build', async () => {
    await startDraft(page);
    await setRules(
      page,
      items.map(item => item.name),
    );
    await settleProblems(page);
    await button(page, 'Save draft').click();
    await expect(screen(page)).toContainText('Draft saved');
    await page.reload();
    await expect(totals(page)).toHaveText(TOTALS_ROW);
    await expect(figure(page, 'Budget effect')).toContainText(dollars(BUDGET - EXPECTED.total));
    expect((await new AxeBuilder({ page }).include('[role=table]').analyze()).violations).toEqual(
      [],
    );
    expect(await exportedQuantities(page)).toEqual(EXPECTED.stores.map(store => store.gets));
  });

  await button(page, 'Review and submit').click();
  await expect(dialog(page)).toContainText('Needs approval from Daniel Manager');
  await photograph(page, 'submit');
  await button(dialog(page), `Submit · ${dollars(EXPECTED.total)}`).click();
  await expect(screen(page).getByText('Pending approval')).toBeVisible(SLOW);
  const [order, ...others] = await company.all('orders');
  expect(others).toEqual([]);
  const destinations = sortBy(
    await company.all(`orders/${order.id}/destinations`),
    'address.storeCode',
  );
  expect(destinations.map(to => order.lines.map(line => to.quantities[line.id] ?? 0))).toEqual(
    EXPECTED.stores.map(store => store.gets),
  );

  await test.step('approve', async () => {
    const manager = await device(company.manager, `/approvals/${order.id}`);
    await button(orderDetail(manager), 'Spring launch').click();
    await expect(totals(manager)).toHaveText(TOTALS_ROW);
    await button(screen(manager), 'Back').click();
    await photograph(manager, 'approval');
    await button(orderDetail(manager), 'Approve').click();
    await expect(screen(page).getByText('Approved', { exact: true })).toBeVisible();
    await manager.close();
    for (const [at, item] of items.slice(0, 5).entries()) {
      const reserved = EXPECTED.pieces[at];
      expect(await company.item(item)).toMatchObject({
        reserved,
        stockOnHand: OPENING_STOCK - reserved,
      });
    }
    await expect
      .poll(() => company.all('invoices'), SLOW)
      .toMatchObject([{ amount: EXPECTED.total }]);
    await expect
      .poll(() => company.all('printFiles'), SLOW)
      .toMatchObject([{ complete: true, pieces: 399 }]);
  });

  const locationId = destinations.find(to => to.address.storeCode === OVERRIDDEN).id;
  const clerk = await company.addPerson('clerk', 'Sam Clerk', 'orderer', { locationId });

  await test.step('ship', async () => {
    await startProduction(page, order.number);
    await importTracking(
      page,
      EXPECTED.stores.map(({ code }) => ({
        orderNumber: order.number,
        storeCode: code,
        trackingNumber: `1Z999AA1012345${code}`,
      })),
    );
    for (const [at, item] of items.slice(0, 5).entries()) {
      const stockOnHand = OPENING_STOCK - EXPECTED.pieces[at];
      expect(await company.item(item)).toMatchObject({ stockOnHand, reserved: 0 });
    }
  });

  await test.step('one store confirms', async () => {
    await page.goto('/admin/campaigns');
    await button(screen(page), 'Spring launch').click();
    await expect(figure(page, 'Shipped')).toContainText('399 of 399');
    const store = await device(clerk);
    await expect(figure(store, 'Spring launch')).toContainText(
      /12 × Window cling10 × Shelf wobbler100 × Offer flyer1 × Store poster.*1Z999AA10123451002/,
    );
    await receivedMail(clerk, /Spring launch has shipped/);
    await button(store, 'Confirm receipt').click();
    await expect(figure(page, 'Delivered')).toContainText('1 of 399');
    await markInstalled(store);
    await expect(figure(page, 'Installed')).toContainText('1 of 399');
  });

  await test.step('report', async () => {
    await page.goto('/reports');
    await expect(page.getByRole('radio', { name: /^Spend / })).toContainText(
      dollars(EXPECTED.total),
    );
    await expect(page.getByRole('radio', { name: /^Units / })).toContainText(
      sum(EXPECTED.pieces).toLocaleString('en'),
    );
    const pages = (await company.all('reportTotals')).filter(({ book }) => book === order.day);
    const rows = pages.flatMap(({ rowsJson }) => JSON.parse(rowsJson));
    const credited = destinations.map(({ id }) => rows.find(([key]) => key.endsWith(id)));
    expect(sum(credited.map(([, spend]) => spend))).toBe(EXPECTED.total);
    expect(credited.map(([, , , units]) => units)).toEqual(
      EXPECTED.stores.map(store => sum(store.gets)),
    );
    expect(
      credited.filter(([, spend], at) => Math.abs(spend - EXPECTED.stores[at].cents) > 1),
    ).toEqual([]);

    await page.goto(`/orders?locationId=${locationId}`);
    await expect(button(screen(page), `Order ${order.number}`)).toContainText('399 stores');
  });
});
