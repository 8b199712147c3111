import { sumOfCharges, chargesToCredit } from '../../../domain/invoices/charges';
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

interface Share {
  destination: Destination;
  quantities: LineQuantities;
}

/** The order and destinations as they stand in this transaction. Several shares make one credit. */
type CreditRequest = { order: Order; reason: string } & (Share | { shares: Share[] });

/**
 * Credits some of a destination's units at their frozen prices and tax, and gives that back to the
 * budget. A numbered credit note and any refund follow once the transaction commits. It reads
 * nothing, and returns the order and destination as written, for the caller to carry on from.
 */
export function creditOrder(
  work: Work,
  request: CreditRequest,
): { order: Order; destinations: Destination[]; amount: Amount } {
  requireMove(request.order, 'credit');
  const order = { ...request.order };
  const credits = ('shares' in request ? request.shares : [request]).map(share => {
    const charges = chargesToCredit(order, share.destination, share.quantities);
    order.credited += charges.amount;
    const destination = {
      ...share.destination,
      credited: share.destination.credited + charges.amount,
      creditedUnits: addQuantities(share.destination.creditedUnits, share.quantities),
    };
    work.tx.set(work.org.destinationsOf(order.id).doc(destination.id), destination);
    return { charges, destination };
  });

  const charges = sumOfCharges(credits.map(credit => credit.charges));
  writeOrder(work, request.order, order);
  if (charges.amount > 0) grantCredit(work, order, charges, request.reason);
  return { order, destinations: credits.map(credit => credit.destination), amount: charges.amount };
}
