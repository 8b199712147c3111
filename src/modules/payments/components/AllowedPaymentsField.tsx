import type { ReactElement } from 'react';
import {
  PAYMENT_METHOD_NAMES,
  PAYMENT_METHODS,
  type PaymentMethod,
} from '../../../../domain/payments/paymentMethod';
import type { Bound } from '../../../common/hooks/useFields';
import { CheckField, Column, Field, Notice } from '../../../common/ui';
import { useTakesCards } from '../hooks/useOfferedMethods';

const HINTS: Record<PaymentMethod, string> = {
  budget: 'Charged to the orderer’s department, within its budget.',
  costCentre: 'The orderer names a cost centre. The department’s budget still applies.',
  card: 'Held at submit and charged on approval. It may go over budget.',
};

const WITHOUT_CARDS =
  'Card is not offered, because no card processor is connected. Whoever runs Cropmark for you can add one.';

export function AllowedPaymentsField(field: Bound<PaymentMethod[]>): ReactElement {
  const { value, onChange, error } = field;
  const takesCards = useTakesCards();
  const allow = (method: PaymentMethod, allowed: boolean): void =>
    onChange(PAYMENT_METHODS.filter(each => (each === method ? allowed : value.includes(each))));
  return (
    <Field label="Allowed payments" error={error}>
      <Column gap="sm">
        {PAYMENT_METHODS.filter(
          method => method !== 'card' || takesCards || value.includes(method),
        ).map(method => (
          <CheckField
            key={method}
            label={PAYMENT_METHOD_NAMES[method]}
            hint={HINTS[method]}
            value={value.includes(method)}
            onChange={allowed => allow(method, allowed)}
          />
        ))}
        <Notice mood="info" message={takesCards ? null : WITHOUT_CARDS} />
      </Column>
    </Field>
  );
}
