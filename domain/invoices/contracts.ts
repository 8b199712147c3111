import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { dayField, idField, optionalNameField } from '../fields';
import { LIMITS } from '../limits';
import { TAX_RATE_DECIMALS } from '../money/amounts';
import { sheetFormatField } from '../spreadsheets/table';
import { BACKWARDS_PERIOD } from '../time/period';
import { ADMINS, ROLES } from '../users/user';
import { billingFieldsSchema } from './billing';

export const saveBillingCall = defineContract({
  name: 'saveBilling',
  endpoint: 'actions',
  roles: ADMINS,
  input: billingFieldsSchema.extend({
    version: z.int().min(0),
    taxRate: z
      .int('Enter a percentage, or 0 for no tax')
      .min(0, 'Cannot be negative')
      .max(100 * 10 ** TAX_RATE_DECIMALS, 'Enter at most 100'),
  }),
  result: returns<null>(),
});

/** Records money that moved outside Cropmark: a payment, or the refund of a negative balance. */
export const recordSettlementCall = defineContract({
  name: 'recordSettlement',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({
    invoices: z
      .array(z.object({ id: idField, expectedBalance: z.int() }))
      .min(1, 'Choose at least one invoice')
      .max(
        LIMITS.invoicesSettledAtOnce,
        `Settle at most ${LIMITS.invoicesSettledAtOnce} invoices at once`,
      )
      .refine(
        invoices => new Set(invoices.map(({ id }) => id)).size === invoices.length,
        'An invoice is listed twice',
      ),
    day: dayField.nullable().pipe(dayField),
    reference: optionalNameField,
  }),
  result: returns<null>(),
});

export const EXPORT_GROUPING_NAMES = { department: 'Department', costCentre: 'Cost centre' };

export const exportInvoicesCall = defineContract({
  name: 'exportInvoices',
  endpoint: 'documents',
  roles: ADMINS,
  input: z
    .object({
      from: dayField,
      to: dayField,
      by: z.enum(['department', 'costCentre']),
      totalsOnly: z.boolean(),
      format: sheetFormatField,
    })
    .refine(({ from, to }) => from <= to, { path: ['to'], message: BACKWARDS_PERIOD }),
  result: returns<{ fileId: string }>(),
});
export type ExportRequest = z.output<typeof exportInvoicesCall.input>;

export const invoicePdfCall = defineContract({
  name: 'invoicePdf',
  endpoint: 'documents',
  roles: ROLES,
  input: z.object({ kind: z.enum(['invoice', 'creditNote']), id: idField }),
  result: returns<{ name: string; base64: string }>(),
});
