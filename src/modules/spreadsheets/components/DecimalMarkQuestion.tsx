import type { ReactElement } from 'react';
import { DECIMAL_MARKS, type DecimalMark } from '../../../../domain/spreadsheets/numbers';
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
      ? `${number.split(mark)[0]}, with three decimals`
      : `${number.replace(/\D/, '')}, a whole number`,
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
