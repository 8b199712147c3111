import { DAY } from '../../../domain/time/durations';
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
  tab,
} from '../support/steps';

test.describe('approval cover', { tag: '@fulfilment' }, () => {
  test('a delegate approves a waiting order with lower quantities', async ({
    page,
    device,
    company,
  }) => {
    const grace = await company.addPerson('grace', 'Grace Cover', 'approver', {
      departmentId: null,
    });
    await company.submit(company.rep, [[company.poster, 30]]);
    await signIn(page, company.manager, '/approvals');
    await button(page, 'Name a delegate').click();
    await button(page, 'Delegate').click();
    await page.getByLabel('Search').fill('gra');
    await expect(button(page, 'Priya Brand')).toHaveCount(0);
    await button(page, 'Grace Cover').click();
    await page.getByLabel('Last day').fill('2099-01-01');
    await button(page, 'Save').click();
    await expect(screen(page)).toContainText('Grace Cover covers for you');

    const deputy = await device(grace, '/approvals');
    await expect(orderDetail(deputy)).toContainText('$1,000.00 now, $700.00 after');
    await photograph(deputy, 'covering');
    await button(deputy, 'Adjust').click();
    await field(deputy, 'Spring poster').fill('20');
    await field(deputy, 'Comment').fill('Twenty will do');
    await photograph(deputy, 'lowering');
    await button(deputy, 'Approve · $200.00').click();

    const mail = await receivedMail(company.rep, /has lower quantities/);
    expect(mail.text).toContain('Spring poster: 30 lowered to 20');
    await page.goto(mail.link);
    await expect(orderDetail(page)).toContainText('Approved for Daniel ManagerGrace Cover');
    await tab(page, 'Approvals').click();
    await button(page, 'End cover').click();
    await expect(screen(deputy)).not.toContainText('You cover for');
  });

  test('an overdue step is chased and reassigned, and orders are approved together', async ({
    page,
    device,
    company,
  }) => {
    const banner = await company.addItem({ name: 'Banner', sku: 'B', stockOnHand: 25 });
    company.now = Date.now() - 5 * DAY;
    const late = await company.submit(company.rep, [[banner, 20]]);
    company.now = null;
    const next = await company.submit(company.manager, [[banner, 20]]);
    const last = await company.submit(company.manager, [[banner, 20]]);

    const rep = await device(company.rep, `/orders/${late.orderId}`);
    await button(rep, 'Send reminder').click();
    await expect(button(rep, 'Reminded today')).toBeDisabled();

    await signIn(page, company.admin, '/admin/waiting');
    await button(page, 'Overdue after 3 days').click();
    await field(page, 'Days').fill('4');
    await button(page, 'Save').click();
    await expect(button(page, 'Overdue after 4 days')).toBeVisible();
    await photograph(page, 'waiting');
    await tab(page, 'Home').click();
    await expect(screen(page)).toContainText('Overdue · With Daniel Manager for');
    await photograph(page, 'overdue');
    await button(page, 'Reassign').click();
    await button(page, 'New approver').click();
    await button(page, 'Priya Brand').click();
    await button(dialog(page), 'Reassign').click();
    await expect(orderDetail(rep)).toContainText('From Daniel Manager to Priya Brand');
    await expect(screen(page)).not.toContainText('Overdue approvals');

    const brand = await device(company.brand, '/approvals');
    await expect(tab(brand, 'Approvals')).toHaveAccessibleName('Approvals, 3');
    for (const name of ['Select several', 'Select all', 'Continue', 'Approve 3 orders'])
      await button(brand, name).click();
    await expect(dialog(brand)).toContainText(
      new RegExp(
        `${late.number}.*Sent to the next approver.*${next.number}.*Approved.*${last.number}.*Only 5 in stock.*2 of 3 went through`,
      ),
    );
    await photograph(brand, 'approve-several');
  });

  test('a rejected order returns to the cart, and an over-budget cart gets a top-up', async ({
    page,
    device,
    company,
  }) => {
    const { orderId } = await company.submit(company.rep, [[company.poster, 95]]);
    await company.advance(orderId, 'rejected');
    await signIn(page, company.rep);
    await addToCart(page, 'Spring poster', 8);
    await tab(page, 'Orders').click();
    await button(page, 'Put back in cart').click();
    await expect(dialog(page)).toContainText('Over budget by 30');
    await photograph(page, 'over-budget');
    await button(page, 'Ask head office').click();
    await expect(field(page, 'Amount')).toHaveValue('30.00');
    await field(page, 'Reason').fill('A new window');
    await button(page, 'Send request').click();
    await expect(dialog(page)).toContainText('You asked head office for $30.00 more');

    const admin = await device(
      company.admin,
      (await receivedMail(company.admin, /asks for a budget top-up/)).link,
    );
    await button(admin, 'Answer').click();
    await photograph(admin, 'answer-top-up');
    await button(admin, 'Send answer').click();
    await receivedMail(company.rep, /top-up was granted/);
    await expect(dialog(page)).toContainText('$0.00 left after this order');
    await button(page, 'Submit · $1,030.00').click();
    await expect(orderStatus(page)).toHaveText('Pending approval');
  });
});
