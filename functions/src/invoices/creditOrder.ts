import { chargesToCredit } from '../../../domain/invoices/charges';
import type { Charges } from '../../../domain/invoices/invoice';
import type { Amount } from '../../../domain/money/amounts';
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

interface CreditRequest {
  /** Both as they stand in this transaction. */
  order: Order;
  destination: Destination;
  quantities: LineQuantities;
  reason: string;
}

/**
 * Credits some of a destination's units at their frozen prices and tax, and gives that back to the
 * budget. A numbered credit note and any refund follow once the transaction commits. It reads
 * nothing, and returns the order and destination as written, for the caller to carry on from.
 */
export function creditOrder(
  work: Work,
  request: CreditRequest,
): { order: Order; destination: Destination; amount: Amount } {
  const { quantities, reason } = request;
  requireMove(request.order, 'credit');
  const charges = chargesToCredit(request.order, request.destination, quantities);
  const { amount } = charges;

  const order = { ...request.order, credited: request.order.credited + amount };
  const destination = {
    ...request.destination,
    credited: request.destination.credited + amount,
    creditedUnits: addQuantities(request.destination.creditedUnits, quantities),
  };
  work.tx.set(work.org.destinationsOf(order.id).doc(destination.id), destination);
  writeOrder(work, request.order, order);
  if (amount > 0) grantCredit(work, order, charges, reason);
  return { order, destination, amount };
}
