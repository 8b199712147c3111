import type { Instant } from '../../../../domain/records';
import { formatInstant } from '../../../../domain/time/format';
import { useMembership, useToday } from '../../../stores/membership';

/** Writes a time as the organisation's clocks showed it: "Today, 9:41 AM". */
export function useInstantWords(): (at: Instant) => string {
  const { timeZone } = useMembership().organisation;
  const today = useToday();
  return at => formatInstant(at, timeZone, today);
}
