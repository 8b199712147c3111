import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { emailField, idField, nameField } from '../fields';
import { editTargetField } from '../records';
import { ADMINS, ROLES } from './user';

/** What an admin sets, in the editor or in a spreadsheet's row. */
export const userFieldsSchema = z.object({
  displayName: nameField,
  email: emailField,
  role: z.enum(ROLES, 'Choose a role'),
  departmentId: idField.nullable(),
  locationId: idField.nullable(),
  active: z.boolean(),
});
export type UserFields = z.output<typeof userFieldsSchema>;

export const USER_LABELS: Record<keyof UserFields, string> = {
  displayName: 'Name',
  email: 'Email',
  role: 'Role',
  departmentId: 'Department',
  locationId: 'Location',
  active: 'Active',
};

export const LAST_ADMIN = 'The last active administrator cannot be disabled or demoted';
export const ADDRESS_TAKEN_ELSEWHERE = 'This address belongs to another organisation';

export const saveUserCall = defineContract({
  name: 'saveUser',
  endpoint: 'actions',
  roles: ADMINS,
  input: userFieldsSchema.extend({ target: editTargetField }),
  result: returns<{ id: string }>(),
});
export type UserEdit = z.output<typeof saveUserCall.input>;

export const inviteAgainCall = defineContract({
  name: 'inviteAgain',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ userId: idField }),
  result: returns<null>(),
});
