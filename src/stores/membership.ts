import { createContext, use } from 'react';
import type { Organisation } from '../../domain/organisation/organisation';
import { dayOf, monthOf, type Day, type Month } from '../../domain/time/calendar';
import type { User } from '../../domain/users/user';
import { useNow } from '../common/hooks/useNow';

export interface Membership {
  /** The user's record, with the role, organisation and department that the ID token gives. */
  user: User;
  organisation: Organisation;
}

export const MembershipContext = createContext<Membership | null>(null);

export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useMembership is for screens behind sign-in');
  return membership;
}

/** Today where the organisation is, which may not be today on this device. */
export function useToday(): Day {
  return dayOf(useNow(), useMembership().organisation.timeZone);
}

export function useThisMonth(): Month {
  return monthOf(useNow(), useMembership().organisation.timeZone);
}
