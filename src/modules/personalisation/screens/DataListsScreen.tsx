import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { countOf, dotted } from '../../../../domain/words';
import { ArchivableEditorPage, IconTile, ListRow, Pill, Row } from '../../../common/ui';
import { DataListEditor } from '../components/DataListEditor';
import { useDataLists } from '../hooks/useDataLists';

const EMPTY = {
  icon: Table,
  title: 'No data lists yet',
  advice: 'Add a spreadsheet, such as this week’s prices, and choose it as a template’s data.',
};

export function DataListsScreen(): ReactElement {
  return (
    <ArchivableEditorPage
      title="Data lists"
      searchLabel="Search lists"
      addLabel="Add list"
      useRows={useDataLists}
      empty={EMPTY}
      row={({ name, rowCount, columns, storeCodeColumn }, open) => (
        <ListRow
          title={name}
          subtitle={dotted(countOf(rowCount, 'row'), columns.map(each => each.heading).join(', '))}
          before={<IconTile icon={Table} />}
          after={
            <Row>
              <Pill label={storeCodeColumn === null ? 'For everyone' : 'By store'} />
            </Row>
          }
          onPress={open}
        />
      )}
      editor={(list, close) => <DataListEditor list={list} onClose={close} />}
    />
  );
}
