import { UNIT_PRICE_DECIMALS, type Amount, type UnitPrice } from '../money/amounts';
import { decimalsOf } from '../money/currency';
import { fold } from '../records';
import { readNumber, unreadable, type WrittenCell } from './numbers';
import { amountCell, unitPriceCell, type Cell } from './table';

/** How one sort of value is written in a spreadsheet, and read back. */
export interface CellType<Value> {
  /** Takes a cell that is not blank, and throws a Refusal that says what is wrong with it. */
  read(cell: WrittenCell): Value;
  write(value: Value): Cell;
  /** What a blank cell stands for. Without this, it leaves the value as it is. */
  blank?: Value;
  numeric?: boolean;
}

export const PROSE: CellType<string> = { read: cell => cell.text, write: text => text, blank: '' };

/** One line, however the cell was wrapped. */
export const TEXT: CellType<string> = { ...PROSE, read: cell => cell.text.replace(/\s+/g, ' ') };

/** Text that groups records, so "signs" joins "Signs" rather than starting another group. */
export function groupName(known: string[]): CellType<string> {
  const spellings = new Map(known.map(name => [fold(name), name]));
  return {
    ...TEXT,
    read(cell) {
      const spelling = spellings.get(fold(cell.text)) ?? TEXT.read(cell);
      spellings.set(fold(spelling), spelling);
      return spelling;
    },
  };
}

export const WHOLE_NUMBER: CellType<number> = {
  read: cell => readNumber(cell, 0),
  write: number => number,
  numeric: true,
};

export function amountIn(currency: string): CellType<Amount> {
  return {
    read: cell => readNumber(cell, decimalsOf(currency), currency),
    write: amount => amountCell(amount, currency),
    numeric: true,
  };
}

export function unitPriceIn(currency: string): CellType<UnitPrice> {
  return {
    read: cell => readNumber(cell, UNIT_PRICE_DECIMALS, currency),
    write: price => unitPriceCell(price, currency),
    numeric: true,
  };
}

type Choice<Value> = readonly [value: Value, name: string, ...otherNames: string[]];

export function oneOf<Value>(choices: Choice<Value>[]): CellType<Value> {
  const values = new Map(
    choices.flatMap(([value, ...names]) => names.map(name => [fold(name), value] as const)),
  );
  const names = new Map(choices.map(([value, name]) => [value, name]));
  return {
    read(cell) {
      const value = values.get(fold(cell.text));
      if (value === undefined) throw unreadable(cell, `is not ${[...names.values()].join(' or ')}`);
      return value;
    },
    write: value => names.get(value) ?? null,
  };
}

export function yesOrNo(alsoYes: string[] = [], alsoNo: string[] = []): CellType<boolean> {
  return oneOf([
    [true, 'Yes', 'y', 'true', '1', ...alsoYes],
    [false, 'No', 'n', 'false', '0', ...alsoNo],
  ]);
}

/** The entries of a cell that lists several. */
export function entriesOf(cell: WrittenCell, separator = /[;,|\n]/): WrittenCell[] {
  return cell.text
    .split(separator)
    .map(entry => ({ ...cell, text: entry.trim() }))
    .filter(entry => entry.text);
}
