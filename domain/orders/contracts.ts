import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { selectionSchema } from '../cart/cartEntry';
import { amountField, dayField, idField, textField } from '../fields';
import { LIMITS } from '../limits';
import { paymentChoiceSchema } from '../payments/paymentChoice';
import { ROLES } from '../users/user';
import type { OrderStatus } from './status';

export interface OrderOutcome {
  orderId: string;
  number: string;
  status: OrderStatus;
}

export const submitOrderCall = defineContract({
  name: 'submitOrder',
  endpoint: 'submitOrder',
  roles: ROLES,
  input: z.object({
    lines: z
      .array(selectionSchema.extend({ id: idField }))
      .min(1, 'Your cart is empty')
      .max(LIMITS.orderLines, `An order has at most ${LIMITS.orderLines} lines`)
      .refine(
        lines => new Set(lines.map(line => line.id)).size === lines.length,
        'A line is listed twice',
      ),
    locationId: idField,
    ...paymentChoiceSchema.shape,
    neededBy: dayField.nullable(),
    note: textField,
    /** The total that the user saw. */
    expectedTotal: amountField,
    /** The design that each line's proof was drawn from, by line id. */
    proofsSeen: z.record(idField, idField).default({}),
  }),
  result: returns<OrderOutcome>(),
});

export const retryDraftCall = defineContract({
  name: 'retryDraft',
  endpoint: 'submitOrder',
  roles: ROLES,
  input: paymentChoiceSchema.extend({ orderId: idField, expectedTotal: amountField }),
  result: returns<OrderOutcome>(),
});

export const cancelOrderCall = defineContract({
  name: 'cancelOrder',
  endpoint: 'cancelOrder',
  roles: ROLES,
  input: z.object({ orderId: idField, reason: textField }),
  result: returns<OrderOutcome>(),
});
