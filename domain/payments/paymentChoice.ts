import * as z from 'zod';
import { invalidField, type Refusal } from '../calls/refusal';
import { idField } from '../fields';
import { costCentreLabel, type NamedCostCentre } from './costCentre';
import { PAYMENT_METHOD_NAMES, PAYMENT_METHODS, type PaymentMethod } from './paymentMethod';

/** Digits alone are refused, so that a faulty tokeniser cannot get a card number stored. */
export const cardTokenField = z
  .string()
  .max(4_000)
  .regex(/[^\d\s-]/, 'This is not a card token');

export const paymentChoiceSchema = z.object({
  paymentMethod: z.enum(PAYMENT_METHODS),
  costCentreId: idField.nullable().default(null),
  cardToken: cardTokenField.nullable().default(null),
});
export type PaymentChoice = z.infer<typeof paymentChoiceSchema>;

export function costCentreNeeded(): Refusal {
  return invalidField('costCentreId', 'Choose a cost centre');
}

/** "Card", or "Cost centre 4100 · Retail". */
export function paymentLabel(paid: {
  paymentMethod: PaymentMethod;
  costCentre: NamedCostCentre | null;
}): string {
  const method = PAYMENT_METHOD_NAMES[paid.paymentMethod];
  return paid.costCentre ? `${method} ${costCentreLabel(paid.costCentre)}` : method;
}
