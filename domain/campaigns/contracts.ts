import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import type { RefusalCode } from '../calls/refusal';
import { amountField, idField } from '../fields';
import type { OrderOutcome } from '../orders/contracts';
import { paymentChoiceSchema } from '../payments/paymentChoice';
import { editTargetField } from '../records';
import { ADMINS } from '../users/user';
import { campaignFieldsSchema } from './campaign';

export const saveCampaignCall = defineContract({
  name: 'saveCampaign',
  endpoint: 'actions',
  roles: ADMINS,
  input: campaignFieldsSchema.extend({ target: editTargetField }),
  result: returns<{ id: string; version: number }>(),
});

export const deleteCampaignCall = defineContract({
  name: 'deleteCampaign',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ campaignId: idField }),
  result: returns<null>(),
});

export const reopenCampaignCall = defineContract({
  name: 'reopenCampaign',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ campaignId: idField }),
  result: returns<null>(),
});

/** The state of the job that stages an order. The job has the order's id. */
export interface StagingState {
  /** The line whose artwork is being checked, and how far. Null until the stores are staged. */
  checking: { line: number; row: number } | null;
  /** Why the job ended with nothing to submit. */
  refusal: { code: RefusalCode; message: string } | null;
}

/** Starts the job that freezes each store's share and artwork. It orders nothing. */
export const stageCampaignCall = defineContract({
  name: 'stageCampaign',
  endpoint: 'submitOrder',
  roles: ADMINS,
  input: z.object({ target: editTargetField.unwrap(), expectedTotal: amountField }),
  result: returns<{ orderId: string }>(),
});

/** Makes a staged order exist, in one transaction. */
export const submitCampaignCall = defineContract({
  name: 'submitCampaign',
  endpoint: 'submitOrder',
  roles: ADMINS,
  input: paymentChoiceSchema.extend({ orderId: idField, expectedTotal: amountField }),
  result: returns<OrderOutcome>(),
});
