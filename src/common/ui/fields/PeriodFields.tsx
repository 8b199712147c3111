import type { ReactElement } from 'react';
import type { Day } from '../../../../domain/time/calendar';
import { BACKWARDS_PERIOD } from '../../../../domain/time/period';
import type { Bound } from '../../hooks/useFields';
import { Row } from '../layout';
import { DayField } from './DayField';

type End = Bound<Day | null> & { label: string };

/** A first and a last day. */
export function PeriodFields({ from, to }: { from: End; to: End }): ReactElement {
  const backwards = from.value && to.value && to.value < from.value;
  return (
    <Row wrap align="flex-start">
      <DayField grow latest={to.value ?? undefined} {...from} />
      <DayField
        grow
        earliest={from.value ?? undefined}
        {...to}
        error={backwards ? BACKWARDS_PERIOD : to.error}
      />
    </Row>
  );
}
