import sum from 'lodash/sum';
import { taxOn, type Amount } from '../money/amounts';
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

/** Takes the value of the goods going to each destination. Tax is on goods and shipping. */
export function totalsOf(goodsByDestination: Amount[], settings: PricingSettings): Totals {
  const subtotal = sum(goodsByDestination);
  const shipping = sum(goodsByDestination.map(goods => shippingFor(goods, settings)));
  const tax = taxOn(subtotal + shipping, settings.taxRate);
  return { subtotal, shipping, tax, total: subtotal + shipping + tax };
}
