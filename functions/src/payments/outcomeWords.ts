import { formatAmount } from '../../../domain/money/format';
import type { Order } from '../../../domain/orders/order';
import type { CardAttempt, Operation } from '../../../domain/payments/account';
import { PAYMENT_DECLINED } from '../../../domain/payments/cardState';
import { dotted } from '../../../domain/words';
import type { Happening } from '../common/work';

type Words = Pick<Happening, 'type' | 'title' | 'detail'>;

const DECLINED: Words = { type: 'payment.declined', title: PAYMENT_DECLINED };
const RELEASED: Words = { type: 'payment.released', title: 'Card hold released' };
export const PAYMENT_NEEDED: Words = { type: 'payment.needed', title: 'Card could not be charged' };

const WORDS: Record<Operation['kind'], [accepted: Words, refused: Words]> = {
  authorise: [{ type: 'payment.authorised', title: 'Card authorised' }, DECLINED],
  capture: [{ type: 'payment.captured', title: 'Paid by card' }, PAYMENT_NEEDED],
  void: [RELEASED, RELEASED],
  refund: [
    { type: 'payment.refunded', title: 'Refunded to card' },
    { type: 'payment.refundRefused', title: 'Card could not be refunded' },
  ],
};

/** What the order's timeline says of a gateway's answer. Null if it is not worth a line. */
export function outcomeWords(
  { kind, amount }: Operation,
  accepted: boolean,
  attempt: CardAttempt,
  { currency, status }: Order,
): Words | null {
  const detail = dotted(formatAmount(amount, currency), attempt.cardLabel);
  if (kind === 'capture' && !accepted && status === 'cancelled') return null;
  // Paying an invoice is one step to the payer, though it takes a hold and a capture.
  if (attempt.purpose === 'invoice' && kind !== 'refund') {
    if (kind === 'void' || (kind === 'authorise' && accepted)) return null;
    if (!accepted) return { ...DECLINED, detail };
  }
  return { ...WORDS[kind][accepted ? 0 : 1], detail };
}
