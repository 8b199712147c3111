import type { ChainMember } from '../departments/department';
import type { Amount } from '../money/amounts';

/** Stands where a user's id would, for a step that any eligible admin may decide. */
export const HELD_BY_ADMINS = '_admins';
export const ADMINS_NAME = 'Head office';

export interface ApprovalStep {
  /** Null for the one step of an empty chain. */
  approverId: string | null;
  approverName: string;
  outcome: 'approved' | 'rejected' | 'skipped' | null;
  decidedById: string | null;
}

/** Who is able to decide right now. */
export interface Deciders {
  approverIds: ReadonlySet<string>;
  adminIds: readonly string[];
}

export type Route =
  | { kind: 'waiting'; chain: ApprovalStep[]; step: number; holder: string }
  | { kind: 'approved' | 'nobody'; chain: ApprovalStep[] };

export function needsApproval(total: Amount, autoApproveUnder: Amount): boolean {
  return total >= autoApproveUnder;
}

export function freezeChain(members: Pick<ChainMember, 'id' | 'name'>[]): ApprovalStep[] {
  const people = members.length > 0 ? members : [{ id: null, name: ADMINS_NAME }];
  return people.map(({ id, name }) => ({
    approverId: id,
    approverName: name,
    outcome: null,
    decidedById: null,
  }));
}

/** Nobody decides their own order, or two steps of one order. */
export function isEligible(userId: string, ordererId: string, chain: ApprovalStep[]): boolean {
  return userId !== ordererId && chain.every(step => step.decidedById !== userId);
}

/** Finds who holds the first undecided step, skipping those that nobody can take. */
export function routeApproval(
  frozen: ApprovalStep[],
  ordererId: string,
  { approverIds, adminIds }: Deciders,
): Route {
  const chain = [...frozen];
  const eligible = (id: string): boolean => isEligible(id, ordererId, frozen);

  for (const [step, current] of frozen.entries()) {
    if (current.outcome) continue;
    const { approverId } = current;
    if (approverId !== null && approverIds.has(approverId) && eligible(approverId)) {
      return { kind: 'waiting', chain, step, holder: approverId };
    }
    const passesToNext = approverId === ordererId && step < frozen.length - 1;
    if (!passesToNext && adminIds.some(eligible)) {
      return { kind: 'waiting', chain, step, holder: HELD_BY_ADMINS };
    }
    chain[step] = { ...current, outcome: 'skipped' };
  }
  const someoneApproved = chain.some(step => step.outcome === 'approved');
  return { kind: someoneApproved ? 'approved' : 'nobody', chain };
}

export function withOutcome(
  chain: ApprovalStep[],
  step: number,
  outcome: 'approved' | 'rejected',
  decidedById: string,
): ApprovalStep[] {
  return chain.map((each, index) => (index === step ? { ...each, outcome, decidedById } : each));
}

/** The names that a new order would pass. Orderers cannot list admins, so one is assumed. */
export function previewApprovers(members: ChainMember[], ordererId: string): string[] {
  const deciders = {
    approverIds: new Set(members.filter(member => member.available).map(member => member.id)),
    adminIds: [HELD_BY_ADMINS],
  };
  const names: string[] = [];
  let route = routeApproval(freezeChain(members), ordererId, deciders);
  while (route.kind === 'waiting') {
    const { chain, step, holder } = route;
    names.push(members.find(member => member.id === holder)?.name ?? ADMINS_NAME);
    route = routeApproval(withOutcome(chain, step, 'approved', holder), ordererId, deciders);
  }
  return names;
}
