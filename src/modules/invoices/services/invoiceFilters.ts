import * as z from 'zod';
import { dayField, idField } from '../../../../domain/fields';

export const LISTED_STATES = ['unpaid', 'overdue', 'paid', 'refundDue', 'void'] as const;

/** Filters come from the screen's address, so whatever is not valid there is ignored. */
export const invoiceFiltersSchema = z.object({
  status: z.enum(LISTED_STATES).optional().catch(undefined),
  from: dayField.optional().catch(undefined),
  to: dayField.optional().catch(undefined),
  departmentId: idField.optional().catch(undefined),
  costCentreId: idField.optional().catch(undefined),
});

export type InvoiceFilters = z.infer<typeof invoiceFiltersSchema>;
