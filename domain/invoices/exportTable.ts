import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { Amount } from '../money/amounts';
import { costCentreLabel } from '../payments/costCentre';
import { PAYMENT_METHOD_NAMES } from '../payments/paymentMethod';
import { fold } from '../records';
import { amountCell, type Cell, type Table } from '../spreadsheets/table';
import { EXPORT_GROUPING_NAMES, type ExportRequest } from './contracts';
import { INVOICE_STATE_NAMES, type CreditNote, type Invoice } from './invoice';

const SHARED = [
  'number',
  'issuedAt',
  'issuedDay',
  'orderNumber',
  'userName',
  'departmentId',
  'departmentName',
  'costCentre',
  'paymentMethod',
  'subtotal',
  'shipping',
  'tax',
  'amount',
] as const;

/** All that an export reads, which leaves out the lines. */
export const EXPORTED_FIELDS = [...SHARED, 'status', 'dueDay', 'balance', 'invoiceNumber'];

export type Exported =
  | Pick<Invoice, (typeof SHARED)[number] | 'status' | 'dueDay' | 'balance'>
  | Pick<CreditNote, (typeof SHARED)[number] | 'invoiceNumber'>;

const FIGURES = ['subtotal', 'shipping', 'tax', 'amount'] as const;
const FIGURE_HEADINGS = ['Currency', 'Goods', 'Shipping', 'Tax', 'Total', 'Balance'];
const DOCUMENT_HEADINGS = [
  'Type',
  'Number',
  'Date',
  'Due',
  'Status',
  'Credits invoice',
  'Order',
  'Orderer',
  'Paid by',
];

/** A credit counts against the total, and a void invoice is listed but counts for nothing. */
function signed(document: Exported, figure: (typeof FIGURES)[number]): Amount {
  if (!('status' in document)) return 0 - document[figure];
  return document.status === 'void' ? 0 : document[figure];
}

function figureCells(documents: Exported[], currency: string): Cell[] {
  const sums = FIGURES.map(figure => sumBy(documents, document => signed(document, figure)));
  const balance = sumBy(documents, document => ('status' in document ? document.balance : 0));
  return [currency, ...[...sums, balance].map(sum => amountCell(sum, currency))];
}

function documentCells(document: Exported): Cell[] {
  const { number, issuedDay, orderNumber, userName, paymentMethod } = document;
  const issued = [number, { day: issuedDay }];
  const own =
    'status' in document
      ? ['Invoice', ...issued, { day: document.dueDay }, INVOICE_STATE_NAMES[document.status], null]
      : ['Credit note', ...issued, null, null, document.invoiceNumber];
  return [...own, orderNumber, userName, PAYMENT_METHOD_NAMES[paymentMethod]];
}

function groupOf(document: Exported, by: ExportRequest['by']): { id: string; name: string } {
  const { costCentre, departmentId, departmentName } = document;
  if (by === 'department') return { id: departmentId, name: departmentName };
  if (!costCentre) return { id: '', name: 'No cost centre' };
  return { id: costCentre.id, name: costCentreLabel(costCentre) };
}

export function billingTable(
  documents: Exported[],
  request: ExportRequest,
  currency: string,
): Table {
  const { by, from, to, totalsOnly } = request;
  const inOrder = sortBy(documents, ['issuedAt', 'number']);
  // A group that was renamed goes by the last name that it had.
  const names = new Map(inOrder.map(each => [groupOf(each, by).id, groupOf(each, by).name]));
  const members = groupBy(inOrder, each => groupOf(each, by).id);
  const groups = sortBy([...names], ([, name]) => fold(name));

  const rows = groups.flatMap(([id, name]): Cell[][] => {
    const own = members[id] ?? [];
    if (!totalsOnly) {
      return own.map(each => [name, ...documentCells(each), ...figureCells([each], currency)]);
    }
    const invoices = own.filter(each => 'status' in each).length;
    return [[name, invoices, own.length - invoices, ...figureCells(own, currency)]];
  });
  const grouping = EXPORT_GROUPING_NAMES[by];
  return {
    name: `Invoices by ${grouping.toLowerCase()} ${from} to ${to}`,
    headings: [
      grouping,
      ...(totalsOnly ? ['Invoices', 'Credit notes'] : DOCUMENT_HEADINGS),
      ...FIGURE_HEADINGS,
    ],
    rows,
  };
}
