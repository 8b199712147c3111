export const PAYMENT_METHODS = ['budget', 'costCentre', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
  budget: 'Budget charge',
  costCentre: 'Cost centre',
  card: 'Card',
};
