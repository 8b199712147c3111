import * as z from 'zod';
import { BUDGET_PERIODS } from '../budgets/periods';
import { defineContract, returns } from '../calls/contract';
import { amountField, idField, nameField } from '../fields';
import { LIMITS } from '../limits';
import { editTargetField } from '../records';
import { ADMINS } from '../users/user';

export const departmentFieldsSchema = z.object({
  name: nameField,
  budgetAmount: amountField.nullable(),
  budgetPeriod: z.enum(BUDGET_PERIODS, 'Choose month, quarter or year'),
  autoApproveUnder: amountField,
  approvalChain: z
    .array(idField)
    .max(LIMITS.approvalSteps, `A chain has at most ${LIMITS.approvalSteps} approvers`)
    .refine(ids => new Set(ids).size === ids.length, 'Nobody can be in a chain twice'),
  active: z.boolean(),
});
export type DepartmentFields = z.output<typeof departmentFieldsSchema>;

/** What a new department starts from. Its budget has no default: "No limit" is a choice. */
export const DEPARTMENT_DEFAULTS: Omit<DepartmentFields, 'name' | 'budgetAmount'> = {
  budgetPeriod: 'month',
  autoApproveUnder: 0,
  approvalChain: [],
  active: true,
};

export const saveDepartmentCall = defineContract({
  name: 'saveDepartment',
  endpoint: 'actions',
  roles: ADMINS,
  input: departmentFieldsSchema.extend({ target: editTargetField }),
  result: returns<{ id: string }>(),
});
