import { cancelOrderCall, retryDraftCall, submitOrderCall } from '../../../domain/orders/contracts';
import { serve, type Feature } from '../common/feature';
import { cancelledEmail, emailIfCancelledByAnother } from './cancelledEmail';
import { cancelOrder } from './cancelOrder';
import { emailOrdererOn, orderConfirmedEmail } from './orderEmails';
import { retryDraft } from './retryDraft';
import { submitOrder } from './submitOrder';

export const orders: Feature = {
  useCases: [
    serve(submitOrderCall, submitOrder),
    serve(retryDraftCall, retryDraft),
    serve(cancelOrderCall, cancelOrder),
  ],
  reactions: [emailOrdererOn('order.approved', 'orderConfirmed'), emailIfCancelledByAnother],
  emails: { orderConfirmed: orderConfirmedEmail, orderCancelled: cancelledEmail },
};
