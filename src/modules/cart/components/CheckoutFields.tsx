import type { ReactElement } from 'react';
import type { Bound } from '../../../common/hooks/useFields';
import { DayField, TextField } from '../../../common/ui';
import { changeCheckout, type Checkout } from '../../../stores/cartStore';
import { useToday } from '../../../stores/membership';
import { LocationPicker } from '../../locations/components/LocationPicker';
import { PaymentFields } from '../../payments/components/PaymentFields';
import type { CardEntry } from '../../payments/hooks/useCardEntry';

interface Props {
  card: CardEntry;
  checkout: Checkout;
  errors: Record<string, string>;
}

export function CheckoutFields({ card, checkout, errors }: Props): ReactElement {
  const today = useToday();
  const bind = <Name extends keyof Checkout>(name: Name): Bound<Checkout[Name]> => ({
    value: checkout[name],
    error: errors[name],
    onChange: value => changeCheckout({ [name]: value }),
  });
  return (
    <>
      <LocationPicker label="Ship to" {...bind('locationId')} />
      <PaymentFields method={bind('paymentMethod')} costCentre={bind('costCentreId')} card={card} />
      <DayField label="Needed by" aside="Optional" earliest={today} {...bind('neededBy')} />
      <TextField label="Note" aside="Optional" {...bind('note')} />
    </>
  );
}
