import { readFile } from 'node:fs/promises';
import { DAY } from '../../../domain/time/durations';
import { pdfText } from '../../support/pdfReader';
import { expect, test } from '../support/fixtures';
import { button, chip, dialog, field, photograph, screen, signIn } from '../support/steps';
import { enterCard, EVERY_METHOD, invoiceDetail, invoiceStatus } from './steps';

test.describe('invoices', { tag: '@payments' }, () => {
  test.use({ companyOptions: EVERY_METHOD });

  test('acceptance 12: a declined card leaves the invoice unpaid, with a message', async ({
    page,
    company,
  }) => {
    await signIn(page, company.rep, '/invoices');
    await expect(page.getByText('No invoices')).toBeVisible();
    await company.submit(company.rep, [[company.poster, 8]]);
    await expect(invoiceStatus(page)).toHaveText('Unpaid');
    await photograph(page, 'invoices');

    await button(page, 'Pay by card').click();
    await enterCard(page, 'decline');
    await button(dialog(page), 'Pay $80.00').click();
    await expect(dialog(page).getByRole('alert')).toHaveText('Payment declined');
    expect(await company.all('invoices')).toMatchObject([{ status: 'unpaid', balance: 80_00 }]);
    await expect(invoiceStatus(page)).toHaveText('Unpaid');
    await photograph(page, 'invoice-declined');

    await enterCard(page, 'success');
    await button(dialog(page), 'Pay $80.00').click();
    await expect(invoiceStatus(page)).toHaveText('Paid');
    await expect(invoiceDetail(page)).toContainText('Visa ending 4242');
    await expect(button(page, 'Pay by card')).toHaveCount(0);

    await button(page, 'PDF').click();
    await expect(dialog(page).getByRole('document').locator('canvas')).toBeVisible();
    await photograph(page, 'pdf');
    const download = page.waitForEvent('download');
    await button(dialog(page), 'Download').click();
    expect((await download).suggestedFilename()).toBe('INV-1001.pdf');
    const [text] = await pdfText(await readFile(await (await download).path()));
    expect(text).toContain('Visa ending 4242');
  });

  test('an admin finds what is overdue, settles several and exports the period', async ({
    page,
    company,
  }) => {
    for (const [posters, daysAgo] of [
      [2, 50],
      [3, 40],
      [4, 0],
    ]) {
      company.now = Date.now() - daysAgo * DAY;
      await company.submit(company.rep, [[company.poster, posters]]);
    }
    await signIn(page, company.admin);
    await expect(button(screen(page), 'Invoices')).toContainText('2 overdue');
    await button(screen(page), 'Invoices').click();
    const listed = button(screen(page), 'INV-');
    await expect(listed).toHaveText([/\$40\.00.*Unpaid/, /\$30\.00.*Overdue/, /\$20\.00.*Overdue/]);
    await photograph(page, 'admin-list');
    await listed.last().click();
    await photograph(page, 'admin-detail');

    await button(page, 'Filters').click();
    await button(dialog(page), 'Department').click();
    await button(dialog(page), 'North region').click();
    await photograph(page, 'filters');
    await button(dialog(page), 'Done').click();
    await chip(page, 'Overdue').click();
    await expect(listed).toHaveText([/\$20\.00/, /\$30\.00/]);

    await button(page, 'Settle').click();
    await button(page, 'Tick all shown').click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
    await photograph(page, 'selecting');
    await button(page, 'Record payment').click();
    await field(page, 'Reference').fill('BACS 7731');
    await photograph(page, 'settlement');
    await button(dialog(page), 'Record $50.00').click();
    await expect(page.getByText('No matches')).toBeVisible();
    await chip(page, 'Refund due').click();
    await chip(page, 'Paid').click();
    await expect(listed).toHaveCount(2);
    await expect(invoiceDetail(page)).toContainText('BACS 7731');

    await button(screen(page), 'Export').click();
    await page.getByLabel('Issued from').fill('2020-01-01');
    await chip(dialog(page), 'Totals only').click();
    await photograph(page, 'export');
    await button(dialog(page), 'Export').click();
    const download = page.waitForEvent('download');
    await button(dialog(page), 'CSV file').click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      'North region,3,0,USD,90.00,0.00,0.00,90.00,40.00',
    );
  });
});
