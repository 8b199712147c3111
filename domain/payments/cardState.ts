/** Where a card order's money is. */
export type CardState =
  | 'authorising'
  | 'declined'
  | 'held'
  | 'released'
  /** The hold could not be captured, so the invoice has to be paid. */
  | 'due'
  | 'paid'
  | 'refunding'
  | 'refunded';

export const PAYMENT_DECLINED = 'Payment declined';

/** A card order enters production only once paid. */
export function awaitsPayment(order: { cardState: CardState | null }): boolean {
  return order.cardState === 'held' || order.cardState === 'due';
}
