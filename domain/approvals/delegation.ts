import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { dayField, idField, optionalNameField } from '../fields';
import type { Instant } from '../records';
import type { Day } from '../time/calendar';
import { BACKWARDS_PERIOD } from '../time/period';
import { DECIDERS } from '../users/user';

/** Who decides for an approver while they are away. Its id is the approver's. */
export interface Delegation {
  id: string;
  approverName: string;
  delegateId: string;
  delegateName: string;
  from: Day;
  to: Day;
  /** The same days as instants, which the security rules can compare with the time. */
  startsAt: Instant;
  endsAt: Instant;
}

export interface Colleague {
  id: string;
  name: string;
}

export function isInForce({ startsAt, endsAt }: Delegation, now: Instant): boolean {
  return startsAt <= now && now < endsAt;
}

/** The approvers whom this user covers at this moment. */
export function coveredBy(userId: string, delegations: Delegation[], now: Instant): Delegation[] {
  return delegations.filter(each => each.delegateId === userId && isInForce(each, now));
}

/** Approvers cannot read other users, so they look for a delegate through this. */
export const findDecidersCall = defineContract({
  name: 'findDeciders',
  endpoint: 'actions',
  roles: DECIDERS,
  input: z.object({ search: optionalNameField }),
  result: returns<Colleague[]>(),
});

export const delegateCall = defineContract({
  name: 'delegate',
  endpoint: 'actions',
  roles: DECIDERS,
  input: z
    .object({ delegateId: idField, from: dayField, to: dayField })
    .refine(({ from, to }) => from <= to, { path: ['to'], message: BACKWARDS_PERIOD }),
  result: returns<null>(),
});

export const endDelegationCall = defineContract({
  name: 'endDelegation',
  endpoint: 'actions',
  roles: DECIDERS,
  input: z.object({}),
  result: returns<null>(),
});
