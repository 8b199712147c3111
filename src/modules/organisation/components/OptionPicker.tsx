import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { fold } from '../../../../domain/records';
import type { Bound } from '../../../common/hooks/useFields';
import {
  ChoiceRow,
  Column,
  NoMatches,
  PickerField,
  SearchBox,
  type FieldProps,
} from '../../../common/ui';

interface Choices extends Bound<string> {
  values: () => string[];
  nameOf: (value: string) => string;
  /** Worked out only for the rows in view. */
  detailOf?: (value: string) => string;
}

function OptionList({ values, nameOf, detailOf, value, onChange }: Choices): ReactElement {
  const [all] = useState(values);
  const [search, setSearch] = useState('');
  const wanted = fold(search);
  const matches = all.filter(each => fold(`${each} ${nameOf(each)}`).includes(wanted));
  return (
    <>
      <SearchBox label="Search" value={search} onChange={setSearch} />
      <Column grow>
        <FlashList
          data={matches}
          keyExtractor={each => each}
          renderItem={({ item }) => (
            <ChoiceRow
              title={nameOf(item)}
              subtitle={detailOf?.(item)}
              chosen={item === value}
              onPress={() => onChange(item)}
            />
          )}
          ListEmptyComponent={<NoMatches onClear={() => setSearch('')} />}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </Column>
    </>
  );
}

/** Picks one of a long, fixed list by search. */
export function OptionPicker(props: FieldProps & Choices): ReactElement {
  return (
    <PickerField {...props} shown={props.nameOf(props.value)}>
      {close => (
        <OptionList
          {...props}
          onChange={value => {
            close();
            props.onChange(value);
          }}
        />
      )}
    </PickerField>
  );
}
