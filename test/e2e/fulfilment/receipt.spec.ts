import { flag } from '../../support/pictures';
import { expect, test } from '../support/fixtures';
import {
  button,
  chip,
  field,
  orderStatus,
  photograph,
  receivedMail,
  screen,
  signIn,
} from '../support/steps';

test(
  'the orderer confirms receipt and reports problems, which get each of the three answers',
  { tag: '@fulfilment' },
  async ({ page, device, company }) => {
    const { orderId } = await company.submit(company.rep, [[company.poster, 8]]);
    await company.advance(orderId, 'shipped');
    await signIn(page, company.rep, `/orders/${orderId}`);
    await button(page, 'Confirm receipt').click();
    await expect(orderStatus(page)).toHaveText('Delivered');

    const startReport = async (qty: string) => {
      await button(page, 'Report a problem').first().click();
      await field(page, 'Spring poster').fill(qty);
    };
    await startReport('2');
    await chip(page, 'Damaged').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add photo').click();
    await (
      await chooser
    ).setFiles({
      name: 'torn.jpg',
      mimeType: 'image/jpeg',
      buffer: await flag(900, 600).jpeg().toBuffer(),
    });
    await expect(page.getByRole('img', { name: 'Your photo' })).toBeAttached();
    await photograph(page, 'report-problem');
    await button(page, 'Send report').click();
    await receivedMail(company.admin, /^A problem with order 1001$/);

    const admin = await device(company.admin);
    await button(screen(admin), 'Order 1001 · Maya Rep').click();
    await expect(admin.getByRole('img', { name: 'Photo from Maya Rep' })).toBeAttached();
    await photograph(admin, 'reported-problem');
    await button(admin, 'Answer').click();
    await field(admin, 'Carrier').fill('FedEx');
    await field(admin, 'Tracking number').fill('7712');
    await button(admin, 'Send answer').click();
    await expect(page.getByRole('group', { name: 'Shipment' }).last()).toContainText(
      /7712.*Replacement · 2 × Spring poster/,
    );

    for (const remedy of ['Credit', 'No action']) {
      await startReport('1');
      await button(page, 'Send report').click();
      await button(admin, 'Answer').click();
      await chip(admin, remedy).click();
      await field(admin, 'Comment').fill(`We chose: ${remedy}`);
      await button(admin, 'Send answer').click();
      await expect(page.getByRole('group', { name: 'Reported problem' }).last()).toContainText(
        `Helen Admin: We chose: ${remedy}`,
      );
    }
    await receivedMail(company.rep, /was answered/);
    expect(await company.item(company.poster)).toMatchObject({ stockOnHand: 990, reserved: 0 });
    expect((await company.budget()).spent).toBe(70_00);
  },
);
