import type { Amount } from '../money/amounts';
import { formatDay } from '../time/format';
import { dotted } from '../words';
import type { CreditNote, Invoice } from './invoice';

export interface StatementRow {
  title: string;
  detail: string;
  /** Its effect on the balance. */
  change: Amount;
}

export function creditRow({ number, issuedDay, reason, amount }: CreditNote): StatementRow {
  return {
    title: `Credit note ${number}`,
    detail: dotted(formatDay(issuedDay), reason),
    change: -amount,
  };
}

export function transferRows({ transfers }: Invoice): StatementRow[] {
  return transfers.map(({ kind, amount, day, reference }) => ({
    title: kind === 'payment' ? 'Payment' : 'Refund',
    detail: dotted(formatDay(day), reference),
    change: kind === 'payment' ? -amount : amount,
  }));
}

export function balanceLabel({ balance }: Invoice): string {
  if (balance === 0) return 'Balance';
  return balance < 0 ? 'Refund due' : 'Balance due';
}
