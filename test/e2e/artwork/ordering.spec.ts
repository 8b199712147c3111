import type { Route } from '@playwright/test';
import { STARTER_IDS } from '../../../domain/templates/starterIds';
import { PHONE } from '../../support/browser';
import { pdfRaster } from '../../support/pdfReader';
import { addCard, withPortrait } from '../../support/personalised';
import { flag } from '../../support/pictures';
import { addStarters } from '../../support/starters';
import { expect, test } from '../support/fixtures';
import {
  button,
  chip,
  dialog,
  field,
  orderDetail,
  orderStatus,
  photograph,
  screen,
  signIn,
  submitCart,
  tab,
} from '../support/steps';
import { choose, setNumbers, sheet, showPanel, spreadFingers } from './editorSteps';
import { giveFile, pdfFrom, printFileOn, proof, publishCard } from './orderingSteps';

test.describe('ordering from a template', { tag: '@artwork' }, () => {
  test.slow();

  test('a template built in the editor is ordered singly and from a file', async ({
    page,
    company,
  }) => {
    await addStarters(company);
    await signIn(page, company.admin, '/admin/templates');
    await button(page, 'New template').click();
    await field(page, 'Name').fill('Badge');
    await button(page, 'Create').click();
    await expect(sheet(page)).toBeVisible();
    await button(page, 'Add Text').click();
    await field(page, 'Wording').fill('Ask for');
    await button(page, 'New field').click();
    await field(page, 'Label').fill('Full name');
    await button(page, 'Add field').click();
    await setNumbers(page, { X: 0.25, Y: 0.25, Width: 3, Height: 1 });
    await page.getByRole('button', { name: 'Publish', exact: true }).click();
    await button(dialog(page), 'Publish').click();
    await expect(screen(page).getByText('Version 1 is live')).toBeVisible();

    const { id: templateId } = (await company.all('templates')).find(
      ({ name }) => name === 'Badge',
    );
    const badge = await company.addItem({ name: 'Badge', sku: 'BA-100', templateId });
    await page.goto(`/catalog/${badge.id}`);
    await field(page, 'Full name').fill('Sofía Griffin');
    await button(page, 'Add to cart').click();
    await button(screen(page), 'Badge').click();
    await chip(page, 'From data').click();
    await giveFile(button(page, 'Choose a spreadsheet'), 'staff.csv', 'full name\nAnn Lee\nBo Kim');
    await button(dialog(page), 'Check 2 rows').click();
    await expect(proof(page)).toHaveAccessibleName(/Ann Lee/);
    await button(page, 'Add to cart').click();
    await submitCart(page);

    expect((await printFileOn(page, 0)).pages).toEqual(['Ask for Sofía Griffin']);
    expect((await printFileOn(page, 1)).pages).toEqual(['Ask for Ann Lee', 'Ask for Bo Kim']);
  });

  test('a card prints as its proof showed, though the template is then edited', async ({
    page,
    company,
    device,
  }) => {
    const card = await addCard(company);
    await publishCard(company, withPortrait);
    await signIn(page, company.rep, `/catalog/${card.id}`);

    await expect(field(page, 'Name')).toHaveValue('Maya Rep');
    const drawnFirst = await proof(page).innerHTML();
    await field(page, 'Name').fill('Maya 漢');
    await expect(screen(page).getByRole('alert')).toHaveText('The font has no "漢"');
    await field(page, 'Name').fill('');
    await button(page, 'Add to cart').click();
    await expect(screen(page).getByRole('alert')).toHaveText(['Required', 'Name: Required']);
    await field(page, 'Name').pressSequentially('Maya Okafor');
    await field(page, 'Phone').fill('207 555 0142');
    await expect(screen(page).getByRole('alert')).toHaveCount(0);
    expect(await proof(page).innerHTML()).not.toBe(drawnFirst);

    // Added before its photo has arrived, the card would print without one.
    const checking = new Promise<Route>(hold => page.route('**/media', hold, { times: 1 }));
    await giveFile(
      button(page, 'Choose a photo'),
      'me.jpg',
      await flag(200, 600).jpeg().toBuffer(),
    );
    const check = await checking;
    await expect(button(page, 'Add to cart')).toBeDisabled();
    await check.continue();
    await button(page, 'Crop').click();
    await button(dialog(page), 'Zoom in').click();
    await button(dialog(page), 'Zoom in').click();
    await expect(dialog(page)).toContainText('too coarse for its size: 139 dpi');
    await button(dialog(page), 'Zoom out').click();
    const table = (await dialog(page)
      .getByRole('img', { name: /in its frame/ })
      .boundingBox())!;
    await page.mouse.move(table.x + 200, table.y + 10);
    await page.mouse.down();
    await page.mouse.move(table.x + 200, table.y + 300, { steps: 10 });
    await page.mouse.up();
    await photograph(page, 'crop');
    await button(dialog(page), 'Done').click();
    await field(page, 'Quantity').fill('1000');
    await field(page, 'Phone').focus();
    await photograph(page, 'item');
    await button(page, 'Add to cart').click();

    await tab(page, 'Cart').click();
    await button(dialog(page), 'Edit Business card').click();
    await expect(field(page, 'Name')).toHaveValue('Maya Okafor');
    await field(page, 'Job title').fill('Field guide');
    await button(screen(page), 'Back').click();
    await button(dialog(page), 'Keep editing').click();
    await button(page, 'Save to cart').click();
    await expect(dialog(page)).toContainText('Maya Okafor · Field guide');
    await photograph(page, 'cart');
    await button(dialog(page), 'Submit · $200.00').click();
    await expect(orderStatus(page)).toHaveText('Pending approval');

    await publishCard(company, design => {
      design.pages[0].elements.find(({ id }) => id === 'name').text = 'Dr {{name}}';
    });
    const [order] = await company.all('orders');
    const admin = await device(company.admin, `/${order.lines[0].proofUrl}`);
    await expect(proof(admin).locator('image')).toHaveCount(1);
    await photograph(admin, 'proof');
    const whole = (await proof(admin).boundingBox())!;
    await spreadFingers(admin, whole.x + 120, whole.y + 100);
    await expect(button(admin, 'Zoom out')).toBeEnabled();
    const zoomed = (await proof(admin).boundingBox())!;
    // What was between the fingers still is.
    expect((whole.x + 120 - zoomed.x) / zoomed.width).toBeCloseTo(120 / whole.width, 1);
    const shared = await pdfFrom(button(admin, 'Share proof'));

    await company.advance(order.id, 'approved');
    await admin.goto(`/orders/${order.id}`);
    const printed = await printFileOn(admin);
    await photograph(admin, 'order');
    expect(printed.name).toBe(`${order.number}-1 Business card.pdf`);
    expect(printed.pages).toEqual(shared.pages);
    expect(printed.pages[0]).toMatch(/^Maya Okafor\s+Field guide\s+\(207\) 555-0142/m);
    // The foot of the frame is red only because the photo was dragged down.
    const foot = { left: 27 + 220, top: 27 + 125, width: 1, height: 1 };
    const [red, , blue] = await (
      await pdfRaster(printed.bytes, 0, 1)
    )
      .extract(foot)
      .raw()
      .toBuffer();
    expect(red - blue).toBeGreaterThan(200);

    await button(orderDetail(page), 'Reorder').click();
    await expect(dialog(page)).toContainText('Maya Okafor · Field guide');
    await expect(dialog(page)).toContainText('the design has changed');
  });

  test('a proof that did not load can be retried on a phone', async ({ page, company }) => {
    const card = await addCard(company);
    await page.setViewportSize(PHONE);
    await page.route('**/actions', route =>
      route.request().postData()?.includes('downloadPart') ? route.abort() : route.continue(),
    );
    await signIn(page, company.rep, `/catalog/${card.id}`);
    await expect(button(page, 'Retry')).toBeInViewport({ ratio: 0.99 });
    await page.unrouteAll({ behavior: 'wait' });
    await button(page, 'Retry').click();
    await expect(proof(page)).toHaveAccessibleName(/Maya Rep/);
  });

  test('a spreadsheet’s failing rows are named, and the rest print in order', async ({
    page,
    company,
  }) => {
    const card = await addCard(company);
    await signIn(page, company.admin, `/catalog/${card.id}`);
    await chip(page, 'From data').click();
    const csv =
      'Colleague;Phone\nAnn Lee;2075550101\n;2075550102\nZoë Müller;\nBo Kim;12\nCy Ray;\n';
    await giveFile(button(page, 'Choose a spreadsheet'), 'team.csv', csv);

    await button(dialog(page), 'Colleague: Ignored').click();
    await button(dialog(page), 'Name').click();
    await expect(field(dialog(page), 'Email')).toHaveValue('');
    await field(dialog(page), 'Job title').fill('Guide');
    await photograph(page, 'match');
    await button(dialog(page), 'Check 5 rows').click();

    await expect(button(page, 'Row 3')).toContainText('Name: Required');
    await expect(button(page, 'Row 5')).toContainText('Phone: Enter a phone number');
    await button(page, 'Row 5').click();
    await expect(proof(page)).toHaveAccessibleName(/Bo Kim/);
    await button(page, 'Add to cart').click();
    await expect(screen(page).getByRole('alert')).toHaveText('2 rows cannot be printed');
    await photograph(page, 'failing');

    await button(page, 'Leave out 2 rows').click();
    await expect(screen(page)).toContainText('Every row is ready to print');
    await button(page, 'Next proof').click();
    await expect(proof(page)).toHaveAccessibleName(/Zoë Müller · Guide/);
    await field(page, 'Copies of each').fill('70');
    await button(page, 'Add to cart').click();
    await expect(screen(page).getByRole('alert')).toContainText('steps of 50');
    await field(page, 'Copies of each').fill('100');
    await button(page, 'Add to cart · $60.00').click();
    await submitCart(page);

    await expect(orderDetail(page)).toContainText('team.csv · 3 rows × 100 copies');
    const { pages } = await printFileOn(page);
    await expect(orderDetail(page)).toContainText('Print 100 copies');
    expect(pages).toHaveLength(6);
    expect(pages.join().match(/.+(?=\s+Guide)/g)).toEqual(['Ann Lee', 'Zoë Müller', 'Cy Ray']);
  });

  test('staff order their own stores’ rows of an admin’s list, and an approver sees each', async ({
    page,
    company,
    device,
  }) => {
    const card = await addCard(company);
    await signIn(page, company.admin, '/admin/data-lists');
    await button(page, 'Add list').click();
    await field(dialog(page), 'Name').fill('Store teams');
    const csv = 'Store code,Name\n0042,Ann Lee\n0099,Bo Kim\n0042,Cy Ray\n';
    await giveFile(button(dialog(page), 'Choose a spreadsheet'), 'teams.csv', csv);
    await expect(button(dialog(page), 'Who may order a row')).toContainText('“Store code”');
    await photograph(page, 'list');
    await button(dialog(page), 'Save').click();
    await page.getByLabel('Search lists').fill('tea');
    await expect(button(page, 'Store teams')).toContainText('3 rows');

    const rep = await device(company.rep, `/catalog/${card.id}`);
    await expect(proof(rep)).toBeVisible();
    await button(screen(rep), 'Back').click();

    await page.goto(`/admin/templates/${STARTER_IDS.businessCard}`);
    await showPanel(page, 'Fields');
    await chip(page, 'A list').click();
    await choose(page, 'Data list', 'Store teams');
    await button(page, 'New field').click();
    await field(page, 'Label').fill('Branch');
    await chip(page, 'Choice').click();
    await field(page, 'Choices').fill('Bay Road\nHarbour Street');
    await choose(page, 'Prefill with', "Location's name");
    await button(page, 'Add field').click();
    await page.getByRole('button', { name: 'Publish', exact: true }).click();
    await button(dialog(page), 'Publish').click();
    await expect(screen(page).getByText('Version 2 is live')).toBeVisible();

    // The device opens its copy of version 1 first, which has no such field to prefill.
    await button(screen(rep), 'Business card').click();
    await expect(chip(rep, 'Harbour Street')).toBeChecked();
    await chip(rep, 'Bay Road').click();
    await expect(proof(rep)).toHaveAccessibleName(/Bay Road/);
    await chip(rep, 'From data').click();
    await button(rep, 'Use head office’s list').click();
    await button(dialog(rep), 'Check 2 rows').click();
    await expect(proof(rep)).toHaveAccessibleName(/Ann Lee/);
    await field(rep, 'Copies of each').fill('500');
    await button(rep, 'Add to cart').click();
    await submitCart(rep);
    await expect(orderStatus(rep)).toHaveText('Pending approval');

    const [order] = await company.all('orders');
    const manager = await device(company.manager, `/approvals/${order.id}`);
    await button(manager, 'Proof of Business card').click();
    await button(manager, 'Next proof').click();
    await expect(proof(manager)).toHaveAccessibleName(/Cy Ray/);
  });
});
