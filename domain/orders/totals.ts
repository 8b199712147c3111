import sum from 'lodash/sum';
import { taxOn, type Amount, type TaxRate } from '../money/amounts';
import type { PricingSettings } from '../organisation/organisation';

export interface Totals {
  subtotal: Amount;
  shipping: Amount;
  tax: Amount;
  total: Amount;
}

export function shippingFor(goods: Amount, settings: PricingSettings): Amount {
  const { shippingFee, freeShippingOver } = settings;
  return freeShippingOver !== null && goods >= freeShippingOver ? 0 : shippingFee;
}

/** Takes the value of the goods going to each destination. */
export function totalsOf(goodsByDestination: Amount[], settings: PricingSettings): Totals {
  const subtotal = sum(goodsByDestination);
  const shipping = sum(goodsByDestination.map(goods => shippingFor(goods, settings)));
  return totalsWith(subtotal, shipping, settings.taxRate);
}

/** Tax is on goods and shipping. */
export function totalsWith(subtotal: Amount, shipping: Amount, taxRate: TaxRate): Totals {
  const tax = taxOn(subtotal + shipping, taxRate);
  return { subtotal, shipping, tax, total: subtotal + shipping + tax };
}
