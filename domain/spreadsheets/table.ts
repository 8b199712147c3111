import * as z from 'zod';
import { dayField, nameField } from '../fields';
import { UNIT_PRICE_DECIMALS, type Amount, type UnitPrice } from '../money/amounts';
import { decimalsOf } from '../money/currency';

export const SHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];
export const sheetFormatField = z.enum(SHEET_FORMATS);

const decimalsField = z.int().min(0).max(8);

/** A string is always text, so "0042" keeps its zeros and "=1+1" is no formula. */
const cellSchema = z.union([
  z.string(),
  z.number(),
  z.null(),
  z.object({ scaled: z.int(), decimals: decimalsField, fewestDecimals: decimalsField }),
  z.object({ day: dayField }),
]);
export type Cell = z.infer<typeof cellSchema>;

export const tableSchema = z.object({
  /** The file's name, without an extension. */
  name: nameField,
  headings: z.array(z.string()).min(1),
  rows: z.array(z.array(cellSchema)),
});
export type Table = z.infer<typeof tableSchema>;

export function amountCell(amount: Amount, currency: string): Cell {
  const decimals = decimalsOf(currency);
  return { scaled: amount, decimals, fewestDecimals: decimals };
}

export function unitPriceCell(price: UnitPrice, currency: string): Cell {
  return { scaled: price, decimals: UNIT_PRICE_DECIMALS, fewestDecimals: decimalsOf(currency) };
}
