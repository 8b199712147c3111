import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { amountField, idField, nameField } from '../fields';
import { editTargetField } from '../records';
import { ADMINS, ROLES } from '../users/user';
import { cardTokenField } from './paymentChoice';

export const cardSupportCall = defineContract({
  name: 'cardSupport',
  endpoint: 'actions',
  roles: ROLES,
  input: z.object({}),
  result: returns<{ hasGateway: boolean }>(),
});

export const payInvoiceCall = defineContract({
  name: 'payInvoice',
  endpoint: 'actions',
  roles: ROLES,
  input: z.object({
    invoiceId: idField,
    cardToken: cardTokenField,
    /** The balance that the user saw. */
    expectedBalance: amountField,
  }),
  result: returns<{ paid: number }>(),
});

export const saveCostCentreCall = defineContract({
  name: 'saveCostCentre',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({
    target: editTargetField,
    code: nameField,
    name: nameField,
    active: z.boolean(),
  }),
  result: returns<{ id: string }>(),
});
