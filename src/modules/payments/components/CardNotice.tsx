import type { ComponentProps, ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import { PAYMENT_DECLINED } from '../../../../domain/payments/cardState';
import { Column, Notice, Txt } from '../../../common/ui';

type Words = Pick<ComponentProps<typeof Notice>, 'mood' | 'message'> & { advice?: string };

const DRAFT_ADVICE =
  'Nothing was charged. This draft is kept until it is paid for another way or discarded.';

function wordsFor({ cardState, status }: Order): Words | null {
  switch (cardState) {
    case 'authorising':
      return { mood: 'info', message: 'Checking the card with its bank…' };
    case 'declined':
      return status === 'draft'
        ? { mood: 'danger', message: PAYMENT_DECLINED, advice: DRAFT_ADVICE }
        : null;
    case 'released':
      return status === 'draft'
        ? { mood: 'danger', message: 'This order could not be placed', advice: DRAFT_ADVICE }
        : null;
    case 'held':
      if (status === 'approved') return { mood: 'info', message: 'Charging the card…' };
      return status === 'pendingApproval'
        ? { mood: 'info', message: 'The total is held on the card, and charged on approval.' }
        : null;
    case 'due':
      return {
        mood: 'caution',
        message: 'The card could not be charged. Production starts once the invoice is paid.',
      };
    case 'refunding':
      return { mood: 'info', message: 'A refund is due for this order.' };
    default:
      return null;
  }
}

/** What a reader of a card order needs to know about its payment. */
export function CardNotice({ order }: { order: Order }): ReactElement | null {
  const words = wordsFor(order);
  if (!words) return null;
  return (
    <Column gap="sm">
      <Notice mood={words.mood} message={words.message} />
      {words.advice ? <Txt kind="small">{words.advice}</Txt> : null}
    </Column>
  );
}
