import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { ROLES } from '../users/user';
import { sheetFormatField, tableSchema } from './table';

export const exportTableCall = defineContract({
  name: 'exportTable',
  endpoint: 'documents',
  roles: ROLES,
  input: z.object({ table: tableSchema, format: sheetFormatField }),
  result: returns<{ fileId: string }>(),
});
