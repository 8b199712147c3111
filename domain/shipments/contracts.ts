import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField, nameField, textField } from '../fields';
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

export const markAllDeliveredCall = defineContract({
  name: 'markAllDelivered',
  endpoint: 'markDelivered',
  roles: ADMINS,
  input: z.object({ orderId: idField }),
  result: returns<OrderOutcome>(),
});

export const correctTrackingCall = defineContract({
  name: 'correctTracking',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ shipmentId: idField, carrier: nameField, trackingNumber: nameField }),
  result: returns<OrderOutcome>(),
});

export const closeRestCall = defineContract({
  name: 'closeRest',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({
    orderId: idField,
    /** Null closes the rest of every destination. */
    locationId: idField.nullable(),
    reason: textField.min(1, 'Say why the rest will not ship'),
  }),
  result: returns<OrderOutcome>(),
});
