import {
  exportInvoicesCall,
  recordSettlementCall,
  saveBillingCall,
} from '../../../domain/invoices/contracts';
import { serve, type Feature } from '../common/feature';
import { exportInvoices } from './exportInvoices';
import { recordSettlement } from './recordSettlement';
import { saveBilling } from './saveBilling';

export const invoices: Feature = {
  useCases: [
    serve(exportInvoicesCall, exportInvoices),
    serve(recordSettlementCall, recordSettlement),
    serve(saveBillingCall, saveBilling),
  ],
};
