import type { ReactElement } from 'react';
import { formatAmount } from '../../../../domain/money/format';
import type { Totals } from '../../../../domain/orders/totals';
import { Column, Row, Txt } from '../../../common/ui';

export function TotalsTable({
  totals,
  currency,
}: {
  totals: Totals;
  currency: string;
}): ReactElement {
  const part = (label: string, amount: number): ReactElement => (
    <Row>
      <Txt ink="quiet" grow>
        {label}
      </Txt>
      <Txt>{formatAmount(amount, currency)}</Txt>
    </Row>
  );
  return (
    <Column gap="sm">
      {part('Subtotal', totals.subtotal)}
      {part('Shipping', totals.shipping)}
      {totals.tax > 0 && part('Tax', totals.tax)}
      <Row>
        <Txt kind="heading" grow>
          Total
        </Txt>
        <Txt kind="title">{formatAmount(totals.total, currency)}</Txt>
      </Row>
    </Column>
  );
}
