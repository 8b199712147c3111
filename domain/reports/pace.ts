import { budgetUseOf, type BudgetUse, type MonthSpend } from '../budgets/budget';
import { periodLabel } from '../budgets/periods';
import type { Department } from '../departments/department';
import { scaleHalfUp, type Amount } from '../money/amounts';
import { addDays, type Day } from '../time/calendar';
import { lengthOf, monthOfDay, unitAround } from './range';

export interface BudgetPace extends BudgetUse, Pick<Department, 'id' | 'name'> {
  /** "January to March". */
  period: string;
  startedOn: Day;
  /** What will be spent by the period's end, at the daily rate so far. */
  projected: Amount;
  outlook: 'noLimit' | 'within' | 'runsOut' | 'usedUp' | 'over';
  /** The day on which that rate passes the limit, when the outlook is `runsOut`. */
  runsOutOn: Day | null;
}

/** `months` are those of the department's current period. */
export function paceOf(
  {
    id,
    name,
    budgetAmount,
    budgetPeriod,
  }: Pick<Department, 'id' | 'name' | 'budgetAmount' | 'budgetPeriod'>,
  months: MonthSpend[],
  today: Day,
): BudgetPace {
  const use = budgetUseOf(budgetAmount, months);
  const { spent, limit } = use;
  const whole = unitAround(today, budgetPeriod);
  const elapsed = lengthOf({ from: whole.from, to: today });
  const pace = {
    ...use,
    id,
    name,
    period: periodLabel(monthOfDay(today), budgetPeriod),
    startedOn: whole.from,
    projected: scaleHalfUp(spent, lengthOf(whole), elapsed),
    runsOutOn: null,
  };
  if (limit === null) return { ...pace, outlook: 'noLimit' };
  if (spent >= limit) return { ...pace, outlook: spent > limit ? 'over' : 'usedUp' };
  if (pace.projected <= limit) return { ...pace, outlook: 'within' };
  const daysCovered = Math.floor((limit * elapsed) / spent);
  return { ...pace, outlook: 'runsOut', runsOutOn: addDays(whole.from, daysCovered) };
}
