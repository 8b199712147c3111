import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { selectionSchema } from '../cart/cartEntry';
import { idField, nameField } from '../fields';
import { LIMITS } from '../limits';
import { editTargetField } from '../records';
import { columnMatchSchema, type ColumnMatch } from '../spreadsheets/matchColumns';
import { sheetSourceSchema, type SheetColumn } from '../spreadsheets/sheet';
import { sheetFormatField } from '../spreadsheets/table';
import type { ArtworkSource } from '../templates/artworkSource';
import type { ImageAsset } from '../templates/stored';
import { ADMINS, ROLES } from '../users/user';
import type { DataRun, FailingRow } from './dataRun';
import type { OrderableTemplate } from './lineArtwork';

const valuesField = selectionSchema.shape.personalisation;
const rowIndexField = z.int().min(0).max(LIMITS.importRows);
const orderLineFields = { orderId: idField, lineId: idField };

export const itemTemplateCall = defineContract({
  name: 'itemTemplate',
  endpoint: 'actions',
  roles: ROLES,
  input: z.object({ itemId: idField }),
  result: returns<OrderableTemplate>(),
});

export const frozenSourceCall = defineContract({
  name: 'frozenSource',
  endpoint: 'actions',
  roles: ROLES,
  input: z.object(orderLineFields),
  result: returns<ArtworkSource>(),
});

/** Makes an upload fit for an image field. It is the caller's alone, and expires unless ordered. */
export const acceptPhotoCall = defineContract({
  name: 'acceptPhoto',
  endpoint: 'media',
  roles: ROLES,
  input: z.object({ fileId: idField }),
  result: returns<ImageAsset>(),
});

/** Null when it has expired or is someone else's. */
export const ownPhotoCall = defineContract({
  name: 'ownPhoto',
  endpoint: 'actions',
  roles: ROLES,
  input: z.object({ fileId: idField }),
  result: returns<ImageAsset | null>(),
});

export const proofPdfCall = defineContract({
  name: 'proofPdf',
  endpoint: 'documents',
  roles: ROLES,
  input: z.union([
    z.object({ itemId: idField, values: valuesField }),
    z.object({ ...orderLineFields, row: rowIndexField }),
  ]),
  result: returns<{ fileId: string }>(),
});

export interface DataOutline {
  name: string;
  columns: SheetColumn[];
  rowCount: number;
}

/** Without a `sheet`, the rows are those of the template's own dataset. */
const dataFields = { itemId: idField, sheet: sheetSourceSchema.nullable() };

export const outlineDataCall = defineContract({
  name: 'outlineData',
  endpoint: 'documents',
  roles: ROLES,
  input: z.object(dataFields),
  result: returns<DataOutline & { match: ColumnMatch }>(),
});

export const startDataRunCall = defineContract({
  name: 'startDataRun',
  endpoint: 'documents',
  roles: ROLES,
  input: z.object({
    ...dataFields,
    match: columnMatchSchema,
    /** For the fields that no column fills. */
    shared: valuesField,
  }),
  result: returns<DataRun>(),
});

export interface RunCheck {
  run: DataRun;
  failing: FailingRow[];
  /** Where to carry on from. It is `run.rowCount` at the end. */
  nextRow: number;
}

/** Preflights a few seconds' worth of rows against the item's template as it is now. */
export const checkDataRunCall = defineContract({
  name: 'checkDataRun',
  endpoint: 'documents',
  roles: ROLES,
  input: z.object({ itemId: idField, dataRunId: idField, fromRow: rowIndexField }),
  result: returns<RunCheck>(),
});

export const leaveOutRowsCall = defineContract({
  name: 'leaveOutRows',
  endpoint: 'documents',
  roles: ROLES,
  input: z.object({ dataRunId: idField, rows: z.array(rowIndexField).max(LIMITS.importRows) }),
  result: returns<DataRun>(),
});

export const outlineListCall = defineContract({
  name: 'outlineList',
  endpoint: 'documents',
  roles: ADMINS,
  input: z.object({ sheet: sheetSourceSchema }),
  result: returns<DataOutline>(),
});

export const saveDataListCall = defineContract({
  name: 'saveDataList',
  endpoint: 'documents',
  roles: ADMINS,
  input: z
    .object({
      target: editTargetField,
      name: nameField,
      /** Null keeps the rows that it has. */
      sheet: sheetSourceSchema.nullable(),
      storeCodeColumn: z.int().min(0, 'Choose one of the list’s columns').nullable(),
      active: z.boolean(),
    })
    .refine(({ target, sheet }) => target !== null || sheet !== null, {
      path: ['sheet'],
      message: 'Choose a spreadsheet',
    }),
  result: returns<{ id: string }>(),
});

export const exportDataListCall = defineContract({
  name: 'exportDataList',
  endpoint: 'documents',
  roles: ADMINS,
  input: z.object({ listId: idField, format: sheetFormatField }),
  result: returns<{ fileId: string }>(),
});
