import * as z from 'zod';
import { idField } from '../fields';
import type { Editable } from '../records';

export const ROLES = ['orderer', 'approver', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ADMINS: readonly Role[] = ['admin'];
export const DECIDERS: readonly Role[] = ['approver', 'admin'];

export const ROLE_NAMES: Record<Role, string> = {
  orderer: 'Orderer',
  approver: 'Approver',
  admin: 'Administrator',
};

export interface User extends Editable {
  email: string;
  displayName: string;
  role: Role;
  /** Null for someone who does not order, such as a new organisation's first admin. */
  departmentId: string | null;
  locationId: string | null;
  active: boolean;
  /** True until they have set a password through a link sent to this address. */
  invited?: boolean;
}

export const claimsSchema = z.object({
  orgId: idField,
  role: z.enum(ROLES),
  departmentId: idField.nullable().default(null),
  active: z.boolean(),
});
export type Claims = z.infer<typeof claimsSchema>;

export function claimsOf({ orgId, role, departmentId, active }: Claims): Claims {
  return { orgId, role, departmentId, active };
}

export function canDecide(user: Pick<User, 'role' | 'active'>): boolean {
  return user.active && DECIDERS.includes(user.role);
}
