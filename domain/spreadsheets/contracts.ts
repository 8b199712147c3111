import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField } from '../fields';
import { ADMINS, ROLES } from '../users/user';
import {
  importRequestSchema,
  type ImportColumn,
  type ImportKindSummary,
  type ImportPreview,
  type RowReport,
} from './imports';
import { sheetFormatField, tableSchema } from './table';

const FOR_ADMINS = { endpoint: 'documents', roles: ADMINS } as const;

export const exportTableCall = defineContract({
  name: 'exportTable',
  endpoint: 'documents',
  roles: ROLES,
  input: z.object({ table: tableSchema, format: sheetFormatField }),
  result: returns<{ fileId: string }>(),
});

export const exportRecordsCall = defineContract({
  ...FOR_ADMINS,
  name: 'exportRecords',
  input: z.object({ kind: idField, format: sheetFormatField }),
  result: returns<{ fileId: string }>(),
});

export const listImportKindsCall = defineContract({
  ...FOR_ADMINS,
  name: 'listImportKinds',
  input: z.object({}),
  result: returns<ImportKindSummary[]>(),
});

export const listImportColumnsCall = defineContract({
  ...FOR_ADMINS,
  name: 'listImportColumns',
  input: z.object({ kind: idField }),
  result: returns<ImportColumn[]>(),
});

export const previewImportCall = defineContract({
  ...FOR_ADMINS,
  name: 'previewImport',
  input: importRequestSchema,
  result: returns<ImportPreview>(),
});

export const startImportCall = defineContract({
  ...FOR_ADMINS,
  name: 'startImport',
  input: importRequestSchema.extend({ fingerprint: idField }),
  result: returns<{ importId: string }>(),
});

export const listRefusedRowsCall = defineContract({
  ...FOR_ADMINS,
  name: 'listRefusedRows',
  input: z.object({ importId: idField }),
  result: returns<RowReport[]>(),
});
