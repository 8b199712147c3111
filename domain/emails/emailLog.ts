import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField } from '../fields';
import type { Instant } from '../records';
import { ADMINS } from '../users/user';
import { dotted } from '../words';

export const EMAIL_TYPE_NAMES = {
  orderConfirmed: 'Order confirmed',
  approvalNeeded: 'Approval needed',
  rejected: 'Order rejected',
  orderCancelled: 'Order cancelled',
  orderLowered: 'Quantities lowered',
  shipped: 'Order shipped',
  lowStock: 'Low stock',
  invitation: 'Invitation',
  passwordReset: 'Password reset',
  paymentNeeded: 'Payment needed',
  topUp: 'Budget top-up',
  deliveryProblem: 'Delivery problem',
  problemAnswered: 'Problem answered',
} as const;
export type EmailType = keyof typeof EMAIL_TYPE_NAMES;

export const EMAIL_STATUS_NAMES = { sent: 'Sent', queued: 'Queued', failed: 'Failed' } as const;

/** One row per recipient. The body is made when it is sent, and is never stored. */
export interface EmailLog {
  id: string;
  type: EmailType;
  to: string;
  userId: string;
  userName: string;
  /** The record that it is about: an order, a shipment, an item or a user. */
  refId: string;
  /** That record's name: "Order 1058". */
  about: string;
  status: keyof typeof EMAIL_STATUS_NAMES;
  failures: { at: Instant; reason: string }[];
  searchKeys: string[];
  createdAt: Instant;
  sentAt: Instant | null;
}

/** "Order confirmed · Order 1058". */
export function emailTitle({ type, about }: EmailLog): string {
  return dotted(EMAIL_TYPE_NAMES[type], about !== EMAIL_TYPE_NAMES[type] && about);
}

/** Another reset link is for its owner to ask for, within their hourly limit. */
export function canResend({ status, type }: EmailLog): boolean {
  return status === 'failed' || (status === 'sent' && type !== 'passwordReset');
}

export const resendEmailCall = defineContract({
  name: 'resendEmail',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ emailId: idField }),
  result: returns<null>(),
});
