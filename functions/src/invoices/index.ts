import { recordSettlementCall, saveBillingCall } from '../../../domain/invoices/contracts';
import { serve, type Feature } from '../common/feature';
import { recordSettlement } from './recordSettlement';
import { saveBilling } from './saveBilling';

export const invoices: Feature = {
  useCases: [serve(recordSettlementCall, recordSettlement), serve(saveBillingCall, saveBilling)],
};
