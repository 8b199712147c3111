import sumBy from 'lodash/sumBy';
import { Refusal } from '../calls/refusal';
import type { Amount } from '../money/amounts';
import { formatAmount, formatBareAmount } from '../money/format';
import type { PaymentMethod } from '../payments/paymentMethod';
import type { Month } from '../time/calendar';

/** A department's running totals for the orders submitted in one month. */
export interface MonthSpend {
  month: Month;
  spent: Amount;
  awaiting: Amount;
  topUps: Amount;
}

export interface BudgetUse {
  /** The period's budget with its top-ups, or null for no limit. */
  limit: Amount | null;
  spent: Amount;
  awaiting: Amount;
  /** Negative when card orders or a lowered budget have passed the limit. */
  remaining: Amount | null;
}

export function budgetUseOf(budgetAmount: Amount | null, months: MonthSpend[]): BudgetUse {
  const spent = sumBy(months, month => month.spent);
  const limit = budgetAmount === null ? null : budgetAmount + sumBy(months, month => month.topUps);
  return {
    limit,
    spent,
    awaiting: sumBy(months, month => month.awaiting),
    remaining: limit === null ? null : limit - spent,
  };
}

/** "$700.00 left", "$30.00 over" or "No limit". */
export function describeRemaining(remaining: Amount | null, currency: string): string {
  if (remaining === null) return 'No limit';
  return `${formatAmount(Math.abs(remaining), currency)} ${remaining < 0 ? 'over' : 'left'}`;
}

export function budgetRefusal(
  { remaining }: BudgetUse,
  order: { total: Amount; currency: string; paymentMethod: PaymentMethod },
): Refusal | null {
  if (order.paymentMethod === 'card' || remaining === null || order.total <= remaining) return null;
  const overBy = order.total - remaining;
  const message = `Over budget by ${formatBareAmount(overBy, order.currency)}`;
  return new Refusal('overBudget', message, { data: { overBy } });
}
