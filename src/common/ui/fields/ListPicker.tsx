import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { Option } from '../Chips';
import { ChoiceRow, PickerField, type PickerProps } from './PickerField';

interface Props<Value> extends Omit<PickerProps, 'shown'> {
  options: (Option<Value> & { detail?: string })[];
  isChosen: (value: Value) => boolean;
  onChoose: (value: Value) => void;
}

/** Picks from a list that is too long for chips and too short to search. */
export function ListPicker<Value>(props: Props<Value>): ReactElement {
  const { options, isChosen, onChoose, ...field } = props;
  return (
    <PickerField {...field} shown={options.find(option => isChosen(option.value))?.label}>
      {close => (
        <ScrollView>
          {options.map(({ label, detail, value }, index) => (
            <ChoiceRow
              key={index}
              title={label}
              subtitle={detail}
              chosen={isChosen(value)}
              onPress={() => {
                close();
                onChoose(value);
              }}
            />
          ))}
        </ScrollView>
      )}
    </PickerField>
  );
}
