import { formatCount } from '../words';

export interface QuantityRules {
  minQty: number;
  maxQtyPerOrder: number;
  qtyStep: number;
}

function stepAtOrBelow({ minQty, qtyStep }: QuantityRules, qty: number): number {
  return minQty + Math.floor((qty - minQty) / qtyStep) * qtyStep;
}

/** The smallest quantity of at least `qty` that obeys the minimum and the step. */
export function roundUpToStep({ minQty, qtyStep }: QuantityRules, qty: number): number {
  return minQty + Math.max(Math.ceil((qty - minQty) / qtyStep), 0) * qtyStep;
}

/** `qty` if it is allowed, otherwise the next allowed quantity above it, or the largest. */
export function allowedQuantity(rules: QuantityRules, qty: number): number {
  return Math.min(roundUpToStep(rules, qty), stepAtOrBelow(rules, rules.maxQtyPerOrder));
}

export function stepQuantity(rules: QuantityRules, qty: number, direction: 1 | -1): number {
  return allowedQuantity(rules, direction === 1 ? qty + 1 : stepAtOrBelow(rules, qty - 1));
}

/** Minimum and step apply to the line; the maximum applies to the item's sum over all lines. */
export function quantityProblem(rules: QuantityRules, qty: number, itemQty = qty): string | null {
  if (!Number.isInteger(qty) || qty < rules.minQty) {
    return `Quantity must be at least ${formatCount(rules.minQty)}`;
  }
  if (itemQty > rules.maxQtyPerOrder) {
    const elsewhere = itemQty > qty ? `, and the cart has ${formatCount(itemQty - qty)} more` : '';
    return `Quantity must be at most ${formatCount(rules.maxQtyPerOrder)} per order${elsewhere}`;
  }
  if ((qty - rules.minQty) % rules.qtyStep !== 0) {
    const nearest = new Set([stepQuantity(rules, qty, -1), stepQuantity(rules, qty, 1)]);
    const choices = [...nearest].map(formatCount).join(' or ');
    return `Quantity must go up in steps of ${formatCount(rules.qtyStep)}. Try ${choices}`;
  }
  return null;
}

/** "50 to 1,000, in 50s". */
export function describeQuantityRules({ minQty, maxQtyPerOrder, qtyStep }: QuantityRules): string {
  const steps = qtyStep > 1 ? `, in ${formatCount(qtyStep)}s` : '';
  return `${formatCount(minQty)} to ${formatCount(maxQtyPerOrder)}${steps}`;
}

export function stockProblem(stockOnHand: number, itemQty: number): string | null {
  if (itemQty <= stockOnHand) return null;
  return stockOnHand === 0 ? 'Out of stock' : `Only ${formatCount(stockOnHand)} in stock`;
}
