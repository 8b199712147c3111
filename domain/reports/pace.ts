import type { BudgetUse } from '../budgets/budget';
import type { BudgetPeriod } from '../budgets/periods';
import { scaleHalfUp, type Amount } from '../money/amounts';
import { addDays, type Day } from '../time/calendar';
import { lengthOf, unitAround } from './range';

export interface Pace {
  /** What will be spent by the period's end, at the daily rate so far. */
  projected: Amount;
  outlook: 'noLimit' | 'within' | 'runsOut' | 'usedUp' | 'over';
  /** The day on which that rate passes the limit, when the outlook is `runsOut`. */
  runsOutOn: Day | null;
}

export function paceOf({ spent, limit }: BudgetUse, period: BudgetPeriod, today: Day): Pace {
  const whole = unitAround(today, period);
  const elapsed = lengthOf({ from: whole.from, to: today });
  const projected = scaleHalfUp(spent, lengthOf(whole), elapsed);
  const pace = { projected, runsOutOn: null };
  if (limit === null) return { ...pace, outlook: 'noLimit' };
  if (spent >= limit) return { ...pace, outlook: spent > limit ? 'over' : 'usedUp' };
  if (projected <= limit) return { ...pace, outlook: 'within' };
  const daysCovered = Math.floor((limit * elapsed) / spent);
  return { projected, outlook: 'runsOut', runsOutOn: addDays(whole.from, daysCovered) };
}
