import * as z from 'zod';
import type { BudgetUse } from '../budgets/budget';
import { defineContract, returns } from '../calls/contract';
import { idField, textField } from '../fields';
import type { OrderOutcome } from '../orders/contracts';
import type { Instant } from '../records';
import { DECIDERS } from '../users/user';

export interface ApprovalAction {
  id: string;
  orderId: string;
  step: number;
  approverId: string;
  approverName: string;
  decision: 'approve' | 'reject';
  comment: string;
  /** The approver whom a delegate decided for. */
  onBehalfOfId: string | null;
  /** The quantities that were lowered, in words. */
  lowered: string;
  at: Instant;
}

export const decideApprovalCall = defineContract({
  name: 'decideApproval',
  endpoint: 'decideApproval',
  roles: DECIDERS,
  input: z
    .object({
      orderId: idField,
      /** Named so that a second tap cannot decide the next step. */
      step: z.int().min(0),
      decision: z.enum(['approve', 'reject']),
      comment: textField,
      /** Lower quantities to approve, by line id. */
      quantities: z.record(idField, z.int('Enter a whole number').min(0)).default({}),
    })
    .refine(({ decision, comment }) => decision === 'approve' || comment !== '', {
      path: ['comment'],
      message: 'A comment is required to reject an order',
    }),
  result: returns<OrderOutcome>(),
});

/** For someone who decides an order without being able to read its department. */
export const budgetOfOrderCall = defineContract({
  name: 'budgetOfOrder',
  endpoint: 'actions',
  roles: DECIDERS,
  input: z.object({ orderId: idField }),
  result: returns<BudgetUse>(),
});
