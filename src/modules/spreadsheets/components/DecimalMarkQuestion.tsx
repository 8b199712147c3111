import type { ReactElement } from 'react';
import { DECIMAL_MARKS, type DecimalMark } from '../../../../domain/spreadsheets/imports';
import { Chips, Notice, Panel } from '../../../common/ui';

interface Props {
  /** As the file has it: "1,250". */
  number: string;
  value: DecimalMark | null;
  onChange: (mark: DecimalMark | null) => void;
}

export function DecimalMarkQuestion({ number, value, onChange }: Props): ReactElement {
  const options = DECIMAL_MARKS.map(mark => ({
    value: mark,
    label: number.includes(mark)
      ? `Decimals: about ${Math.round(Number(number.replace(mark, '.')))}`
      : `Thousands: ${number.replace(/\D/, '')}`,
  }));
  return (
    <Panel>
      <Notice
        mood={value ? 'info' : 'caution'}
        message={`Numbers in this file can be read two ways. What does “${number}” mean?`}
      />
      <Chips label="Meaning of numbers" options={options} value={value} onChange={onChange} />
    </Panel>
  );
}
