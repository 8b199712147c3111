import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import type { Paged } from '../../hooks/usePaged';
import { useSettled } from '../../hooks/useSettled';
import { PagedList } from '../PagedList';
import { NoMatches, StateMessage } from '../StateMessage';
import { ChoiceRow, PickerField, type PickerProps } from './PickerField';
import { SearchBox } from './TextField';

interface Choices<T> {
  chosenId: string | null;
  /** A hook, called only while the dialog is open. */
  useChoices: (search: string) => Paged<T>;
  describe: (record: T) => { title: string; subtitle?: string };
  onChoose: (record: T | null) => void;
  /** Offers choosing nothing, under this name. */
  noneLabel?: string;
  /** Offered first, whether or not the list holds it. */
  pinned?: T | null;
}

function NoChoices(): ReactElement {
  const advice = 'An administrator adds these under Admin.';
  return <StateMessage icon={Inbox} mood="neutral" title="Nothing to choose yet" advice={advice} />;
}

function ChoiceList<T extends { id: string }>(choices: Choices<T>): ReactElement {
  const { chosenId, useChoices, describe, onChoose, noneLabel, pinned } = choices;
  const [typed, setTyped] = useState('');
  const search = useSettled(typed);
  const list = useChoices(search);
  const row = (record: T): ReactElement => (
    <ChoiceRow
      {...describe(record)}
      chosen={record.id === chosenId}
      onPress={() => onChoose(record)}
    />
  );
  return (
    <>
      <SearchBox label="Search" value={typed} onChange={setTyped} />
      <PagedList
        list={list}
        header={
          <>
            {noneLabel !== undefined && (
              <ChoiceRow title={noneLabel} chosen={!chosenId} onPress={() => onChoose(null)} />
            )}
            {pinned && row(pinned)}
          </>
        }
        empty={search ? <NoMatches onClear={() => setTyped('')} /> : !pinned && <NoChoices />}
      >
        {record => (record.id === pinned?.id ? null : row(record))}
      </PagedList>
    </>
  );
}

/** Picks one of a long list of people, places or items by search. */
export function RecordPicker<T extends { id: string }>(
  props: PickerProps & Choices<T>,
): ReactElement {
  return (
    <PickerField placeholder={props.noneLabel} {...props}>
      {close => (
        <ChoiceList
          {...props}
          onChoose={record => {
            close();
            props.onChoose(record);
          }}
        />
      )}
    </PickerField>
  );
}
