import isEqual from 'lodash/isEqual';
import { invalidField, Refusal } from '../../../domain/calls/refusal';
import { columnTargetsOf } from '../../../domain/personalisation/columns';
import type {
  checkDataRunCall,
  leaveOutRowsCall,
  outlineDataCall,
  startDataRunCall,
} from '../../../domain/personalisation/contracts';
import type { DataRow } from '../../../domain/personalisation/dataRun';
import { matchColumns, rematch } from '../../../domain/spreadsheets/matchColumns';
import { columnsOf, isFormulaError, type SheetSource } from '../../../domain/spreadsheets/sheet';
import { choiceFinder, wordedFields } from '../../../domain/templates/field';
import type { TemplateDesign } from '../../../domain/templates/template';
import type { Call, Handler } from '../common/feature';
import { readSheet } from '../spreadsheets/readSheet';
import {
  checkRows,
  readRows,
  rowsPassed,
  runRef,
  storeRun,
  storeRunFor,
  type RunRecord,
} from './dataRuns';
import { readDataset, type Dataset } from './datasets';
import { readItemTemplate } from './itemTemplate';

/** Well inside the time that the app waits for an answer. */
const CHECK_MS = 4_000;

async function readData(
  call: Call,
  design: TemplateDesign,
  sheet: SheetSource | null,
): Promise<Dataset> {
  const data = sheet
    ? await readSheet(call, sheet, columnTargetsOf(design.fields))
    : await readDataset(call, design);
  if (data.rows.length === 0) throw new Refusal('invalid', `${data.fileName} has no rows for you`);
  return data;
}

async function readOwnRun({ org, user }: Call, id: string): Promise<RunRecord> {
  const record = (await runRef(org, id).get()).data();
  if (record?.ownerId === user.id) return record;
  throw new Refusal('notFound', 'These rows have expired. Choose the data again');
}

export const outlineData: Handler<typeof outlineDataCall> = async (call, { itemId, sheet }) => {
  const { design } = (await readItemTemplate(call, itemId)).source;
  const data = await readData(call, design, sheet);
  let match = matchColumns(data.headings, columnTargetsOf(design.fields));
  for (const [column, prefill] of data.prefills?.entries() ?? []) {
    const field = wordedFields(design.fields).find(each => isEqual(each.prefill, prefill));
    if (field) match = rematch(match, column, field.key);
  }
  return { name: data.fileName, columns: columnsOf(data), rowCount: data.rows.length, match };
};

export const startDataRun: Handler<typeof startDataRunCall> = async (call, input) => {
  const template = await readItemTemplate(call, input.itemId);
  const { design } = template.source;
  const data = await readData(call, design, input.sheet);
  if (input.match.length !== data.headings.length) {
    throw new Refusal('stale', `The columns of ${data.fileName} have changed. Choose it again`);
  }
  const matched = wordedFields(design.fields)
    .map(field => ({
      ...field,
      column: input.match.indexOf(field.key),
      findChoice: field.type === 'choice' ? choiceFinder(field) : null,
    }))
    .filter(({ column }) => column >= 0);
  if (matched.length === 0) throw invalidField('match', 'Match at least one column to a field');

  const rows = data.rows.map(({ number, cells, problem }, index): DataRow => {
    const taken = matched.map(({ key, column, findChoice }) => {
      const cell = cells[column] ?? '';
      return [key, findChoice?.(cell) ?? cell] as const;
    });
    const broken = matched.find(({ column }) => isFormulaError(cells[column] ?? ''));
    return {
      label: data.labels?.[index] ?? `Row ${number}`,
      values: { ...input.shared, ...Object.fromEntries(taken) },
      copies: 1,
      fault: problem ?? (broken && `${broken.label}: Its formula gives ${cells[broken.column]}`),
    };
  });
  const given = { name: data.fileName, ownerId: call.user.id, rows };
  return (await storeRunFor(call, template, given)).run;
};

export const checkDataRun: Handler<typeof checkDataRunCall> = async (call, input) => {
  const [template, record] = await Promise.all([
    readItemTemplate(call, input.itemId),
    readOwnRun(call, input.dataRunId),
  ]);
  const { run } = record;
  const fromRow = Math.max(input.fromRow, rowsPassed(record, template.sourceId));
  if (fromRow >= run.rowCount) return { run, failing: [], nextRow: run.rowCount };
  const subject = { record, rows: await readRows(call, run), template };
  return { run, ...(await checkRows(call, subject, { fromRow, forMs: CHECK_MS })) };
};

export const leaveOutRows: Handler<typeof leaveOutRowsCall> = async (call, input) => {
  const record = await readOwnRun(call, input.dataRunId);
  const unwanted = new Set(input.rows);
  const rows = (await readRows(call, record.run)).filter((_row, index) => !unwanted.has(index));
  return (await storeRun(call, { ...record, name: record.run.name }, rows)).run;
};
