import { readFileSync } from 'node:fs';
import { saveTemplateCall } from '../../../domain/templates/contracts';
import { STARTER_IDS } from '../../../domain/templates/starterIds';
import { designOf } from '../../../domain/templates/stored';
import { builtInProfile } from '../../../functions/src/pdf/colourProfiles';
import { PHONE } from '../../support/browser';
import { designersPdf } from '../../support/pdfSamples';
import { addStarters } from '../../support/starters';
import { expect, test } from '../support/fixtures';
import { button, chip, dialog, field, photograph, screen, signIn } from '../support/steps';
import {
  choose,
  dragOnCard,
  expectNumbers,
  flatPicture,
  inspector,
  setNumbers,
  sheet,
  showPanel,
  spreadFingers,
  tapCard,
  upload,
} from './editorSteps';

test.beforeEach(({ company }) => addStarters(company));

test('@artwork an admin builds a template, publishes it and gives it to an item', async ({
  page,
  company,
}) => {
  await signIn(page, company.admin, '/admin/templates');
  await expect(screen(page).getByText('Version 1 is live')).toHaveCount(4);
  await button(page, 'New template').click();
  await field(page, 'Name').fill('Staff card');
  await photograph(page, 'template-new');
  await button(page, 'Create').click();
  await expect(sheet(page)).toBeVisible();

  await test.step('a shape is dragged, snapped and resized', async () => {
    await button(page, 'Add Shape').click();
    await setNumbers(page, { X: 1, Y: 0.5, Width: 1, Height: 0.75 });
    await dragOnCard(page, [1.5, 0.9], [3.11, 0.29]);
    await expectNumbers(page, { X: 2.625, Y: -0.125 });
    await dragOnCard(page, [3.125, 0.625], [3.125, 2.11]);
    await expectNumbers(page, { Width: 1, Height: 2.25 });
    await button(page, 'Undo').click();
    await expectNumbers(page, { Height: 0.75 });
    await page.keyboard.press('Control+Shift+Z');
    await expectNumbers(page, { Height: 2.25 });
    await field(page, 'Width').fill('wide');
    await expect(inspector(page).getByRole('alert')).toHaveText('Enter 0.001 to 200');
  });

  await test.step('a locked element stays as it is', async () => {
    await page.getByRole('switch', { name: 'Lock' }).click();
    await dragOnCard(page, [3, 1], [2, 1]);
    await page.keyboard.press('Delete');
    await expect(inspector(page).getByText('Locked', { exact: true })).toBeVisible();
  });

  await test.step('text mixes words and fields', async () => {
    await button(page, 'Add Text').click();
    await field(page, 'Wording').fill('Ask for');
    await button(page, 'New field').click();
    await field(page, 'Label').fill('Full name');
    await field(page, 'Most characters').fill('90');
    await choose(page, 'Prefill with', "Orderer's name");
    await page.getByRole('checkbox', { name: 'Required' }).click();
    await photograph(page, 'template-field');
    await button(page, 'Add field').click();
    await expect(field(page, 'Wording')).toHaveValue('Ask for {{fullName}}');
    await choose(page, 'Font', 'Lato Bold');
    await setNumbers(page, { X: 0.25, Y: 0.25, Width: 2, Height: 0.15 });

    await chip(page, 'Longest').click();
    await expect(inspector(page).getByText('This text does not fit')).toBeVisible();
    await chip(page, 'Sample').click();
    await expect(inspector(page).getByText('This text does not fit')).toBeHidden();
  });

  await button(page, 'Add QR code').click();
  await field(page, 'Address').fill('https://fernhill.example');
  await button(page, 'Add Photo').click();
  await setNumbers(page, { X: 0.25, Y: 0.75 });
  await showPanel(page, 'Layers');
  await button(page, 'Send backward').click();
  await expect(inspector(page).getByRole('listitem')).toContainText([
    'QR code',
    'Photo',
    'Ask for Full name',
    'Rectangle',
  ]);
  await photograph(page, 'template-layers');

  await test.step('a coarse background stops publishing until it is replaced', async () => {
    await button(page, 'Add page').click();
    await button(page, 'Choose a background').click();
    await upload(page, button(inspector(page), 'Image'), 'notes.png', Buffer.from('no picture'));
    await expect(page.getByRole('alert')).toContainText('notes.png is not a readable');
    await upload(page, button(inspector(page), 'Image'), 'small.png', await flatPicture(375, 225));
    await expect(button(page, 'Checks: 1 to fix')).toBeVisible();
    await photograph(page, 'template-setup');
    await page.getByRole('button', { name: 'Publish', exact: true }).click();
    await expect(dialog(page)).toContainText('100 dpi, where 150 is needed');
    await expect(button(dialog(page), 'Publish')).toBeDisabled();
    await photograph(page, 'template-publish');
    await button(page, 'Keep editing').click();
    await upload(page, button(inspector(page), 'Image'), 'fine.png', await flatPicture(1125, 675));
    await expect(button(page, 'Checks: 1 to check')).toBeVisible();
  });

  await test.step("a page of the designer's PDF goes behind the front", async () => {
    const tinted = { operators: '0 0.05 0.15 0 k 0 0 270 162 re f 0 0.45 0.8 0 k 0 0 270 18 re f' };
    await chip(page, 'Front').click();
    await upload(page, button(inspector(page), 'PDF'), 'card.pdf', await designersPdf({}, tinted));
    await chip(page, 'Page 2').click();
    await expect(page.getByRole('checkbox', { name: /^Resize/ })).toBeHidden();
    await photograph(page, 'template-pdf');
    await button(page, 'Use this PDF').click();
    await expect(sheet(page).locator('image')).toHaveAttribute('width', '270');
  });

  await test.step('a page is copied and moved, and deleting it asks first', async () => {
    const pages = page.getByRole('radiogroup', { name: 'Pages' }).getByRole('radio');
    await button(page, 'Duplicate page').click();
    await button(page, 'Move page earlier').click();
    await expect(pages).toHaveText(['Front', 'Page 2', 'Back']);
    await button(page, 'Delete page').click();
    await photograph(page, 'template-delete-page');
    await button(dialog(page), 'Delete').click();
    await expect(pages).toHaveText(['Front', 'Back']);
  });

  await showPanel(page, 'Fields');
  await chip(page, 'Users').click();
  await photograph(page, 'template-fields');
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await button(dialog(page), 'Publish').click();
  await expect(screen(page).getByText('Version 1 is live')).toBeVisible();

  const { design, templateId } = (await company.all('templateVersions')).find(
    version => version.design.name === 'Staff card',
  );
  const [shape, text] = design.pages[0].elements;
  expect(shape).toMatchObject({ x: 189, y: -9, width: 72, height: 162 });
  expect(text).toMatchObject({ text: 'Ask for {{fullName}}', fontId: 'lato-bold', x: 18 });
  expect(design).toMatchObject({
    lockedElements: [shape.id],
    sourceDataset: { kind: 'users' },
    fields: [
      { key: 'fullName', maxLength: 90, required: true, prefill: { from: 'user' } },
      { type: 'image' },
    ],
    pages: [
      { name: 'Front', background: { kind: 'pdf', pageIndex: 1 } },
      { name: 'Back', background: { kind: 'image' } },
    ],
  });

  await button(page, 'Back').click();
  await expect(button(page, 'Staff card')).toBeVisible();
  await photograph(page, 'templates');
  await page.goto('/admin/items');
  await button(screen(page), 'Spring poster').click();
  await choose(page, 'Template', 'Staff card');
  await button(dialog(page), 'Save').click();
  await expect.poll(async () => (await company.item(company.poster)).templateId).toBe(templateId);
});

