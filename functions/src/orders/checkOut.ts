import { invalidField } from '../../../domain/calls/refusal';
import type { Department } from '../../../domain/departments/department';
import type { OrderOutcome } from '../../../domain/orders/contracts';
import type { Order } from '../../../domain/orders/order';
import { EMPTY_ACCOUNT, type Account } from '../../../domain/payments/account';
import type { PaymentChoice } from '../../../domain/payments/paymentChoice';
import type { Call } from '../common/feature';
import type { Work } from '../common/work';
import { tryCard } from '../payments/cardAttempt';
import { requireGateway } from '../payments/paymentChoice';
import type { Items } from '../stock/orderStock';
import { outcomeOf, writeOrder } from './orderStore';
import { placeOrder, requirePlaceable } from './placeOrder';

export interface PricedDraft {
  draft: Order;
  department: Department;
  items: Items;
  /** For a draft that has tried a card before. */
  account?: Account;
  /** Writes whatever belongs with the order, once the transaction has finished reading. */
  writeRest: () => void;
}

/**
 * Places a draft by any method of payment. A card order is saved as a draft first, and placed once
 * the card is authorised, so `orderId` must be the same each time a request is repeated.
 */
export async function checkOut(
  call: Call,
  orderId: string,
  payment: PaymentChoice & { expectedTotal: number },
  price: (work: Work) => Promise<PricedDraft>,
): Promise<OrderOutcome> {
  const byCard = payment.paymentMethod === 'card';
  if (byCard) requireGateway(call);
  if (!byCard || payment.expectedTotal === 0) {
    return call.commit(async work => {
      const { draft, department, items, writeRest } = await price(work);
      const outcome = await placeOrder(work, draft, department, items);
      writeRest();
      return outcome;
    });
  }

  if (!payment.cardToken) throw invalidField('cardToken', 'Enter the card’s details');
  const { order } = await tryCard(call, {
    orderId,
    purpose: 'order',
    token: payment.cardToken,
    async prepare(work) {
      const { draft, department, account = EMPTY_ACCOUNT, writeRest } = await price(work);
      await requirePlaceable(work, draft, department);
      const waiting: Order = { ...draft, cardState: 'authorising' };
      writeOrder(work, null, waiting);
      writeRest();
      return { books: { order: waiting, account, invoice: null }, amount: draft.total };
    },
  });
  return call.commit(() => outcomeOf(order));
}
