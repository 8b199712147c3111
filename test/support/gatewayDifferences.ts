import sumBy from 'lodash/sumBy';
import type { LedgerEntry } from '../../dev/payments/fakeGateway';
import type { Company } from './company';

/** Where the gateway's own ledger disagrees with the companies' invoices and pending orders. */
export async function gatewayDifferences(ledger: LedgerEntry[], companies: Company[]) {
  const all = async (path: string) =>
    (await Promise.all(companies.map(company => company.all(path)))).flat();
  const [invoices, orders] = await Promise.all([all('invoices'), all('orders')]);
  const byCard = invoices
    .flatMap(invoice => invoice.transfers)
    .filter(({ reference }) => /ending \d{4}/.test(reference));
  const moved = (kind: string) =>
    sumBy(byCard, transfer => (transfer.kind === kind ? transfer.amount : 0));
  const waiting = orders.filter(
    order => order.status === 'pendingApproval' && order.paymentMethod === 'card',
  );
  const figures = {
    captured: [sumBy(ledger, 'captured'), moved('payment')],
    refunded: [sumBy(ledger, 'refunded'), moved('refund')],
    holds: [ledger.filter(entry => entry.held > 0).length, waiting.length],
  };
  return Object.entries(figures).flatMap(([name, [theirs, ours]]) =>
    theirs === ours ? [] : [`Gateway, ${name}: ${theirs}, but should be ${ours}`],
  );
}
