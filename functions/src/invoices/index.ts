import {
  exportInvoicesCall,
  invoicePdfCall,
  recordSettlementCall,
  saveBillingCall,
} from '../../../domain/invoices/contracts';
import { onDemand, serve, type Feature } from '../common/feature';
import { exportInvoices } from './exportInvoices';
import { recordSettlement } from './recordSettlement';
import { saveBilling } from './saveBilling';

const invoicePdf = onDemand(async () => (await import('./invoicePdf')).invoicePdf);

export const invoices: Feature = {
  useCases: [
    serve(exportInvoicesCall, exportInvoices),
    serve(invoicePdfCall, invoicePdf),
    serve(recordSettlementCall, recordSettlement),
    serve(saveBillingCall, saveBilling),
  ],
};
