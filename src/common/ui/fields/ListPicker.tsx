import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { fold } from '../../../../domain/records';
import type { Option } from '../Chips';
import { Column } from '../layout';
import { List } from '../List';
import { NoMatches } from '../StateMessage';
import { ChoiceRow, PickerField, type PickerProps } from './PickerField';
import { SearchBox } from './TextField';

const MOST_WITHOUT_SEARCH = 12;

type Choice<Value> = Option<Value> & { detail?: string };

interface SearchedProps<Value> {
  options: Choice<Value>[];
  row: (option: Choice<Value>) => ReactElement;
}

function SearchedChoices<Value>({ options, row }: SearchedProps<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const wanted = fold(search);
  return (
    <>
      <SearchBox label="Search" value={search} onChange={setSearch} />
      <Column grow>
        <List
          data={options.filter(({ label }) => fold(label).includes(wanted))}
          renderItem={({ item }) => row(item)}
          ListEmptyComponent={<NoMatches onClear={() => setSearch('')} />}
        />
      </Column>
    </>
  );
}

interface Props<Value> extends Omit<PickerProps, 'shown'> {
  options: Choice<Value>[];
  isChosen: (value: Value) => boolean;
  onChoose: (value: Value) => void;
  /** For details that are costly to work out: it is asked only for the rows in view. */
  detailOf?: (value: Value) => string;
  /** For a value that may be none of the options. */
  shown?: string;
}

/** Picks from a fixed list that is too long for chips. A long one can be searched. */
export function ListPicker<Value>(props: Props<Value>): ReactElement {
  const { options, isChosen, onChoose, detailOf, shown, ...field } = props;
  const searched = options.length > MOST_WITHOUT_SEARCH;

  const choices = (close: () => void): ReactElement => {
    const row = ({ label, detail, value }: Choice<Value>, key?: number): ReactElement => (
      <ChoiceRow
        key={key}
        title={label}
        subtitle={detail ?? detailOf?.(value)}
        chosen={isChosen(value)}
        onPress={() => {
          close();
          onChoose(value);
        }}
      />
    );
    if (searched) return <SearchedChoices options={options} row={row} />;
    return <View>{options.map(row)}</View>;
  };

  return (
    <PickerField
      {...field}
      shown={shown ?? options.find(option => isChosen(option.value))?.label}
      holdsList={searched}
    >
      {choices}
    </PickerField>
  );
}
