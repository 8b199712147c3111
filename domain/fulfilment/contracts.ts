import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField } from '../fields';
import { sheetFormatField } from '../spreadsheets/table';
import { PRESS_SHEET_NAMES } from '../templates/pressSheets';
import { ADMINS } from '../users/user';
import { formatCount } from '../words';
import { MOST_AT_ONCE } from './queues';

export const PAPERS = ['pickList', 'jobTickets', 'packingSlips'] as const;
export type Paper = (typeof PAPERS)[number];

export const PAPER_NAMES: Record<Paper, string> = {
  pickList: 'Pick list',
  jobTickets: 'Job tickets',
  packingSlips: 'Packing slips',
};

const orderIdsField = z
  .array(idField)
  .min(1, 'Choose at least one order')
  .max(MOST_AT_ONCE, `Choose at most ${formatCount(MOST_AT_ONCE)} orders at once`);

/** The state of the job that prints a paper for some orders. */
export interface Paperwork {
  paper: Paper;
  orderIds: string[];
  /** Those made so far. A long run comes in several. */
  files: { fileId: string; name: string }[];
}

export const startPaperworkCall = defineContract({
  name: 'startPaperwork',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ paper: z.enum(PAPERS), orderIds: orderIdsField }),
  result: returns<{ jobId: string }>(),
});

/** For what one shipment holds, or for what one destination is still owed. */
export const oneSlipCall = defineContract({
  name: 'oneSlip',
  endpoint: 'documents',
  roles: ADMINS,
  input: z.object({ orderId: idField, locationId: idField, shipmentId: idField.nullable() }),
  result: returns<{ fileId: string }>(),
});

/** A row for each packing slip, to book with a carrier and import again with tracking. */
export const addressListCall = defineContract({
  name: 'addressList',
  endpoint: 'documents',
  roles: ADMINS,
  input: z.object({ orderIds: orderIdsField, format: sheetFormatField }),
  result: returns<{ fileId: string }>(),
});

export const imposeLineCall = defineContract({
  name: 'imposeLine',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ orderId: idField, lineId: idField, sheet: z.enum(PRESS_SHEET_NAMES) }),
  result: returns<{ printFileId: string }>(),
});