test('@artwork unsaved edits survive leaving by mistake, and a save by someone else', async ({
  page,
  company,
}) => {
  const stored = async () =>
    (await company.all('templates')).find(({ id }) => id === STARTER_IDS.businessCard);
  await signIn(page, company.admin, '/admin/templates');
  await button(page, 'Business card').click();
  await expect(page.getByRole('navigation', { includeHidden: true })).toBeHidden();
  await button(page, 'Zoom in').click();
  const zoomed = (await sheet(page).boundingBox())!;
  await dragOnCard(page, [1, 0.95], [1.3, 0.95]);
  await expect
    .poll(async () => (await sheet(page).boundingBox())!.x)
    .toBeGreaterThan(zoomed.x + 40);
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Zoom out').click();

  // A pinch that begins on an element zooms, and leaves the element where it is.
  const whole = (await sheet(page).boundingBox())!;
  await spreadFingers(page, whole.x + whole.width * 0.35, whole.y + whole.height * 0.48);
  await expect(button(page, 'Zoom out')).toBeEnabled();
  await expect(button(page, 'Undo')).toBeDisabled();

  await tapCard(page, [1, 0.95]);
  await field(page, 'Wording').fill('Dr {{name}}');
  await photograph(page, 'template-editor');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(new RegExp(STARTER_IDS.businessCard));
  await page.setViewportSize(PHONE);
  await expect(field(page, 'Wording')).toHaveValue('Dr {{name}}');
  await button(page, 'Save draft').click();
  await expect(screen(page).getByText('Edited since version 1')).toBeVisible();

  await showPanel(page, 'Setup');
  await button(page, 'Published versions').click();
  await button(page, 'Restore').click();
  await showPanel(page, 'Element');
  await expect(field(page, 'Wording')).toHaveValue('{{name}}');

  const theirs = await stored();
  await company.call(company.admin, saveTemplateCall, {
    target: theirs,
    design: { ...designOf(theirs), bleed: 0 },
  });
  await button(page, 'Save draft').click();
  await expect(page.getByRole('alert')).toContainText('Someone else changed this template');
  await button(page, 'Save a copy').click();
  await button(page, 'Create').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Business card copy')).toBeVisible();
  expect(await stored()).toMatchObject({ bleed: 0, publishedNumber: 1 });
});

