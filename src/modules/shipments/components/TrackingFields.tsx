import type { ReactElement } from 'react';
import type { Tracking } from '../../../../domain/orders/order';
import { inferCarrier } from '../../../../domain/shipments/carriers';
import type { Bound } from '../../../common/hooks/useFields';
import { Row, TextField } from '../../../common/ui';

export function TrackingFields({
  carrier,
  trackingNumber,
}: Record<keyof Tracking, Bound<string>>): ReactElement {
  const changeNumber = (typed: string): void => {
    trackingNumber.onChange(typed);
    const inferred = inferCarrier(typed, '');
    if (inferred && !carrier.value) carrier.onChange(inferred);
  };
  return (
    <Row wrap align="flex-start">
      <TextField label="Carrier" grow {...carrier} />
      <TextField
        label="Tracking number"
        grow
        autoCapitalize="characters"
        autoCorrect={false}
        {...trackingNumber}
        onChange={changeNumber}
      />
    </Row>
  );
}
