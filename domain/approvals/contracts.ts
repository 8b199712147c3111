import * as z from 'zod';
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
    })
    .refine(({ decision, comment }) => decision === 'approve' || comment !== '', {
      path: ['comment'],
      message: 'A comment is required to reject an order',
    }),
  result: returns<OrderOutcome>(),
});
