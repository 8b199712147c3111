import { describe, expect, it } from 'vitest';
import { byCard } from '../../../dev/payments/testCards';
import { DEFAULT_BILLING } from '../../../domain/invoices/billing';
import {
  exportInvoicesCall,
  recordSettlementCall,
  saveBillingCall,
} from '../../../domain/invoices/contracts';
import type { Invoice } from '../../../domain/invoices/invoice';
import { saveCostCentreCall } from '../../../domain/payments/contracts';
import { readFile } from '../../../functions/src/files/fileStore';
import { refusalOf } from '../../support/inProcess';
import { creditUnits, payingCompany, type PayingCompany } from '../payments/support';

const settle = (company: PayingCompany, invoices: Invoice[], user = company.admin) =>
  company.call(user, recordSettlementCall, {
    invoices: invoices.map(({ id, balance }) => ({ id, expectedBalance: balance })),
    day: invoices[0].issuedDay,
    reference: 'BACS 7731',
  });

describe.concurrent('an invoice', () => {
  it('freezes the tax, terms and parties, and is dated in the organisation’s zone', async () => {
    const company = await payingCompany({ settings: { shippingFee: 5_00 } });
    company.now = Date.parse('2026-02-01T03:00:00Z');
    const seller = { name: 'Fernhill Print', addressLines: ['1 Mill Lane'], taxId: 'GB1' };
    const billing = { ...DEFAULT_BILLING, seller, termsDays: 14, taxRate: 8_8750 };
    await company.call(company.admin, saveBillingCall, billing);
    const { id } = await company.invoiced(8);

    expect((await refusalOf(company.call(company.admin, saveBillingCall, billing))).code).toBe(
      'stale',
    );
    await company.call(company.admin, saveBillingCall, {
      ...DEFAULT_BILLING,
      version: 1,
      taxRate: 0,
    });
    await company.pay(await company.invoice(id), 'success');
    expect(await company.invoice(id)).toMatchObject({
      number: 'INV-1001',
      seller,
      billTo: { name: 'Fernhill Stores' },
      tax: 7_54,
      amount: 92_54,
      issuedDay: '2026-01-31',
      dueDay: '2026-02-14',
      transfers: [{ kind: 'payment', amount: 92_54, reference: 'Visa ending 4242' }],
    });
  });

  it('is paid by its orderer or an admin alone, and stays unpaid after a decline', async () => {
    const company = await payingCompany();
    const invoice = await company.invoiced(30);
    expect((await refusalOf(company.pay(invoice, 'success', company.manager))).code).toBe(
      'noAccess',
    );
    expect((await refusalOf(settle(company, [invoice], company.rep))).code).toBe('noAccess');
    expect((await refusalOf(company.pay({ ...invoice, balance: 1 }, 'success'))).code).toBe(
      'priceChanged',
    );
    for (const card of ['decline', 'lapsedHold'] as const) {
      expect((await refusalOf(company.pay(invoice, card))).message).toBe('Payment declined');
    }
    expect(await company.invoice(invoice.id)).toEqual(invoice);
    await company.expectBooksToMatchLedger();
  });

  it('is voided by cancelling if unpaid, and credited if paid, never both', async () => {
    const company = await payingCompany();
    const [unpaid, paid] = [await company.invoiced(2), await company.invoiced(3)];
    await settle(company, [paid]);
    for (const { id } of [unpaid, paid]) await company.advance(id, 'cancelled');
    expect((await refusalOf(company.pay(unpaid, 'success'))).message).toBe(
      'Invoice INV-1001 is void',
    );
    await company.settle({ times: 2 });

    expect(await company.invoice(unpaid.id)).toMatchObject({
      status: 'void',
      credited: 0,
      balance: 0,
    });
    expect(await company.invoice(paid.id)).toMatchObject({ credited: 30_00, refundDue: true });
    expect(await company.all('creditNotes')).toMatchObject([
      { invoiceNumber: paid.number, amount: 30_00 },
    ]);
  });

  it('is settled with others, all or none', async () => {
    const company = await payingCompany();
    const [first, second, third] = [
      await company.invoiced(1),
      await company.invoiced(2),
      await company.invoiced(3),
    ];
    await settle(company, [first]);
    expect((await refusalOf(settle(company, [second, first]))).message).toBe(
      'Invoice INV-1001 is already paid',
    );
    expect(await company.invoice(second.id)).toEqual(second);
    await settle(company, [second, third]);
    expect((await company.all('invoices')).map(each => each.status)).toEqual([
      'paid',
      'paid',
      'paid',
    ]);
  });

  it('is credited in part at frozen prices, with a refund and the budget given back', async () => {
    const company = await payingCompany({ settings: { taxRate: 20_0000, shippingFee: 5_00 } });
    const { id } = await company.invoiced(6, byCard('success'));
    expect((await refusalOf(creditUnits(company.context, id, 1))).code).toBe('wrongState');
    await company.advance(id, 'shipped');
    await company.org.items.doc(company.poster.id).update({ unitPrice: 990_000 });
    await company.org.ref.update({ taxRate: 0 });

    expect(await creditUnits(company.context, id, 2)).toBe(24_00);
    await company.settle({ times: 2 });
    expect(await creditUnits(company.context, id, 2)).toBe(24_00);
    expect((await refusalOf(creditUnits(company.context, id, 3))).message).toBe(
      'Only 2 left to credit',
    );
    await company.settle();

    expect((await company.all('creditNotes')).map(note => note.number).sort()).toEqual([
      'CN-1001',
      'CN-1002',
    ]);
    expect(await company.order(id)).toMatchObject({ total: 78_00, credited: 48_00 });
    expect(await company.all(`orders/${id}/destinations`)).toMatchObject([{ credited: 48_00 }]);
    expect(await company.budget()).toMatchObject({ spent: 30_00 });
    expect(await company.ledger()).toMatchObject([{ captured: 78_00, refunded: 48_00 }]);
    await company.expectBooksToMatchLedger();
  });

  it('is exported with the period’s credits, by cost centre or department', async () => {
    const company = await payingCompany();
    const retail = { target: null, code: '4100', name: 'Retail', active: true };
    const { id: costCentreId } = await company.call(company.admin, saveCostCentreCall, retail);
    company.now = Date.parse('2026-02-28T12:00:00Z');
    await company.invoiced(1);
    company.now = Date.parse('2026-03-31T12:00:00Z');
    const { id } = await company.invoiced(5, { paymentMethod: 'costCentre', costCentreId });
    const voided = await company.invoiced(2);
    company.now = Date.parse('2026-03-30T12:00:00Z');
    await company.advance(voided.id, 'cancelled');
    await company.advance(id, 'inProduction');
    company.now = Date.parse('2026-04-01T02:00:00Z');
    await creditUnits(company.context, id, 1);
    await company.settle();

    async function exported(by: 'department' | 'costCentre', totalsOnly: boolean) {
      const request = {
        from: '2026-03-01',
        to: '2026-03-31',
        format: 'csv',
        by,
        totalsOnly,
      } as const;
      const { fileId } = await company.call(company.admin, exportInvoicesCall, request);
      const { bytes } = await readFile(company.context, fileId);
      return bytes.toString().trim().split(/\r?\n/).slice(1);
    }
    expect(await exported('costCentre', false)).toEqual([
      '4100 · Retail,Invoice,INV-1002,2026-03-31,2026-04-30,Unpaid,,1002,Maya Rep,Cost centre,USD,50.00,0.00,0.00,50.00,40.00',
      '4100 · Retail,Credit note,CN-1001,2026-03-31,,,INV-1002,1002,Maya Rep,Cost centre,USD,-10.00,0.00,0.00,-10.00,0.00',
      'No cost centre,Invoice,INV-1003,2026-03-31,2026-04-30,Void,,1003,Maya Rep,Budget charge,USD,0.00,0.00,0.00,0.00,0.00',
    ]);
    expect(await exported('department', true)).toEqual([
      'North region,2,1,USD,40.00,0.00,0.00,40.00,40.00',
    ]);
  });
});
