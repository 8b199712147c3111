import isEmpty from 'lodash/isEmpty';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import { invalidField } from '../calls/refusal';
import { beforeTax, lineAmount, taxOn, type Amount } from '../money/amounts';
import type { Destination, LineQuantities, Order } from '../orders/order';
import type { OrderLine } from '../orders/orderLine';
import type { Instant } from '../records';
import { addQuantities, unitsOf } from '../shipments/shipment';
import { formatCount } from '../words';
import type { BilledLine, Charges } from './invoice';

/** A credit as it was granted. Its credit note is numbered afterwards. */
export interface Credit extends Charges {
  id: string;
  reason: string;
  issuedAt: Instant;
}

const billedLine = (line: OrderLine): BilledLine =>
  pick(line, 'id', 'sku', 'itemName', 'qty', 'unitPrice', 'amount');

export function chargesOf({ lines, subtotal, shipping, tax, total }: Order): Charges {
  return { lines: lines.map(billedLine), subtotal, shipping, tax, amount: total };
}

export function sumOfCharges(all: Charges[]): Charges {
  const lines = new Map<string, Charges['lines'][number]>();
  for (const line of all.flatMap(charges => charges.lines)) {
    const { qty = 0, amount = 0 } = lines.get(line.id) ?? {};
    lines.set(line.id, { ...line, qty: qty + line.qty, amount: amount + line.amount });
  }
  return {
    lines: [...lines.values()],
    subtotal: sumBy(all, 'subtotal'),
    shipping: sumBy(all, 'shipping'),
    tax: sumBy(all, 'tax'),
    amount: sumBy(all, 'amount'),
  };
}

function requireCreditable(destination: Destination, quantities: LineQuantities): void {
  for (const [lineId, qty] of Object.entries(quantities)) {
    const left =
      unitsOf(destination.quantities, lineId) - unitsOf(destination.creditedUnits, lineId);
    if (!Number.isInteger(qty) || qty < 0 || qty > left) {
      throw invalidField(`quantities.${lineId}`, `Only ${formatCount(left)} left to credit`);
    }
  }
  if (!Object.values(quantities).some(qty => qty > 0)) {
    throw invalidField('quantities', 'Credit at least one piece');
  }
}

/**
 * The value of some of a destination's units, with their tax. Each figure is the rise in the
 * running total, so many small credits come to the same as one large one. A destination that will
 * never be sent anything gets its shipping back too.
 */
export function chargesToCredit(
  order: Order,
  destination: Destination,
  quantities: LineQuantities,
): Charges {
  requireCreditable(destination, quantities);
  const before = destination.creditedUnits;
  const after = addQuantities(before, quantities);
  const worth = (line: OrderLine, units: LineQuantities): Amount =>
    lineAmount(unitsOf(units, line.id), line.unitPrice, order.currency);
  const taxOf = (units: LineQuantities): Amount =>
    taxOn(
      sumBy(order.lines, line => worth(line, units)),
      order.taxRate,
    );

  // Shares of a split order are rounded to add up, so one may be worth less than its own units.
  let room = Math.min(destination.value - destination.credited, order.total - order.credited);
  const take = (wanted: Amount): Amount => {
    const taken = Math.min(wanted, room);
    room -= taken;
    return taken;
  };
  const lines = order.lines
    .filter(line => unitsOf(quantities, line.id) > 0)
    .map(line => ({
      ...billedLine(line),
      qty: unitsOf(quantities, line.id),
      amount: take(worth(line, after) - worth(line, before)),
    }));
  const subtotal = sumBy(lines, line => line.amount);
  const tax = take(taxOf(after) - taxOf(before));
  const getsNothing = isEmpty(destination.shipped) && isMatch(after, destination.quantities);
  const taxedShipping = getsNothing && order.shipping > 0 ? room : 0;
  const shipping = beforeTax(taxedShipping, order.taxRate);
  return {
    lines,
    subtotal,
    shipping,
    tax: tax + taxedShipping - shipping,
    amount: subtotal + tax + taxedShipping,
  };
}
