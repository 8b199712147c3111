import { chargesToCredit } from '../../../domain/invoices/charges';
import type { Charges } from '../../../domain/invoices/invoice';
import { formatAmount } from '../../../domain/money/format';
import type { Destination, LineQuantities, Order } from '../../../domain/orders/order';
import { requireMove } from '../../../domain/orders/status';
import { addQuantities } from '../../../domain/shipments/shipment';
import { dotted } from '../../../domain/words';
import type { Work } from '../common/work';
import { recordOnOrder, writeOrder } from '../orders/orderStore';
import { creditsOf } from './invoiceStore';

/** Its activity record has the credit note issued and any refund made. */
export function grantCredit(work: Work, order: Order, charges: Charges, reason: string): void {
  const ref = creditsOf(work.org, order.id).doc();
  work.tx.create(ref, { ...charges, id: ref.id, reason, issuedAt: work.now });
  recordOnOrder(work, order, {
    type: 'order.credited',
    title: 'Credited',
    detail: dotted(formatAmount(charges.amount, order.currency), reason),
    refId: ref.id,
  });
}

/** The order and destination as they stand in this transaction. */
interface CreditRequest {
  order: Order;
  destination: Destination;
  quantities: LineQuantities;
  reason: string;
}

/**
 * Credits some of a destination's units at their frozen prices and tax, and gives that back to the
 * budget. A numbered credit note and any refund follow once the transaction commits. It reads nothing.
 */
export function creditOrder(work: Work, request: CreditRequest): Charges {
  const { order, destination, quantities, reason } = request;
  requireMove(order, 'credit');
  const charges = chargesToCredit(order, destination, quantities);

  work.tx.set(work.org.destinationsOf(order.id).doc(destination.id), {
    ...destination,
    credited: destination.credited + charges.amount,
    creditedUnits: addQuantities(destination.creditedUnits, quantities),
  });
  writeOrder(work, order, { ...order, credited: order.credited + charges.amount });
  if (charges.amount > 0) grantCredit(work, order, charges, reason);
  return charges;
}
