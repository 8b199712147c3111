import type { ReactElement } from 'react';
import {
  PAYMENT_METHOD_NAMES,
  type PaymentMethod,
} from '../../../../domain/payments/paymentMethod';
import type { Bound } from '../../../common/hooks/useFields';
import { ChoiceField, Notice, optionsOf } from '../../../common/ui';
import type { CardEntry } from '../hooks/useCardEntry';
import { useOfferedMethods } from '../hooks/useOfferedMethods';
import { CardFields } from './CardFields';
import { CostCentrePicker } from './CostCentrePicker';

interface Props {
  method: Bound<PaymentMethod>;
  costCentre: Bound<string | null>;
  card: CardEntry;
}

/** How an order is to be paid, with whatever that method needs. */
export function PaymentFields({ method, costCentre, card }: Props): ReactElement {
  const offered = useOfferedMethods();
  if (offered.length === 0) {
    return <Notice mood="caution" message="No way to pay is set up. Ask an administrator." />;
  }
  return (
    <>
      <ChoiceField
        label="Pay by"
        aside={method.value === 'card' ? 'Held now, charged on approval' : undefined}
        options={optionsOf(PAYMENT_METHOD_NAMES, offered)}
        {...method}
      />
      {method.value === 'costCentre' && <CostCentrePicker {...costCentre} />}
      {method.value === 'card' && <CardFields card={card} />}
    </>
  );
}
