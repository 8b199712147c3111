import moment from 'moment';
import { MONTH_FORMAT, type Month } from '../time/calendar';
import { formatMonthName } from '../time/format';

export const BUDGET_PERIODS = ['month', 'quarter', 'year'] as const;
export type BudgetPeriod = (typeof BUDGET_PERIODS)[number];

export const BUDGET_PERIOD_NAMES: Record<BudgetPeriod, string> = {
  month: 'Month',
  quarter: 'Quarter',
  year: 'Year',
};

const MONTHS_IN: Record<BudgetPeriod, number> = { month: 1, quarter: 3, year: 12 };

/** The months of the calendar period that holds `month`. */
export function monthsOfPeriod(month: Month, period: BudgetPeriod): Month[] {
  const start = moment.utc(month, MONTH_FORMAT).startOf(period);
  return Array.from({ length: MONTHS_IN[period] }, (_, offset) =>
    start.clone().add(offset, 'months').format(MONTH_FORMAT),
  );
}

/** "January", "January to March" or "2027". */
export function periodLabel(month: Month, period: BudgetPeriod): string {
  if (period === 'year') return month.slice(0, 4);
  const [first, , last] = monthsOfPeriod(month, period).map(formatMonthName);
  return last ? `${first} to ${last}` : formatMonthName(month);
}
