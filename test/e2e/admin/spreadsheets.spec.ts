import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { LOCATION_DEFAULTS } from '../../../domain/locations/contracts';
import { countOutcomes } from '../../../domain/spreadsheets/imports';
import { stageRows } from '../../../functions/src/spreadsheets/importing/importStore';
import { expect, test } from '../support/fixtures';
import { button, chip, dialog, photograph, receivedMail, screen, signIn } from '../support/steps';
import { group } from './recordSteps';

const tile = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function download(page: Page, format: string) {
  const downloading = page.waitForEvent('download');
  await button(dialog(page), format).click();
  const file = await downloading;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

async function importRows(page: Page, label: string, outcome: string) {
  await button(page, label).click();
  await expect(screen(page).getByText('Import finished')).toBeVisible();
  await expect(screen(page)).toContainText(outcome);
}

test('an untidy file is matched, previewed, imported and exported @admin', async ({
  page,
  company,
}) => {
  await signIn(page, company.admin, '/admin/items');
  await button(screen(page), 'Import').click();
  await expect(screen(page).getByText('Stock on the shelf')).toBeVisible();
  await photograph(page, 'import-choose');
  await button(page, 'Sample file').click();
  await photograph(page, 'export-format');
  expect((await download(page, 'CSV file')).bytes.toString()).toContain('SKU,Name,Category');

  await chooseFile(page, 'scan.csv', '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('not a spreadsheet');

  const lines = [
    'Spring price list;;;;',
    '',
    'Artikel;NAME;category;Price;Buyer',
    'po-100;Spring poster;Posters;$12;Ann',
    '007;Café menu;Menus;1,250;Ann',
    'BN-1;Banner;Signs;ask us;Raj',
  ];
  await chooseFile(page, 'prices.csv', Buffer.from(lines.join('\r\n'), 'latin1'));
  await expect(button(page, 'Western European')).toBeVisible();
  await photograph(page, 'import-alphabet');
  await button(page, 'Western European').click();

  await expect(dialog(page)).toContainText('Choose a column for: SKU');
  await photograph(page, 'import-match');
  await button(dialog(page), 'Artikel: Ignored').click();
  await button(dialog(page), 'SKU').click();
  await button(dialog(page), 'Use this match').click();

  await expect(group(page, 'Row 5')).toContainText('could have decimals or thousands');
  await expect(screen(page)).toContainText('Ignored: Buyer');
  await chip(page, 'Decimals: about 1').click();
  await expect(group(page, 'Row 5')).toContainText('Unit price: 1.25');
  await page.reload();
  await expect(group(page, 'Row 5')).toContainText('007 · Café menu');
  await expect(group(page, 'Row 4')).toContainText('Unit price: 10.00 → 12.00');
  await photograph(page, 'import-preview');
  await tile(page, 'Refused: 1').click();
  await expect(group(page, 'Row 6')).toContainText('Unit price: “ask us” is not a number');
  await expect(group(page, 'Row 4')).toBeHidden();
  expect(await company.all('items')).toHaveLength(1);

  await importRows(page, 'Import 2 rows', '1 created · 1 changed · 1 refused');
  await expect(group(page, 'Row 6')).toContainText('is not a number');
  await photograph(page, 'import-finished');
  await button(page, 'Done').click();
  await button(screen(page), 'Items').click();
  await expect(screen(page).getByText('Café menu')).toBeVisible();

  await button(screen(page), 'Export').click();
  const exported = await download(page, 'Excel workbook');
  expect(exported.name).toMatch(/^Items \d{4}-\d\d-\d\d\.xlsx$/);
  await button(screen(page), 'Import').click();
  await chooseFile(page, exported.name, exported.bytes);
  await expect(tile(page, 'Unchanged: 2')).toBeVisible();
  await expect(button(screen(page), 'Import')).toBeDisabled();
});

test('departments get their approvers once the users are in @admin', async ({ page, company }) => {
  const email = `noor@${company.id}.test`;
  await signIn(page, company.admin, '/admin');
  await button(screen(page), 'Spreadsheets').click();

  await button(group(page, 'Departments'), 'Import').click();
  await chooseFile(page, 'regions.csv', `Name,Budget,Approvers\nCoast,"$5,000.00",${email}`);
  await expect(group(page, 'Row 2')).toContainText('Approvers left out');
  await photograph(page, 'import-postponed');
  await importRows(page, 'Import 1 row', '1 created');
  await button(page, 'Done').click();
  await expect(button(page, 'Departments · regions.csv')).toContainText('Finished');
  await photograph(page, 'spreadsheets');

  await button(group(page, 'Users'), 'Import').click();
  const people = `E-mail,First name,Surname,Role,Department\n${email},Noor,Haddad,approver,coast`;
  await chooseFile(page, 'people.csv', people);
  await expect(screen(page)).toContainText('1 person will be emailed an invitation');
  await importRows(page, 'Import 1 row', 'people.csv · 1 created');

  await button(screen(page), 'Finish').click();
  await expect(group(page, 'Row 2')).toContainText(`Approvers: (empty) → ${email}`);
  await importRows(page, 'Import 1 row', '1 changed');
  await expect(button(screen(page), 'Finish')).toBeHidden();
  const coast = (await company.all('departments')).find(({ name }) => name === 'Coast');
  expect(coast).toMatchObject({ budgetAmount: 5_000_00, approvers: [{ name: 'Noor Haddad' }] });
  expect((await receivedMail({ email }, /Fernhill/)).link).toContain('password');
});

test('an import that stopped is carried on @admin', async ({ page, company }) => {
  const row = { storeCode: '0077', name: 'Quayside', addressLines: ['4 Quay Road'] };
  const change = { target: null, set: { ...LOCATION_DEFAULTS, ...row }, seen: {} };
  const run = { id: 'stopped', fileName: 'stores.csv', title: 'Locations', createdAt: Date.now() };
  await stageRows(company.context, run, [
    { number: 2, label: '0077', outcome: 'created', detail: '', change },
  ]);
  await company.org
    .collection('imports')
    .doc(run.id)
    .set({
      ...run,
      request: { kind: 'locations' },
      actor: company.admin,
      total: 1,
      done: 0,
      counts: countOutcomes([]),
    });
  await company.org
    .collection('jobs')
    .doc(run.id)
    .set({ ...run, kind: 'import', status: 'running', state: null, turn: 1, leaseUntil: 0 });

  await signIn(page, company.admin, '/admin/spreadsheets');
  await button(page, 'Locations · stores.csv').click();
  await expect(page.getByRole('progressbar', { name: 'Import' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('The import stopped');
  await photograph(page, 'import-stopped');
  await importRows(page, 'Carry on', '1 created');
  expect(await company.all('locations')).toContainEqual(expect.objectContaining(row));
});
