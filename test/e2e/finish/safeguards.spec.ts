import { expect, test } from '../support/fixtures';
import { button, screen, signIn, tab } from '../support/steps';
import { faultsInView, inspect, loadAxe } from './inspect';

test('the inspection finds each kind of fault', { tag: '@finish' }, async ({ page }) => {
  await page.setContent(`
    <html lang="en"><title>Faults</title>
    <style>button { display: block; width: 90px; height: 44px }</style>
    <button style="height: 40px">Small</button>
    <button>Under</button>
    <div style="position: relative; top: -44px; height: 44px">Lid</div>
    <div style="width: 200px; overflow: hidden auto"><p style="width: 230px">Wide</p></div>
    <div style="height: 60px; overflow: hidden auto">
      <button style="margin-top: 300px">Reached by scrolling</button>
    </div>
    <div style="width: 50px; border: 1px solid"><p dir="auto" style="width: 61px">Long</p></div>
    <p style="color: #ddd">Faint</p>`);
  await loadAxe(page);
  expect(await faultsInView(page)).toEqual([
    '"Wide" is 30 px too wide',
    '"Long" sticks out by 10 px',
    '"Small" is only 90 × 40',
    '"Under" is covered by "Lid"',
    expect.stringMatching(/^color-contrast: <p>Faint/),
  ]);

  await page.addStyleTag({ content: 'body { background: #222 }' });
  expect(await faultsInView(page, { coloursOnly: true })).toContainEqual(
    expect.stringMatching(/^color-contrast: <p dir="auto">Long/),
  );
});

test('a crash shows the recovery screen', { tag: '@finish' }, async ({ page, company }) => {
  const { orderId } = await company.submit(company.rep, [[company.poster, 20]]);
  const stored = company.org.orders.doc(orderId);
  const { lines } = await company.order(orderId);
  await signIn(page, company.rep, `/orders/${orderId}`);
  await expect(screen(page)).toContainText('Spring poster');

  await stored.update({ lines: null as never });
  await expect(page.getByRole('alert')).toContainText('Your cart and orders are safe');
  await expect(tab(page, 'Catalog')).toBeVisible();
  expect(await inspect(page, 'Recovery')).toEqual([]);

  await stored.update({ lines });
  // Until the server's word arrives, the device's copy of the order is still the broken one.
  await page.addLocatorHandler(button(page, 'Try again'), again => again.click());
  await expect(screen(page)).toContainText('Spring poster');
});
