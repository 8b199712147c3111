import { roundUpToStep, type QuantityRules } from '../catalog/quantity';

/** An item's quantity rules, narrowed to whole sets of this size. Null when none is allowed. */
export function wholeSetRules(rules: QuantityRules, setSize: number): QuantityRules | null {
  const whole: number[] = [];
  let qty = roundUpToStep(rules, setSize);
  // If any step is a whole number of sets, one in every `setSize` steps is.
  for (let tried = 0; tried < 2 * setSize && whole.length < 2; tried++, qty += rules.qtyStep) {
    if (qty % setSize === 0) whole.push(qty);
  }
  const [minQty, next] = whole;
  const most = rules.maxQtyPerOrder;
  if (minQty === undefined || next === undefined || minQty > most) return null;
  const qtyStep = next - minQty;
  return { minQty, qtyStep, maxQtyPerOrder: most - ((most - minQty) % qtyStep) };
}

/** The same, counted in copies of the set. */
export function copiesRules(rules: QuantityRules, setSize: number): QuantityRules | null {
  const whole = wholeSetRules(rules, setSize);
  return (
    whole && {
      minQty: whole.minQty / setSize,
      qtyStep: whole.qtyStep / setSize,
      maxQtyPerOrder: whole.maxQtyPerOrder / setSize,
    }
  );
}
