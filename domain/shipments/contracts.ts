import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField, nameField } from '../fields';
import type { OrderOutcome } from '../orders/contracts';
import { ADMINS } from '../users/user';

export const startProductionCall = defineContract({
  name: 'startProduction',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ orderId: idField }),
  result: returns<OrderOutcome>(),
});

export const addShipmentCall = defineContract({
  name: 'addShipment',
  endpoint: 'addShipment',
  roles: ADMINS,
  input: z.object({
    orderId: idField,
    locationId: idField,
    carrier: nameField,
    trackingNumber: nameField,
    /** Units by line id. Null ships all that is left. */
    quantities: z
      .record(idField, z.int('Enter a whole number').min(0, 'Cannot be negative'))
      .nullable(),
  }),
  result: returns<OrderOutcome & { shipmentId: string }>(),
});

export const markDeliveredCall = defineContract({
  name: 'markDelivered',
  endpoint: 'markDelivered',
  roles: ADMINS,
  input: z.object({ shipmentId: idField }),
  result: returns<OrderOutcome>(),
});
