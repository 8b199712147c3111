import { flagHeic, flagSvg, phonePhoto } from '../../support/pictures';
import { addStarters } from '../../support/starters';
import { expect, test } from '../support/fixtures';
import { button, chip, dialog, field, photograph, screen, signIn, tab } from '../support/steps';
import { expectFilled, fillIn, group, submitDialog, tickBox } from './recordSteps';

const FLYER = {
  Name: 'Autumn flyer',
  SKU: 'FL-007',
  Category: 'Flyers',
  Description: 'A5, <b>two</b> sides.\nSilk paper.',
  'Minimum quantity': '50',
  'Quantity step': '25',
  'Maximum per order': '5000',
  'Unit price': '0.035',
  'Reorder point': '200',
  'Bin location': 'A-12-3',
};
const PRICE_BREAK = { 'From quantity': '1000', 'Price each': '0.0275' };

test('every field of an item is saved and read back @admin', async ({ page, company }) => {
  const openFlyer = () => button(screen(page), FLYER.Name).click();
  const thumbnails = () =>
    dialog(page)
      .locator('img')
      .evaluateAll(all => all.map((each: any) => `${each.naturalWidth}x${each.naturalHeight}`));

  await addStarters(company);
  await signIn(page, company.admin, '/admin/items');
  await button(page, 'Add item').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Name: Required')).toBeVisible();
  await photograph(page, 'item-errors');
  await fillIn(page, { ...FLYER, SKU: 'po-100', 'Opening stock': '2400' });

  const files = {
    'photo.jpg': await phonePhoto(1_600, 800),
    'notes.png': Buffer.from('Not a picture'),
    'IMG_1.HEIC': flagHeic(),
    'drawing.svg': flagSvg(40, 10),
  };
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add images').click();
  await (
    await choosing
  ).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/png' })),
  );
  await expect(page.getByText('notes.png is not a readable PNG')).toBeVisible();
  await button(page, 'Put image 3 first').click();
  await button(page, 'Template:').click();
  await button(dialog(page), 'Business card').click();

  await button(page, 'Add price break').click();
  await button(page, 'Add price break').click();
  await fillIn(group(page, 'Price break 1'), { 'From quantity': '500', 'Price each': '0.03' });
  await fillIn(group(page, 'Price break 2'), PRICE_BREAK);
  await button(page, 'Remove price break 1').click();
  await tickBox(page, 'Administrator').click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^SKU: Another item/)).toBeInViewport();
  await photograph(page, 'item-foot');
  await field(page, 'SKU').fill(FLYER.SKU);
  await submitDialog(page);
  await expect(button(screen(page), FLYER.Name)).toContainText('2,400 in stock');
  await photograph(page, 'items');

  await openFlyer();
  await expectFilled(page, { ...FLYER, ...PRICE_BREAK });
  await expect.poll(thumbnails).toEqual(['400x100', '200x400', '64x64']);
  await expect(button(page, 'Template: Business card')).toBeVisible();
  await expect(chip(page, 'Stocked')).toBeChecked();
  await expect(tickBox(page, 'Orderer')).toBeChecked();
  await expect(tickBox(page, 'Administrator')).not.toBeChecked();
  await photograph(page, 'item-editor');

  await button(page, 'Remove image 2').click();
  await chip(page, 'Made to order').click();
  await tickBox(page, 'Active').click();
  await submitDialog(page);
  await screen(page).getByRole('searchbox').fill('fl-0');
  await expect(screen(page).getByText('No matches')).toBeVisible();
  await chip(page, 'Archived').click();
  await openFlyer();
  await expect.poll(thumbnails).toEqual(['400x100', '64x64']);
  await expect(chip(page, 'Made to order')).toBeChecked();
  await expect(tickBox(page, 'Active')).not.toBeChecked();
});

test('an alert on Home leads to counting, receiving and writing off @admin', async ({
  page,
  company,
}) => {
  const stock = { stockOnHand: 12, reorderPoint: 10, binLocation: 'B-4' };
  const wobbler = await company.addItem({ name: 'Shelf wobbler', sku: 'WO-1', ...stock });
  await company.submit(company.rep, [[wobbler, 5]]);
  const alerts = page.getByRole('region', { name: 'Stock alerts' });
  const pane = page.getByRole('region', { name: 'Item stock' });

  await signIn(page, company.admin);
  await expect(alerts).toContainText('7 free · reorder at 10');
  await photograph(page, 'home-alerts');
  await button(alerts, 'Shelf wobbler').click();
  await expect(pane).toContainText('Bin B-4');
  await expect(group(page, 'On the shelf')).toHaveText('On the shelf12');

  await button(pane, 'Count').click();
  await field(page, 'Units on the shelf').fill('3');
  await expect(dialog(page)).toContainText('3 on the shelf, 2 short of what is reserved');
  await button(page, 'Save count').click();
  await expect(page.getByText('Give a reason')).toBeVisible();
  await photograph(page, 'stock-count');
  await field(page, 'Reason').fill('Stocktake');
  await submitDialog(page, 'Save count');
  await expect(pane).toContainText('The shelf lacks 2 reserved units');

  await button(pane, 'Receive').click();
  await fillIn(page, { 'Units received': '500', Reason: 'Reprint 88' });
  await submitDialog(page, 'Receive');
  await button(pane, 'Write off').click();
  await fillIn(page, { 'Units to write off': '8', Reason: 'Water damage' });
  await submitDialog(page, 'Write off');
  await expect(group(page, 'Free to order')).toHaveText('Free to order490');
  await expect(screen(page).getByText('No open alerts')).toBeVisible();

  await chip(page, 'All items').click();
  await screen(page).getByRole('searchbox').fill('wob');
  await expect(button(screen(page), 'Spring poster')).toBeHidden();
  await button(screen(page), 'Shelf wobbler').click();
  await page.reload();
  await expect(pane).toContainText(
    /Wrote off 8Water damage.*Received 500Reprint 88.*Counted 3Stocktake.*Reserved 5Order/,
  );
  await photograph(page, 'stock');
  await tab(page, 'Home').click();
  await expect(screen(page).getByText('Recent orders')).toBeVisible();
  await expect(alerts).toBeHidden();
});
