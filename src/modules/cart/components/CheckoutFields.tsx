import type { ReactElement } from 'react';
import { PAYMENT_METHOD_NAMES } from '../../../../domain/payments/paymentMethod';
import type { Bound } from '../../../common/hooks/useFields';
import { ChoiceField, DayField, optionsOf, TextField } from '../../../common/ui';
import { changeCheckout, type Checkout } from '../../../stores/cartStore';
import { useToday } from '../../../stores/membership';
import { LocationPicker } from '../../locations/components/LocationPicker';

interface Props {
  checkout: Checkout;
  errors: Record<string, string>;
}

export function CheckoutFields({ checkout, errors }: Props): ReactElement {
  const today = useToday();
  const bind = <Name extends keyof Checkout>(name: Name): Bound<Checkout[Name]> => ({
    value: checkout[name],
    error: errors[name],
    onChange: value => changeCheckout({ [name]: value }),
  });
  return (
    <>
      <LocationPicker label="Ship to" {...bind('locationId')} />
      <ChoiceField
        label="Pay by"
        options={optionsOf<'budget'>(PAYMENT_METHOD_NAMES, ['budget'])}
        {...bind('paymentMethod')}
      />
      <DayField label="Needed by" aside="Optional" earliest={today} {...bind('neededBy')} />
      <TextField label="Note" aside="Optional" {...bind('note')} />
    </>
  );
}
