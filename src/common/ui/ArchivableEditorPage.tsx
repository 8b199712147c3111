import Archive from 'lucide-react-native/icons/archive';
import { useState, type ComponentProps, type ReactElement } from 'react';
import type { ArchiveFilter } from '../hooks/useArchivable';
import type { Paged } from '../hooks/usePaged';
import { Chips } from './Chips';
import { EditorPage } from './EditorPage';
import { Column, Row } from './layout';

const STATUSES = [
  { value: true, label: 'Active' },
  { value: false, label: 'Archived' },
];

const NOTHING_ARCHIVED = {
  icon: Archive,
  title: 'Nothing is archived',
  advice: 'To archive a record, open it and untick Active. Past orders keep it.',
};

type Props<T extends { id: string }> = Omit<ComponentProps<typeof EditorPage<T>>, 'useRows'> & {
  useRows: (filter: ArchiveFilter) => Paged<T>;
};

/** An `EditorPage` that lists either the active records or the archived ones. */
export function ArchivableEditorPage<T extends { id: string }>(props: Props<T>): ReactElement {
  const { useRows, empty, filters, ...page } = props;
  const [active, setActive] = useState(true);
  const useShownRows = (search: string): Paged<T> => useRows({ search, active });
  return (
    <EditorPage
      {...page}
      useRows={useShownRows}
      empty={active ? empty : NOTHING_ARCHIVED}
      filters={
        <Row wrap gap="sm">
          <Chips label="Status" options={STATUSES} value={active} onChange={setActive} />
          <Column grow />
          {filters}
        </Row>
      }
    />
  );
}
