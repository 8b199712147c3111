import { UNIT_PRICE_DECIMALS, type Amount, type UnitPrice } from './amounts';
import { decimalsOf } from './currency';
import { toDecimalText } from './decimalText';

const formats = new Map<string, Intl.NumberFormat>();

function formatScaled(scaled: number, decimals: number, currency: string): string {
  const key = currency + decimals;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalsOf(currency),
      maximumFractionDigits: decimals,
    });
    formats.set(key, format);
  }
  return format.format(scaled / 10 ** decimals);
}

export function formatAmount(amount: Amount, currency: string): string {
  return formatScaled(amount, decimalsOf(currency), currency);
}

export function formatUnitPrice(price: UnitPrice, currency: string): string {
  return formatScaled(price, UNIT_PRICE_DECIMALS, currency);
}

/** No symbol, and decimals only where needed: "30", "30.50". */
export function formatBareAmount(amount: Amount, currency: string): string {
  const decimals = decimalsOf(currency);
  return toDecimalText(amount, decimals, amount % 10 ** decimals === 0 ? 0 : decimals);
}
