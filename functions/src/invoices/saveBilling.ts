import {
  DEFAULT_BILLING,
  partyLines,
  type BillingSettings,
} from '../../../domain/invoices/billing';
import type { saveBillingCall } from '../../../domain/invoices/contracts';
import { formatTaxRate } from '../../../domain/invoices/invoice';
import type { TaxRate } from '../../../domain/money/amounts';
import { countOf } from '../../../domain/words';
import { found } from '../common/documents';
import { changesBetween, requireVersion, type Described } from '../common/edits';
import type { Handler } from '../common/feature';
import { billingRef } from './invoiceStore';

function describe(billing: BillingSettings, taxRate: TaxRate): Described {
  return {
    'Tax rate': formatTaxRate(taxRate),
    'Payment terms': countOf(billing.termsDays, 'day'),
    Seller: partyLines(billing.seller).join(', '),
    'Bill to': partyLines(billing.billTo).join(', '),
    'How to pay': billing.paymentInstructions,
  };
}

export const saveBilling: Handler<typeof saveBillingCall> = (call, { taxRate, ...fields }) =>
  call.commit(async ({ tx, org, record }) => {
    const ref = billingRef(org);
    const [orgDoc, billingDoc] = await Promise.all([tx.get(org.ref), tx.get(ref)]);
    const rateBefore = found(orgDoc, 'organisation').taxRate;
    const before = billingDoc.data() ?? DEFAULT_BILLING;
    requireVersion(before.version, fields.version, 'form');

    tx.set(ref, { ...fields, version: before.version + 1 });
    // Every cart needs the rate, so it is kept where every member can read it.
    if (taxRate !== rateBefore) tx.update(org.ref, { taxRate });
    record({
      type: 'billing.changed',
      title: 'Changed',
      subject: { kind: 'organisation', id: org.id, name: 'Tax and invoicing' },
      changes: changesBetween(describe(before, rateBefore), describe(fields, taxRate)),
    });
    return null;
  });
