import compact from 'lodash/compact';
import { partyLines } from '../../../domain/invoices/billing';
import {
  formatTaxRate,
  type BillingDocument,
  type CreditNote,
  type Invoice,
} from '../../../domain/invoices/invoice';
import { balanceLabel, creditRow, transferRows } from '../../../domain/invoices/statement';
import { formatAmount, formatUnitPrice } from '../../../domain/money/format';
import { paymentLabel } from '../../../domain/payments/paymentChoice';
import { formatDay } from '../../../domain/time/format';
import { formatCount } from '../../../domain/words';
import type { Block, BusinessDocument } from '../pdf/documents/types';

function headBlocks(document: BillingDocument, dates: string[]): Block[] {
  const { orderNumber, userName, departmentName, locationName } = document;
  const parties = [
    { label: 'From', lines: partyLines(document.seller) },
    { label: 'Bill to', lines: partyLines(document.billTo) },
    { label: 'Details', lines: [`Issued ${formatDay(document.issuedDay)}`, ...dates] },
  ];
  const order = [
    { label: 'Order', lines: [orderNumber, `Ordered by ${userName}`] },
    { label: 'Charged to', lines: [departmentName, paymentLabel(document)] },
    { label: 'Ship to', lines: [locationName] },
  ];
  return [parties, order].map(panels => ({ kind: 'panels', panels }));
}

function chargeBlocks(document: BillingDocument, totalLabel: string): Block[] {
  const { lines, subtotal, shipping, tax, taxRate, amount, currency } = document;
  const money = (figure: number): string => formatAmount(figure, currency);
  return [
    {
      kind: 'table',
      columns: [
        { heading: 'Item', share: 6 },
        { heading: 'Quantity', share: 2, align: 'right' },
        { heading: 'Unit price', share: 2.5, align: 'right' },
        { heading: 'Amount', share: 3, align: 'right' },
      ],
      rows: lines.map(line => [
        { text: line.itemName, detail: line.sku },
        formatCount(line.qty),
        formatUnitPrice(line.unitPrice, currency),
        money(line.amount),
      ]),
    },
    {
      kind: 'totals',
      rows: compact([
        { label: 'Subtotal', value: money(subtotal) },
        shipping > 0 && { label: 'Shipping', value: money(shipping) },
        taxRate > 0 && { label: `Tax at ${formatTaxRate(taxRate)}`, value: money(tax) },
        { label: `${totalLabel} (${currency})`, value: money(amount), strong: true },
      ]),
    },
  ];
}

function standingBlocks(invoice: Invoice, notes: CreditNote[]): Block[] {
  if (invoice.status === 'void') {
    const text = 'This invoice is void, because the order was cancelled. Nothing is owed.';
    return [{ kind: 'paragraph', text }];
  }
  const money = (figure: number): string => formatAmount(figure, invoice.currency);
  const rows = [...notes.map(creditRow), ...transferRows(invoice)].map(
    ({ title, detail, change }) => [{ text: title, detail }, money(change)],
  );
  const instructions = invoice.status === 'unpaid' && invoice.paymentInstructions;
  return compact<Block>([
    rows.length > 0 && {
      kind: 'table',
      columns: [
        { heading: 'Payments and credits', share: 4 },
        { heading: 'Amount', share: 1, align: 'right' },
      ],
      rows,
    },
    {
      kind: 'totals',
      rows: [
        { label: balanceLabel(invoice), value: money(Math.abs(invoice.balance)), strong: true },
      ],
    },
    instructions && { kind: 'heading', text: 'How to pay' },
    instructions && { kind: 'paragraph', text: instructions },
  ]);
}

export function printedInvoice(invoice: Invoice, notes: CreditNote[]): BusinessDocument {
  return {
    title: invoice.status === 'void' ? 'Void invoice' : 'Invoice',
    reference: invoice.number,
    blocks: [
      ...headBlocks(invoice, [`Due ${formatDay(invoice.dueDay)}`]),
      ...chargeBlocks(invoice, 'Total'),
      ...standingBlocks(invoice, notes),
    ],
  };
}

export function printedCreditNote(note: CreditNote): BusinessDocument {
  const reason: Block[] = [
    { kind: 'heading', text: 'Reason' },
    { kind: 'paragraph', text: note.reason },
  ];
  return {
    title: 'Credit note',
    reference: note.number,
    blocks: [
      ...headBlocks(note, [`Against invoice ${note.invoiceNumber}`]),
      ...chargeBlocks(note, 'Total credited'),
      ...(note.reason ? reason : []),
    ],
  };
}
