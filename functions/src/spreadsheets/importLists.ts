import sortBy from 'lodash/sortBy';
import type {
  listImportColumnsCall,
  listImportKindsCall,
  listRefusedRowsCall,
} from '../../../domain/spreadsheets/contracts';
import { rowsOf } from '../common/documents';
import type { Handler } from '../common/feature';
import { refusalsOf } from './importing/importStore';
import { IMPORT_KINDS, kindNamed } from './kinds';

export const listImportKinds: Handler<typeof listImportKindsCall> = () =>
  Promise.resolve(
    IMPORT_KINDS.map(kind => {
      const { name, title, description } = kind;
      return { name, title, description, exportable: 'exportAll' in kind };
    }),
  );

export const listImportColumns: Handler<typeof listImportColumnsCall> = async (call, { kind }) => {
  const columns = await kindNamed(kind).columns(call);
  return columns.map(({ key, label, hint, example, required = false, numeric = false }) => ({
    key,
    label,
    hint,
    required,
    numeric,
    ...(example !== undefined && { example }),
  }));
};

export const listRefusedRows: Handler<typeof listRefusedRowsCall> = async (call, { importId }) => {
  const batches = rowsOf(await refusalsOf(call.org, importId).get());
  return sortBy(
    batches.flatMap(batch => batch.rows),
    row => row.number,
  );
};
