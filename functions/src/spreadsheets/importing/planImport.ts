import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';
import type {
  DecimalMark,
  ImportPreview,
  ImportRequest,
} from '../../../../domain/spreadsheets/imports';
import {
  matchColumns,
  missingTargets,
  type ColumnTarget,
} from '../../../../domain/spreadsheets/matchColumns';
import { findDecimalMark, type WrittenCell } from '../../../../domain/spreadsheets/numbers';
import {
  columnsOf,
  isFormulaError,
  type Sheet,
  type SheetRow,
} from '../../../../domain/spreadsheets/sheet';
import { dotted } from '../../../../domain/words';
import { derivedId } from '../../common/documents';
import type { Call } from '../../common/feature';
import { readUpload } from '../../files/upload';
import { parseSheet } from '../readSheet';
import {
  refusedRow,
  type ImportKind,
  type MatchedRow,
  type PlannedRow,
  type Planner,
} from './importKind';

interface ImportPlan extends Omit<ImportPreview, 'rows' | 'consequence'> {
  rows: PlannedRow[];
}

/** These keep the report on the largest file inside one response. */
const LABEL_LENGTH = 80;
const DETAIL_LENGTH = 400;

function shortened(row: PlannedRow): PlannedRow {
  const label = truncate(row.label, { length: LABEL_LENGTH, omission: '…' });
  return { ...row, label, detail: truncate(row.detail, { length: DETAIL_LENGTH, omission: '…' }) };
}

function matchRow(
  row: SheetRow,
  targets: (ColumnTarget | undefined)[],
  decimalMark: DecimalMark | null,
): MatchedRow & Pick<SheetRow, 'problem'> {
  const cells = new Map<string, WrittenCell>();
  let { problem } = row;
  row.cells.forEach((text, column) => {
    const target = targets[column];
    if (!target) return;
    cells.set(target.key, { text, decimalMark: row.numeric.includes(column) ? '.' : decimalMark });
    if (isFormulaError(text)) problem ??= `${target.label}: its formula gives ${text}`;
  });
  const required = row.cells.filter((_, column) => targets[column]?.required);
  const label = dotted(...required) || (row.cells.find(Boolean) ?? '');
  return { number: row.number, label, cells, problem };
}

async function planSheet(
  planner: Planner<unknown>,
  sheet: Sheet,
  chosen: Pick<ImportRequest, 'match' | 'decimalMark'>,
): Promise<Omit<ImportPlan, 'unfinished'>> {
  const keys = chosen.match ?? matchColumns(sheet.headings, planner.columns);
  const targets = sheet.headings.map((_, at) =>
    planner.columns.find(({ key }) => key === keys[at]),
  );
  const match = targets.map(target => target?.key ?? null);

  const { decimalMark, ambiguousNumber } = findDecimalMark(
    sheet.rows.flatMap(({ cells, numeric }) =>
      cells.filter((_, column) => targets[column]?.numeric && !numeric.includes(column)),
    ),
  );
  const rows =
    missingTargets(match, planner.columns).length > 0
      ? []
      : sheet.rows.map(row => matchRow(row, targets, chosen.decimalMark ?? decimalMark));
  const sound = rows.filter(row => !row.problem);
  const planned = sound.length > 0 ? await planner.plan(sound) : [];
  const unsound = rows.flatMap(row => (row.problem ? [refusedRow(row, row.problem)] : []));

  return {
    fileName: sheet.fileName,
    columns: columnsOf(sheet),
    targets: planner.columns.map(({ key, label, required = false }) => ({ key, label, required })),
    match,
    ambiguousNumber,
    rows: sortBy([...planned, ...unsound], row => row.number).map(shortened),
    fingerprint: derivedId(JSON.stringify(planned.map(row => row.change))),
  };
}

export async function planImport(
  call: Call,
  kind: ImportKind,
  { fileId, encoding, worksheet, ...chosen }: ImportRequest,
): Promise<ImportPlan> {
  const [planner, { file, bytes }] = await Promise.all([
    kind.planner(call),
    readUpload(call, fileId),
  ]);
  const sheet = await parseSheet({ name: file.name, bytes, encoding, worksheet }, planner.columns);
  const plan = await planSheet(planner, sheet, chosen);
  const postponed = plan.rows.some(row => row.postponed);
  return { ...plan, unfinished: postponed ? (kind.howToFinish ?? null) : null };
}
