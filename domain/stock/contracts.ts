import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField, textField } from '../fields';
import { LIMITS } from '../limits';
import { ADMINS } from '../users/user';
import { formatCount } from '../words';
import { ADJUSTMENT_KINDS } from './adjustment';
import type { StockLevel } from './stockLevel';

export const stockFigureField = z
  .int('Enter a whole number')
  .min(0, 'Cannot be negative')
  .max(LIMITS.quantity, `Enter at most ${formatCount(LIMITS.quantity)}`);

export const adjustStockCall = defineContract({
  name: 'adjustStock',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({
    itemId: idField,
    kind: z.enum(ADJUSTMENT_KINDS),
    qty: stockFigureField,
    reason: textField.min(1, 'Give a reason'),
    /** The shelf figure that the form showed. A count is refused if stock has moved since. */
    shelfSeen: z.int(),
  }),
  result: returns<StockLevel>(),
});
