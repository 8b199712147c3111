import * as z from 'zod';
import { dayField, idField } from '../../../../domain/fields';
import { ORDER_STATUSES } from '../../../../domain/orders/status';

/** Filters come from the screen's address, so whatever is not valid there is ignored. */
export const orderFiltersSchema = z.object({
  status: z.enum(ORDER_STATUSES).optional().catch(undefined),
  from: dayField.optional().catch(undefined),
  to: dayField.optional().catch(undefined),
  departmentId: idField.optional().catch(undefined),
  locationId: idField.optional().catch(undefined),
});

export type OrderFilters = z.infer<typeof orderFiltersSchema>;
