import type { ReactElement } from 'react';
import { BACKWARDS_PERIOD } from '../../../../domain/invoices/contracts';
import type { Day } from '../../../../domain/time/calendar';
import type { Bound } from '../../../common/hooks/useFields';
import { DayField, Row } from '../../../common/ui';

interface Props {
  event: 'Issued' | 'Due';
  from: Bound<Day | null>;
  to: Bound<Day | null>;
}

export function PeriodFields({ event, from, to }: Props): ReactElement {
  const backwards = from.value && to.value && to.value < from.value;
  return (
    <Row wrap align="flex-start">
      <DayField label={`${event} from`} grow latest={to.value ?? undefined} {...from} />
      <DayField
        label={`${event} up to`}
        grow
        earliest={from.value ?? undefined}
        {...to}
        error={backwards ? BACKWARDS_PERIOD : undefined}
      />
    </Row>
  );
}
