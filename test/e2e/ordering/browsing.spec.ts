import { PORTRAIT } from '../../support/browser';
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

test.describe('browsing', { tag: '@ordering' }, () => {
  test('empty places say so, and other people’s say "No access"', async ({ page, company }) => {
    const { orderId } = await company.submit(company.manager, [[company.poster, 1]]);
    await company.org.items.doc(company.poster.id).update({ active: false });
    await signIn(page, company.rep, '/catalog');
    await expect(screen(page)).toContainText('No items available to you');
    await tab(page, 'Orders').click();
    await expect(screen(page)).toContainText('No orders yet');
    await tab(page, 'Cart').click();
    await expect(dialog(page)).toContainText('Your cart is empty');

    for (const path of ['/approvals', '/admin', `/orders/${orderId}`]) {
      await page.goto(path);
      await expect(screen(page)).toContainText('No access');
    }
  });

  test('the catalog is searched despite typos, and filtered by category', async ({
    page,
    company,
  }) => {
    await company.addItem({
      name: 'Trail brochure',
      sku: 'BR-301',
      category: 'Brochures',
      description: 'Waterproof map',
    });
    await signIn(page, company.rep, '/catalog');
    const cards = screen(page).getByRole('button', { name: /in stock/ });
    const search = page.getByLabel('Search name or SKU');
    for (const typed of ['brochrue', 'br301', 'BR-301', 'waterprof']) {
      await search.fill('');
      await expect(cards).toHaveCount(2);
      await search.fill(typed);
      await expect(cards).toHaveText([/Trail brochure/]);
    }
    await chip(page, 'Posters').click();
    await expect(screen(page)).toContainText('No matches');
    await search.fill('');
    await expect(cards).toHaveText([/Spring poster/]);
  });

  test('a double tap on Approve does not reach the next order', async ({ page, company }) => {
    await company.submit(company.rep, [[company.poster, 20]]);
    await company.submit(company.rep, [[company.poster, 30]]);
    await signIn(page, company.manager, '/approvals');
    await button(page, 'Approve').click({ trial: true });

    const underTheFinger = await button(page, 'Approve').evaluate(async (approve: HTMLElement) => {
      const { x, y, width, height } = approve.getBoundingClientRect();
      const nextIsShown = () =>
        document.querySelector('[aria-label="Order detail"]')?.textContent.includes('Order 1002');
      approve.click();
      await new Promise(resolve =>
        new MutationObserver(() => nextIsShown() && resolve(null)).observe(document.body, {
          childList: true,
          subtree: true,
        }),
      );
      return document
        .elementFromPoint(x + width / 2, y + height / 2)!
        .closest('button, [role=button]')?.textContent;
    });
    expect(underTheFinger).toBeUndefined();

    await button(page, 'Approve').click();
    await expect(page.getByText('Nothing to approve')).toBeVisible();
  });

  test('orders are paged, filtered four ways, and keep their address', async ({
    page,
    company,
  }) => {
    await company.addDepartment({ id: 'south', name: 'South region' });
    await company.addLocation({
      id: 'old',
      name: 'Old Town',
      storeCode: '0118',
      departmentId: 'south',
    });
    const sofia = await company.addPerson('sofia', 'Sofia South', 'orderer', {
      departmentId: 'south',
      locationId: 'old',
    });
    // Still 9 March in New York.
    company.now = Date.parse('2026-03-10T02:00:00Z');
    const { orderId } = await company.submit(sofia, [[company.poster, 1]]);
    company.now = null;
    const recent = await company.order(
      (await company.submit(company.rep, [[company.poster, 1]])).orderId,
    );
    for (let n = 1; n <= 55; n++) {
      await company.org.orders
        .doc(`copy${n}`)
        .set({ ...recent, id: `copy${n}`, number: `${2000 + n}` });
    }

    await page.setViewportSize(PORTRAIT);
    await signIn(page, company.admin, '/orders');
    const cards = screen(page).getByRole('button', { name: /^Order \d/ });
    await cards.first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3_000);
      await expect(button(page, 'Order 1001')).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [50] });

    const leavesOnlyTheOldOrder = async (filter: () => Promise<void>) => {
      await button(page, 'Filters').click();
      await button(page, 'Clear all').click();
      await expect(page).toHaveURL('/orders');
      await filter();
      await button(page, 'Done').click();
      await expect(cards).toHaveText([/Order 1001/]);
    };
    await chip(page, 'Pending approval').click();
    await expect(cards).toHaveText([/Order 1001/]);
    await leavesOnlyTheOldOrder(async () => {
      await page.getByLabel('From', { exact: true }).fill('2026-03-09');
      await page.getByLabel('To', { exact: true }).fill('2026-03-09');
      await photograph(page, 'order-filters');
    });
    await leavesOnlyTheOldOrder(async () => {
      await button(page, 'Department').click();
      await button(page, 'South region').click();
    });
    await leavesOnlyTheOldOrder(async () => {
      await button(page, 'Location').click();
      await button(page, '0118 · Old Town').click();
    });

    await page.reload();
    await cards.click();
    await expect(orderDetail(page)).toContainText('Sofia South');
    await expect(page).toHaveURL(`/orders/${orderId}?locationId=old`);
    await page.goBack();
    await expect(cards).toHaveText([/Order 1001/]);
  });
});
