import {
  cardSupportCall,
  payInvoiceCall,
  saveCostCentreCall,
} from '../../../domain/payments/contracts';
import { ofType, serve, type Feature } from '../common/feature';
import type { OrgContext } from '../common/work';
import { emailOrdererOn } from '../orders/orderEmails';
import { followOrder } from './followOrder';
import { PAYMENT_NEEDED } from './outcomeWords';
import { payInvoice } from './payInvoice';
import { paymentJob } from './paymentJob';
import { paymentNeededEmail } from './paymentNeededEmail';
import { saveCostCentre } from './saveCostCentre';

export const payments: Feature = {
  useCases: [
    serve(cardSupportCall, ({ gateway }: OrgContext) =>
      Promise.resolve({ hasGateway: Boolean(gateway) }),
    ),
    serve(payInvoiceCall, payInvoice),
    serve(saveCostCentreCall, saveCostCentre),
  ],
  reactions: [
    {
      to: ofType('order.approved', 'order.rejected', 'order.cancelled', 'order.credited'),
      run: followOrder,
    },
    emailOrdererOn(PAYMENT_NEEDED.type, 'paymentNeeded'),
  ],
  jobs: [paymentJob],
  emails: { paymentNeeded: paymentNeededEmail },
};
