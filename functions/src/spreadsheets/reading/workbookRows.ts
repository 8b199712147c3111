import readExcelFile from 'read-excel-file/node';
import { Refusal } from '../../../../domain/calls/refusal';
import { tidy } from '../../../../domain/spreadsheets/cellText';
import { askAboutSheet } from '../../../../domain/spreadsheets/sheet';
import type { GridRow } from './grid';
import { prepareWorkbook } from './prepareWorkbook';

/** Excel shows 15 digits, which hides the binary noise in a formula's result. */
const AS_EXCEL_SHOWS = new Intl.NumberFormat('en', {
  maximumSignificantDigits: 15,
  useGrouping: false,
});

function textOf(value: unknown): string {
  if (typeof value === 'string') return tidy(value);
  if (typeof value === 'number') return AS_EXCEL_SHOWS.format(value);
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (!(value instanceof Date)) return '';
  if (Number.isNaN(value.getTime())) return '#VALUE!';
  return value.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

async function worksheetsIn(bytes: Buffer): Promise<{ sheet: string; data: unknown[][] }[]> {
  try {
    return await readExcelFile(prepareWorkbook(bytes));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('invalid', 'This workbook cannot be read. Save it again as .xlsx or CSV');
  }
}

export async function workbookRows(bytes: Buffer, worksheet: string | null): Promise<GridRow[]> {
  const filled = (await worksheetsIn(bytes)).filter(({ data }) => data.length > 0);
  const chosen = filled.length > 1 ? filled.find(({ sheet }) => sheet === worksheet) : filled[0];
  if (!chosen && filled.length > 1) {
    throw askAboutSheet('This workbook has several sheets. Which one should be read?', {
      about: 'worksheet',
      choices: filled.map(({ sheet }) => ({ value: sheet, label: sheet })),
    });
  }
  return (chosen?.data ?? [])
    .map((values, index) => ({
      number: index + 1,
      cells: values.map(textOf),
      numeric: values.flatMap((value, column) => (typeof value === 'number' ? [column] : [])),
    }))
    .filter(row => row.cells.some(Boolean));
}
