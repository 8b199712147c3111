import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { amountField, idField, textField } from '../fields';
import type { Amount } from '../money/amounts';
import { formatAmount } from '../money/format';
import type { Instant } from '../records';
import { ADMINS, ROLES } from '../users/user';
import { topUpBudgetCall } from './topUp';

export interface TopUpRequest {
  id: string;
  userId: string;
  userName: string;
  departmentId: string;
  departmentName: string;
  amount: Amount;
  currency: string;
  reason: string;
  createdAt: Instant;
  open: boolean;
  /** Granting 0 declines it. */
  answer: { granted: Amount; comment: string; byName: string; at: Instant } | null;
}

export function describeTopUpRequest({
  amount,
  currency,
  departmentName,
  answer,
}: TopUpRequest): string {
  if (!answer)
    return `You asked head office for ${formatAmount(amount, currency)} more. You will get an email with the answer.`;
  const verdict =
    answer.granted > 0
      ? `${answer.byName} added ${formatAmount(answer.granted, currency)} to the ${departmentName} budget.`
      : `${answer.byName} declined your request for ${formatAmount(amount, currency)}.`;
  return `${verdict} ${answer.comment}`.trim();
}

export const requestTopUpCall = defineContract({
  name: 'requestTopUp',
  endpoint: 'actions',
  roles: ROLES,
  input: topUpBudgetCall.input.omit({ departmentId: true }),
  result: returns<{ id: string }>(),
});

export const answerTopUpCall = defineContract({
  name: 'answerTopUp',
  endpoint: 'actions',
  roles: ADMINS,
  input: z
    .object({ topUpRequestId: idField, granted: amountField, comment: textField })
    .refine(({ granted, comment }) => granted > 0 || comment !== '', {
      path: ['comment'],
      message: 'Say why it is declined',
    }),
  result: returns<null>(),
});
