import * as z from 'zod';
import { Refusal } from '../calls/refusal';
import { idField } from '../fields';

/** What Excel's plain "CSV" is saved in, by region. Nothing in such a file says which. */
export const CODE_PAGES = [
  { value: 'windows-1252', label: 'Western European' },
  { value: 'macintosh', label: 'Western, from a Mac' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'windows-1257', label: 'Baltic' },
  { value: 'shift_jis', label: 'Japanese' },
] as const;

/** An uploaded file, with the user's answers to any questions about it. */
export const sheetSourceSchema = z.object({
  fileId: idField,
  encoding: z
    .enum(CODE_PAGES.map(page => page.value))
    .nullable()
    .default(null),
  worksheet: z.string().max(255).nullable().default(null),
});
export type SheetSource = z.input<typeof sheetSourceSchema>;
export type SheetAnswers = Omit<SheetSource, 'fileId'>;

export interface SheetRow {
  /** As the user's spreadsheet numbers it. */
  number: number;
  /** Trimmed text, one for each heading. */
  cells: string[];
  /** The columns where a workbook held a true number, whose point is a decimal point. */
  numeric: number[];
  /** Why the row cannot be trusted, if it cannot. */
  problem: string | null;
}

export interface Sheet {
  fileName: string;
  headings: string[];
  /** Without the blank ones. */
  rows: SheetRow[];
}

/** What the app needs to know of a column to let the user match it. */
export interface SheetColumn {
  heading: string;
  example: string;
}

export function columnsOf({ headings, rows }: Sheet): SheetColumn[] {
  return headings.map((heading, index) => ({
    heading,
    example: rows.find(row => row.cells[index])?.cells[index]?.slice(0, 80) ?? '',
  }));
}

/** What a formula leaves when it fails. */
export function isFormulaError(text: string): boolean {
  return /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!)$/.test(text);
}

export function isTotalsLabel(text: string): boolean {
  return /^(sum|(grand |sub-?)?totals?):?$/i.test(text);
}

/** A label such as "Total", then only figures and blanks, with a figure and a blank at least. */
export function isTotalsRow({ cells }: SheetRow): boolean {
  const [label = '', ...figures] = cells.filter(Boolean);
  const isFigure = (text: string): boolean => /^\P{L}+$/u.test(text);
  return (
    isTotalsLabel(label) && cells.includes('') && figures.length > 0 && figures.every(isFigure)
  );
}

export interface SheetQuestion {
  about: keyof SheetAnswers;
  choices: readonly { value: string; label: string }[];
}

/** A refusal that the same call overcomes once its source carries one of the choices. */
export function askAboutSheet(message: string, question: SheetQuestion): Refusal {
  return new Refusal('invalid', message, { data: { sheetQuestion: JSON.stringify(question) } });
}

export function sheetQuestionIn({ data }: Refusal): SheetQuestion | null {
  const { sheetQuestion } = data;
  return typeof sheetQuestion === 'string' ? (JSON.parse(sheetQuestion) as SheetQuestion) : null;
}
