import memoize from 'lodash/memoize';
import { decimalsOf } from '../../../../domain/money/currency';
import { formatAmount } from '../../../../domain/money/format';
import { changeIn, measureOf, type Compared, type Measure } from '../../../../domain/reports/usage';
import { formatCount } from '../../../../domain/words';

/** Stands in a cell that has no value. */
export const NO_VALUE = '–';

const percent = new Intl.NumberFormat(undefined, { style: 'percent' });
const shortMonth = new Intl.DateTimeFormat(undefined, { month: 'short', timeZone: 'UTC' });
const roundMoney = memoize(
  (currency: string) =>
    new Intl.NumberFormat(undefined, { style: 'currency', currency, minimumFractionDigits: 0 }),
);

function isMoney(measure: Measure): boolean {
  return measure === 'spend' || measure === 'average';
}

export function formatMeasure(value: number, measure: Measure, currency: string): string {
  return isMoney(measure) ? formatAmount(value, currency) : formatCount(value);
}

/** One whole unit of the measure, below which an axis has no ticks. */
export function wholeUnitOf(measure: Measure, currency: string): number {
  return isMoney(measure) ? 10 ** decimalsOf(currency) : 1;
}

export function formatTick(value: number, measure: Measure, currency: string): string {
  const whole = value / wholeUnitOf(measure, currency);
  return isMoney(measure) ? roundMoney(currency).format(whole) : formatCount(whole);
}

export function formatShortMonth(day: string): string {
  return shortMonth.format(new Date(day));
}

/** "Up 12%", against the previous period. */
export function changeWords(compared: Compared, measure: Measure): string {
  const change = changeIn(compared, measure);
  if (change === null && measureOf(compared.current, measure) > 0) return 'New';
  if (!change) return 'No change';
  const size = Math.abs(change);
  const shown = size < 0.01 ? `under ${percent.format(0.01)}` : percent.format(size);
  return `${change > 0 ? 'Up' : 'Down'} ${shown}`;
}
