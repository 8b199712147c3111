import Papa from 'papaparse';
import writeExcelFile, { type Cell as WorkbookCell } from 'write-excel-file/node';
import { cellText, guardFormula } from '../../../../domain/spreadsheets/cellText';
import type { Cell, SheetFormat, Table } from '../../../../domain/spreadsheets/table';

const TEXT_FORMAT = '@';
const ROWS_MEASURED = 200;

function csvBytes({ headings, rows }: Table): Buffer {
  const lines = [headings, ...rows].map(row =>
    row.map(cell => (typeof cell === 'string' ? guardFormula(cell) : cellText(cell))),
  );
  // Some regions split at semicolons or tabs, where unquoted text could start a formula.
  const text = Papa.unparse(lines, { quotes: (value: string) => /[;\t]/.test(value) });
  // Excel takes a CSV file for UTF-8 only if it has the mark.
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}

function workbookCell(cell: Cell): WorkbookCell {
  if (cell === null || typeof cell === 'number') return cell;
  if (typeof cell === 'string') {
    return { type: String, value: cell, format: TEXT_FORMAT, wrap: cell.includes('\n') };
  }
  if ('day' in cell) return { type: Date, value: new Date(cell.day), format: 'yyyy-mm-dd' };
  const text = cellText(cell);
  const decimals = text.replace(/^[^.]*/, '').replace(/\d/g, '0');
  return { type: Number, value: Number(text), format: `#,##0${decimals}` };
}

function workbookBytes({ headings, rows }: Table): Promise<Buffer> {
  const measured = [headings, ...rows.slice(0, ROWS_MEASURED)];
  const columns = headings.map((_, column) => {
    const longest = Math.max(...measured.map(row => cellText(row[column] ?? null).length));
    return { width: Math.min(longest + 3, 50) };
  });
  const headingRow = headings.map(value => ({ value, fontWeight: 'bold' as const }));
  const data = [headingRow, ...rows.map(row => row.map(workbookCell))];
  return writeExcelFile(data, { columns, stickyRowsCount: 1 }).toBuffer();
}

export async function tableBytes(table: Table, format: SheetFormat): Promise<Buffer> {
  return format === 'csv' ? csvBytes(table) : workbookBytes(table);
}
