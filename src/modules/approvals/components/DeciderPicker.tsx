import { useState, type ReactElement } from 'react';
import type { Bound } from '../../../common/hooks/useFields';
import { RecordPicker, type FieldProps } from '../../../common/ui';
import { useDeciderSearch } from '../hooks/useDelegations';

type Props = FieldProps & Bound<string> & { initialName?: string };

export function DeciderPicker({ value, onChange, initialName, ...field }: Props): ReactElement {
  const [name, setName] = useState(initialName);
  return (
    <RecordPicker
      {...field}
      shown={name}
      chosenId={value}
      useChoices={useDeciderSearch}
      describe={person => ({ title: person.name })}
      onChoose={person => {
        setName(person?.name);
        onChange(person?.id ?? '');
      }}
    />
  );
}
