import type { Page, Request, Route } from '@playwright/test';
import { campaignLine, campaignSteps } from '../../../dev/samples/campaignSteps';
import { stagedRef } from '../../../functions/src/campaigns/stagedOrder';
import { expect, test } from '../support/fixtures';
import {
  button,
  chip,
  dialog,
  orderDetail,
  orderStatus,
  photograph,
  screen,
  signIn,
} from '../support/steps';
import { figure, plan, tick, totals } from './editorSteps';

/** Submits the campaign, and gives `interrupt` the request that would place its order. */
async function submitInterrupted(page: Page, interrupt: (route: Route) => Promise<void>) {
  const places = (request: Request) => Boolean(request.postData()?.includes('submitCampaign'));
  await page.route('**/submitOrder', route =>
    places(route.request()) ? interrupt(route) : route.continue(),
  );
  await button(page, 'Review and submit').click();
  const interrupted = page.waitForEvent('requestfailed', { predicate: places, timeout: 60_000 });
  await button(dialog(page), 'Submit').click();
  await interrupted;
}

test('an interrupted submit leaves the whole order or none, and cancelling gives it all back @campaigns', async ({
  page,
  company,
}) => {
  const { poster } = company;
  await company.addDepartment({
    id: 'brand',
    name: 'Brand',
    budgetAmount: 500_00,
    autoApproveUnder: 500_00,
  });
  await company.addLocation({ id: 'mill', name: 'Mill Road', storeCode: '0057' });
  const { id } = await campaignSteps(company, company.admin).save({
    departmentId: 'brand',
    lines: [campaignLine(poster, 6)],
  });
  const destinationsOf = (orderId: string) => company.all(`orders/${orderId}/destinations`);
  await signIn(page, company.admin, `/admin/campaigns/${id}`);

  await test.step('cut off before the order is placed', async () => {
    await submitInterrupted(page, route => route.abort());
    await expect(dialog(page)).toContainText('Cropmark did not answer');
    await page.reload();
    await expect(figure(page, 'Budget effect')).toContainText('Leaves $380.00');
    expect(await company.all('orders')).toEqual([]);
    expect(await company.item(poster)).toMatchObject({ stockOnHand: 1_000, reserved: 0 });

    // The emulator has no TTL, so this deletes what TTL would.
    const [staged] = await company.all('stagedOrders');
    expect(await destinationsOf(staged.id)).toHaveLength(2);
    await stagedRef(company.org, staged.id).delete();
    await expect.poll(() => destinationsOf(staged.id)).toEqual([]);
  });

  await test.step('cut off after it is placed', async () => {
    const loseTheAnswer = (route: Route) => route.fetch().then(() => route.abort());
    await submitInterrupted(page, loseTheAnswer);
    await expect(screen(page).getByText('Approved', { exact: true })).toBeVisible();
    const orders = await company.all('orders');
    expect(orders).toMatchObject([{ total: 120_00 }]);
    expect(await destinationsOf(orders[0].id)).toHaveLength(2);
    expect(await company.item(poster)).toMatchObject({ stockOnHand: 988, reserved: 12 });
    await expect.poll(() => company.all('reportShares')).toMatchObject([{ spent: 120_00 }]);
  });

  await test.step('cancel', async () => {
    await button(screen(page), 'Order 1001').click();
    await expect(orderDetail(page)).toContainText('To 2 stores');
    await photograph(page, 'order');
    await button(orderDetail(page), 'Cancel order').click();
    await button(dialog(page), 'Cancel order').click();
    await expect(orderStatus(page)).toHaveText('Cancelled');
    expect(await company.item(poster)).toMatchObject({ stockOnHand: 1_000, reserved: 0 });
    expect(await company.all('departments/brand/spend')).toMatchObject([{ spent: 0, awaiting: 0 }]);
    await expect.poll(() => company.all('invoices')).toMatchObject([{ status: 'void' }]);
    await expect.poll(() => company.all('reportShares')).toMatchObject([{ rowsJson: '[]' }]);
  });

  await test.step('edit it again, copy it and delete the copy', async () => {
    await button(screen(page), 'Back').click();
    await expect(totals(page)).toHaveText(['12', '$120.00']);
    await photograph(page, 'cancelled');
    await button(page, 'Edit again').click();
    await chip(page, 'Stores').click();
    await button(plan(page), 'Pick stores').click();
    await tick(page, '0057 · Mill Road');
    await button(dialog(page), 'Done · 1 store').click();
    await button(screen(page), 'Back').click();
    await button(dialog(page), 'Keep editing').click();

    await chip(page, 'Details').click();
    await button(plan(page), 'Copy').click();
    await button(dialog(page), 'Create draft').click();
    await expect(page.getByRole('heading', { name: 'Copy of Spring launch' })).toBeVisible();
    await expect(totals(page)).toHaveText(['6', '$60.00']);
    await chip(page, 'Details').click();
    await button(plan(page), 'Delete').click();
    await button(dialog(page), 'Delete draft').click();
    await expect(button(screen(page), 'Spring launch')).toContainText('Draft');
    await expect(button(screen(page), 'Copy of')).toBeHidden();
  });
});
