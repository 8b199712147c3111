import { roundUpToStep, type QuantityRules } from '../catalog/quantity';

/**
 * An item's quantity rules, restated for the copies of a set of this size. Null when no number
 * of copies gives an allowed quantity.
 */
export function copiesRules(rules: QuantityRules, setSize: number): QuantityRules | null {
  const allowed: number[] = [];
  let qty = roundUpToStep(rules, setSize);
  // Allowed quantities that are whole sets recur at least once in every `setSize` steps.
  for (let tried = 0; tried < 2 * setSize && allowed.length < 2; tried++, qty += rules.qtyStep) {
    if (qty % setSize === 0) allowed.push(qty / setSize);
  }
  const [first, second] = allowed;
  const most = Math.floor(rules.maxQtyPerOrder / setSize);
  if (first === undefined || second === undefined || first > most) return null;
  const qtyStep = second - first;
  return { minQty: first, qtyStep, maxQtyPerOrder: most - ((most - first) % qtyStep) };
}
