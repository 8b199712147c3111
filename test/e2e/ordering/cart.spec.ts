import { PORTRAIT } from '../../support/browser';
import { expect, test } from '../support/fixtures';
import {
  addToCart,
  button,
  dialog,
  field,
  orderDetail,
  orderStatus,
  signIn,
  submitCart,
  tab,
} from '../support/steps';

test.describe('the cart', { tag: '@ordering' }, () => {
  test.use({ companyOptions: { settings: { shippingFee: 12_00 } } });

  test('survives a restart, follows the user, and takes a location, date and note', async ({
    page,
    device,
    company,
  }) => {
    await company.addLocation({ name: 'Mill Road', storeCode: '0057', departmentId: 'north' });
    const other = await device(company.rep);
    await signIn(page, company.rep);
    await addToCart(page, 'Spring poster', 2);
    await expect(tab(other, 'Cart')).toHaveAccessibleName('Cart, 1');
    await tab(other, 'Cart').click();
    await button(other, 'More').click();

    await page.goto('/cart');
    await expect(field(page, 'Quantity of Spring poster')).toHaveValue('3');
    await company.org.items
      .doc(company.poster.id)
      .update({ unitPrice: 110_000, updatedAt: Date.now() });
    await expect(dialog(page)).toContainText('Price changed from $10.00 to $11.00');

    await button(page, 'Ship to').click();
    await field(page, 'Search').or(page.getByRole('searchbox')).fill('mill');
    await button(dialog(page), '0057 · Mill Road').click();
    await page.getByLabel('Needed by').fill('2099-03-05');
    await field(page, 'Note').fill('Back door, please');
    await page.setViewportSize(PORTRAIT);
    await button(page, 'Submit · $45.00').click();

    await expect(orderDetail(page)).toContainText('To 0057 · Mill Road · Needed by Mar 5, 2099');
    await expect(orderDetail(page)).toContainText('Back door, please');
    await expect(dialog(other)).toContainText('Your cart is empty');

    await button(page, 'Cancel order').click();
    await button(dialog(page), 'Cancel order').click();
    await expect(orderStatus(page)).toHaveText('Cancelled');
  });

  test('takes back a rejected order whole, undoes a removal, and tells of a refusal once closed', async ({
    page,
    company,
  }) => {
    const mill = await company.addLocation({
      name: 'Mill Road',
      storeCode: '0057',
      departmentId: 'north',
    });
    const breakAt = (unitPrice: number) => ({ priceBreaks: [{ fromQty: 10, unitPrice }] });
    const flyer = await company.addItem({ name: 'Flyer', sku: 'FL-1', ...breakAt(80_000) });
    const { orderId } = await company.submit(company.rep, [[flyer, 110]], {
      locationId: mill.id,
      neededBy: '2099-03-05',
      note: 'Back door, please',
    });
    await company.advance(orderId, 'rejected');

    await signIn(page, company.rep, `/orders/${orderId}`);
    await expect(orderDetail(page)).toContainText('Daniel Manager rejected this order.');
    await button(page, 'Put back in cart').click();
    await expect(button(page, 'Ship to')).toContainText('0057 · Mill Road');
    await expect(page.getByLabel('Needed by')).toHaveValue('2099-03-05');
    await expect(field(page, 'Note')).toHaveValue('Back door, please');

    await button(page, 'Remove Flyer').click();
    await expect(dialog(page)).toContainText('Your cart is empty');
    await button(page, 'Undo removal').click();
    await expect(field(page, 'Quantity of Flyer')).toHaveValue('110');

    await company.org.items.doc(flyer.id).update({ ...breakAt(90_000), updatedAt: Date.now() });
    await expect(dialog(page)).toContainText('Price changed from $8.00 to $9.00');

    const held = new Promise<any>(resolve => page.route('**/submitOrder', resolve, { times: 1 }));
    await button(page, 'Submit · $1,002.00').click();
    await button(dialog(page), 'Close').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await (await held).continue();
    await expect(page.getByText('Your order was not placed. Over budget by 2')).toBeVisible();
  });

  test('springs back from a short drag and closes on a long one', async ({ page, company }) => {
    await signIn(page, company.rep, '/cart');
    const title = page.getByRole('heading', { name: 'Cart' });
    const dragDown = async (distance: number) => {
      await title.hover();
      const box = (await title.boundingBox())!;
      await page.mouse.down();
      await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + distance, {
        steps: 30,
      });
      await expect.poll(async () => (await title.boundingBox())!.y).toBeGreaterThan(box.y + 10);
      await page.mouse.up();
      return box;
    };
    const atRest = await dragDown(45);
    await expect.poll(() => title.boundingBox()).toEqual(atRest);
    await dragDown(220);
    await expect(title).toHaveCount(0);
    await expect(page).toHaveURL('/');
  });

  test('a submit with no answer times out after 15 seconds, and Retry makes one order', async ({
    page,
    company,
  }) => {
    await page.clock.install();
    await signIn(page, company.rep);
    await addToCart(page, 'Spring poster', 2);
    const stalled = new Promise<any>(resolve =>
      page.route('**/submitOrder', resolve, { times: 1 }),
    );
    await submitCart(page);
    const first = await stalled;
    await page.clock.fastForward(15_000);
    await expect(dialog(page).getByRole('alert')).toContainText('did not answer');

    await button(page, 'Retry').click();
    await expect(orderStatus(page)).toHaveText('Approved');
    const late = await (await first.fetch()).json();
    expect(await company.all('orders')).toMatchObject([{ id: late.result.orderId }]);
  });
});
