import { expect, test } from '../support/fixtures';
import {
  addToCart,
  button,
  dialog,
  field,
  orderDetail,
  orderStatus,
  photograph,
  receivedMail,
  screen,
  signIn,
  submitCart,
  tab,
} from '../support/steps';

test.describe('the specification', { tag: '@ordering' }, () => {
  test('acceptance 2: an item for admins is absent from an orderer’s catalog', async ({
    page,
    device,
    company,
  }) => {
    await company.addItem({ name: 'Board pack', sku: 'HQ-1', visibleToRoles: ['admin'] });
    await signIn(page, company.rep, '/catalog');
    await expect(button(page, 'Spring poster')).toBeVisible();
    await expect(page.getByText('Board pack')).toHaveCount(0);

    const admin = await device(company.admin, '/catalog');
    await expect(button(admin, 'Board pack')).toBeVisible();
  });

  test('acceptance 3: 70 of an item sold in 50s is blocked', async ({ page, company }) => {
    await company.addItem({ name: 'Club flyer', sku: 'FL-1', minQty: 50, qtyStep: 50 });
    await signIn(page, company.rep);
    await addToCart(page, 'Club flyer', 70);
    await expect(page.getByRole('alert')).toHaveText(
      'Quantity must go up in steps of 50. Try 50 or 100',
    );
    await expect(tab(page, 'Cart')).toHaveAccessibleName('Cart');

    await button(page, 'More').click();
    await expect(field(page, 'Quantity')).toHaveValue('100');
    await button(page, 'Add to cart · $1,000.00').click();
    await expect(tab(page, 'Cart')).toHaveAccessibleName('Cart, 1');
  });

  test('acceptance 4: 80 under a threshold of 100 is approved and confirmed by email', async ({
    page,
    company,
  }) => {
    await signIn(page, company.rep);
    await addToCart(page, 'Spring poster', 8);
    await submitCart(page);
    await expect(orderStatus(page)).toHaveText('Approved');

    const mail = await receivedMail(company.rep, /^Order 1001 is confirmed$/);
    expect(mail.text).toContain('8 × Spring poster: $80.00');
    expect(mail.html).toContain('#14594a');
    await expect(page).toHaveURL(mail.link);
    await expect
      .poll(() => company.all('emailLogs'))
      .toMatchObject([{ type: 'orderConfirmed', to: company.rep.email, status: 'sent' }]);

    await tab(page, 'Home').click();
    await expect(screen(page).getByText('$920.00')).toBeVisible();
  });

  test('acceptance 5: an order of 300 is approved only after the second approver', async ({
    page,
    device,
    company,
  }) => {
    await signIn(page, company.rep);
    await addToCart(page, 'Spring poster', 30);
    await tab(page, 'Cart').click();
    await expect(dialog(page)).toContainText(
      'Needs approval from Daniel Manager, then Priya Brand',
    );
    await expect(dialog(page)).toContainText('$700.00 left after this order');
    await button(dialog(page), 'Submit · $300.00').click();
    await expect(orderStatus(page)).toHaveText('Pending approval');

    const first = await device(
      company.manager,
      (await receivedMail(company.manager, /needs your approval/)).link,
    );
    await expect(orderDetail(first)).toContainText('$1,000.00 now, $700.00 after');
    await button(first, 'Approve').click();
    await expect(first.getByText('Nothing to approve')).toBeVisible();
    await expect(orderDetail(page)).toContainText('Waiting for Priya Brand');
    await expect(orderStatus(page)).toHaveText('Pending approval');

    const second = await device(
      company.brand,
      (await receivedMail(company.brand, /needs your approval/)).link,
    );
    await button(second, 'Approve').click();
    await expect(orderStatus(page)).toHaveText('Approved');
    await expect(screen(first)).toContainText('$700.00 left');
    await receivedMail(company.rep, /is confirmed/);
  });

  test('acceptance 6: rejecting needs a comment and leaves stock unchanged', async ({
    page,
    device,
    company,
  }) => {
    await company.submit(company.rep, [[company.poster, 30]]);
    await signIn(page, company.manager, '/approvals');
    await button(page, 'Reject').click();
    await button(dialog(page), 'Reject order').click();
    await expect(dialog(page).getByRole('alert')).toHaveText(
      'A comment is required to reject an order',
    );
    expect(await company.all('approvalActions')).toEqual([]);

    await field(page, 'Comment').fill('Use <b>last year’s</b> first');
    await photograph(page, 'reject');
    await button(dialog(page), 'Reject order').click();
    const mail = await receivedMail(company.rep, /was rejected/);
    expect(mail.html).toContain('Use &lt;b&gt;last year’s&lt;/b&gt; first');

    const rep = await device(company.rep, mail.link);
    await expect(orderStatus(rep)).toHaveText('Rejected');
    await expect(orderDetail(rep)).toContainText('Use <b>last year’s</b> first');
    expect(await company.item(company.poster)).toMatchObject({ stockOnHand: 1_000, reserved: 0 });
  });

  test('acceptance 7: 80 against a remaining 50 is over budget by 30', async ({
    page,
    company,
  }) => {
    const { orderId } = await company.submit(company.rep, [[company.poster, 95]]);
    await company.advance(orderId, 'approved');
    await signIn(page, company.rep);
    await expect(screen(page).getByText('$50.00', { exact: true })).toBeVisible();
    await addToCart(page, 'Spring poster', 8);

    const answer = page.waitForResponse(
      response => response.url().endsWith('/submitOrder') && response.request().method() === 'POST',
    );
    await submitCart(page);
    expect((await (await answer).json()).error.message).toBe('Over budget by 30');
    await expect(
      dialog(page).getByRole('alert').getByText('Over budget by 30', { exact: true }),
    ).toBeVisible();
    await expect(field(page, 'Quantity of Spring poster')).toHaveValue('8');
    expect(await company.all('orders')).toHaveLength(1);
  });

  test('acceptance 8: approving 5 of 12 with a reorder point of 10 alerts the admin', async ({
    page,
    company,
  }) => {
    const banner = await company.addItem({
      name: 'Roll-up banner',
      sku: 'BN-1',
      stockOnHand: 12,
      reorderPoint: 10,
    });
    await signIn(page, company.rep);
    await addToCart(page, 'Roll-up banner', 5);
    await submitCart(page);
    await expect(orderStatus(page)).toHaveText('Approved');

    const mail = await receivedMail(company.admin, /^Low stock: Roll-up banner$/);
    expect(mail.text).toContain('Free to order: 7');
    expect(await company.all('stockAlerts')).toMatchObject([
      { itemId: banner.id, level: 7, resolved: false },
    ]);
    expect(await company.all('emailLogs')).toContainEqual(
      expect.objectContaining({ type: 'lowStock', to: company.admin.email }),
    );
    await tab(page, 'Catalog').click();
    await expect(button(page, 'Roll-up banner')).toContainText(/7 in stock.*Low stock/);
  });

  test('acceptance 9: the orderer sees the tracking number that an admin adds', async ({
    page,
    device,
    company,
  }) => {
    const { orderId } = await company.submit(company.rep, [[company.poster, 8]]);
    const rep = await device(company.rep, `/orders/${orderId}`);
    await signIn(page, company.admin, '/orders');
    await button(page, 'Start production').click();
    await button(dialog(page), 'Start production').click();
    await button(page, 'Add shipment').click();
    await field(page, 'Carrier').fill('UPS');
    await field(page, 'Tracking number').fill('1Z999AA10123456784');
    await photograph(page, 'add-shipment');
    await button(dialog(page), 'Add shipment').click();

    await expect(orderStatus(rep)).toHaveText('Shipped');
    await expect(rep.getByRole('group', { name: 'Shipment' })).toContainText('1Z999AA10123456784');
    await expect(button(rep, 'Cancel order')).toHaveCount(0);
    const mail = await receivedMail(company.rep, /has shipped/);
    expect(mail.text).toContain('Tracking number: 1Z999AA10123456784');
    expect(await company.all('emailLogs')).toContainEqual(
      expect.objectContaining({ type: 'shipped', to: company.rep.email }),
    );

    await button(page, 'Mark delivered').click();
    await expect(orderStatus(rep)).toHaveText('Delivered');
  });

  test('acceptance 10: Reorder keeps the other lines and names the inactive item', async ({
    page,
    company,
  }) => {
    const decal = await company.addItem({ name: 'Winter decal', sku: 'DE-1' });
    const { orderId } = await company.submit(company.rep, [
      [company.poster, 3],
      [decal, 2],
    ]);
    await company.advance(orderId, 'delivered');
    await company.org.items.doc(decal.id).update({ active: false });
    await company.org.items.doc(company.poster.id).update({ unitPrice: 125_000 });

    await signIn(page, company.rep, `/orders/${orderId}`);
    await button(page, 'Reorder').click();
    await expect(dialog(page).getByRole('status').first()).toHaveText(
      'Winter decal is no longer available and was left out. Spring poster: price changed from $10.00 to $12.50 each.',
    );
    await expect(field(page, 'Quantity of Spring poster')).toHaveValue('3');
    await expect(button(dialog(page), 'Remove')).toHaveCount(1);
    await expect(button(page, 'Submit · $37.50')).toBeVisible();

    // A toast that is raised now shows over the sheet, and not behind it.
    await company.org.items
      .doc(company.poster.id)
      .update({ unitPrice: 130_000, updatedAt: Date.now() });
    await expect(dialog(page).getByRole('status').last()).toContainText('has a new price');
    await photograph(page, 'toast');
  });
});
