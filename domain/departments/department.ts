import type { BudgetPeriod } from '../budgets/periods';
import type { Amount } from '../money/amounts';
import type { Editable } from '../records';
import { canDecide, type User } from '../users/user';

export interface ChainMember {
  id: string;
  name: string;
  /** False once disabled or demoted. */
  available: boolean;
}

export interface Department extends Editable {
  name: string;
  /** Null is "No limit"; 0 is zero. */
  budgetAmount: Amount | null;
  budgetPeriod: BudgetPeriod;
  approvalChain: string[];
  /** The chain's people, in order, for orderers, who cannot read other users. */
  approvers: ChainMember[];
  autoApproveUnder: Amount;
  /** False once archived. */
  active: boolean;
}

export function chainMemberOf(user: User): ChainMember {
  return { id: user.id, name: user.displayName, available: canDecide(user) };
}
