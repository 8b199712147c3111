import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField, optionalNameField, textField } from '../fields';
import type { OrderOutcome } from '../orders/contracts';
import type { LineQuantities, Order } from '../orders/order';
import type { Instant } from '../records';
import { ADMINS, ROLES, type User } from '../users/user';

export const PROBLEM_NAMES = { missing: 'Missing', damaged: 'Damaged' } as const;
export const REMEDY_NAMES = {
  replacement: 'Free replacement',
  credit: 'Credit',
  none: 'No action',
} as const;

export interface DeliveryProblem {
  id: string;
  orderId: string;
  orderNumber: string;
  shipmentId: string;
  userId: string;
  userName: string;
  kind: keyof typeof PROBLEM_NAMES;
  quantities: LineQuantities;
  /** "Damaged: 3 × Spring poster". */
  summary: string;
  comment: string;
  photoId: string | null;
  createdAt: Instant;
  open: boolean;
  answer: { remedy: keyof typeof REMEDY_NAMES; comment: string; byName: string } | null;
}

/** A campaign's stores cannot read its order, so any admin reports on their behalf. */
export function canReportProblem(user: Pick<User, 'id' | 'role'>, order: Order): boolean {
  return order.userId === user.id || (order.campaign !== null && user.role === 'admin');
}

export const confirmReceiptCall = defineContract({
  name: 'confirmReceipt',
  endpoint: 'actions',
  roles: ROLES,
  input: z.object({ shipmentId: idField }),
  result: returns<Pick<OrderOutcome, 'orderId'>>(),
});

export const reportProblemCall = defineContract({
  name: 'reportProblem',
  endpoint: 'actions',
  roles: ROLES,
  input: z
    .object({
      shipmentId: idField,
      kind: z.enum(['missing', 'damaged']),
      quantities: z.record(idField, z.int('Enter a whole number').min(0)),
      comment: textField,
      /** Empty for none. */
      photoId: idField.or(z.literal('')),
    })
    .refine(({ kind, photoId }) => kind === 'missing' || photoId !== '', {
      path: ['photoId'],
      message: 'Add a photo of the damage',
    }),
  result: returns<{ problemId: string }>(),
});

export const answerProblemCall = defineContract({
  name: 'answerProblem',
  endpoint: 'actions',
  roles: ADMINS,
  input: z
    .object({
      problemId: idField,
      remedy: z.enum(['replacement', 'credit', 'none']),
      carrier: optionalNameField,
      trackingNumber: optionalNameField,
      comment: textField,
    })
    .superRefine((answer, context) => {
      const needed = {
        replacement: ['carrier', 'trackingNumber'],
        credit: [],
        none: ['comment'],
      } as const;
      for (const name of needed[answer.remedy]) {
        if (answer[name] === '')
          context.addIssue({ code: 'custom', path: [name], message: 'Required' });
      }
    }),
  result: returns<null>(),
});
