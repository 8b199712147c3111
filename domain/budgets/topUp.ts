import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { amountField, idField, textField } from '../fields';
import type { Amount } from '../money/amounts';
import type { Instant } from '../records';
import type { Month } from '../time/calendar';
import { ADMINS } from '../users/user';

/** A one-off addition to a department's budget, for the period that holds `month`. */
export interface TopUp {
  id: string;
  departmentId: string;
  month: Month;
  amount: Amount;
  reason: string;
  actorName: string;
  at: Instant;
  /** A top-up made by mistake stays on record, but no longer counts. */
  takenBack: boolean;
}

export const topUpBudgetCall = defineContract({
  name: 'topUpBudget',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({
    departmentId: idField,
    amount: amountField.min(1, 'Enter an amount above zero'),
    reason: textField.min(1, 'Give a reason'),
  }),
  result: returns<{ id: string }>(),
});

export const takeBackTopUpCall = defineContract({
  name: 'takeBackTopUp',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ topUpId: idField }),
  result: returns<null>(),
});
