import { toDecimalText } from '../money/decimalText';
import type { Cell } from './table';

/** "1.250" is one and a quarter in London, and over a thousand in Berlin. */
export function isAmbiguousNumber(text: string): boolean {
  return /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(text);
}

/** Excel shows 15 digits, which hides the binary noise in a formula's result. */
const AS_EXCEL_SHOWS = new Intl.NumberFormat('en', {
  maximumSignificantDigits: 15,
  useGrouping: false,
});

export function numberText(value: number): string {
  return AS_EXCEL_SHOWS.format(value);
}

export function cellText(cell: Cell): string {
  if (cell === null) return '';
  if (typeof cell !== 'object') return String(cell);
  if ('day' in cell) return cell.day;
  const text = toDecimalText(cell.scaled, cell.decimals, cell.fewestDecimals);
  return isAmbiguousNumber(text) ? `${text}0` : text;
}

/** Drops what cannot be seen, and so cannot have been meant. */
export function tidy(text: string): string {
  return text
    .normalize()
    .replace(/\r\n?|\v/g, '\n')
    .replace(/[\u200b\ufeff]|[^\P{Cc}\t\n]/gu, '')
    .replace(/\u00a0/g, ' ')
    .trim();
}

/** Takes in leading apostrophes too, so that guarding can be undone exactly. */
const FORMULA_START = /^['\s]*[=+\-@＝＋－＠]/;

/** An apostrophe stops a spreadsheet from running a CSV cell as a formula. */
export function guardFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Undoes the ways in which a CSV cell is marked as text: `'=x` and `="0042"`. */
export function unguard(text: string): string {
  if (text.startsWith("'") && FORMULA_START.test(text)) return text.slice(1);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}
