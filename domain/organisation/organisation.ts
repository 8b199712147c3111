import type { Amount, TaxRate } from '../money/amounts';
import type { PaymentMethod } from '../payments/paymentMethod';
import type { Instant } from '../records';

/** The layout of an organisation's stored data. */
export const FORMAT_VERSION = 1;

export interface Branding {
  name: string;
  logoUrl: string | null;
  primaryColor: string;
  accentColor: string;
}

export interface PricingSettings {
  currency: string;
  /** Charged per destination. */
  shippingFee: Amount;
  /** A destination whose goods reach this amount ships free. */
  freeShippingOver: Amount | null;
  taxRate: TaxRate;
}

/** Every member reads this, so it holds only branding and what a cart needs. */
export interface Organisation extends Branding, PricingSettings {
  id: string;
  formatVersion: number;
  timeZone: string;
  allowedPayments: PaymentMethod[];
  version: number;
  createdAt: Instant;
}

export const CROPMARK_BRANDING: Branding = {
  name: 'Cropmark',
  logoUrl: null,
  primaryColor: '#16181d',
  accentColor: '#d6117e',
};
