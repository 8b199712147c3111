import { TEST_CARDS } from '../../../dev/payments/testCards';
import { expect, test } from '../support/fixtures';
import {
  addToCart,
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
import { enterCard, EVERY_METHOD, invoiceDetail, invoiceStatus } from './steps';

test.describe('paying for an order', { tag: '@payments' }, () => {
  test.use({ companyOptions: EVERY_METHOD });

  test('a declined draft is retried, paid when its hold lapses, and refunded', async ({
    page,
    device,
    company,
  }) => {
    const sent: string[] = [];
    page.on('request', request => sent.push(request.url() + request.postData()));
    await signIn(page, company.rep);
    await addToCart(page, 'Spring poster', 30);
    await tab(page, 'Cart').click();
    await chip(dialog(page), 'Card').click();
    await field(page, 'Card number').fill('4242424242424241');
    await button(dialog(page), 'Submit').click();
    await expect(dialog(page).getByText('Check the card number')).toBeInViewport();
    await photograph(page, 'cart-card');
    await enterCard(page, 'decline');
    await button(dialog(page), 'Submit · $300.00').click();
    await expect(orderDetail(page).getByRole('alert')).toHaveText('Payment declined');
    await expect(orderStatus(page)).toHaveText('Draft');
    await expect(tab(page, 'Cart')).toHaveAccessibleName('Cart');
    await photograph(page, 'declined');

    await button(page, 'Retry payment').click();
    await enterCard(page, 'lapsedHold');
    await photograph(page, 'retry');
    await button(dialog(page), 'Submit · $300.00').click();
    await expect(orderStatus(page)).toHaveText('Pending approval');
    const [{ id }] = await company.all('orders');
    await company.advance(id, 'approved');
    await expect(orderDetail(page)).toContainText('Production starts once the invoice is paid');
    const { link } = await receivedMail(company.rep, /needs payment/);
    const admin = await device(company.admin, link);
    await expect(button(admin, 'Start production')).toBeDisabled();
    await photograph(page, 'lapsed');

    await button(page, 'Pay by card').click();
    await enterCard(page, 'lostReply');
    await button(dialog(page), 'Pay $300.00').click();
    await expect(button(admin, 'Start production')).toBeEnabled();

    await button(page, 'Cancel order').click();
    await expect(dialog(page)).toContainText('What was paid is refunded');
    await button(dialog(page), 'Cancel order').click();
    await button(orderDetail(page), 'Invoice INV-1001').click();
    await expect(invoiceStatus(page)).toHaveText('Credited');
    await expect(button(invoiceDetail(page), 'Credit note CN-1001')).toContainText('-$300.00');
    await photograph(page, 'credited');

    const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }));
    const everything = (sent.join() + stored).replace(/ |%20|\+/g, '');
    expect(Object.values(TEST_CARDS).filter(number => everything.includes(number))).toEqual([]);
  });

  test('an admin’s cost centre, tax and details reach the cart and the invoice', async ({
    page,
    company,
  }) => {
    await signIn(page, company.admin, '/admin');
    await button(screen(page), 'Cost centres').click();
    await button(page, 'Add cost centre').click();
    await field(page, 'Name').fill('Retail marketing');
    await field(page, 'Code').fill('4100');
    await button(dialog(page), 'Save').click();
    await expect(button(screen(page), 'Retail marketing')).toBeVisible();
    await photograph(page, 'cost-centres');
    await button(screen(page), 'Back').click();

    await button(screen(page), 'Tax and invoicing').click();
    await button(screen(page), 'Edit').click();
    await field(page, 'Tax rate').fill('8.875');
    await field(page, 'Seller name').fill('Fernhill Print Room');
    await field(page, 'Seller address').fill('1 Mill Lane\nPortland, ME 04101');
    await field(page, 'How to pay').fill('Transfer to account 12345');
    await photograph(page, 'billing-editor');
    await button(dialog(page), 'Save').click();
    await expect(screen(page)).toContainText('8.875% on goods and shipping');
    await photograph(page, 'billing');

    await addToCart(page, 'Spring poster', 8);
    await tab(page, 'Cart').click();
    await chip(dialog(page), 'Cost centre').click();
    await button(dialog(page), 'Submit').click();
    await expect(dialog(page).getByRole('alert')).toHaveText('Choose a cost centre');
    await button(dialog(page), 'Cost centre: Choose').click();
    await dialog(page).getByRole('searchbox').fill('41');
    await button(dialog(page), 'Retail marketing').click();
    await button(dialog(page), 'Submit · $87.10').click();
    await expect(orderDetail(page)).toContainText('Cost centre 4100 · Retail marketing');
    await button(orderDetail(page), 'Invoice INV-1001').click();
    await expect(invoiceDetail(page)).toContainText(
      /Tax\$7\.10.*account 12345.*Fernhill Print Room/s,
    );
  });

  test('without a gateway Card is not offered, and the settings say why', async ({
    page,
    company,
  }) => {
    await page.route('**/actions', route =>
      route.request().postData()?.includes('cardSupport')
        ? route.fulfill({ json: { result: { hasGateway: false } } })
        : route.continue(),
    );
    await signIn(page, company.admin);
    await addToCart(page, 'Spring poster', 1);
    await tab(page, 'Cart').click();
    await expect(dialog(page).getByRole('radio')).toHaveText(['Budget charge', 'Cost centre']);
    await button(dialog(page), 'Close').click();
    await page.goto('/admin/settings');
    await button(screen(page), 'Edit settings').click();
    await expect(dialog(page)).toContainText('no card processor is connected');
    await photograph(page, 'no-gateway');
  });
});
