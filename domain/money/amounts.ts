import { decimalsOf } from './currency';

/** A whole number of the currency's minor unit. */
export type Amount = number;
/** A whole number of ten-thousandths of the major unit: 0.035 is 350. */
export type UnitPrice = number;
/** A whole number of ten-thousandths of a percent: 8.875% is 88,750. */
export type TaxRate = number;

export const UNIT_PRICE_DECIMALS = 4;
export const TAX_RATE_DECIMALS = 4;

/** value x numerator / denominator for whole numbers of 0 or more, exact and rounded half up. */
export function scaleHalfUp(value: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((BigInt(value) * BigInt(numerator) * 2n + divisor) / (divisor * 2n));
}

export function lineAmount(qty: number, unitPrice: UnitPrice, currency: string): Amount {
  return scaleHalfUp(qty, unitPrice, 10 ** (UNIT_PRICE_DECIMALS - decimalsOf(currency)));
}

const HUNDRED_PERCENT: TaxRate = 100 * 10 ** TAX_RATE_DECIMALS;

export function taxOn(amount: Amount, rate: TaxRate): Amount {
  return scaleHalfUp(amount, rate, HUNDRED_PERCENT);
}

export function beforeTax(taxed: Amount, rate: TaxRate): Amount {
  return scaleHalfUp(taxed, HUNDRED_PERCENT, HUNDRED_PERCENT + rate);
}
