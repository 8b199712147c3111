import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField } from '../fields';
import type { OrderOutcome } from '../orders/contracts';
import type { Order } from '../orders/order';
import { dayOf, daysBetween, type Day } from '../time/calendar';
import { ADMINS, ROLES } from '../users/user';

export const APPROVAL_SETTINGS_ID = 'approvals';

const settingsSchema = z.object({
  version: z.int(),
  overdueAfterDays: z
    .int('Enter a whole number')
    .min(1, 'Enter at least 1')
    .max(90, 'Enter at most 90'),
});
export type ApprovalSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_APPROVAL_SETTINGS: ApprovalSettings = { version: 0, overdueAfterDays: 3 };

/** Calendar days since the order came to its current step. */
export function daysAtStep({ stepSince }: Order, today: Day, timeZone: string): number {
  return daysBetween(dayOf(stepSince, timeZone), today);
}

export const saveApprovalSettingsCall = defineContract({
  name: 'saveApprovalSettings',
  endpoint: 'actions',
  roles: ADMINS,
  input: settingsSchema,
  result: returns<null>(),
});

export const reassignStepCall = defineContract({
  name: 'reassignStep',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ orderId: idField, step: z.int().min(0), approverId: idField }),
  result: returns<OrderOutcome>(),
});

export const remindApproverCall = defineContract({
  name: 'remindApprover',
  endpoint: 'actions',
  roles: ROLES,
  input: z.object({ orderId: idField }),
  result: returns<OrderOutcome>(),
});
