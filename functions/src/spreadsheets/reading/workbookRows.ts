import readExcelFile from 'read-excel-file/node';
import { Refusal } from '../../../../domain/calls/refusal';
import { numberText, tidy } from '../../../../domain/spreadsheets/cellText';
import type { ColumnTarget } from '../../../../domain/spreadsheets/matchColumns';
import { askAboutSheet } from '../../../../domain/spreadsheets/sheet';
import type { NumberReading } from './cellFormats';
import { findHeader, type GridRow } from './grid';
import { fillMerged } from './mergedCells';
import { prepareWorkbook } from './prepareWorkbook';

function textOf(value: unknown): string {
  if (typeof value === 'string') return tidy(value);
  if (typeof value === 'number') return numberText(value);
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (!(value instanceof Date)) return '';
  if (Number.isNaN(value.getTime())) return '#VALUE!';
  return value.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

function gridOf(data: unknown[][]): GridRow[] {
  return data
    .map((values, index) => ({
      number: index + 1,
      cells: values.map(textOf),
      numeric: values.flatMap((value, column) => (typeof value === 'number' ? [column] : [])),
    }))
    .filter(row => row.cells.some(Boolean));
}

async function worksheetsIn(
  file: Buffer,
  numbers: NumberReading,
): Promise<{ name: string; rows: GridRow[] }[]> {
  try {
    const { bytes, merges } = prepareWorkbook(file, numbers);
    return (await readExcelFile(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      rows: fillMerged(gridOf(data), merges.get(sheet) ?? []),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('invalid', 'This workbook cannot be read. Save it again as .xlsx or CSV');
  }
}

/** Reads the chosen sheet, the only one with anything in it, or the only one with known headings. */
export async function workbookRows(
  bytes: Buffer,
  { worksheet, numbers }: { worksheet?: string | null; numbers: NumberReading },
  expected: readonly ColumnTarget[],
): Promise<GridRow[]> {
  const filled = (await worksheetsIn(bytes, numbers)).filter(({ rows }) => rows.length > 0);
  const chosen = filled.filter(({ name }) => name === worksheet);
  const fitting = filled.filter(({ rows }) => findHeader(rows, expected)?.known);
  const only = [chosen, filled, fitting].find(sheets => sheets.length === 1)?.[0];
  if (only || filled.length === 0) return only?.rows ?? [];
  throw askAboutSheet('This workbook has several sheets. Which one should be read?', {
    about: 'worksheet',
    choices: filled.map(({ name }) => ({ value: name, label: name })),
  });
}
