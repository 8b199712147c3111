import memoize from 'lodash/memoize';
import { Refusal } from '../calls/refusal';
import { fromDecimalText } from '../money/decimalText';
import { fold } from '../records';
import { isAmbiguousNumber, numberText } from './cellText';
import type { DecimalMark } from './imports';

export interface WrittenCell {
  text: string;
  /** Null if nothing says which mark this file puts before decimals. */
  decimalMark: DecimalMark | null;
}

export function unreadable({ text }: Pick<WrittenCell, 'text'>, why: string): Refusal {
  return new Refusal('invalid', `“${text.slice(0, 60)}” ${why}`);
}

const otherThan = (mark: DecimalMark): DecimalMark => (mark === '.' ? ',' : '.');

function markShownBy(digits: string): DecimalMark | null {
  const marks = (digits.match(/[.,]/g) ?? []) as DecimalMark[];
  const last = marks.at(-1);
  if (!last || isAmbiguousNumber(digits)) return null;
  return marks.at(-2) === last ? otherThan(last) : last;
}

/** The mark that a file's numbers agree on. Failing that, a number whose value hangs on it. */
export function findDecimalMark(texts: string[]): {
  decimalMark: DecimalMark | null;
  ambiguousNumber: string | null;
} {
  const numbers = texts.flatMap(text => text.match(/\d+([.,]\d+)*/g) ?? []);
  const [shown, rival] = new Set(numbers.map(markShownBy).filter(mark => mark !== null));
  if (shown && !rival) return { decimalMark: shown, ambiguousNumber: null };
  return { decimalMark: null, ambiguousNumber: numbers.find(isAmbiguousNumber) ?? null };
}

const plainSign = (sign: string): string => fold(sign).replace(/[\s.]/g, '');

/** For USD: "usd", "$", "us$" and the like. */
const signsOf = memoize((currency: string): string[] => {
  const options = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  const parts = new Intl.NumberFormat('en', options).formatToParts(1);
  const symbol = parts.find(part => part.type === 'currency')?.value ?? currency;
  const prefixed = [0, 1, 2, 3].map(letters => currency.slice(0, letters) + symbol);
  return [currency, symbol + currency, ...prefixed].map(plainSign);
});

const NUMBER_WITH_SIGNS = /^(\D{0,8}?)((?<!\p{L})[.,]\d+|\d(?:[\d.,'’\s]{0,30}\d)?)(\D{0,8})$/u;
/** In threes, or in India's twos and a three. */
const GROUPED = /^(\d*|[1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/;

/** Spells out "3.5E-02", and narrows full-width digits. */
function inPlainDigits({ text, decimalMark }: WrittenCell): WrittenCell {
  if (/^\d([.,]\d+)?E[+-]\d{1,2}$/i.test(text)) {
    return { text: numberText(Number(text.replace(',', '.'))), decimalMark: '.' };
  }
  return { text: text.replace(/[０-９．，]/g, wide => wide.normalize('NFKC')), decimalMark };
}

/** Reads a number of 0 or more, scaled by `decimals`. Only money may carry a currency's sign. */
export function readNumber(cell: WrittenCell, decimals: number, currency?: string): number {
  const { text, decimalMark } = inPlainDigits(cell);
  const signs = currency ? signsOf(currency) : [];
  // Excel's accounting format shows zero as "$ -".
  if (text.includes('-') && signs.includes(plainSign(text.replace('-', '')))) return 0;

  const [, before = '', digits, after = ''] = NUMBER_WITH_SIGNS.exec(text) ?? [];
  if (!digits) throw unreadable(cell, 'is not a number');
  const sign = plainSign(before.replace('+', '') + after);
  if (/[-−–]|^\(.*\)$/.test(sign)) throw unreadable(cell, 'cannot be negative');
  if (sign && !signs.includes(sign)) {
    throw unreadable(cell, currency ? `is not an amount in ${currency}` : 'is not a number');
  }

  const mark = isAmbiguousNumber(digits) ? decimalMark : (markShownBy(digits) ?? '.');
  if (!mark) throw unreadable(cell, 'could have decimals or thousands. Choose the decimal mark');
  const [whole = '', fraction = '', extra] = digits.split(mark);
  const groups = whole.replace(/\D/g, '_');
  if (extra !== undefined || !GROUPED.test(groups) || /\D/.test(fraction)) {
    throw unreadable(cell, 'is not a number');
  }

  const scaled = fromDecimalText(`${groups.replace(/_/g, '')}.${fraction}`, decimals);
  if (scaled !== null) return scaled;
  if (!/[1-9]/.test(fraction.slice(decimals))) throw unreadable(cell, 'is too large');
  throw unreadable(cell, decimals ? `has more than ${decimals} decimals` : 'is not a whole number');
}
