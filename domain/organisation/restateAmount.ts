import type { Amount } from '../money/amounts';
import { decimalsOf } from '../money/currency';
import { fromDecimalText, toDecimalText } from '../money/decimalText';
import { LIMITS } from '../limits';

/** The same figure in another currency's minor unit. Null where that currency cannot hold it. */
export function restateAmount(amount: Amount, from: string, to: string): Amount | null {
  const restated = fromDecimalText(toDecimalText(amount, decimalsOf(from)), decimalsOf(to));
  return restated !== null && restated <= LIMITS.amount ? restated : null;
}