test('@artwork the brand kit takes fonts, inks and a profile, and says why it refuses a file', async ({
  page,
  company,
}) => {
  const italic = readFileSync(
    require.resolve('@expo-google-fonts/lato/400Regular_Italic/Lato_400Regular_Italic.ttf'),
  );
  await signIn(page, company.admin, '/admin/brand-kit');

  await upload(page, button(page, 'Upload font'), 'cut.ttf', italic.subarray(0, 9_000));
  await expect(page.getByRole('alert')).toHaveText('This font is damaged');
  await upload(page, button(page, 'Upload font'), 'italic.ttf', italic);
  await expect(button(page, 'Remove Lato Italic')).toBeVisible();

  await upload(page, button(page, 'Upload profile'), 'screen.icc', await builtInProfile('srgb'));
  await expect(page.getByRole('alert')).toHaveText('This profile is not for a CMYK press');
  await upload(page, button(page, 'Upload profile'), 'press.icc', await builtInProfile('cmyk'));
  await expect(button(page, 'Remove press.icc')).toBeVisible();

  await button(page, 'Add swatch').click();
  await field(page, 'Name').fill('Lake');
  await setNumbers(page, { Cyan: 90, Magenta: 42.5 });
  await page.getByRole('checkbox', { name: 'Spot colour' }).click();
  await field(page, 'Ink name').fill('Lake Blue 300');
  await photograph(page, 'brand-kit-swatch');
  await button(page, 'Save').click();
  await expect(page.getByText('Lake Blue 300 · C90 M42.5 Y0 K0')).toBeVisible();

  await button(page, 'Edit phone format').click();
  await chip(page, 'Dots').click();
  await button(page, 'Save').click();
  await expect(page.getByText('201.555.0123', { exact: true })).toBeVisible();
  await photograph(page, 'brand-kit');

  await button(page, 'Remove Accent').click();
  await button(dialog(page), 'Remove').click();
  await expect(page.getByRole('alert')).toContainText('Business card uses Accent');
});
