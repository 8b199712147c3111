import sumBy from 'lodash/sumBy';
import { invalidField, Refusal } from '../calls/refusal';
import { quantityProblem, type QuantityRules } from '../catalog/quantity';
import { lineAmount } from '../money/amounts';
import type { LineQuantities, Order } from '../orders/order';
import { totalsWith } from '../orders/totals';
import { formatCount } from '../words';

/** The lines whose quantity differs from what was ordered. */
export function changedLines(
  order: Order,
  quantities: LineQuantities,
): { line: Order['lines'][number]; qty: number }[] {
  const asked = new Map(Object.entries(quantities));
  return order.lines
    .map(line => ({ line, qty: asked.get(line.id) ?? line.qty }))
    .filter(({ line, qty }) => qty !== line.qty);
}

/** Unit prices and shipping stay as they were frozen, so the total can only fall. 0 drops a line. */
export function withQuantities(order: Order, quantities: LineQuantities): Order {
  const changed = new Map(changedLines(order, quantities).map(({ line, qty }) => [line, qty]));
  const lines = order.lines.flatMap(line => {
    const qty = changed.get(line);
    if (qty === undefined) return [line];
    return qty > 0
      ? [{ ...line, qty, amount: lineAmount(qty, line.unitPrice, order.currency) }]
      : [];
  });
  const totals = totalsWith(
    sumBy(lines, line => line.amount),
    order.shipping,
    order.taxRate,
  );
  return { ...order, ...totals, lines, itemIds: [...new Set(lines.map(line => line.itemId))] };
}

export function requireLowerable(
  order: Order,
  quantities: LineQuantities,
  rulesByItem: ReadonlyMap<string, QuantityRules>,
): void {
  if (order.campaign) {
    throw new Refusal('wrongState', 'A campaign is approved whole. Reject it to have it changed');
  }
  for (const { line, qty } of changedLines(order, quantities)) {
    const rules = rulesByItem.get(line.itemId);
    const problem =
      (qty > line.qty && `At most the ${formatCount(line.qty)} that were ordered`) ||
      (qty > 0 && line.dataRunId && 'A run from data is kept whole, or dropped with 0') ||
      (qty > 0 && rules && quantityProblem({ ...rules, maxQtyPerOrder: line.qty }, qty));
    if (problem) throw invalidField(`quantities.${line.id}`, problem);
  }
  if (withQuantities(order, quantities).lines.length === 0) {
    throw new Refusal('invalid', 'Nothing would be left. Reject the order instead');
  }
}
