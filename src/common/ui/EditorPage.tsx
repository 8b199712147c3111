import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Paged } from '../hooks/usePaged';
import { useSettled } from '../hooks/useSettled';
import { Button } from './Button';
import { SearchBox } from './fields/TextField';
import type { IconType } from './IconTile';
import { Panel, Row } from './layout';
import { Page } from './Page';
import { PagedList } from './PagedList';
import { NoMatches, StateMessage } from './StateMessage';

interface Props<T> {
  title: string;
  searchLabel: string;
  /** A hook that gives the rows matching a search. */
  useRows: (search: string) => Paged<T>;
  row: (record: T, open: () => void) => ReactElement;
  /** The dialog over the list. It gets the record as it was when opened, or null for a new one. */
  editor: (record: T | null, close: () => void) => ReactNode;
  /** Without one, nothing can be added. */
  addLabel?: string;
  empty: { icon: IconType; title: string; advice: string };
  actions?: ReactNode;
  filters?: ReactNode;
}

/** An admin's searchable, paged list of records, with an editor that opens over it. */
export function EditorPage<T extends { id: string }>(props: Props<T>): ReactElement {
  const { title, searchLabel, useRows, row, editor, addLabel, empty, actions, filters } = props;
  const [typed, setTyped] = useState('');
  const search = useSettled(typed);
  const list = useRows(search);
  const [editing, setEditing] = useState<{ record: T | null } | null>(null);
  return (
    <Page
      back
      title={title}
      actions={
        <Row gap="sm">
          {actions}
          {addLabel !== undefined && (
            <Button
              label={addLabel}
              icon={Plus}
              online
              onPress={() => setEditing({ record: null })}
            />
          )}
        </Row>
      }
    >
      {filters}
      <Panel grow>
        <SearchBox label={searchLabel} value={typed} onChange={setTyped} />
        <PagedList
          list={list}
          empty={search ? <NoMatches onClear={() => setTyped('')} /> : <StateMessage {...empty} />}
        >
          {record => row(record, () => setEditing({ record }))}
        </PagedList>
      </Panel>
      {editing && editor(editing.record, () => setEditing(null))}
    </Page>
  );
}
